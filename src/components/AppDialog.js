import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { Dialog, Modal } from 'react-native-paper';

import { GUTTER } from '../constants/layout.js';
import { useKeyboardDismissal } from '../hooks/useKeyboardDismissal.js';
import { useLayout } from '../hooks/useLayout.js';
import { useLocale } from '../hooks/useLocale.js';
import { createThemedStyles } from '../hooks/useTheme.js';
import { Heading } from './AppText.js';
import { IconButton } from './Button.js';
import { Overlay } from './Overlay';

const MAX_WIDTH = 480;

/** The frame of every dialog; mount it to open it. With `isTall`, it fills the height, for a list. */
export function AppDialog({ title, onDismiss, actions, isTall, children }) {
  const styles = useStyles();
  const { t } = useLocale();
  // On iOS, Paper splits a surface into two views, which breaks `maxWidth` and `flex`.
  const width = Math.min(MAX_WIDTH, useLayout().width - 2 * GUTTER);
  useKeyboardDismissal();
  return (
    <Overlay label={title} onDismiss={onDismiss}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill}>
          <Modal
            visible
            onDismiss={onDismiss}
            overlayAccessibilityLabel={t('common.dismissDialog')}
            style={styles.wrapper}
            contentContainerStyle={[
              styles.card,
              isTall ? styles.tallCard : styles.contentSizedCard,
              { width },
            ]}
          >
            <View style={styles.titleRow}>
              <Heading variant="titleLarge" style={styles.title}>
                {title}
              </Heading>
              {!actions && (
                <IconButton icon="close" label={t('common.close')} onPress={onDismiss} />
              )}
            </View>
            {children}
            {actions && (
              <Dialog.Actions style={styles.actions}>
                <View style={styles.actionRow}>{actions}</View>
              </Dialog.Actions>
            )}
          </Modal>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

export function DialogBody({ isPadded = true, children }) {
  const styles = useStyles();
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={isPadded && styles.body}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  wrapper: { padding: GUTTER },
  card: {
    alignSelf: 'center',
    justifyContent: 'flex-start',
    flexShrink: 1,
    paddingBottom: 12,
    borderRadius: 24,
    backgroundColor: colors.surface,
  },
  contentSizedCard: { maxHeight: '100%' },
  // No `maxHeight`: Yoga centres a view incorrectly when a percentage clamps its `height`.
  tallCard: { height: 720 },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingTop: 12,
    paddingLeft: 20,
    paddingRight: 8,
    paddingBottom: 4,
  },
  title: { flex: 1, paddingVertical: 8 },
  scroller: { flexGrow: 0 },
  body: { gap: 14, paddingHorizontal: 20, paddingTop: 2, paddingBottom: 10 },
  actions: { flexGrow: 0, paddingHorizontal: 20, paddingTop: 8, paddingBottom: 8 },
  actionRow: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: 8,
  },
}));
