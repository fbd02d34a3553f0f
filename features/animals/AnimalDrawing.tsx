import { memo } from 'react';
import { type JsxAST, parse, SvgAst } from 'react-native-svg';

import drawings from '../../assets/animals.json';
import type { TypeId } from '../content';

const parsedDrawings: Partial<Record<TypeId, JsxAST | null>> = {};

/** Parses each drawing once, on first use. */
function getParsedDrawing(typeId: TypeId) {
  parsedDrawings[typeId] ??= parse(drawings[typeId]);
  return parsedDrawings[typeId];
}

interface Props {
  typeId: TypeId;
  size: number;
}

export const AnimalDrawing = memo(function AnimalDrawing({ typeId, size }: Props) {
  return <SvgAst ast={getParsedDrawing(typeId)} override={{ width: size, height: size }} />;
});
