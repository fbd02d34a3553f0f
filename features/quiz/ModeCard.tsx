import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { IconTile } from '../../components/IconTile';
import { LinkCard } from '../../components/LinkCard';
import { PhraseText } from '../../components/PhraseText';
import { WrapRow } from '../../components/WrapRow';
import { useLayout } from '../../lib/layout';
import { COMMON_TEXT } from '../../lib/text/common';
import { HOME_TEXT } from '../../lib/text/home';
import { MODE_TONES, SPACING, TONE_FILLS } from '../../lib/theme';
import { QUESTION_COUNTS, type QuizMode } from '../diagnosis';

const MODE_ICONS = { quick: 'flash', thorough: 'analytics' } as const;

interface Props {
  mode: QuizMode;
  disabled: boolean;
  onPress(): void;
}

export function ModeCard({ mode, disabled, onPress }: Props) {
  const { isNarrow, isShort } = useLayout();
  const tone = disabled ? 'muted' : MODE_TONES[mode];

  return (
    <LinkCard
      leading={
        <IconTile
          icon={MODE_ICONS[mode]}
          color={tone}
          backgroundColor={TONE_FILLS[tone]}
          size={isNarrow ? 48 : 60}
        />
      }
      disabled={disabled}
      style={!isShort && styles.tallCard}
      onPress={onPress}
    >
      <WrapRow>
        <Badge
          tone={tone}
          label={HOME_TEXT.formatLength(HOME_TEXT.durations[mode], QUESTION_COUNTS[mode])}
        />
      </WrapRow>
      <AppText size={isShort ? 'lg' : 'xl'} color={disabled ? 'muted' : 'body'} isBold>
        {COMMON_TEXT.modeNames[mode]}
      </AppText>
      <PhraseText
        phrases={HOME_TEXT.modeSummaries[mode]}
        size={isNarrow ? 'xs' : 'sm'}
        color="muted"
      />
    </LinkCard>
  );
}

const styles = StyleSheet.create({
  tallCard: { paddingVertical: SPACING.lg },
});
