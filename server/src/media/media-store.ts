import type { Readable } from 'node:stream';

/** Bytes in memory, or a file on this machine. */
export type Content = Buffer | { path: string; size: number };

/** Both ends count, as in an HTTP range. */
interface ByteRange {
  start: number;
  end: number;
}

/** Holds bytes under keys. What they are, whose, and whether they are whole is in the database. */
export interface MediaStore {
  write: (key: string, content: Content) => Promise<void>;
  /** Rejects if there is no such file. */
  read: (key: string, range?: ByteRange) => Promise<Readable>;
  /** Succeeds if there is no such file. */
  remove: (key: string) => Promise<void>;
}
