import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { LiveText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { ChoiceDialog } from '../../components/MenuDialog.js';
import { SORT_ORDERS } from '../../domain/discover.js';
import { useViewState } from '../../hooks/useApp.js';
import { useLocale } from '../../hooks/useLocale.js';

const ResultsActions = memo(function ResultsActions() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const [isChoosingOrder, setIsChoosingOrder] = useState(false);
  const sortOrder = useViewState((view) => view.sortOrder);
  const updateView = useViewState((view) => view.updateView);
  const orderLabel = t(`sortOrders.${sortOrder}`);
  return (
    <>
      <Button
        mode="text"
        icon="sort"
        label={orderLabel}
        aria-label={`${t('discover.sortBy')}: ${orderLabel}`}
        onPress={() => setIsChoosingOrder(true)}
      />
      <Button
        mode="text"
        icon="add"
        label={t('editor.newTitle')}
        onPress={() => navigation.navigate('NewRecipe')}
      />
      {isChoosingOrder && (
        <ChoiceDialog
          title={t('discover.sortBy')}
          values={SORT_ORDERS}
          selectedValue={sortOrder}
          getLabel={(order) => t(`sortOrders.${order}`)}
          onChange={(order) => updateView({ sortOrder: order })}
          onDismiss={() => setIsChoosingOrder(false)}
        />
      )}
    </>
  );
});

export function ResultsBar({ count }) {
  const { t } = useLocale();
  return (
    <View style={styles.bar}>
      <LiveText color="onSurfaceVariant" style={styles.count}>
        {t('common.drinkCount', { count })}
      </LiveText>
      <ResultsActions />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', marginRight: -8 },
  // Yoga sets `flexBasis` to 0 on a sole flexible child that grows and shrinks.
  count: { flexGrow: 1, flexShrink: 0 },
});
