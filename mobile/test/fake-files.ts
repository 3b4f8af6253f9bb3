/** Files in memory. `outside` holds what pickers and libraries leave in temporary folders, by URI. */
export function fakeFiles() {
  const stored = new Map();
  const outside = new Map();
  const under = (folder) => [...stored.keys()].filter((path) => path.startsWith(`${folder}/`));

  function bytesAt(uri) {
    const bytes = outside.get(uri) ?? stored.get(uri.replace(`${files.documents}/`, ''));
    if (!bytes) throw new Error(`There is no file at ${uri}`);
    return bytes;
  }

  const files = {
    documents: 'file:///documents',
    full: false,
    outside,
    paths: () => [...stored.keys()],

    uri: (path) => `${files.documents}/${path}`,
    exists: (path) => stored.has(path),
    size: (path) => stored.get(path).length,
    list: (folder) => [
      ...new Set(under(folder).map((path) => path.slice(folder.length + 1).split('/')[0])),
    ],
    read: async (path) => bytesAt(files.uri(path)),
    async write(path, content) {
      if (files.full) throw new Error('No space left on device');
      stored.set(path, Buffer.from(content));
    },
    copyIn: async (uri, path) => files.write(path, bytesAt(uri)),
    async moveIn(uri, path) {
      await files.copyIn(uri, path);
      outside.delete(uri);
      stored.delete(uri.replace(`${files.documents}/`, ''));
    },
    remove(path) {
      for (const file of [path, ...under(path)]) stored.delete(file);
    },
    freeBytes: () => (files.full ? 0 : 2 ** 34),
    async download({ url, headers }, path) {
      const response = await fetch(url, { headers });
      if (!response.ok) throw new Error('Unable to download');
      await files.write(path, new Uint8Array(await response.arrayBuffer()));
    },
    async upload(path, { url, ...options }) {
      const response = await fetch(url, { ...options, body: await files.read(path) });
      return { status: response.status, body: await response.text() };
    },
  };
  return files;
}
