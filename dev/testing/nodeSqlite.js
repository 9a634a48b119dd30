import { Database } from 'node-sqlite3-wasm';

/**
 * Returns an `openDatabase` service with expo-sqlite's async methods, in memory or at `filePath`.
 * Opening it again acts like a restart: an open transaction is lost, and foreign keys are off.
 */
export function createNodeSqlite(filePath) {
  const database = new Database(filePath);

  return async function openDatabase() {
    if (database.inTransaction) database.exec('ROLLBACK');
    database.exec('PRAGMA foreign_keys = OFF');
    return {
      execAsync: async (source) => database.exec(source),
      runAsync: async (source, parameters) => database.run(source, parameters),
      getAllAsync: async (source, parameters) => database.all(source, parameters),
      getFirstAsync: async (source, parameters) => database.get(source, parameters),
      isInTransactionAsync: async () => database.inTransaction,
      closeAsync: async () => {},
    };
  };
}
