import { requireOptionalNativeModule } from 'expo';
import type { Directory } from 'expo-file-system';

/** From modules/backup-exclusion, and only on iOS: Android's backup rules name what goes in. */
const backupExclusion = requireOptionalNativeModule<{ exclude(uri: string): void }>('BackupExclusion');

/** Apple refuses apps that fill her iCloud backup with what can be downloaded again. */
export function createOutsideBackups(folder: Directory): void {
  folder.create();
  backupExclusion?.exclude(folder.uri);
}
