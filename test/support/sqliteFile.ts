import initSqlJs from 'sql.js';

/** Compiling the WebAssembly takes real time, which fake timers cannot advance. */
export const sqlJs = initSqlJs();

/** A real SQLite database file in memory, opened through the interface that expo-sqlite has. */
export function createSqliteFile(initialBytes?: Uint8Array) {
  let database;

  function query(sql, parameters) {
    const statement = database.prepare(sql, parameters);
    try {
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      return rows;
    } finally {
      statement.free();
    }
  }

  let statementsUntilFailure = Infinity;

  function runWrite(sql, run) {
    if (sql !== 'ROLLBACK' && (statementsUntilFailure -= 1) === 0) {
      throw new Error(`Injected failure in: ${sql}`);
    }
    run();
  }

  return {
    /** Makes the write statement at `position` from now fail, counting BEGIN and COMMIT. */
    failWriteAt(position) {
      statementsUntilFailure = position;
    },
    hasWriteFailed: () => statementsUntilFailure <= 0,
    /** Like a new process, each call starts without the PRAGMAs of the previous connection. */
    async openConnection() {
      database = new (await sqlJs).Database(
        database?.export() ?? new Uint8Array(initialBytes ?? []),
      );
      return {
        getAllAsync: async (sql, parameters) => query(sql, parameters),
        getFirstAsync: async (sql, parameters) => query(sql, parameters)[0] ?? null,
        runAsync: async (sql, parameters) => runWrite(sql, () => database.run(sql, parameters)),
        execAsync: async (sql) => runWrite(sql, () => database.exec(sql)),
        closeAsync: async () => undefined,
      };
    },
    /** Resets the open connection's PRAGMAs, so call it last. */
    readBytes: () => Buffer.from(database.export()),
    listRows: (table) => query(`SELECT * FROM ${table} ORDER BY rowid`, []),
    /** Returns the rows of every table, by table name. */
    dumpTables() {
      const tables = query("SELECT name FROM sqlite_schema WHERE type = 'table'", []);
      return Object.fromEntries(tables.map(({ name }) => [name, this.listRows(name)]));
    },
  };
}
