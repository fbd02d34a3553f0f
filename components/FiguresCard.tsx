import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_STYLE, COLORS, SPACING } from '../lib/theme';
import { AppText } from './AppText';

interface Props {
  figures: { label: string; value: ReactNode }[];
}

export function FiguresCard({ figures }: Props) {
  return (
    <View style={styles.card}>
      <View style={styles.grid}>
        {figures.map(({ label, value }) => (
          <View key={label} accessible style={styles.cell}>
            {value}
            <AppText size="xs" color="muted">
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...CARD_STYLE, padding: SPACING.sm },
  // The background shows through the gaps as dividers, also between wrapped rows.
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 1, backgroundColor: COLORS.border },
  cell: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: SPACING.xs,
    backgroundColor: COLORS.card,
  },
});
