import { AppText } from '../../components/AppText';
import { Deferred } from '../../components/Deferred';
import { Heading } from '../../components/Heading';
import { SectionCard } from '../../components/SectionCard';
import { QUALIFICATION_TEXT } from '../../lib/text/qualification';
import { AnimalTypeLabel } from '../animals';
import { type Content, findQualification, listMatchingTypes, type Qualification } from '../content';
import { QualificationCard } from './QualificationCard';
import { QualificationProfile } from './QualificationProfile';
import { QualificationSummary } from './QualificationSummary';

interface Props {
  content: Content;
  qualification: Qualification;
}

export function QualificationDetail({ content, qualification }: Props) {
  const steppingStone = findQualification(content, qualification.steppingStoneId);

  return (
    <>
      <QualificationSummary qualification={qualification} />
      <AppText size="xs" color="muted">
        {QUALIFICATION_TEXT.formatCostNote(qualification.feeYear)}
      </AppText>
      <SectionCard title={QUALIFICATION_TEXT.suitsTitle}>
        <AppText>{qualification.suitsText}</AppText>
      </SectionCard>
      <SectionCard title={QUALIFICATION_TEXT.overviewTitle}>
        <AppText>{qualification.overview}</AppText>
      </SectionCard>
      <SectionCard title={QUALIFICATION_TEXT.entryTitle}>
        <AppText>{qualification.entryCondition}</AppText>
      </SectionCard>
      {qualification.notice !== null && (
        <SectionCard title={QUALIFICATION_TEXT.noticeTitle} icon="alert-circle" tone="gold">
          <AppText>{qualification.notice}</AppText>
        </SectionCard>
      )}
      <SectionCard title={QUALIFICATION_TEXT.firstStepTitle} icon="footsteps" tone="teal">
        <AppText>{qualification.firstStep}</AppText>
      </SectionCard>
      <Deferred>
        {steppingStone && (
          <>
            <Heading>{QUALIFICATION_TEXT.steppingStoneTitle}</Heading>
            <QualificationCard qualification={steppingStone} />
          </>
        )}
        <SectionCard title={QUALIFICATION_TEXT.matchingTypesTitle}>
          {listMatchingTypes(content, qualification.id).map((animalType) => (
            <AnimalTypeLabel key={animalType.id} animalType={animalType} />
          ))}
        </SectionCard>
        <QualificationProfile qualification={qualification} />
        <AppText size="xs" color="muted">
          {QUALIFICATION_TEXT.methodNote}
        </AppText>
      </Deferred>
    </>
  );
}
