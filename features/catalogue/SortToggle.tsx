import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Checkable } from '../../components/Checkable';
import { MIN_TOUCH_SIZE } from '../../lib/layout';
import { CATALOGUE_TEXT } from '../../lib/text/catalogue';
import { CARD_STYLE, RADII, SPACING, TEXT_COLORS } from '../../lib/theme';
import type { CatalogueFilter } from './search';

export type SortOrder = CatalogueFilter['sortOrder'];

const SORT_ORDERS: SortOrder[] = ['easiestFirst', 'hardestFirst'];

interface Props {
  selectedOrder: SortOrder;
  onSelect(sortOrder: SortOrder): void;
}

export function SortToggle({ selectedOrder, onSelect }: Props) {
  return (
    <View role="radiogroup" aria-label={CATALOGUE_TEXT.sortGroup} style={styles.toggle}>
      {SORT_ORDERS.map((sortOrder) => {
        const label = CATALOGUE_TEXT.sortOrders[sortOrder];
        const isChecked = sortOrder === selectedOrder;
        return (
          <Checkable
            key={sortOrder}
            role="radio"
            label={label}
            isChecked={isChecked}
            onPress={() => onSelect(sortOrder)}
            style={[styles.option, isChecked && styles.checked]}
          >
            <AppText size="sm" color={isChecked ? 'inverse' : 'muted'} isBold>
              {label}
            </AppText>
          </Checkable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: { ...CARD_STYLE, flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1 },
  option: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.lg,
  },
  checked: { backgroundColor: TEXT_COLORS.coral },
});
