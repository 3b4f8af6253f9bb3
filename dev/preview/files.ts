import { del, entries, set } from 'idb-keyval';
import type { Files } from '../../mobile/src/device/files.ts';

/** Files as blobs, held in memory so that the phone's synchronous calls work, and in IndexedDB. */
export async function previewFiles(): Promise<Files> {
  const stored = new Map<string, { blob: Blob; uri: string }>();
  const under = (folder: string) =>
    [...stored.keys()].filter((path) => path.startsWith(`${folder}/`));

  function hold(path: string, blob: Blob) {
    // The fragment lets a download be named after the file.
    stored.set(path, { blob, uri: `${URL.createObjectURL(blob)}#${encodeURI(path)}` });
  }

  function blobAt(path: string): Blob {
    const file = stored.get(path);
    if (!file) throw new Error(`There is no file at ${path}`);
    return file.blob;
  }

  async function save(path: string, blob: Blob) {
    await set(path, blob);
    hold(path, blob);
  }

  async function saveResponse(path: string, response: Response) {
    if (!response.ok) throw new Error(`The download answered with status ${response.status}`);
    await save(path, await response.blob());
  }

  const copyIn = async (sourceUri: string, path: string) =>
    saveResponse(path, await fetch(sourceUri));

  for (const [path, blob] of await entries<string, Blob>()) hold(path, blob);
  return {
    uri: (path) => stored.get(path)?.uri ?? '',
    exists: (path) => stored.has(path),
    size: (path) => blobAt(path).size,
    list: (folder) => [
      ...new Set(under(folder).map((path) => path.slice(folder.length + 1).replace(/\/.*/, ''))),
    ],
    read: (path) => blobAt(path).bytes(),
    write: (path, content) => save(path, new Blob([content.slice()])),
    copyIn,
    moveIn: copyIn,
    remove(path) {
      for (const file of [path, ...under(path)]) {
        stored.delete(file);
        void del(file);
      }
    },
    freeBytes: () => Infinity,
    download: async ({ url, ...options }, path) => saveResponse(path, await fetch(url, options)),
    async upload(path, { url, ...options }) {
      const response = await fetch(url, { ...options, body: blobAt(path) });
      return { status: response.status, body: await response.text() };
    },
  };
}

/** The browser's stand-in for the share sheet and the gallery. */
export function saveToDownloads(fileUri: string): void {
  const link = document.createElement('a');
  link.href = fileUri;
  link.download = decodeURI(fileUri.slice(fileUri.lastIndexOf('/') + 1));
  link.click();
}

/** The browser's stand-in for the phone's pickers. */
export function chooseFile(accept = ''): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.oncancel = input.onchange = () => resolve(input.files?.[0]);
    input.click();
  });
}
