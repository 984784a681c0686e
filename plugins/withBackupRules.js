/**
 * Puts the records in Android's own backup. The rules take only what they name, so the session
 * token, which lies in shared preferences, stays out.
 */
import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import plugins from 'expo/config-plugins.js';

const { AndroidConfig, withAndroidManifest, withDangerousMod } = plugins;

async function copyRules(mod) {
  const { projectRoot, platformProjectRoot } = mod.modRequest;
  const resources = join(platformProjectRoot, 'app/src/main/res/xml');
  await cp(join(projectRoot, 'plugins/backupRules'), resources, { recursive: true });
  return mod;
}

function nameRules(mod) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
  application.$['android:fullBackupContent'] = '@xml/backup_rules';
  application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
  return mod;
}

export default function withBackupRules(config) {
  return withAndroidManifest(withDangerousMod(config, ['android', copyRules]), nameRules);
}
