import { memo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { useLayout } from '../../lib/layout';
import { CATALOGUE_TEXT } from '../../lib/text/catalogue';
import { SPACING } from '../../lib/theme';
import { CATEGORIES, type Category } from '../content';

interface Props {
  selectedCategory: Category | null;
  onSelect(category: Category | null): void;
}

/** Scrolls sideways on a phone and wraps in a wide window. */
export const CategoryChips = memo(function CategoryChips({ selectedCategory, onSelect }: Props) {
  const { isWide } = useLayout();
  const chips = (
    <View
      role="radiogroup"
      aria-label={CATALOGUE_TEXT.categoryGroup}
      style={[styles.group, isWide ? styles.wrapped : styles.scrolled]}
    >
      {[null, ...CATEGORIES].map((category) => (
        <Chip
          key={category ?? 'all'}
          role="radio"
          label={category ? CATALOGUE_TEXT.categories[category] : CATALOGUE_TEXT.allCategories}
          isChecked={category === selectedCategory}
          onPress={() => onSelect(category)}
        />
      ))}
    </View>
  );

  if (isWide) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      {chips}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -SPACING.lg },
  group: { flexDirection: 'row', gap: SPACING.sm },
  wrapped: { flexWrap: 'wrap' },
  scrolled: { paddingHorizontal: SPACING.lg },
});
