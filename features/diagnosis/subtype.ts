import {
  type Content,
  findSubtype,
  getDefaultSubtype,
  type Subtype,
  type TypeId,
} from '../content';

export function selectSubtype(content: Content, mainTypeId: TypeId, secondTypeId: TypeId): Subtype {
  return findSubtype(content, mainTypeId, secondTypeId) ?? getDefaultSubtype(content, mainTypeId);
}
