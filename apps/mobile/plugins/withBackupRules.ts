import { cp } from 'node:fs/promises';
import path from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
} from 'expo/config-plugins';

const withRuleFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      await cp(
        path.join(projectRoot, 'plugins/backupRules'),
        path.join(platformProjectRoot, 'app/src/main/res/xml'),
        { recursive: true },
      );
      return mod;
    },
  ]);

const withRuleReferences: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    application.$['android:fullBackupContent'] = '@xml/full_backup_content';
    return mod;
  });

const withBackupRules: ConfigPlugin = (config) => withRuleReferences(withRuleFiles(config));

export default withBackupRules;
