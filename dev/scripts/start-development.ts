import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { reportFatalError } from '@lookabout/backend/src/core/fatal-error';
import { startServer } from '@lookabout/backend/src/start-server';
import { startMailServer } from '@lookabout/backend/test/mail-server';
import type { ParsedMail } from 'mailparser';
import { probePort } from '../servers/probe-port';
import { buildConsole } from './build-console';
import { parseDevelopmentConfig } from './development-config';
import { prepareDatabase } from './development-database';
import { spawnExpo } from './expo-cli';

const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8081);
const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
const POLL_INTERVAL_MS = 250;

function printMail({ subject, replyTo, text }: ParsedMail): void {
  console.log(
    `\n✉ Mail to the operator\nSubject: ${subject}\nReply-To: ${replyTo?.text ?? 'none'}\n\n${text}`,
  );
}

function printUrls(apiUrl: string, loginText: string): void {
  console.log(`
  App preview        ${PREVIEW_URL}
  Web guide and API  ${apiUrl}
  Operator console   ${apiUrl}/admin
  Sign in as         ${loginText}

  Mail to the operator is printed here. Ctrl-C stops everything.
`);
}

/** Its timer does not keep the process alive if the bundler exits before it listens. */
async function waitForPreview(): Promise<void> {
  while (!(await fetch(PREVIEW_URL, { method: 'HEAD' }).catch(() => null))) {
    await setTimeout(POLL_INTERVAL_MS, undefined, { ref: false });
  }
}

/** Resolves when the bundler exits. It stays on loopback: the preview needs a secure context. */
async function runPreviewBundler(apiUrl: string): Promise<void> {
  const bundler = spawnExpo({
    workspace: 'dev',
    args: ['start', '--localhost', '--port', String(PREVIEW_PORT)],
    // Headless mode skips the download of the native debugger, which a browser does not need.
    environment: { EXPO_PUBLIC_API_URL: apiUrl, EXPO_UNSTABLE_HEADLESS: '1' },
  });
  const stopBundler = (): boolean => bundler.kill();
  process.on('SIGINT', stopBundler).on('SIGTERM', stopBundler);
  await once(bundler, 'exit');
  if (!bundler.killed) process.exitCode = bundler.exitCode ?? 1;
}

const mailServer = await startMailServer(printMail);
try {
  const config = parseDevelopmentConfig({ ...process.env, SMTP_URL: mailServer.url });
  const { loginText } = await prepareDatabase(config.databaseUrl);
  await probePort(PREVIEW_PORT);
  console.log('Building the operator console…');
  await buildConsole();
  const backend = await startServer(config);
  void waitForPreview().then(() => printUrls(config.publicBaseUrl, loginText));
  await runPreviewBundler(config.publicBaseUrl).finally(backend.close);
} catch (error) {
  reportFatalError(error);
} finally {
  await mailServer.close();
}
