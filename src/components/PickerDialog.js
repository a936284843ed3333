import { useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { GUTTER } from '../constants/layout.js';
import { searchByName } from '../domain/search.js';
import { useLocale } from '../hooks/useLocale.js';
import { useScrollReset } from '../hooks/useScrollReset.js';
import { AppDialog } from './AppDialog.js';
import { RecyclingList } from './Grid.js';
import { SearchField } from './SearchField.js';

// The query lives inside the portal: state outside it arrives a render late and moves the cursor.
function SearchableList({ searchLabel, items, renderRow, renderEmpty }) {
  const { language } = useLocale();
  const listRef = useRef(null);
  const [query, setQuery] = useState('');
  const foundItems = useMemo(() => searchByName(items, query, language), [items, query, language]);
  useScrollReset(listRef, query);
  return (
    <>
      <SearchField
        label={searchLabel}
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      <RecyclingList
        ref={listRef}
        data={foundItems}
        renderItem={({ item }) => renderRow(item)}
        ListEmptyComponent={renderEmpty(query, setQuery)}
      />
    </>
  );
}

/** A searchable list of recipes or ingredients. */
export function PickerDialog({ title, onDismiss, ...listProps }) {
  return (
    <AppDialog isTall title={title} onDismiss={onDismiss}>
      <SearchableList {...listProps} />
    </AppDialog>
  );
}

const styles = StyleSheet.create({ search: { marginHorizontal: GUTTER, marginBottom: 8 } });
