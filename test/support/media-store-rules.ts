import { randomBytes, randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { buffer, text } from 'node:stream/consumers';
import { LIMITS } from '@multitool/contract';
import { expect, onTestFinished, test } from 'vitest';
import { scratchFolder } from './scratch-folder.ts';

/** What every `MediaStore` must do. `openStore` gives the store for one test. */
export function testMediaStore(openStore) {
  async function storeHolding(content) {
    const store = await openStore();
    const key = randomUUID();
    onTestFinished(() => store.remove(key));
    await store.write(key, content);
    return { store, key };
  }

  test('bytes are read back as they were written', async () => {
    const bytes = randomBytes(1000);

    const { store, key } = await storeHolding(bytes);

    expect(await buffer(await store.read(key))).toEqual(bytes);
  });

  test('a file as large as the largest upload is stored whole', async () => {
    const bytes = randomBytes(LIMITS.audioBytes);
    const path = join(await scratchFolder(), 'upload');
    await writeFile(path, bytes);

    const { store, key } = await storeHolding({ path, size: bytes.length });

    expect(bytes.equals(await buffer(await store.read(key)))).toBe(true);
  });

  test('a range includes both of its ends', async () => {
    const { store, key } = await storeHolding(Buffer.from('0123456789'));

    expect(await text(await store.read(key, { start: 2, end: 5 }))).toBe('2345');
  });

  test('a removed file is refused before any of it is sent', async () => {
    const { store, key } = await storeHolding(Buffer.from('gone'));

    await store.remove(key);

    await expect(store.read(key)).rejects.toThrow();
  });

  test('removing a file that was never written succeeds', async () => {
    const store = await openStore();

    await expect(store.remove(randomUUID())).resolves.toBeUndefined();
  });

  test('readers that have stalled do not hold up the next one', async () => {
    const { store, key } = await storeHolding(Buffer.alloc(1_000_000, 'a'));
    const stalled = await Promise.all(Array.from({ length: 60 }, () => store.read(key)));
    onTestFinished(() => stalled.forEach((reader) => reader.destroy()));

    expect(await text(await store.read(key, { start: 0, end: 0 }))).toBe('a');
  });
}
