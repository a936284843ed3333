import { useEffect } from 'react';

export const activeTags = new Set();

/** Stand-in for the hook of expo-keep-awake: `tag` is active while the component is mounted. */
export function useKeepAwake(tag) {
  useEffect(() => {
    activeTags.add(tag);
    return () => activeTags.delete(tag);
  }, [tag]);
}
