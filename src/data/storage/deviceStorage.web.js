import AsyncStorage from '@react-native-async-storage/async-storage';

export const deviceStorage = {
  ...AsyncStorage,

  /** Calls `listener(key)` for each key that another tab may have changed. */
  subscribe(listener) {
    const handleStorage = (event) => listener(event.key);
    // A page in the back/forward cache receives no storage events.
    const handlePageShow = (event) => {
      if (event.persisted) Object.keys(window.localStorage).forEach((key) => listener(key));
    };
    window.addEventListener('storage', handleStorage);
    window.addEventListener('pageshow', handlePageShow);
    return () => {
      window.removeEventListener('storage', handleStorage);
      window.removeEventListener('pageshow', handlePageShow);
    };
  },
};
