/** On phones, the navigators hide covered screens themselves. */
export const PUSHED_PRESENTATION = 'card';

export function ScreenFrame({ children }) {
  return children;
}
