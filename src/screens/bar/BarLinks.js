import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { Icon } from '../../components/Icon.js';
import { Touchable } from '../../components/Touchable.js';
import { CARD_RADIUS } from '../../constants/layout.js';
import { useUserState } from '../../hooks/useApp.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useLocale } from '../../hooks/useLocale.js';
import { createThemedStyles } from '../../hooks/useTheme.js';
import { selectPartyPlan, selectPrepRecipes, selectShoppingIds } from '../../store/selectors.js';

const MIN_LINK_WIDTH = 88;

const LINKS = [
  {
    screenName: 'Prep',
    icon: 'pot',
    textKey: 'prep.title',
    selectCount: (state) => selectPrepRecipes(state).length,
  },
  {
    screenName: 'Shopping',
    icon: 'cart',
    textKey: 'shopping.title',
    selectCount: (state) => selectShoppingIds(state).size,
  },
  {
    screenName: 'Party',
    icon: 'party',
    textKey: 'party.title',
    selectCount: (state) => selectPartyPlan(state).batches.length,
  },
];

function BarLink({ screenName, icon, textKey, selectCount }) {
  const styles = useStyles();
  const { t } = useLocale();
  const { fontScale } = useLayout();
  const navigation = useNavigation();
  const count = useUserState(selectCount);
  return (
    <Touchable
      aria-label={count > 0 ? `${t(textKey)}, ${count}` : t(textKey)}
      style={[styles.link, { flexBasis: MIN_LINK_WIDTH * fontScale }]}
      onPress={() => navigation.navigate(screenName)}
    >
      <View style={[styles.iconRow, { minHeight: 22 * fontScale }]}>
        <Icon name={icon} size={22} color="primary" />
        {count > 0 && (
          <AppText variant="labelLarge" color="primary">
            {count}
          </AppText>
        )}
      </View>
      <AppText variant="labelMedium" style={styles.label}>
        {t(textKey)}
      </AppText>
    </Touchable>
  );
}

export function BarLinks({ style }) {
  const styles = useStyles();
  return (
    <View style={[styles.links, style]}>
      {LINKS.map((link) => (
        <BarLink key={link.screenName} {...link} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  links: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'stretch', gap: 8 },
  link: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 4,
    paddingVertical: 10,
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.surface,
  },
  iconRow: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  label: { textAlign: 'center', fontWeight: '500' },
}));
