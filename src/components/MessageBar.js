import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { TOUCH_TARGET } from '../constants/layout.js';
import { useAlertAnnouncement } from '../hooks/useAnnouncement.js';
import { useViewState } from '../hooks/useApp.js';
import { useKeyboardDismissal } from '../hooks/useKeyboardDismissal.js';
import { useLocale } from '../hooks/useLocale.js';
import { AppText } from './AppText.js';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 10_000;

function Message({ textKey, values, action, durationMs }) {
  const { t } = useLocale();
  const dismissMessage = useViewState((view) => view.dismissMessage);
  const text = t(textKey, values);
  useAlertAnnouncement(text);
  useKeyboardDismissal();
  return (
    <Snackbar
      visible
      action={
        action && {
          label: t(action.labelKey),
          onPress: action.onPress,
          contentStyle: styles.action,
        }
      }
      duration={durationMs ?? (action ? DURATION_WITH_ACTION_MS : DURATION_MS)}
      onDismiss={dismissMessage}
      wrapperStyle={styles.wrapper}
      style={styles.bar}
    >
      <AppText color="inverseOnSurface" numberOfLines={4}>
        {text}
      </AppText>
    </Snackbar>
  );
}

/** Shows the view store's `message` above the tab bar or a screen's main button. */
export function MessageBar() {
  const message = useViewState((view) => view.message);
  return message && <Message key={message.shownAtMs} {...message} />;
}

const styles = StyleSheet.create({
  wrapper: { bottom: 72, maxWidth: 520, alignSelf: 'center' },
  bar: { borderRadius: 12 },
  action: { minHeight: TOUCH_TARGET },
});
