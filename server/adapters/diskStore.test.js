import { test } from 'node:test';
import { checkFileStore } from '../../test/support/fileStoreChecks.js';
import { scratchFolder } from '../../test/support/programs.js';
import { createDiskStore } from './diskStore.js';

test('the disk store', async (t) => checkFileStore(t, createDiskStore(await scratchFolder(t))));
