import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { EmptyState } from '../../components/EmptyState.js';
import { RecyclingList } from '../../components/Grid.js';
import { Chevron } from '../../components/Row.js';
import { ReadableColumn, Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { GUTTER } from '../../constants/layout.js';
import { groupBySyrup } from '../../domain/homemade.js';
import { useUserState } from '../../hooks/useApp.js';
import { useLocale } from '../../hooks/useLocale.js';
import { selectBook, selectPrepRecipes } from '../../store/selectors.js';
import { IngredientRecipes } from './IngredientRecipes.js';

export function PrepScreen({ navigation }) {
  const { t } = useLocale();
  const { ingredientsById } = useUserState(selectBook);
  const groups = groupBySyrup(useUserState(selectPrepRecipes));

  const renderGroup = ({ item: { syrupId, recipes } }) => (
    <IngredientRecipes
      ingredient={ingredientsById.get(syrupId)}
      recipes={recipes}
      subtitle={t('prep.seeMethod')}
      trailing={<Chevron />}
      onPress={() => navigation.navigate('Homemade', { id: syrupId })}
    />
  );
  return (
    <Screen>
      <ScreenHeader title={t('prep.title')} />
      <ReadableColumn>
        <RecyclingList
          data={groups}
          renderItem={renderGroup}
          ListHeaderComponent={
            groups.length > 0 ? (
              <AppText color="onSurfaceVariant" style={styles.intro}>
                {t('prep.intro')}
              </AppText>
            ) : null
          }
          ListEmptyComponent={
            <EmptyState icon="pot" title={t('prep.emptyTitle')} text={t('prep.emptyText')} />
          }
        />
      </ReadableColumn>
    </Screen>
  );
}

const styles = StyleSheet.create({ intro: { paddingHorizontal: GUTTER, paddingBottom: 12 } });
