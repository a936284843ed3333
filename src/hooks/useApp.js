import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const AppContext = createContext(null);
export const ScopedStoreContext = createContext(null);

/** Returns the result of `createApp`. */
export function useApp() {
  return useContext(AppContext);
}

export function useActions() {
  return useApp().actions;
}

/** Selects from user state. The result updates only while the enclosing screen is focused. */
export function useUserState(selector) {
  return useStore(useContext(ScopedStoreContext), selector);
}

export function useViewState(selector) {
  return useStore(useApp().viewStore, selector);
}
