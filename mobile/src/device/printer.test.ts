import { printToFileAsync } from 'expo-print';
import { phoneFiles } from './files.ts';
import { phonePrinter } from './printer.ts';

jest.mock('@fontsource/stix-two-math/files/stix-two-math-latin-400-normal.woff2', () => 1);
jest.mock('expo-asset', () => ({ Asset: { fromModule: () => ({ downloadAsync: () => ({}) }) } }));
jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ base64: () => 'FONT' })) }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn(() => ({ uri: 'file:///1.pdf' })) }));
jest.mock('./files.ts', () => ({ phoneFiles: { moveIn: jest.fn() } }));

async function print(body) {
  const html = `<head></head><body>${body}</body>`;
  await phonePrinter.printPdf({ html, width: 595, height: 842, margin: 64 }, 'scratch/Tides');
  return printToFileAsync.mock.lastCall[0];
}

test('a PDF is moved from the cache to its own name', async () => {
  await print('Tides');

  expect(phoneFiles.moveIn).toHaveBeenCalledWith('file:///1.pdf', 'scratch/Tides.pdf');
});

test('a page with a formula carries the maths font', async () => {
  expect((await print('<math></math>')).html).toContain('data:font/woff2;base64,FONT');
});

test('a page with no formula carries no font', async () => {
  expect((await print('Tides')).html).not.toContain('@font-face');
});
