import { expect, test } from '@jest/globals';

import { notices, texts } from '../../assets/licenses.json';
import { devDependencies } from '../../package.json';
import {
  listRuntimeDependencies,
  type InstalledPackage,
} from '../../scripts/assets/installedPackages';
import { listLinkedPackages } from '../../scripts/assets/linkedPackages';

const noticeNames = notices.map(({ name }) => name);

function listNamesWithoutNotice(packages: InstalledPackage[]): string[] {
  return packages.map(({ name }) => name).filter((name) => !noticeNames.includes(name));
}

test.each(['Zen Maru Gothic', 'Ionicons'])('the font %s has a notice', (fontName) => {
  expect(noticeNames).toContain(fontName);
});

test('every runtime dependency has a notice (to fix: npm run assets:licenses)', () => {
  expect(listNamesWithoutNotice(listRuntimeDependencies())).toEqual([]);
});

test.each(['android', 'ios'] as const)(
  'every package linked on %s has a notice (to fix: npm run assets:licenses)',
  (platform) => {
    expect(listNamesWithoutNotice(listLinkedPackages(platform))).toEqual([]);
  },
);

test('no development dependency has a notice', () => {
  expect(noticeNames.filter((name) => name in devDependencies)).toEqual([]);
});

test('notice names are unique', () => {
  expect(noticeNames).toEqual([...new Set(noticeNames)]);
});

test('every notice has a copyright line', () => {
  expect(notices.filter(({ copyright }) => !copyright.startsWith('Copyright '))).toEqual([]);
});

test('the texts are those of the licences that the notices name', () => {
  expect(new Set(Object.keys(texts))).toEqual(new Set(notices.map(({ license }) => license)));
});
