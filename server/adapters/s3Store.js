import http from 'node:http';
import https from 'node:https';
import { Client } from 'minio';

/**
 * The client has no timeout of its own, and would wait for a silent store for ever. It also leaves the body of a 5xx
 * unread, which would keep that connection from being used again.
 */
const guarded = (transport, silenceMs) => ({
  request(...request) {
    const sent = transport.request(...request);
    let received;
    sent.on('response', (response) => {
      received = response;
      if (response.statusCode >= 400) setImmediate(() => response.resume());
    });
    // Bytes that wait unread mean that the slow one is our own caller, such as a phone that plays a video.
    const giveUp = () => received?.readableLength || sent.destroy(new Error('The file store did not answer'));
    return sent.setTimeout(silenceMs, giveUp);
  },
});

const unlessGone = (error) => (error.code === 'NotFound' ? null : Promise.reject(error));

/** Files in a bucket of any S3-compatible store. Fails at once if the bucket cannot be reached with these keys. */
export async function openS3Store({ url, bucket, silenceMs = 20_000, ...account }) {
  const { hostname, port, protocol } = new URL(url);
  const useSSL = protocol === 'https:';
  const client = new Client({
    ...account,
    endPoint: hostname,
    port: Number(port),
    useSSL,
    transport: guarded(useSSL ? https : http, silenceMs),
    // Its retries print to the console, past our logger, and every caller of ours retries anyway.
    retryOptions: { disableRetry: true },
  });

  const problem = await client.bucketExists(bucket).then(
    (exists) => !exists && 'there is no such bucket',
    (error) => error.message || error.code || 'the store refused the request; check S3_REGION',
  );
  if (problem) throw new Error(`Cannot use S3_BUCKET at S3_URL: ${problem}`);

  /** The client also accepts the whole file in answer to a range. */
  async function readRange(key, { start, end }) {
    const part = await client.getPartialObject(bucket, key, start, end - start + 1);
    if (part.statusCode === 206 || Number(part.headers['content-length']) === end - start + 1) return part;
    part.destroy();
    throw new Error('The file store does not serve ranges');
  }

  return {
    put: (key, bytes, type) => client.putObject(bucket, key, bytes, bytes.length, { 'Content-Type': type }),
    read: (key, range) => (range ? readRange(key, range) : client.getObject(bucket, key)),
    remove: (key) => client.removeObject(bucket, key),
    writtenAt: async (key) => (await client.statObject(bucket, key).catch(unlessGone))?.lastModified,
    async *keys() {
      for await (const { name } of client.listObjectsV2(bucket, '', true)) yield name;
    },
  };
}
