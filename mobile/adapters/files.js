import { Directory, File, Paths } from 'expo-file-system';
import { newId } from './newId.js';

// The system may empty the cache at any time. Callers keep names, since iOS moves this folder with each update.
const folder = () => new Directory(Paths.document, 'photos');
const uriOf = (name) => new File(folder(), name).uri;

export function deleteFile(uri) {
  const file = new File(uri);
  if (file.exists) file.delete();
}

export const files = {
  async keep(uri) {
    const name = `${newId()}.jpg`;
    folder().create({ idempotent: true });
    await new File(uri).copy(new File(folder(), name));
    return name;
  },
  uriOf: async (name) => uriOf(name),
  async formPart(name) {
    const uri = uriOf(name);
    // React Native reports a part with no file, or with no type, as a network error, which would be retried for ever.
    if (!new File(uri).exists) throw new Error(`There is no file named ${name}`);
    return { uri, name, type: 'image/jpeg' };
  },
  remove: async (name) => deleteFile(uriOf(name)),
  async list() {
    const entries = folder().exists ? folder().list() : [];
    return entries.map((entry) => entry.name);
  },
};
