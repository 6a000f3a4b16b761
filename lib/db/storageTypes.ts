/** What differs between a phone's file system and a browser's. */
export interface DatabaseStorage {
  maxDatabaseCount: number;
  pragmas: string;
  /** Resolves to false while another instance of the app has the databases open. */
  acquireLock(): Promise<boolean>;
}
