import { cp } from 'node:fs/promises';
import path from 'node:path';

import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

const withSourceSetFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      await cp(
        path.join(projectRoot, 'plugins/android'),
        path.join(platformProjectRoot, 'app/src'),
        { recursive: true },
      );
      return modConfig;
    },
  ]);

const withResourceReferences: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    application.$['android:localeConfig'] = '@xml/locales_config';
    return modConfig;
  });

/**
 * Copies plugins/android into the generated project's source sets. It holds what app.json cannot
 * express: the release-only manifest, the data extraction rules and the supported locale.
 */
const withAndroidSourceSets: ConfigPlugin = (config) =>
  withPlugins(config, [withSourceSetFiles, withResourceReferences]);

export default withAndroidSourceSets;
