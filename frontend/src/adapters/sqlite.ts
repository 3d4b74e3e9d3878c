export type SqlValue = string | number | null;

/** The part of expo-sqlite's database that the app uses. */
export interface SqlConnection {
  execAsync: (statements: string) => Promise<void>;
  runAsync: (statement: string, parameters: SqlValue[]) => Promise<unknown>;
  getAllAsync: <Row>(statement: string, parameters: SqlValue[]) => Promise<Row[]>;
}
