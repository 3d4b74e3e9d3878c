// The entry point of the child process of `importOsmUploadJob`. Its argument is the id of the upload.
import { parseDatabaseUrl } from '../core/config';
import { connectDatabase } from '../core/database';
import { reportFatalError } from '../core/fatal-error';
import { runMapImport } from '../services/map-import-runner';

const database = connectDatabase(parseDatabaseUrl(process.env));
await runMapImport(database, process.argv[2]).catch(reportFatalError);
await database.$client.end();
