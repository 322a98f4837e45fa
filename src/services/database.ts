export type SqlValue = string | number | null;

export interface SqlReader {
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  getFirstAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row | null>;
}

export interface Transaction extends SqlReader {
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  execAsync(sql: string): Promise<void>;
}

/** The subset of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqlConnection extends Transaction {
  closeAsync(): Promise<void>;
}

export interface Database extends SqlReader {
  /** Opens and migrates the database unless it is open. Can be called again after a failure. */
  open(): Promise<void>;
  /** `task` must query through `transaction`: a query through the database would deadlock. */
  runTransaction<Result>(task: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  /** Calls `listener` after each commit. Returns the function that unsubscribes it. */
  subscribe(listener: () => void): () => void;
}
