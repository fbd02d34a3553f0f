import { useDeferredValue, useMemo, useRef, useState } from 'react';
import { type ListRenderItemInfo, StyleSheet, type TextInput, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { LiveRegion } from '../../components/LiveRegion';
import { WrapRow } from '../../components/WrapRow';
import { CATALOGUE_TEXT } from '../../lib/text/catalogue';
import { SPACING } from '../../lib/theme';
import { MessageView } from '../animals';
import type { Category, Qualification } from '../content';
import { CategoryChips } from './CategoryChips';
import { QualificationCard } from './QualificationCard';
import { createCatalogueSearch } from './search';
import { SearchField } from './SearchField';
import { type SortOrder, SortToggle } from './SortToggle';

const FIRST_SCREEN_CARD_COUNT = 6;

interface Props {
  qualifications: readonly Qualification[];
}

function renderCard({ item }: ListRenderItemInfo<Qualification>) {
  return <QualificationCard qualification={item} />;
}

export function CatalogueList({ qualifications }: Props) {
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState<Category | null>(null);
  const [sortOrder, setSortOrder] = useState<SortOrder>('easiestFirst');
  const inputRef = useRef<TextInput>(null);

  const searchCatalogue = useMemo(() => createCatalogueSearch(qualifications), [qualifications]);
  const matches = useMemo(
    () => searchCatalogue({ query, category, sortOrder }),
    [searchCatalogue, query, category, sortOrder],
  );
  // A new filter renders one screen of cards at once, and the rest in an interruptible pass.
  const isFirstPass = useDeferredValue(matches) !== matches;
  const countText = CATALOGUE_TEXT.formatCount(matches.length);

  function clearQuery() {
    inputRef.current?.clear();
    setQuery('');
  }

  function clearFilters() {
    clearQuery();
    setCategory(null);
  }

  return (
    <CardList
      data={isFirstPass ? matches.slice(0, FIRST_SCREEN_CARD_COUNT) : matches}
      renderItem={renderCard}
      initialNumToRender={FIRST_SCREEN_CARD_COUNT}
      maxToRenderPerBatch={FIRST_SCREEN_CARD_COUNT}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        <View style={styles.filters}>
          <SearchField
            inputRef={inputRef}
            hasText={query !== ''}
            onChangeText={setQuery}
            onClear={clearQuery}
          />
          <CategoryChips selectedCategory={category} onSelect={setCategory} />
          <WrapRow style={styles.summary}>
            <LiveRegion announcement={countText}>
              <AppText size="sm" color="muted">
                {countText}
              </AppText>
            </LiveRegion>
            <SortToggle selectedOrder={sortOrder} onSelect={setSortOrder} />
          </WrapRow>
        </View>
      }
      ListEmptyComponent={
        <MessageView typeId="panda" {...CATALOGUE_TEXT.empty}>
          <Button label={CATALOGUE_TEXT.clearFilters} onPress={clearFilters} />
        </MessageView>
      }
    />
  );
}

const styles = StyleSheet.create({
  filters: { gap: SPACING.md, paddingBottom: SPACING.md },
  summary: { justifyContent: 'space-between' },
});
