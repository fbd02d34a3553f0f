import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { SectionCard } from '../../components/SectionCard';
import { WrapRow } from '../../components/WrapRow';
import { RESULT_TEXT } from '../../lib/text/result';
import type { AnimalType } from '../content';

interface Props {
  animalType: AnimalType;
}

export function TypeAdvice({ animalType: { strengths, studyTip } }: Props) {
  return (
    <>
      <SectionCard title={RESULT_TEXT.strengthsTitle}>
        <WrapRow>
          {strengths.map((strength) => (
            <Badge key={strength} tone="coral" size="sm" label={strength} />
          ))}
        </WrapRow>
      </SectionCard>
      <SectionCard title={RESULT_TEXT.studyTipTitle} icon="bulb" tone="teal">
        <AppText>{studyTip}</AppText>
      </SectionCard>
    </>
  );
}
