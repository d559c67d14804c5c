import { del, get, keys, set } from 'idb-keyval';

const objectUrls = new Map();

async function read(name) {
  const bytes = await get(name);
  if (!bytes) throw new Error(`There is no file named ${name}`);
  return new File([bytes], name, { type: 'image/jpeg' });
}

/** Photos in IndexedDB, where they outlive a reload. */
export const files = {
  async keep(uri) {
    const name = `${crypto.randomUUID()}.jpg`;
    await set(name, await (await fetch(uri)).arrayBuffer());
    return name;
  },

  async uriOf(name) {
    if (!objectUrls.has(name)) objectUrls.set(name, URL.createObjectURL(await read(name)));
    return objectUrls.get(name);
  },

  formPart: read,
  remove: (name) => del(name),
  list: () => keys(),
};
