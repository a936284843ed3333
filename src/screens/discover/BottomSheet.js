import { useMemo, useState } from 'react';
import { Animated, Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Heading } from '../../components/AppText.js';
import { IconButton } from '../../components/Button.js';
import { GUTTER, READABLE_WIDTH } from '../../constants/layout.js';
import { useKeyboardDismissal } from '../../hooks/useKeyboardDismissal.js';
import { useLocale } from '../../hooks/useLocale.js';
import { createThemedStyles } from '../../hooks/useTheme.js';

const DISMISS_DISTANCE = 100;

/** A sheet over a backdrop. Dragging its title down dismisses it. */
export function BottomSheet({ title, onDismiss, children }) {
  const styles = useStyles();
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  const [dragOffset] = useState(() => new Animated.Value(0));
  useKeyboardDismissal();

  const dragGesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .onUpdate(({ translationY }) => dragOffset.setValue(Math.max(0, translationY)))
        .onEnd(({ translationY }) =>
          translationY > DISMISS_DISTANCE ? onDismiss() : dragOffset.setValue(0),
        ),
    [dragOffset, onDismiss],
  );

  const insetStyle = {
    paddingTop: insets.top + 16,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <GestureHandlerRootView style={[styles.backdrop, insetStyle]}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        style={StyleSheet.absoluteFill}
        onPress={() => onDismiss()}
      />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onDismiss}

        style={[
          styles.sheet,
          { paddingBottom: insets.bottom, transform: [{ translateY: dragOffset }] },
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.titleArea}>
            <View style={styles.handle} />
            <Heading level={1} variant="titleLarge">
              {title}
            </Heading>
          </View>
        </GestureDetector>
        <IconButton
          icon="close"
          color="onSurfaceVariant"
          label={t('common.close')}
          style={styles.close}
          onPress={() => onDismiss()}
        />
        {children}
      </Animated.View>
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  sheet: {
    flex: 1,
    maxHeight: 960,
    alignSelf: 'center',
    width: '100%',
    maxWidth: READABLE_WIDTH,
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
    backgroundColor: colors.surface,
  },
  titleArea: { gap: 14, paddingHorizontal: GUTTER, paddingVertical: 8 },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.outline,
  },
  close: { position: 'absolute', top: 18, right: 6 },
}));
