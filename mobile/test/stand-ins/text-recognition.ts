import type { RecognisedLine } from '@journal/domain/paragraphs';
import type { Script, TextRecognition } from '../../src/ports/camera.ts';

export type TestTextRecognition = TextRecognition & {
  /** From now on every photo is 900 by 1,200 pixels and holds these blocks. A line is its text, or has a frame too. */
  willRead: (...blocks: (string | RecognisedLine)[][]) => void;
  willFail: () => void;
  calls: { photoUri: string; script: Script }[];
};

/** Until told otherwise, it finds no text. */
export function testTextRecognition(): TestTextRecognition {
  const calls: TestTextRecognition['calls'] = [];
  let reading: (string | RecognisedLine)[][] | 'failure' = [];

  return {
    async recognize(photoUri, script) {
      calls.push({ photoUri, script });
      if (reading === 'failure') throw new Error('Text recognition failed');

      return { width: 900, height: 1_200, blocks: reading.map((lines) => ({ lines: lines.map(toLine) })) };
    },
    willRead(...blocks) {
      reading = blocks;
    },
    willFail() {
      reading = 'failure';
    },
    calls,
  };
}

function toLine(line: string | RecognisedLine): RecognisedLine {
  return typeof line === 'string' ? { text: line } : line;
}
