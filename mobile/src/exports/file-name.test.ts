import { EVERY_SCRIPT } from '../../test/sample-decks.ts';
import { safeFileName } from './file-name.ts';

test('a name keeps every script', () => {
  expect(safeFileName(EVERY_SCRIPT)).toBe('تقرير المبيعات बिक्री 売上 매출 Satış');
});

test.each([
  ['../../notes/a', 'notes a'],
  ['<b>Sales</b>: 50% #1?', 'b Sales b 50 1'],
  ['.hidden.', 'hidden'],
  ['Two\r\nlines', 'Two lines'],
  ['report\u202Efdp', 'report fdp'],
  ['CON', 'CON_'],
  ['Version 2.0', 'Version 2.0'],
  ['..', ''],
])('the title %j gives the name %j', (title, name) => {
  expect(safeFileName(title)).toBe(name);
});

test('a long title is cut to fit a file system, between characters', () => {
  expect(safeFileName('𠮷'.repeat(200))).toBe('𠮷'.repeat(60));
});
