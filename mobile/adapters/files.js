import { Directory, File, Paths } from 'expo-file-system';
import { newId } from './newId.js';

// The system may empty the cache at any time. Callers keep names, since iOS moves this folder with each update.
const folder = () => new Directory(Paths.document, 'photos');
const uriOf = (name) => new File(folder(), name).uri;

export function deleteFile(uri) {
  const file = new File(uri);
  if (file.exists) file.delete();
}

/** Some file systems keep a file's time only to the second. */
const FILE_TIME_MARGIN_MS = 1000;

/** The newest picture that the camera has written for expo-image-picker since a time on the phone's own clock. */
export function findCapture(since) {
  const captures = new Directory(Paths.cache, 'ImagePicker');
  // The picker makes an empty file before the camera opens, which stays empty if no photo is taken.
  const [newest] = (captures.exists ? captures.list() : [])
    .filter((file) => file.size > 0 && file.lastModified >= since - FILE_TIME_MARGIN_MS)
    .sort((a, b) => b.lastModified - a.lastModified);
  return newest && { uri: newest.uri };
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
