import { layOutSlide } from './layout.ts';

const slideWith = (bullets) => ({ order: 0, title: 'Tides', bullets, notes: '' });
const bodyOf = (bullets) => layOutSlide(slideWith(bullets), 1, 'ltr').body;

test('the first slide is the title slide', () => {
  expect(layOutSlide(slideWith(['A short tour']), 0, 'ltr').design.name).toBe('Title Slide');
});

test('a first slide too full for a subtitle is an ordinary slide', () => {
  const crowded = slideWith(Array(12).fill('word '.repeat(60)));

  expect(layOutSlide(crowded, 0, 'ltr').design.name).toBe('Title and Content');
});

test('a few short bullets keep the largest type', () => {
  const body = bodyOf(['Moon', 'Sun']);

  expect(body.size).toBe(body.box.largestSize);
});

test('an empty bullet is left out', () => {
  expect(bodyOf([' ', 'Moon']).paragraphs).toEqual(['Moon']);
});

test('a pasted bullet is put on one line', () => {
  expect(bodyOf(['High\r\n\ttide']).paragraphs).toEqual(['High tide']);
});

test('a right-to-left deck has its number on the other side', () => {
  const numberIn = (direction) => layOutSlide(slideWith([]), 1, direction).design.number;

  expect(numberIn('rtl').x).toBeLessThan(numberIn('ltr').x);
});

test('a Latin title in a right-to-left deck stays over the rule that underlines it', () => {
  const { title } = layOutSlide(slideWith([]), 1, 'rtl');

  expect(title).toMatchObject({ direction: 'ltr', side: 'right' });
});
