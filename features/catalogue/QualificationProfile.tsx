import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { SectionCard } from '../../components/SectionCard';
import { QUALIFICATION_TEXT } from '../../lib/text/qualification';
import type { Qualification } from '../content';
import { listOtherNames } from './listOtherNames';

interface Props {
  qualification: Qualification;
}

export function QualificationProfile({ qualification }: Props) {
  const { formalName, reading, organiser, isNational } = qualification;
  const fields = [
    { label: QUALIFICATION_TEXT.reading, value: reading },
    { label: QUALIFICATION_TEXT.formalName, value: formalName },
    { label: QUALIFICATION_TEXT.aliases, value: listOtherNames(qualification).join('、') },
    { label: QUALIFICATION_TEXT.organiser, value: organiser },
    {
      label: QUALIFICATION_TEXT.kind,
      value: isNational ? QUALIFICATION_TEXT.national : QUALIFICATION_TEXT.nonNational,
    },
  ].filter(({ value }) => value !== '');

  return (
    <SectionCard title={QUALIFICATION_TEXT.profileTitle}>
      {fields.map(({ label, value }) => (
        <View key={label} accessible>
          <AppText size="xs" color="muted">
            {label}
          </AppText>
          <AppText size="sm">{value}</AppText>
        </View>
      ))}
    </SectionCard>
  );
}
