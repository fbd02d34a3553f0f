/** Writes the notices and licence texts of the shipped fonts and libraries to assets/licenses.json. */
import { readFileSync, writeFileSync } from 'node:fs';

import { listBundledPackages } from './bundledPackages';
import { listRuntimeDependencies } from './installedPackages';
import { listLinkedPackages } from './linkedPackages';
import { NATIVE_LIBRARY_NOTICES } from './nativeLibraryNotices';
import { readCopyright, readPackageNotice, type Notice } from './packageNotice';
import { resolveProjectPath } from './projectFiles';

const FONT_NOTICES: Notice[] = [
  {
    name: 'Zen Maru Gothic',
    license: 'OFL-1.1',
    copyright: readCopyright(resolveProjectPath('assets/fonts/OFL.txt')),
  },
  {
    name: 'Ionicons',
    license: 'MIT',
    copyright: 'Copyright (c) 2015-present Ionic (http://ionic.io/)',
  },
];

function listPackageNotices(): Notice[] {
  const notices = [
    ...listRuntimeDependencies(),
    ...listLinkedPackages('android'),
    ...listLinkedPackages('ios'),
    ...listBundledPackages(),
  ].map(readPackageNotice);
  const names = [...new Set(notices.map(({ name }) => name))].sort();
  return names.map((name) =>
    mergeNotices(
      name,
      notices.filter((notice) => notice.name === name),
    ),
  );
}

/** Merges the notices of the installed versions of one package, whose copyright lines can differ. */
function mergeNotices(name: string, notices: Notice[]): Notice {
  return {
    name,
    license: [...new Set(notices.map(({ license }) => license))].join(' AND '),
    copyright: [...new Set(notices.map(({ copyright }) => copyright))].sort().join('\n'),
  };
}

function readLicenseText(license: string): string {
  return readFileSync(
    resolveProjectPath('scripts/assets/licenseTexts', `${license}.txt`),
    'utf8',
  ).trim();
}

function buildLicenses(): void {
  const notices = [...FONT_NOTICES, ...listPackageNotices(), ...NATIVE_LIBRARY_NOTICES];
  const texts = Object.fromEntries(
    notices.map(({ license }) => [license, readLicenseText(license)]),
  );
  const json = `${JSON.stringify({ notices, texts }, null, 2)}\n`;
  writeFileSync(resolveProjectPath('assets/licenses.json'), json);
  console.log(`licenses.json: ${notices.length} notices, ${Buffer.byteLength(json)} bytes`);
}

buildLicenses();
