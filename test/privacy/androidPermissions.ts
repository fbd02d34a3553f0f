import path from 'node:path';

import { XML } from 'expo/config-plugins';

import { listLinkedPackages } from '../../scripts/assets/linkedPackages';
import { listFiles } from '../../scripts/assets/projectFiles';

interface PermissionElement {
  $: { 'android:name': string; 'tools:node'?: string };
}

const PERMISSION_TAGS = ['uses-permission', 'uses-permission-sdk-23'];

async function readPermissionElements(manifestPath: string): Promise<PermissionElement[]> {
  const { manifest } = await XML.readXMLAsync({ path: manifestPath });
  const elementsByTag = manifest as Record<string, PermissionElement[] | undefined>;
  return PERMISSION_TAGS.flatMap((tag) => elementsByTag[tag] ?? []);
}

/**
 * Returns the permissions that `manifestPaths` request together, lowest priority first. As in
 * Gradle's manifest merger, tools:node="remove" cancels a request of a lower-priority manifest.
 */
export async function mergePermissions(manifestPaths: string[]): Promise<string[]> {
  const permissions = new Set<string>();
  for (const manifestPath of manifestPaths) {
    for (const { $: attributes } of await readPermissionElements(manifestPath)) {
      if (attributes['tools:node'] === 'remove') {
        permissions.delete(attributes['android:name']);
      } else {
        permissions.add(attributes['android:name']);
      }
    }
  }
  return [...permissions].sort();
}

/** Returns each linked Android package with the manifests of all its source sets. */
export function listLibraryManifests(): { name: string; manifestPaths: string[] }[] {
  return listLinkedPackages('android').map(({ name, directory }) => ({
    name,
    manifestPaths: listFiles(directory, '.xml').filter((filePath) =>
      path.basename(filePath).startsWith('AndroidManifest'),
    ),
  }));
}
