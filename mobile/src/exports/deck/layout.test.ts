import { layOutSlide } from './layout.ts';

const slideWith = (bullets) => ({ order: 0, title: 'Tides', bullets, notes: '' });

test('the first slide is the title slide', () => {
  expect(layOutSlide(slideWith(['A short tour']), 0, 'ltr').design.name).toBe('Title Slide');
});

test('a first slide too full for a subtitle is an ordinary slide', () => {
  const crowded = slideWith(Array(12).fill('word '.repeat(60)));

  expect(layOutSlide(crowded, 0, 'ltr').design.name).toBe('Title and Content');
});

test('a few short bullets keep the largest type', () => {
  const { body } = layOutSlide(slideWith(['Moon', 'Sun']), 1, 'ltr');

  expect(body.size).toBe(body.box.largestSize);
});

test('an empty bullet is left out, and a pasted one is put on one line', () => {
  const { body } = layOutSlide(slideWith([' ', 'High\r\n\ttide']), 1, 'ltr');

  expect(body.paragraphs).toEqual(['High tide']);
});

test('a right-to-left deck has its number on the other side', () => {
  const numberIn = (direction) => layOutSlide(slideWith([]), 1, direction).design.number;

  expect(numberIn('rtl').x).toBeLessThan(numberIn('ltr').x);
});
