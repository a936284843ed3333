import AsyncStorage from '@react-native-async-storage/async-storage';

export const deviceStorage = {
  ...AsyncStorage,
  // A phone runs one instance of the app, so there are no external writes to report.
  subscribe: () => () => {},
};
