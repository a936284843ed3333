import { useEffect } from 'react';

const POLL_INTERVAL_MS = 250;

/** Calls the stable function `onPoll` several times a second while `isEnabled`. */
export function useClockPolling(onPoll, isEnabled) {
  useEffect(() => {
    if (!isEnabled) return undefined;
    const intervalId = setInterval(onPoll, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [onPoll, isEnabled]);
}
