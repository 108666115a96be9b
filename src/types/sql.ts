export type SqlValue = string | number | null;

/** One open SQLite connection. Parameters are positional. */
export interface SqlConnection {
  /** Runs one or more statements that take no parameters. */
  execute(sql: string): Promise<void>;
  run(sql: string, parameters: readonly SqlValue[]): Promise<void>;
  selectAll<Row>(sql: string, parameters: readonly SqlValue[]): Promise<Row[]>;
}

export interface SqlDriver {
  /** Opens the vault's database file, and creates it when missing. */
  openConnection(): Promise<SqlConnection>;
}

/** The handle that repositories take: the database itself, or an open transaction. */
export interface SqlExecutor {
  run(sql: string, parameters?: readonly SqlValue[]): Promise<void>;
  selectAll<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
}

/** Serialises every statement and transaction on one connection. */
export interface Database extends SqlExecutor {
  /**
   * Commits when `callback` resolves and rolls back when it rejects. `callback` must use only
   * `transaction`: a call on the database itself would wait for the queue and deadlock.
   */
  runInTransaction<Result>(
    callback: (transaction: SqlExecutor) => Promise<Result>
  ): Promise<Result>;
}
