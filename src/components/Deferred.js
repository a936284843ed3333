import { startTransition, useEffect, useState } from 'react';

/** Returns false until the component's first frame has painted. */
function useHasPainted() {
  const [hasPainted, setHasPainted] = useState(false);
  useEffect(() => {
    // The first callback runs before that frame paints, and the second after it.
    let frameId = requestAnimationFrame(() => {
      frameId = requestAnimationFrame(() => startTransition(() => setHasPainted(true)));
    });
    return () => cancelAnimationFrame(frameId);
  }, []);
  return hasPainted;
}

/** Mounts content that starts below the fold after the rest of the screen has painted. */
export function Deferred({ children }) {
  return useHasPainted() ? children : null;
}

/** Renders the first `initialCount` of the keyed `items` at once, and defers the others. */
export function DeferredTail({ items, initialCount }) {
  return useHasPainted() ? items : items.slice(0, initialCount);
}
