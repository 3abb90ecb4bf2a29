export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one or more statements that take no parameters. */
  execute(script: string): Promise<void>;
  /** Runs one statement and returns each row as an array of column values. */
  query(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}

export interface SqlDriver {
  /** Opens the database `name`, and creates it if it does not exist. */
  open(name: string): Promise<SqlConnection>;
  /** Deletes the closed database `name`. */
  delete(name: string): Promise<void>;
}
