import { requireOptionalNativeModule } from 'expo';

/**
 * iOS only; null on Android, where the manifest disables backups.
 *
 * `excludeFromBackup(directoryUri)` excludes an existing directory, and every file later added to
 * it, from iCloud and computer backups.
 */
export default requireOptionalNativeModule('BackupExclusion');
