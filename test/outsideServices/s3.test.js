import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { test } from 'node:test';
import { openS3Store } from '@sekka/server/adapters/s3Store.js';
import { Client } from 'minio';
import { eventually } from '../support/eventually.js';
import { checkFileStore } from '../support/fileStoreChecks.js';
import { freePorts, untilListening } from '../support/ports.js';
import { scratchFolder, startProgram } from '../support/programs.js';

const ACCOUNT = { accessKey: 'test-access', secretKey: 'test-secret', region: 'us-east-1' };
const PORT_FLAGS = ['s3', 'master', 'volume', 'filer'].flatMap((part) => [`-${part}.port`, `-${part}.port.grpc`]);

async function startSeaweed(t) {
  const folder = await scratchFolder(t);
  const identity = { name: 'test', credentials: [ACCOUNT], actions: ['Admin', 'Read', 'List', 'Write'] };
  await writeFile(`${folder}/s3.json`, JSON.stringify({ identities: [identity] }));
  const ports = await freePorts(PORT_FLAGS.length);
  const flags = [
    ...PORT_FLAGS.map((flag, at) => `${flag}=${ports[at]}`),
    ...['-ip=127.0.0.1', '-ip.bind=127.0.0.1', '-s3.port.iceberg=0', '-master.telemetry=false'],
    ...['-dir=.', '-master.volumeSizeLimitMB=16', '-volume.max=40', '-s3', '-s3.config=s3.json'],
  ];
  await startProgram(t, 'weed', ['server', ...flags], { cwd: folder });
  await untilListening(ports[0]);
  return ports[0];
}

test('the S3 store, on SeaweedFS', async (t) => {
  const port = await startSeaweed(t);
  const settings = { url: `http://127.0.0.1:${port}`, bucket: 'sekka', ...ACCOUNT };
  await eventually(() => new Client({ endPoint: '127.0.0.1', port, useSSL: false, ...ACCOUNT }).makeBucket('sekka'));

  await t.test('refuses to open with a wrong key or bucket', async () => {
    await assert.rejects(openS3Store({ ...settings, secretKey: 'wrong' }), /Cannot use S3_BUCKET/);
    await assert.rejects(openS3Store({ ...settings, bucket: 'missing' }), /no such bucket/);
  });
  await checkFileStore(t, await openS3Store(settings));
});
