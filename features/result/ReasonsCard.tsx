import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { MediaRow } from '../../components/MediaRow';
import { PhraseText } from '../../components/PhraseText';
import { SectionCard } from '../../components/SectionCard';
import { useLayout } from '../../lib/layout';
import { RESULT_TEXT } from '../../lib/text/result';
import type { Reason } from '../diagnosis';

interface Props {
  reasons: Reason[];
}

export function ReasonsCard({ reasons }: Props) {
  const { isNarrow } = useLayout();
  return (
    <SectionCard title={RESULT_TEXT.reasonsTitle}>
      {reasons.map(({ questionText, optionLabels }) => (
        <MediaRow
          key={questionText}
          leading={<Icon name="checkmark-circle" size={24} color="teal" />}
        >
          <AppText size="xs" color="muted">
            {questionText}
          </AppText>
          <PhraseText
            phrases={optionLabels.map(RESULT_TEXT.quoteAnswer)}
            size={isNarrow ? 'sm' : 'md'}
            isBold
          />
        </MediaRow>
      ))}
    </SectionCard>
  );
}
