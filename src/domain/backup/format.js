// A change to the backup format needs a new BACKUP_FORMAT_VERSION and a migration in parseBackup.
export const BACKUP_APP_ID = 'urigeiko';
export const BACKUP_FORMAT_VERSION = 1;

/** The `app` of the raw values that the recovery screen exports. They are not a backup. */
export const STORAGE_DUMP_APP_ID = 'urigeiko-storage-dump';

export const MAX_BACKUP_MEGABYTES = 100;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

/** What a UTF-8 decoder substitutes for bytes of another encoding. */
export const REPLACEMENT_CHARACTER = '\uFFFD';
