import { utc } from '@date-fns/utc';
import { add } from 'date-fns/add';

/** A clock that moves only when it is told to: `clock.advance({ days: 3 })`. */
export function testClock(start = '2027-01-15T09:00:00Z') {
  let time = new Date(start);
  return {
    now: () => new Date(time),
    set: (moment) => {
      time = new Date(moment);
    },
    advance: (duration) => {
      time = add(time, duration, { in: utc });
    },
  };
}
