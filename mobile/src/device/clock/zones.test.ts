import { readAsUtcMs, travellingZone, zoneNamed } from './zones.ts';

const WINTER = Date.parse('2027-01-15T20:00:31.500Z');

test.each([
  ['Europe/London', 0],
  ['America/Los_Angeles', -480],
  ['Asia/Kathmandu', 345],
  ['Pacific/Kiritimati', 840],
])('%s is %i minutes ahead of UTC in January', (name, offsetMin) => {
  expect(zoneNamed(name)(WINTER)).toBe(offsetMin);
});

test('a zone changes at the very minute that its clocks go back', () => {
  const minutes = ['2026-11-01T05:59Z', '2026-11-01T06:00Z'].map(Date.parse);

  expect(minutes.map(zoneNamed('America/New_York'))).toEqual([-240, -300]);
});

test.each([
  ['3/2/2027, 7:25\u202fPM', '2027-03-02T19:25Z'],
  ['3/2/2027, 12:05 AM', '2027-03-02T00:05Z'],
  ['3/2/2027, 12:05 PM', '2027-03-02T12:05Z'],
  ['3/2/2027, 19:25', '2027-03-02T19:25Z'],
  ['3/2/2027, 12:05', '2027-03-02T12:05Z'],
])('"%s" reads as %s', (text, instant) => {
  expect(readAsUtcMs(text)).toBe(Date.parse(instant));
});

test('after a flight, a running app is in the new zone', () => {
  let phoneZone = 'Europe/London';
  const zone = travellingZone(() => phoneZone);

  phoneZone = 'Pacific/Marquesas';

  expect(zone(WINTER)).toBe(-570);
});
