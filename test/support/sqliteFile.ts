import initSqlJs from 'sql.js';

/** Compiling the WebAssembly takes real time, which fake timers cannot advance. */
export const sqlJs = initSqlJs();

/** A real SQLite database file in memory, opened through the interface that expo-sqlite has. */
export function createSqliteFile(initialBytes?: Uint8Array) {
  let database;
  let openedBytes;
  /** What the next connection opens in place of the current contents. */
  let replacementBytes = initialBytes ?? new Uint8Array();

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

  /** sql.js can neither write nor export a file that lacks SQLite's header. */
  function readBytes() {
    const isDatabase = openedBytes.length === 0 || openedBytes.indexOf('SQLite format 3') === 0;
    return Buffer.from(isDatabase ? database.export() : openedBytes);
  }

  let statementsUntilFailure = Infinity;
  let vacuumCount = 0;

  function runWrite(sql, run) {
    if (sql !== 'ROLLBACK' && (statementsUntilFailure -= 1) === 0) {
      throw new Error(`Injected failure in: ${sql}`);
    }
    run();
    if (sql.startsWith('VACUUM')) vacuumCount += 1;
    return { changes: database.getRowsModified() };
  }

  return {
    /** Makes the write statement at `position` from now fail, counting BEGIN and COMMIT. */
    failWriteAt(position) {
      statementsUntilFailure = position;
    },
    getVacuumCount: () => vacuumCount,
    hasWriteFailed: () => statementsUntilFailure <= 0,
    /** Like a new process, each call starts without the PRAGMAs of the previous connection. */
    async openConnection() {
      const { Database } = await sqlJs;
      openedBytes = Buffer.from(replacementBytes ?? readBytes());
      database = new Database(new Uint8Array(openedBytes));
      replacementBytes = null;
      return {
        getAllAsync: async (sql, parameters) => query(sql, parameters),
        getFirstAsync: async (sql, parameters) => query(sql, parameters)[0] ?? null,
        runAsync: async (sql, parameters) => runWrite(sql, () => database.run(sql, parameters)),
        execAsync: async (sql) => runWrite(sql, () => database.exec(sql)),
        closeAsync: async () => undefined,
      };
    },
    async deleteFile() {
      replacementBytes = new Uint8Array();
    },
    /** Takes effect at the next connection, so follow it with a restart. */
    writeBytes(bytes) {
      replacementBytes = bytes;
    },
    /** Damages `table` as `writeBytes` would, so that each query of it fails. */
    zeroRootPage(table) {
      const [{ rootpage }] = query('SELECT rootpage FROM sqlite_schema WHERE name = ?', [table]);
      const [{ page_size: pageSize }] = query('PRAGMA page_size', []);
      this.writeBytes(readBytes().fill(0, (rootpage - 1) * pageSize, rootpage * pageSize));
    },
    readBytes,
    listRows: (table) => query(`SELECT * FROM ${table} ORDER BY rowid`, []),
    /** Returns the rows of every table, by table name. */
    dumpTables() {
      const tables = query("SELECT name FROM sqlite_schema WHERE type = 'table'", []);
      return Object.fromEntries(tables.map(({ name }) => [name, this.listRows(name)]));
    },
  };
}
