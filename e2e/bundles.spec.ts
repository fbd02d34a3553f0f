import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { expect, test } from '@playwright/test';

import { SCENARIOS } from '../dev/scenarios';
import { STORE_LINK } from '../features/sharing/storeLink';
import { COMMON_TEXT } from '../lib/text/common';

/** ASCII literals and property names, which both minified JavaScript and Hermes bytecode keep. */
const DEV_MARKERS = [
  ...Object.keys(SCENARIOS),
  'Injected fault in',
  'dumpEntries',
  'buildStorageEntries',
];
const TEST_MARKERS = ['createMemoryRepository', 'listLegalAnswers', 'launchStores'];

function readBundle(outputDirectory, platform) {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  const fileNames = readdirSync(bundleDirectory);
  expect(fileNames, `files in ${bundleDirectory}`).toHaveLength(1);
  return readFileSync(path.join(bundleDirectory, fileNames[0]));
}

function findMarkers(contents, markers) {
  return markers.filter((marker) => contents.includes(marker));
}

for (const platform of ['ios', 'android', 'web']) {
  test(`the ${platform} bundle holds the app`, () => {
    expect(findMarkers(readBundle('dist', platform), [STORE_LINK])).toEqual([STORE_LINK]);
  });

  test(`the ${platform} bundle holds nothing from dev/ or test/`, () => {
    const bundle = readBundle('dist', platform);

    expect(findMarkers(bundle, [...DEV_MARKERS, ...TEST_MARKERS])).toEqual([]);
  });
}

test('every dev/ marker occurs in the bundle of the dev entry', () => {
  expect(findMarkers(readBundle('dev/dist', 'web'), DEV_MARKERS)).toEqual(DEV_MARKERS);
});

test('every test/ marker is a function that test/ exports', () => {
  const exportedNames = readdirSync('test', { recursive: true })
    .filter((fileName) => /\.tsx?$/.test(fileName))
    .map((fileName) => readFileSync(path.join('test', fileName), 'utf8'))
    .flatMap((source) => source.match(/(?<=export (async )?function )\w+/g) ?? []);

  expect(findMarkers(exportedNames, TEST_MARKERS)).toEqual(TEST_MARKERS);
});

test.describe('index.html', () => {
  const readHtml = () => readFileSync('dist/index.html', 'utf8');

  test('declares Japanese', () => {
    expect(readHtml()).toContain('<html lang="ja">');
  });

  test('has the name of the app as its title', () => {
    expect(readHtml()).toContain(`<title>${COMMON_TEXT.appName}</title>`);
  });

  test('inlines the favicon, which Chromium may otherwise request on a later screen', () => {
    expect(readHtml().match(/<link[^>]*rel="icon"[^>]*>/g)).toEqual([
      expect.stringContaining('href="data:image/'),
    ]);
  });

  test("holds no text, comment or placeholder from Expo's template", () => {
    expect(readHtml()).not.toMatch(/You need to enable JavaScript|<!--|\/\*|%[A-Z_]{3,}%/);
  });
});
