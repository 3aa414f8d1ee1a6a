import { onlyChanges } from './connection-changes.ts';

const WIFI = { type: 'wifi', isConnected: true };
const CELLULAR = { type: 'cellular', isConnected: true };
const NONE = { type: 'none', isConnected: false };

function heardFrom(...reports) {
  const heard = [];
  reports.forEach(onlyChanges((isConnected) => heard.push(isConnected)));
  return heard;
}

test('a connection that stays as it was is no change', () => {
  expect(heardFrom(WIFI, { ...WIFI })).toEqual([]);
});

test('going offline and coming back are both heard', () => {
  expect(heardFrom(WIFI, NONE, WIFI)).toEqual([false, true]);
});

test('a move from Wi-Fi to mobile data is heard, since it breaks open requests', () => {
  expect(heardFrom(WIFI, CELLULAR)).toEqual([true]);
});
