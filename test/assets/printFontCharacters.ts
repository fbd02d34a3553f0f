/** Prints every character that has a glyph in the font file given as the first argument. */
import { readFileSync } from 'node:fs';

import { create, type Font } from 'fontkit';

const fontPath = process.argv[2];
if (!fontPath) {
  throw new Error('Usage: printFontCharacters.ts <fontPath>');
}
const font = create(readFileSync(fontPath)) as Font;
process.stdout.write(String.fromCodePoint(...font.characterSet));
