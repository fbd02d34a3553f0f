/** Subsets Zen Maru Gothic to the characters the app displays and writes it to assets/fonts. */
import { copyFile, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import subsetFont from 'subset-font';

import { collectUsedCharacters } from './fontCharacters';
import { resolveProjectPath } from './projectFiles';

const SOURCE_DIRECTORY = resolveProjectPath('node_modules/@expo-google-fonts/zen-maru-gothic');
const OUTPUT_DIRECTORY = resolveProjectPath('assets/fonts');

const FONT_FILES = [
  { source: '500Medium/ZenMaruGothic_500Medium.ttf', output: 'ZenMaruGothic-Medium.ttf' },
  { source: '700Bold/ZenMaruGothic_700Bold.ttf', output: 'ZenMaruGothic-Bold.ttf' },
];

function createCharacterRange(firstCodePoint: number, lastCodePoint: number): string {
  const length = lastCodePoint - firstCodePoint + 1;
  return String.fromCodePoint(...Array.from({ length }, (_, index) => firstCodePoint + index));
}

// Included in full for the licence texts, and for text that stored results keep from older content.
const PRINTABLE_ASCII = createCharacterRange(0x20, 0x7e);
const KANA = createCharacterRange(0x3041, 0x30ff);

async function buildFonts(): Promise<void> {
  const characters = PRINTABLE_ASCII + KANA + collectUsedCharacters().join('');

  for (const { source, output } of FONT_FILES) {
    const sourceFont = await readFile(path.join(SOURCE_DIRECTORY, source));
    // noLayoutClosure drops the vertical and stylistic alternates, which the app never selects.
    const subset = await subsetFont(sourceFont, characters, { noLayoutClosure: true });
    await writeFile(path.join(OUTPUT_DIRECTORY, output), subset);
    console.log(`${output}: ${subset.length} bytes`);
  }

  await copyFile(
    path.join(SOURCE_DIRECTORY, 'LICENSE_FONT'),
    path.join(OUTPUT_DIRECTORY, 'OFL.txt'),
  );
}

void buildFonts();
