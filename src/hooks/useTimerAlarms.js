import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useCallback, useEffect } from 'react';

import { useViewState } from './useApp.js';
import { useForegroundEffect } from './useForegroundEffect.js';

const POLL_INTERVAL_MS = 250;

/** Ends due Cook Mode timers with a haptic and a message, whichever screen is open. */
export function useTimerAlarms() {
  const timers = useViewState((view) => view.timers);
  const finishTimer = useViewState((view) => view.finishTimer);

  const finishDueTimers = useCallback(() => {
    for (const timer of timers) {
      if (timer.isFinished || timer.endsAtMs > Date.now()) continue;
      finishTimer(timer);
      notificationAsync(NotificationFeedbackType.Success);
    }
  }, [timers, finishTimer]);

  useForegroundEffect(finishDueTimers);
  useEffect(() => {
    if (timers.every((timer) => timer.isFinished)) return undefined;
    const intervalId = setInterval(finishDueTimers, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [timers, finishDueTimers]);
}
