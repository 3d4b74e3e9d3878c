import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { createGunzip, gzip } from 'node:zlib';
import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyReply } from 'fastify';

/** A response body that is serialized and compressed once, and sent many times. */
export interface CompressedJson {
  gzipBody: Buffer;
  uncompressedByteSize: number;
  etag: string;
}

export async function compressJson(value: object): Promise<CompressedJson> {
  const body = Buffer.from(JSON.stringify(value));
  const gzipBody = await promisify(gzip)(body);
  const hash = createHash('sha256').update(gzipBody).digest('base64url');
  return { gzipBody, uncompressedByteSize: body.length, etag: `W/"${hash}"` };
}

export function sendCompressedJson(
  reply: FastifyReply,
  { gzipBody, uncompressedByteSize, etag }: CompressedJson,
  contentType = 'application/json; charset=utf-8',
): FastifyReply {
  reply.type(contentType).headers({
    ETag: etag,
    Vary: 'Accept-Encoding',
    'X-Uncompressed-Length': uncompressedByteSize,
  });
  const acceptsGzip = negotiate(reply.request.headers['accept-encoding'] ?? '', ['gzip']) !== null;
  return acceptsGzip
    ? reply.header('Content-Encoding', 'gzip').send(gzipBody)
    : reply.header('Content-Length', uncompressedByteSize).send(createGunzip().end(gzipBody));
}
