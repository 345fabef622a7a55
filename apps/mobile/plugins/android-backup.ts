import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  type AndroidManifest,
  type ConfigPlugin,
  type Mod,
} from 'expo/config-plugins';

// Including one folder leaves out all else: the token, and the downloads, which are past the 25 MB
// at which Android stops backing up an app altogether.
const HER_RECORDS = '<include domain="file" path="mmkv/" />';

const RULES = [
  // Up to Android 11.
  {
    attribute: 'android:fullBackupContent',
    name: 'backup_rules',
    xml: `<full-backup-content>${HER_RECORDS}</full-backup-content>`,
  },
  {
    attribute: 'android:dataExtractionRules',
    name: 'data_extraction_rules',
    xml: `<data-extraction-rules>
  <cloud-backup>${HER_RECORDS}</cloud-backup>
  <device-transfer>${HER_RECORDS}</device-transfer>
</data-extraction-rules>`,
  },
];

const writeRules: Mod<unknown> = (mod) => {
  const folder = join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  mkdirSync(folder, { recursive: true });
  for (const { name, xml } of RULES) writeFileSync(join(folder, `${name}.xml`), xml);
  return mod;
};

const nameRules: Mod<AndroidManifest> = (mod) => {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
  for (const { attribute, name } of RULES) application.$[attribute] = `@xml/${name}`;
  return mod;
};

const withAndroidBackup: ConfigPlugin = (config) =>
  withAndroidManifest(withDangerousMod(config, ['android', writeRules]), nameRules);

export default withAndroidBackup;
