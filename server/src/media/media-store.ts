import type { Readable } from 'node:stream';

/** Both ends count, as in an HTTP range. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Holds bytes under keys. What they are, whose, and whether they are whole is in the database. */
export interface MediaStore {
  write: (key: string, content: Buffer | Readable, size: number) => Promise<void>;
  /** Rejects if there is no such file. */
  read: (key: string, range?: ByteRange) => Promise<Readable>;
  /** Succeeds if there is no such file. */
  remove: (key: string) => Promise<void>;
}
