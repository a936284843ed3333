import { useEffect } from 'react';

/** Scrolls the list in `listRef` to its top when `resetKey` changes, so new results start in view. */
export function useScrollReset(listRef, resetKey) {
  useEffect(() => {
    const list = listRef.current;
    if (list?.getAbsoluteLastScrollOffset() > 0) list.scrollToTop({ animated: false });
  }, [listRef, resetKey]);
}
