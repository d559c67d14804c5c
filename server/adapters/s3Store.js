import http from 'node:http';
import https from 'node:https';
import { Client } from 'minio';

const SILENCE_MS = 20_000;

/** The client has no timeout of its own, and would wait for a silent store for ever. */
const givingUp = (transport) => ({
  request(...request) {
    const sent = transport.request(...request);
    return sent.setTimeout(SILENCE_MS, () => sent.destroy(new Error('The file store did not answer')));
  },
});

/** Files in a bucket of any S3-compatible store. Fails at once if the bucket cannot be reached with these keys. */
export async function openS3Store({ url, bucket, ...account }) {
  const { hostname, port, protocol } = new URL(url);
  const useSSL = protocol === 'https:';
  const transport = givingUp(useSSL ? https : http);
  const client = new Client({ endPoint: hostname, port: Number(port), useSSL, transport, ...account });

  const problem = await client.bucketExists(bucket).then(
    (exists) => !exists && 'there is no such bucket',
    (error) => error.message || error.code,
  );
  if (problem) throw new Error(`Cannot use S3_BUCKET at S3_URL: ${problem}`);

  return {
    put: (key, bytes, type) => client.putObject(bucket, key, bytes, bytes.length, { 'Content-Type': type }),
    read: (key, range) =>
      range
        ? client.getPartialObject(bucket, key, range.start, range.end - range.start + 1)
        : client.getObject(bucket, key),
    remove: (key) => client.removeObject(bucket, key),
  };
}
