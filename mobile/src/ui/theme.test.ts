import { hex as contrast } from 'wcag-contrast';
import { THEMES } from './theme.ts';

const INKS = ['text', 'muted', 'accent', 'create', 'write', 'speak', 'danger', 'success'];
const TINTED = ['accent', 'create', 'write', 'speak', 'danger'];

const PAIRS = [
  ...INKS.flatMap((ink) => [
    [ink, 'background'],
    [ink, 'card'],
  ]),
  ...TINTED.flatMap((ink) => [
    [ink, `${ink}Soft`],
    ['text', `${ink}Soft`],
    ['muted', `${ink}Soft`],
  ]),
  ['text', 'line'],
  ['onAccent', 'accent'],
  ['onAccent', 'danger'],
];

describe.each(Object.entries(THEMES))('the %s theme', (_, { colors }) => {
  test.each(PAIRS)('%s on %s has AA contrast', (ink, ground) => {
    expect(contrast(colors[ink], colors[ground])).toBeGreaterThanOrEqual(4.5);
  });
});
