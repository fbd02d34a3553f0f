import type { Qualification } from '../content';

const HIRAGANA_ONLY = /^[ぁ-ゖー]+$/;

/** Returns the aliases worth showing. Readings and fragments of the name exist only for search. */
export function listOtherNames({ aliases, name, formalName }: Qualification): string[] {
  return aliases.filter(
    (alias) => !HIRAGANA_ONLY.test(alias) && !name.includes(alias) && !formalName.includes(alias),
  );
}
