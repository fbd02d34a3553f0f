import { memo } from 'react';
import { SvgXml } from 'react-native-svg';

import drawings from '../../assets/animals.json';
import type { TypeId } from '../content';

interface Props {
  typeId: TypeId;
  size: number;
}

export const AnimalDrawing = memo(function AnimalDrawing({ typeId, size }: Props) {
  return <SvgXml xml={drawings[typeId]} width={size} height={size} />;
});
