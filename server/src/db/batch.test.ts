import { expect, test, vi } from 'vitest';
import { batched } from './batch.ts';

const [pool, transaction] = [{ name: 'pool' }, { name: 'transaction' }];

function doubling() {
  const doubleAll = vi.fn(async (_, numbers) => numbers.map((number) => 2 * number));
  return { double: batched(doubleAll), batches: doubleAll.mock.calls };
}

test('what is asked at once shares a batch', async () => {
  const { double, batches } = doubling();

  await Promise.all([double(pool, 1), double(pool, 2)]);

  expect(batches).toEqual([[pool, [1, 2]]]);
});

test('a transaction shares no batch with the pool', async () => {
  const { double, batches } = doubling();

  await Promise.all([double(pool, 1), double(transaction, 2)]);

  expect(batches).toEqual([
    [pool, [1]],
    [transaction, [2]],
  ]);
});

test('no result is remembered', async () => {
  const { double, batches } = doubling();

  await double(pool, 1);
  await double(pool, 1);

  expect(batches).toHaveLength(2);
});
