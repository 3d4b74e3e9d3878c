/** Paths are relative to the app's document directory, whose location can change between launches. */
export interface FileStore {
  getUri: (path: string) => string;
}
