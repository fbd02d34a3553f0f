import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { SectionCard } from '../../components/SectionCard';
import { useLayout } from '../../lib/layout';
import { ABOUT_TEXT } from '../../lib/text/about';
import { SPACING } from '../../lib/theme';
import { AnimalTypeLabel } from '../animals';
import type { AnimalType } from '../content';

interface Props {
  animalTypes: readonly AnimalType[];
}

export function AnimalsCard({ animalTypes }: Props) {
  const { isNarrow } = useLayout();
  return (
    <SectionCard title={ABOUT_TEXT.animalsTitle}>
      <View style={styles.grid}>
        {animalTypes.map((animalType) => (
          <View key={animalType.id} style={styles.cell}>
            <AnimalTypeLabel animalType={animalType} />
            <AppText size={isNarrow ? 'xs' : 'sm'} color="muted">
              {animalType.description}
            </AppText>
          </View>
        ))}
      </View>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.lg },
  cell: { flexBasis: 256, flexGrow: 1, flexShrink: 1, gap: SPACING.xs },
});
