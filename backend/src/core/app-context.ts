import type { Config } from './config';
import type { Database } from './database';

/** What every router and job receives. */
export interface AppContext {
  database: Database;
  config: Config;
}
