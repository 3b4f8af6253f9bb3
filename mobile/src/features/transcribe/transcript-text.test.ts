import { notesText, subtitles, timestampedText } from './transcript-text.ts';

const WORDING = { time: (seconds) => `${seconds}s`, speaker: (number) => `Speaker ${number}` };
const line = (start, speaker, text = 'Hello.') => ({ start, end: start + 2, speaker, text });

test('text has the time and the speaker on each line', () => {
  expect(timestampedText([line(0, 1), line(5, null)], WORDING)).toBe(
    '[0s] Speaker 1: Hello.\n[5s] Hello.\n',
  );
});

test('notes have a paragraph for each turn, with no spaces added to Japanese', () => {
  const lines = [
    line(0, 1, 'One.'),
    line(2, 1, 'Two.'),
    line(4, 2, 'はい。'),
    line(6, 2, 'どうぞ。'),
  ];

  expect(notesText(lines, WORDING)).toBe('Speaker 1: One. Two.\n\nSpeaker 2: はい。どうぞ。');
});

describe('subtitles', () => {
  test('are numbered, and timed to the millisecond', () => {
    expect(subtitles([line(3601.25, 1)], WORDING)).toBe(
      '1\n01:00:01,250 --> 01:00:03,250\nHello.\n\n',
    );
  });

  test('name a speaker only where the voice changes', () => {
    const text = subtitles([line(0, 1), line(2, 1), line(4, 2)], WORDING);

    expect(text.match(/Speaker \d/g)).toEqual(['Speaker 1', 'Speaker 2']);
  });

  test('show a very short line long enough to read', () => {
    expect(subtitles([{ ...line(1, 1), end: 1 }], WORDING)).toContain('--> 00:00:02,000');
  });

  test('hold no tags', () => {
    expect(subtitles([line(0, 1, 'Type <b> here')], WORDING)).not.toContain('<b>');
  });
});
