import { File, Paths } from 'expo-file-system';
import { deleteFile, files } from './files.js';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

function inCache(name, content) {
  const file = new File(Paths.cache, name);
  file.create();
  file.write(content);
  return file.uri;
}

test('kept photos outlive the cache, each under its own name, until they are removed', async () => {
  expect(await files.list()).toEqual([]);
  const taken = [inCache('a.jpg', 'pickup'), inCache('b.jpg', 'drop-off')];
  const [pickup, dropOff] = await Promise.all(taken.map(files.keep));
  taken.forEach(deleteFile);

  const uri = await files.uriOf(pickup);
  expect(uri.startsWith(Paths.document.uri)).toBe(true);
  expect(await new File(uri).text()).toBe('pickup');
  expect(await files.formPart(pickup)).toEqual({ uri, name: pickup, type: 'image/jpeg' });

  await files.remove(pickup);
  await files.remove(pickup);
  expect(await files.list()).toEqual([dropOff]);
});

test('a photo that is gone cannot be made into a form part', async () => {
  await expect(files.formPart('gone.jpg')).rejects.toThrow('gone.jpg');
});
