import { createStore } from 'zustand/vanilla';

import { EMPTY_FILTERS, toggleFilterValue } from '../domain/filters.js';

const INITIAL_STATE = {
  query: '',
  segment: 'all',
  filters: EMPTY_FILTERS,
  sortOrder: 'name',
  showsAvoided: false,
  offersBasics: false,
  previousPickId: null,
  message: null,
  timers: [],
};

/** Holds the state that screens share but that is never stored. */
export function createViewStore(now) {
  return createStore((set, get) => ({
    ...INITIAL_STATE,
    updateView: (patch) => set(patch),
    toggleStyle: (style) => set({ filters: toggleFilterValue(get().filters, 'styles', style) }),
    resetView: () => set(INITIAL_STATE),

    /** `message` is `{ textKey, values, action: { labelKey, onPress }, durationMs }`. */
    showMessage: (message) => set({ message: { ...message, shownAtMs: now() } }),
    dismissMessage: () => set({ message: null }),

    // A timer stores its end time, so time spent in the background counts.
    startTimer: (recipeId, stepIndex, seconds) => {
      const timer = { recipeId, stepIndex, endsAtMs: now() + seconds * 1000, isFinished: false };
      set({ timers: [...get().timers, timer] });
    },
    finishTimer: (dueTimer) => {
      set({
        timers: get().timers.map((timer) =>
          timer === dueTimer ? { ...timer, isFinished: true } : timer,
        ),
      });
      get().showMessage({
        textKey: 'timer.finishedMessage',
        values: { step: dueTimer.stepIndex + 1 },
        action: { labelKey: 'common.dismiss' },
        durationMs: Infinity,
      });
    },
    removeFinishedTimers: (recipeId) =>
      set({
        timers: get().timers.filter((timer) => timer.recipeId !== recipeId || !timer.isFinished),
      }),
    removeTimer: (removedTimer) =>
      set({ timers: get().timers.filter((timer) => timer !== removedTimer) }),
  }));
}
