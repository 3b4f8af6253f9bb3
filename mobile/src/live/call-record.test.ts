import { withMissedTurns } from './call-record.ts';

const turn = (reply) => ({ id: 'one', heard: 'Count to three', reply });

test('a turn that a drop cut short is completed from the server', () => {
  expect(withMissedTurns([turn('One')], [turn('One, two')])).toEqual([turn('One, two')]);
});

test("the server's older copy of a turn takes no words away", () => {
  expect(withMissedTurns([turn('One, two')], [turn('One')])).toEqual([turn('One, two')]);
});
