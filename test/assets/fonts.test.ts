import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';

import { expect, test } from '@jest/globals';

import { collectUsedCharacters } from '../../scripts/assets/fontCharacters';
import { listFiles, resolveProjectPath } from '../../scripts/assets/projectFiles';

const MAX_FONT_BYTES = 1_900_000;
const IONICONS_FONT_PATH = resolveProjectPath(
  'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf',
);

/** Uses a child process because fontkit is an ES module, which Jest's runtime does not load. */
function readFontCharacters(fontPath: string): Set<string> {
  const nodeArguments = ['--import', 'tsx', require.resolve('./printFontCharacters'), fontPath];
  return new Set(execFileSync(process.execPath, nodeArguments, { encoding: 'utf8' }));
}

// A character that is still missing after the rebuild is absent from Zen Maru Gothic itself.
// Replace it in the text: for example, U+FF5E with U+301C.
test.each(['ZenMaruGothic-Medium.ttf', 'ZenMaruGothic-Bold.ttf'])(
  '%s has a glyph for every character in use (to fix: npm run assets:fonts)',
  (fileName) => {
    const fontCharacters = readFontCharacters(resolveProjectPath('assets/fonts', fileName));

    const missingCharacters = collectUsedCharacters().filter(
      (character) => !fontCharacters.has(character),
    );

    expect(missingCharacters).toEqual([]);
  },
);

test('the fonts leave 100 kB of the 2.0 MB asset budget for images', () => {
  const totalBytes = [...listFiles('assets/fonts', '.ttf'), IONICONS_FONT_PATH]
    .map((filePath) => statSync(filePath).size)
    .reduce((sum, size) => sum + size);

  expect(totalBytes).toBeLessThanOrEqual(MAX_FONT_BYTES);
});
