import { contentFeedSchema, type ContentFeed, type Feedback } from '@lookabout/domain';
import { onTestFinished } from 'vitest';
import type { Config } from '../src/core/config';
import { createLogger } from '../src/core/logger';
import { startServer } from '../src/start-server';
import { buildFeedback } from './feedback-helpers';
import { buildConfig } from './test-app';

/** Starts a server with its job worker for one test, and returns an HTTP client for it. */
export async function startTestServer(overrides: Pick<Config, 'databaseUrl'> & Partial<Config>) {
  const logLines: string[] = [];
  const logger = createLogger('debug', { write: (line) => logLines.push(line) });
  const { url, close } = await startServer(buildConfig(overrides), logger);
  onTestFinished(close);

  const getStatus = async (path: string) => {
    const response = await fetch(url + path);
    await response.arrayBuffer();
    return response.status;
  };
  const getFeed = async (storedFeed?: ContentFeed) => {
    const query = `since=${storedFeed?.contentVersion ?? 0}&revisionId=${storedFeed?.revisionId ?? ''}`;
    const response = await fetch(`${url}/content?${query}`);
    return contentFeedSchema.parse(await response.json());
  };
  const postFeedback = (feedback: Partial<Feedback> = {}, headers: Record<string, string> = {}) =>
    fetch(`${url}/feedback`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', ...headers },
      body: JSON.stringify(buildFeedback(feedback)),
    });
  return { url, logLines, getStatus, getFeed, postFeedback };
}
