import { markdownOf, sectionsOf } from './document-sections.ts';

test.each([
  '# Tides\n\n## Causes\n\nThe Moon.\n\n- Near\n  - Far\n\n### Sun\n\n| a | b |\n|---|---|',
  '**Subject**\n\nDear Sea,\n\nYours,\nShore',
  'Before\n\n## Code\n\n    indented()',
])('a document is the same after it is cut into sections: %j', (markdown) => {
  expect(markdownOf(sectionsOf(markdown))).toBe(markdown);
});

test('a comment in code is no heading', () => {
  expect(sectionsOf('## Setup\n\n```sh\n# install\n```')).toHaveLength(1);
});

test('an emptied heading leaves no sign behind', () => {
  expect(markdownOf([{ level: 2, heading: ' ', body: 'The Moon.' }])).toBe('The Moon.');
});

test('a heading pasted over two lines stays one heading', () => {
  expect(markdownOf([{ level: 2, heading: 'Spring\r\ntides', body: '' }])).toBe('## Spring tides');
});
