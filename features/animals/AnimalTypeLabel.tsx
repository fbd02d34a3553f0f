import { AppText } from '../../components/AppText';
import { MediaRow } from '../../components/MediaRow';
import { COMMON_TEXT } from '../../lib/text/common';
import type { AnimalType } from '../content';
import { AnimalPortrait } from './AnimalPortrait';

interface Props {
  animalType: AnimalType;
}

export function AnimalTypeLabel({ animalType: { id, animal, name } }: Props) {
  return (
    <MediaRow leading={<AnimalPortrait typeId={id} size={52} />}>
      <AppText size="xs" color="coral" isBold>
        {COMMON_TEXT.formatAnimalType(animal)}
      </AppText>
      <AppText isBold>{name}</AppText>
    </MediaRow>
  );
}
