import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_STYLE, SPACING, type Tone, TONE_FILLS } from '../lib/theme';
import { Heading } from './Heading';
import { Icon, type IconName } from './Icon';

interface Props {
  title: string;
  icon?: IconName;
  /** Fills the card with the tone's soft colour instead of white. */
  tone?: Tone;
  children: ReactNode;
}

export function SectionCard({ title, icon, tone, children }: Props) {
  return (
    <View style={[styles.card, tone && { backgroundColor: TONE_FILLS[tone] }]}>
      <View style={styles.titleRow}>
        {icon && <Icon name={icon} color={tone ?? 'coral'} />}
        <Heading color={tone}>{title}</Heading>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...CARD_STYLE, padding: SPACING.lg, gap: SPACING.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
