import { readFileSync } from 'node:fs';

import plist from '@expo/plist';

interface AccessedApiType {
  NSPrivacyAccessedAPIType: string;
  NSPrivacyAccessedAPITypeReasons: string[];
}

export function readPropertyList(filePath: string): Record<string, unknown> {
  return plist.parse(readFileSync(filePath, 'utf8'));
}

/** Returns the required-reason API declarations of a privacy manifest as "<API type> <reason>". */
export function readApiReasons(privacyManifestPath: string): string[] {
  const { NSPrivacyAccessedAPITypes = [] } = readPropertyList(privacyManifestPath);
  return (NSPrivacyAccessedAPITypes as AccessedApiType[]).flatMap((api) =>
    api.NSPrivacyAccessedAPITypeReasons.map(
      (reason) => `${api.NSPrivacyAccessedAPIType} ${reason}`,
    ),
  );
}
