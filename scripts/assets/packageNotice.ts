import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { InstalledPackage } from './installedPackages';

export interface Notice {
  name: string;
  /** SPDX identifier. */
  license: string;
  copyright: string;
}

const LICENSE_FILE_PATTERN = /^licen[cs]e/i;
const COPYRIGHT_LINE_PATTERN = /^ *Copyright (?:\([cC]\)|©|\d).*/gm;

/** Packages of Meta's React Native and Metro repositories are published without a licence file. */
const META_PACKAGE_PATTERN = /^(?:@react-native\/|metro-)/;
const META_COPYRIGHT = 'Copyright (c) Meta Platforms, Inc. and affiliates.';

export function readCopyright(licensePath: string): string {
  const lines = readFileSync(licensePath, 'utf8').match(COPYRIGHT_LINE_PATTERN);
  if (!lines) {
    throw new Error(`licensePath has no copyright line: ${licensePath}`);
  }
  return lines.map((line) => line.trim()).join('\n');
}

function readPackageCopyright({ name, directory }: InstalledPackage): string {
  const fileName = readdirSync(directory).find((entry) => LICENSE_FILE_PATTERN.test(entry));
  if (fileName) {
    return readCopyright(path.join(directory, fileName));
  }
  if (META_PACKAGE_PATTERN.test(name)) {
    return META_COPYRIGHT;
  }
  throw new Error(`Package ${name} has no licence file in ${directory}`);
}

export function readPackageNotice(installedPackage: InstalledPackage): Notice {
  const manifestPath = path.join(installedPackage.directory, 'package.json');
  const { license }: { license: string } = JSON.parse(readFileSync(manifestPath, 'utf8'));
  return {
    name: installedPackage.name,
    license,
    copyright: readPackageCopyright(installedPackage),
  };
}
