import { Platform, View } from 'react-native';

import { AppText } from '../components/AppText.js';
import { Icon } from '../components/Icon.js';
import { Touchable } from '../components/Touchable.js';
import { PILL_RADIUS, READABLE_WIDTH } from '../constants/layout.js';
import { useLocale } from '../hooks/useLocale.js';
import { createThemedStyles } from '../hooks/useTheme.js';

const TAB_ICONS = {
  Discover: 'discover',
  Bar: 'bar',
  Ingredients: 'ingredients',
  Tips: 'tips',
  Settings: 'settings',
};

// iOS has no trait for a tab.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

// Five labels share one row, so like the system's tab bars they grow only a little.
const MAX_LABEL_SCALE = 1.15;

export function TabBar({ state, navigation, insets }) {
  const styles = useStyles();
  const { t } = useLocale();
  const insetStyle = {
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  function openTab(route) {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View role="navigation" style={[styles.bar, insetStyle]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'onSurfaceVariant';
          const label = t(`tabs.${route.name}`);
          return (
            <Touchable
              key={route.key}
              role={TAB_ROLE}
              aria-selected={isSelected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              style={styles.tab}
              onPress={() => openTab(route)}
            >
              <View
                collapsable={false}
                style={[styles.indicator, isSelected && styles.selectedIndicator]}
              >
                <Icon name={TAB_ICONS[route.name] + (isSelected ? '' : 'Outline')} color={color} />
              </View>
              <AppText
                variant="labelMedium"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
              >
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { alignItems: 'center', backgroundColor: colors.surface },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: READABLE_WIDTH, paddingHorizontal: 4 },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: 7,
    paddingBottom: 6,
  },
  indicator: {
    paddingHorizontal: 16,
    paddingVertical: 3,
    borderRadius: PILL_RADIUS,
    overflow: 'hidden',
  },
  selectedIndicator: { backgroundColor: colors.primaryContainer },
}));
