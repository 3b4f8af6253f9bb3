import { settledLength, tidyUnfinished } from './unfinished.ts';

test.each([
  ['Take it **after me', 'Take it **after me**'],
  ['A mug is $8, and **a jug', 'A mug is $8, and **a jug**'],
  ['この薬は**「食後', 'この薬は**「食後**'],
  ['Take it **after meals*', 'Take it **after meals**'],
  ['Take it **', 'Take it'],
  ['Write `2 ** 3', 'Write `2 ** 3`'],
  ['Steps:\n- ', 'Steps:'],
  ['See [the guide](https://exam', 'See the guide'],
])('%s shows no half-written markup', (arrived, shown) => {
  expect(tidyUnfinished(arrived)).toBe(shown);
});

test.each([String.raw`\(\frac{1}{`, String.raw`\[x^`, '$$\nx = \\', '$2x+'])(
  'the half-written formula %j is held back',
  (formula) => {
    expect(tidyUnfinished(`So $a$ gives ${formula}`).trim()).toBe('So $a$ gives');
  },
);

test.each([
  'A mug is $8 and a jug is $15, so',
  'この薬は**「食後」**に飲み',
  '```\ncode\n```',
  'It raised $5m last year, and',
  String.raw`So \(a*b_1\) and $x_1 * 2$ give`,
  'Write `echo $name;` to print it',
  'The shell keeps its id in `$$`, so',
  '- Match it with `\\(`\n- Then',
  'So 2 ** 3 is eight',
  '```sh\necho $name **',
])('%j is shown whole', (arrived) => {
  expect(tidyUnfinished(arrived)).toBe(arrived);
});

test.each(['', '\n\n1. a\n\n   b\n\n2. c', '\n\n```\na\n\nb'])(
  'what is settled never ends inside the list or code of %j',
  (rest) => {
    expect(settledLength(`Done.\n\nNext:${rest}`)).toBe('Done.'.length);
  },
);
