import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { TOUCH_TARGET } from '../constants/layout.js';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { useViewState } from '../hooks/useApp.js';
import { useLocale } from '../hooks/useLocale.js';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 10_000;

/** Shows the view store's `message` above the tab bar or a screen's main button. */
export function MessageBar() {
  const { t } = useLocale();
  const message = useViewState((view) => view.message);
  const dismissMessage = useViewState((view) => view.dismissMessage);
  const text = message && t(message.textKey, message.values);
  useAnnouncement(text);
  if (!message) return null;

  const action = message.action && {
    label: t(message.action.labelKey),
    onPress: message.action.onPress,
    contentStyle: styles.action,
  };
  return (
    <Snackbar
      key={message.shownAtMs}
      visible
      action={action}
      duration={action ? DURATION_WITH_ACTION_MS : DURATION_MS}
      onDismiss={dismissMessage}
      wrapperStyle={styles.wrapper}
      style={styles.bar}
    >
      {text}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: 72, maxWidth: 520, alignSelf: 'center' },
  bar: { borderRadius: 12 },
  action: { minHeight: TOUCH_TARGET },
});
