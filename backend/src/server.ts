import { parseConfig } from './core/config';
import { reportFatalError } from './core/fatal-error';
import { startServer } from './start-server';

const SHUTDOWN_TIMEOUT_MS = 25_000;

/** The listeners stay registered: under npm, one Ctrl-C reaches the process twice. */
const terminationSignal = new Promise((resolve) => {
  process.on('SIGTERM', resolve).on('SIGINT', resolve);
});

try {
  const server = await startServer(parseConfig(process.env));
  await terminationSignal;
  setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
  await server.close();
} catch (error) {
  reportFatalError(error);
}
