export type SqlValue = string | number | null;

export interface SqlReader {
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  getFirstAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row | null>;
}

export interface Transaction extends SqlReader {
  runAsync(sql: string, parameters: SqlValue[]): Promise<{ changes: number }>;
  execAsync(sql: string): Promise<void>;
}

/** The subset of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqlConnection extends Transaction {
  closeAsync(): Promise<void>;
}

export interface DatabaseFile {
  /** Creates the file if it is missing. */
  openConnection(): Promise<SqlConnection>;
  /** Deletes the file and its journal, and succeeds if they are missing. Close the connection first. */
  deleteFile(): Promise<void>;
}

export interface Database extends SqlReader {
  /** Opens and migrates the database unless it is open. Can be called again after a failure. */
  open(): Promise<void>;
  /** `task` must query through `transaction`: a query through the database would deadlock. */
  runTransaction<Result>(task: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  /** Rewrites the file if a row was deleted or edited since the last rewrite. Blocks other calls. */
  vacuumIfNeeded(): Promise<void>;
  /** Replaces the file with an empty database, even when it cannot be opened or read. */
  replaceFile(): Promise<void>;
  /** Calls `listener` after each commit and `replaceFile`. Returns the function that unsubscribes it. */
  subscribe(listener: () => void): () => void;
}
