// The native module behind expo-sqlite, on one in-memory database per test file.
const { Database } = require('node-sqlite3-wasm');

const database = new Database();
const doNothing = async () => {};

class NativeDatabase {
  initAsync = doNothing;
  closeAsync = doNothing;
  execAsync = async (source) => database.exec(source);
  isInTransactionAsync = async () => database.inTransaction;
  prepareAsync = async (statement, source) => Object.assign(statement, { source });
}

class NativeStatement {
  finalizeAsync = doNothing;
  getColumnNamesAsync = async () => Object.keys(this.rows[0] ?? {});
  stepAsync = async () => null;
  getAllAsync = async () => this.rows.slice(1).map(Object.values);

  async runAsync(_, parameters) {
    this.rows = database.all(this.source, Object.values(parameters));
    return { firstRowValues: Object.values(this.rows[0] ?? {}) };
  }
}

module.exports = {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: '/databases',
  ensureDatabasePathExistsAsync: doNothing,
};
