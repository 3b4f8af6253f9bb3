import { Directory, File, Paths } from 'expo-file-system';

export interface Transfer {
  url: string;
  headers: Record<string, string>;
}

/**
 * The app's own files. Paths are relative to the documents folder, which moves when iOS updates
 * the app, so a path may be stored and a URI may not. Writing creates folders and replaces files.
 */
export interface Files {
  uri: (path: string) => string;
  exists: (path: string) => boolean;
  size: (path: string) => number;
  /** The names of the files and folders in a folder. */
  list: (folder: string) => string[];
  read: (path: string) => Promise<Uint8Array<ArrayBuffer>>;
  write: (path: string, content: string | Uint8Array) => Promise<void>;
  copyIn: (sourceUri: string, path: string) => Promise<void>;
  /** For a file that a picker or a library left in a temporary folder. */
  moveIn: (sourceUri: string, path: string) => Promise<void>;
  /** Removes a file or a whole folder, if it is there. */
  remove: (path: string) => void;
  freeBytes: () => number;
  /** The file appears only once it is whole. */
  download: (transfer: Transfer, path: string) => Promise<void>;
  upload: (
    path: string,
    transfer: Transfer & { method: 'POST' | 'PUT'; signal?: AbortSignal },
  ) => Promise<{ status: number; body: string }>;
}

const fileAt = (path: string) => new File(Paths.document, path);
const folderAt = (path: string) => new Directory(Paths.document, path);

function destinationAt(path: string): File {
  const file = fileAt(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const phoneFiles: Files = {
  uri: (path) => fileAt(path).uri,
  exists: (path) => fileAt(path).exists,
  size: (path) => fileAt(path).size,
  list(path) {
    const folder = folderAt(path);
    return folder.exists ? folder.list().map((entry) => entry.name) : [];
  },
  read: (path) => fileAt(path).bytes(),
  write: (path, content) => destinationAt(path).write(content),
  copyIn: (sourceUri, path) => new File(sourceUri).copy(destinationAt(path), { overwrite: true }),
  moveIn: (sourceUri, path) => new File(sourceUri).move(destinationAt(path), { overwrite: true }),
  remove(path) {
    const { exists, isDirectory } = Paths.info(Paths.join(Paths.document, path));
    if (exists) (isDirectory ? folderAt(path) : fileAt(path)).delete();
  },
  freeBytes: () => Paths.availableDiskSpace,
  async download({ url, headers }, path) {
    const partial = destinationAt(`${path}.partial`);
    await File.downloadFileAsync(url, partial, { headers, idempotent: true });
    await partial.move(fileAt(path), { overwrite: true });
  },
  upload: (path, { url, method, headers, signal }) =>
    fileAt(path).upload(url, { httpMethod: method, headers, signal }),
};
