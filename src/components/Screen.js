import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, READABLE_WIDTH } from '../constants/layout.js';
import { createThemedStyles } from '../hooks/useTheme.js';
import { StorageNotice } from './StorageNotice.js';

/** Keeps content clear of the system bars and the keyboard. The tab bar covers a tab's bottom inset. */
export function Screen({ isTab, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const insetStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isTab ? 0 : insets.bottom,
  };
  // Android draws edge to edge and no longer resizes for the keyboard, so it needs padding too.
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View role="main" style={[styles.screen, insetStyle]}>
        <StorageNotice />
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

/** Centres a list in a column of readable width. */
export function ReadableColumn({ children }) {
  const styles = useStyles();
  return <View style={[styles.column, styles.listColumn]}>{children}</View>;
}

/** A scrolling column of readable width. */
export function ScrollColumn({ contentStyle, ...props }) {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.column, styles.scrollContent, contentStyle]}
      {...props}
    />
  );
}

/** Holds a screen's main actions below its scrolling content. */
export function ScreenFooter({ children }) {
  const styles = useStyles();
  return <View style={[styles.column, styles.footer]}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: {
    width: '100%',
    maxWidth: READABLE_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: GUTTER,
  },
  listColumn: { flex: 1, paddingHorizontal: 0 },
  scrollContent: { gap: 20, paddingTop: 4, paddingBottom: 24 },
  footer: { flexDirection: 'row', flexWrap: 'wrap', gap: 12, paddingVertical: 12 },
}));
