const NEWER_SCHEMA_VERSION = 9999;

/**
 * Wraps an `openDatabase` service so that it fails as `fault.mode` says at the time of each call:
 * 'unopenable', 'newer', 'unreadable', 'stalled' (reads never settle) or 'full' (writes fail).
 */
export function addDatabaseFaults(openDatabase, fault) {
  return async function openFaultyDatabase() {
    if (fault.mode === 'unopenable') throw new Error('file is not a database');
    const sql = await openDatabase();

    return {
      execAsync: (source) => sql.execAsync(source),
      isInTransactionAsync: () => sql.isInTransactionAsync(),
      closeAsync: () => sql.closeAsync(),

      async runAsync(source, parameters = []) {
        if (fault.mode === 'full') throw new Error('database or disk is full');
        return sql.runAsync(source, parameters);
      },
      async getFirstAsync(source, parameters = []) {
        if (fault.mode === 'newer') return { user_version: NEWER_SCHEMA_VERSION };
        return sql.getFirstAsync(source, parameters);
      },
      async getAllAsync(source, parameters = []) {
        if (fault.mode === 'unreadable') throw new Error('disk I/O error');
        if (fault.mode === 'stalled') return new Promise(() => {});
        return sql.getAllAsync(source, parameters);
      },
    };
  };
}
