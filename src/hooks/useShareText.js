import { shareText } from '../data/shareSheet';
import { useViewState } from './useApp.js';

export function useShareText() {
  const showMessage = useViewState((view) => view.showMessage);
  return async (text) => {
    try {
      const { isCopied } = await shareText(text);
      if (isCopied) showMessage({ textKey: 'common.copied' });
    } catch {
      showMessage({ textKey: 'common.shareFailed' });
    }
  };
}
