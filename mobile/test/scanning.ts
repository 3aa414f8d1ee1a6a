import { openTab, tap } from './actions.ts';

function line(text: string, top: number, height: number) {
  return { text, frame: { left: 100, top, width: text.length * height * 0.5, height } };
}

/** For `textRecognition.willRead`. */
export const MOON_PICNIC_COVER = [
  line('MOON PICNIC', 100, 120),
  line('Written by Tom Reed', 400, 40),
  line('A Bedtime Feast', 800, 24),
  line('Lamplight Press', 1_100, 28),
];

export async function openScan() {
  await openTab('Shelf');
  await tap('Scan');
}
