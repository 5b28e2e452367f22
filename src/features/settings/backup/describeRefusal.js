import { MAX_BACKUP_MEGABYTES } from '../../../domain/backup/format';

/** Formats `['steps', 0, 'reply']` as 'steps.1.reply': positions count from 1. */
function formatFieldPath(keys) {
  return keys.map(key => (typeof key === 'number' ? key + 1 : key)).join('.');
}

function describeLocation(t, path) {
  const [table, index, ...fieldKeys] = path;
  if (typeof index !== 'number')
    return t('restore.location.field', { field: formatFieldPath(path) });
  return t(fieldKeys.length > 0 ? 'restore.location.recordField' : 'restore.location.record', {
    table: t(`restore.table.${table}`),
    position: index + 1,
    field: formatFieldPath(fieldKeys),
  });
}

/** Returns the message for a BackupError. `t` translates the settings namespace. */
export function describeRefusal(t, { code, reason, path }) {
  return code === 'invalidValue'
    ? t(`restore.reason.${reason}`, { location: describeLocation(t, path) })
    : t(`restore.refusal.${code}`, { maxMegabytes: MAX_BACKUP_MEGABYTES });
}
