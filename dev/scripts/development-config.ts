import { networkInterfaces } from 'node:os';
import { parseConfig, type Config } from '@lookabout/backend/src/core/config';
import { SAMPLE_OPERATOR } from '../sample-town/operator';

const DEFAULT_ENVIRONMENT = {
  DATABASE_URL: 'postgres://postgres:postgres@localhost:5432/lookabout_dev',
  HOST: '127.0.0.1',
  PORT: '3000',
  SMTP_SENDER_ADDRESS: 'app@withenford.example',
  FEEDBACK_RECIPIENT_ADDRESS: SAMPLE_OPERATOR.operatorEmail,
  // Each reset of the preview downloads every file again from one address.
  RATE_LIMIT_PER_MINUTE: '100000',
  LOG_LEVEL: 'warn',
};

/** The feed's file URLs contain this host, so a phone on the local network has to reach it. */
function getPublicHost(listenHost: string): string {
  if (listenHost !== '0.0.0.0') return listenHost;
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  const localNetworkAddress = addresses.find(
    ({ family, internal }) => family === 'IPv4' && !internal,
  );
  return localNetworkAddress?.address ?? DEFAULT_ENVIRONMENT.HOST;
}

/** `parseConfig`, with a default for each variable but `SMTP_URL`. */
export function parseDevelopmentConfig(environment: Record<string, string | undefined>): Config {
  const variables = { ...DEFAULT_ENVIRONMENT, ...environment };
  const defaultBaseUrl = `http://${getPublicHost(variables.HOST)}:${variables.PORT}`;
  return parseConfig({ PUBLIC_BASE_URL: defaultBaseUrl, ...variables });
}
