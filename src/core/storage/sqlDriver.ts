/** One SQL statement and the values of its `?` marks. */
export type Statement = [sql: string, values: string[]];

/** All that storage asks of a SQLite library. Calls never overlap. */
export interface SqlDriver {
  query(...statement: Statement): Promise<Record<string, unknown>[]>;
  /** Runs one or more statements, and keeps all of their changes or none. */
  transact(statements: Statement[]): Promise<void>;
}
