import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useCallback } from 'react';

import { useViewState } from './useApp.js';
import { useClockPolling } from './useClockPolling.js';
import { useForegroundEffect } from './useForegroundEffect.js';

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
  useClockPolling(
    finishDueTimers,
    timers.some((timer) => !timer.isFinished),
  );
}
