import { eachDay } from '@journal/domain/days';
import { testClock } from '../../../test/stand-ins/clock.ts';
import { calendarFields, remindersToSchedule } from './schedule.ts';

function scheduledOf(times, clock) {
  const reminders = times.map((at) => ({ at, title: 'Time to read', body: '', memberId: 'mia' }));
  return remindersToSchedule(reminders, clock).map(({ at }) => at);
}

function londonAt(wallTime) {
  const clock = testClock();
  clock.set(wallTime);
  return clock;
}

test('a reminder whose minute has come is not scheduled again', () => {
  const times = ['2027-03-01T19:00', '2027-03-02T19:00', '2027-03-03T19:00'];

  expect(scheduledOf(times, londonAt('2027-03-02T19:00'))).toEqual(['2027-03-03T19:00']);
});

test('after a flight west, this evening’s reminder is still to come', () => {
  const clock = londonAt('2027-03-02T23:00');
  clock.setZone('America/Los_Angeles');

  expect(scheduledOf(['2027-03-02T19:00'], clock)).toEqual(['2027-03-02T19:00']);
});

test('of a long plan, the soonest 64 are scheduled', () => {
  const evenings = eachDay('2027-04-01', '2027-12-31').map((day) => `${day}T19:00`);

  expect(scheduledOf(evenings.toReversed(), londonAt('2027-03-02T12:00'))).toEqual(evenings.slice(0, 64));
});

test('iOS is given months that count from 1, and no zone', () => {
  expect(calendarFields('2027-01-02T19:05')).toEqual({ year: 2027, month: 1, day: 2, hour: 19, minute: 5 });
});
