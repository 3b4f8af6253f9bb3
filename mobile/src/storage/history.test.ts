import { addItem, emptyStorage } from '../../test/storage.ts';
import { HISTORY_PAGE_SIZE, listHistory } from './history.ts';
import { sketchOf } from './search-text.ts';

const ALL = { tool: null, query: '' };

async function titles(storage, filter, after) {
  const entries = await storage.read((sql) => listHistory(sql, { ...ALL, ...filter }, after));
  return entries.map(({ title }) => title);
}

async function finds(query, text) {
  const storage = await emptyStorage();
  await addItem(storage, 'item', { text });
  return (await titles(storage, { query })).length === 1;
}

test.each([
  ['薬局', '駅前の薬局で頭痛薬を買った'],
  ['약국', '약국에서 감기약을 샀다'],
  ['izmir', 'İzmir ılık su'],
  ['ışık', 'IŞIK ayarı'],
  ['احمد', 'أَحْمَد في المدرسة'],
  ['مدرسه', 'في المدرسة'],
  ['2027', 'عام ٢٠٢٧'],
  ['resume', 'résumé'],
  ['strasse', 'Große Straße'],
  ['कागज', 'काग़ज़ की नाव'],
  ['カメラ', 'ｶﾒﾗを買った'],
  ['l’eau', "l'eau froide"],
  [' green  tea ', 'green\ntea'],
  ['\u2066add();\u2069 هنا', 'اكتب add(); هنا'],
  ['\uFEFFtea\u202C', 'green tea, hot'],
  ['🍵', 'Tea 🍵 time'],
  ['100%', 'It is 100% cotton'],
  ['a_b', 'let a_b = 1'],
  ['"', 'She said "no"'],
  ['row[1]*?', 'x = row[1]*?'],
  ["'; DROP TABLE items", "Robert'; DROP TABLE items"],
])('%s finds %s', async (query, text) => {
  expect(await finds(query, text)).toBe(true);
});

test.each([
  ['100%', '100 apples'],
  ['a_b', 'a-b'],
  ['a*b', 'a and b'],
  ['a?b', 'a-b'],
  ['"', 'no quotes'],
  ['काम', 'कम'],
  ['かき', 'かぎ'],
])('%s does not find %s', async (query, text) => {
  expect(await finds(query, text)).toBe(false);
});

test('a word is not found in another that has the same sketch', async () => {
  expect(sketchOf('薬局')).toBe(sketchOf('蕎寢'));
  expect(await finds('薬局', '蕎寢')).toBe(false);
});

test('the newest item comes first', async () => {
  const storage = await emptyStorage();
  await addItem(storage, 'newer', { at: new Date('2027-01-02') });
  await addItem(storage, 'older', { at: new Date('2027-01-01') });

  expect(await titles(storage)).toEqual(['newer', 'older']);
});

test('items made in the same instant are each on one page', async () => {
  const storage = await emptyStorage();
  const at = new Date('2027-01-01');
  for (let n = 0; n < HISTORY_PAGE_SIZE + 5; n++) await addItem(storage, `item ${n}`, { at });

  const first = await titles(storage);
  const second = await titles(storage, {}, { updatedAt: at.toISOString(), id: first.at(-1) });

  expect([second.length, new Set([...first, ...second]).size]).toEqual([5, HISTORY_PAGE_SIZE + 5]);
});
