import { readFileSync } from 'node:fs';

import { listFiles } from './projectFiles';

/** Characters that need no glyph: controls, zero-width characters, and emoji (system font). */
const GLYPHLESS_CHARACTERS =
  /[\p{Control}\p{Default_Ignorable_Code_Point}\p{Emoji_Presentation}]/gu;

/** Returns each distinct character of the bundled content and the interface text. */
export function collectUsedCharacters(): string[] {
  const text = [...listFiles('content', '.json'), ...listFiles('lib', '.ts')]
    .map((filePath) => readFileSync(filePath, 'utf8'))
    .join('');
  return [...new Set(text.replace(GLYPHLESS_CHARACTERS, ''))].sort();
}
