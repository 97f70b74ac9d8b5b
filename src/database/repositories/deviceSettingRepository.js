import { upsertRows } from '../rows';

// These belong to this phone and are never backed up.
const DEFAULT_SETTINGS = {
  backupEnabled: 1,
  restoreCompleted: 0,
  consistencyCheckDue: 1,
  syncCursor: 0,
  syncEpoch: 0,
  lastSyncedAt: null,
};

export const getDeviceSettings = async sql => {
  const rows = await sql.execute('SELECT key, value FROM device_settings');
  return {
    ...DEFAULT_SETTINGS,
    ...Object.fromEntries(rows.map(({ key, value }) => [key, value])),
  };
};

export const saveDeviceSettings = (sql, settings) =>
  upsertRows(
    sql,
    'device_settings',
    Object.entries(settings).map(([key, value]) => ({ key, value })),
  );
