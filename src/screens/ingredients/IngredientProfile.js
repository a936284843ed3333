import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText, Heading } from '../../components/AppText.js';
import { PillList } from '../../components/Badges.js';
import { ContainsLine } from '../../components/ContainsLine.js';
import { Icon } from '../../components/Icon.js';
import { IngredientRow } from '../../components/IngredientRow.js';
import { Notice } from '../../components/Notice.js';
import { IngredientThumbnail } from '../../components/Pictures.js';
import { Chevron, Row, RowGroup } from '../../components/Row.js';
import { Section } from '../../components/Section.js';
import { SwitchRow } from '../../components/SwitchRow.js';
import { GUTTER } from '../../constants/layout.js';
import { useActions, useUserState } from '../../hooks/useApp.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useLocale } from '../../hooks/useLocale.js';
import { selectMatch, selectShoppingIds } from '../../store/selectors.js';

function StockControls({ ingredient, isInBar }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { setInBar, setOnShoppingList } = useActions();
  const { id, homemade } = ingredient;
  const isOnShoppingList = useUserState((state) => selectShoppingIds(state).has(id));
  if (ingredient.alwaysOnHand) return <Notice icon="checkCircle" text={t('line.alwaysOnHand')} />;

  return (
    <RowGroup>
      <SwitchRow
        icon="barOutline"
        title={t('ingredient.inMyBar')}
        isOn={isInBar}
        isHighlighted={isInBar}
        onChange={(isOn) => setInBar([id], isOn)}
      />
      <SwitchRow
        icon="cart"
        title={t('ingredient.onShoppingList')}
        isOn={isOnShoppingList}
        onChange={(isOn) => setOnShoppingList([id], isOn)}
      />
      {homemade && (
        <Row
          isInset
          leading={<Icon name="pot" color="primary" />}
          title={t('homemade.title')}
          subtitle={t('homemade.keeps', { count: homemade.keepsDays })}
          trailing={<Chevron />}
          onPress={() => navigation.push('Homemade', { id })}
        />
      )}
    </RowGroup>
  );
}

export function IngredientProfile({ ingredient, recipeCount }) {
  const { t, language } = useLocale();
  const navigation = useNavigation();
  const { isWide } = useLayout();
  const { ingredientsById, barIds, avoidedIds } = useUserState(selectMatch);
  const substitutes = ingredient.substituteIds
    .filter((id) => !avoidedIds.has(id))
    .map((id) => ingredientsById.get(id));
  const columnStyle = [styles.column, isWide && styles.wideColumn];

  return (
    <View style={styles.profile}>
      <View style={isWide ? styles.wideColumns : styles.column}>
        <View style={columnStyle}>
          <View style={styles.titleRow}>
            <IngredientThumbnail ingredient={ingredient} size={96} />
            <View style={styles.titles}>
              <AppText color="onSurfaceVariant">{t(`categories.${ingredient.category}`)}</AppText>
              <Heading level={1} variant="headlineSmall">
                {ingredient.name[language]}
              </Heading>
            </View>
          </View>
          {avoidedIds.has(ingredient.id) && (
            <Notice tone="warning" text={t('ingredient.avoidedNotice')} />
          )}
          {ingredient.description && (
            <AppText variant="bodyLarge">{ingredient.description[language]}</AppText>
          )}
          <View>
            <PillList values={ingredient.flavourTags} getLabel={(tag) => t(`flavourTags.${tag}`)} />
            <ContainsLine lines={[{ usedIngredient: ingredient }]} />
          </View>
        </View>
        <View style={columnStyle}>
          <StockControls ingredient={ingredient} isInBar={barIds.has(ingredient.id)} />
          <Section title={t('ingredient.substitutes')} style={styles.substitutes}>
            {substitutes.length === 0 ? (
              <AppText color="onSurfaceVariant">{t('ingredient.noSubstitutes')}</AppText>
            ) : (
              <RowGroup>
                {substitutes.map((substitute) => (
                  <IngredientRow
                    key={substitute.id}
                    isInset
                    ingredient={substitute}
                    trailing={<Chevron />}
                    onPress={() => navigation.push('Ingredient', { id: substitute.id })}
                  />
                ))}
              </RowGroup>
            )}
          </Section>
        </View>
      </View>
      {recipeCount > 0 && <Heading>{t('ingredient.usedIn', { count: recipeCount })}</Heading>}
    </View>
  );
}

const styles = StyleSheet.create({
  profile: { gap: 20, paddingHorizontal: GUTTER, paddingBottom: 10 },
  column: { gap: 12 },
  wideColumns: { flexDirection: 'row', gap: 32 },
  wideColumn: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  titles: { flex: 1 },
  substitutes: { marginTop: 8 },
});
