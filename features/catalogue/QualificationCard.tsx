import { memo } from 'react';

import { AppText } from '../../components/AppText';
import { LinkCard } from '../../components/LinkCard';
import { PhraseText } from '../../components/PhraseText';
import { WrapRow } from '../../components/WrapRow';
import { useStackNavigation } from '../../lib/routes';
import { CATALOGUE_TEXT } from '../../lib/text/catalogue';
import type { Qualification } from '../content';
import { CategoryTile } from './CategoryTile';
import { ConditionBadges } from './ConditionBadges';
import { FactsLine } from './FactsLine';

interface Props {
  qualification: Qualification;
}

export const QualificationCard = memo(function QualificationCard({ qualification }: Props) {
  const navigation = useStackNavigation();
  const { id, category, namePhrases } = qualification;

  return (
    <LinkCard
      leading={<CategoryTile category={category} size={44} />}
      onPress={() => navigation.push('Qualification', { qualificationId: id })}
    >
      <WrapRow>
        <AppText size="xs" color="muted">
          {CATALOGUE_TEXT.categories[category]}
        </AppText>
        <ConditionBadges qualification={qualification} />
      </WrapRow>
      <PhraseText phrases={namePhrases} isBold />
      <FactsLine qualification={qualification} />
    </LinkCard>
  );
});
