import { act, waitFor } from '@testing-library/react-native';
import type { Dialogs, Question } from '../../src/ports/controls.ts';

type OpenAlert = { question: Question<string>; press: (label: string) => void };

export type TestDialogs = Dialogs & {
  /** The question on screen, if there is one. */
  current: () => Question<string> | undefined;
  /** Waits for a question to appear. */
  find: () => Promise<Question<string>>;
  /** Waits for a question to appear, and presses its button with this label. "Cancel" is one of them. */
  answer: (label: string) => Promise<void>;
};

export function testDialogs(): TestDialogs {
  const alerts: OpenAlert[] = [];

  const find = (): Promise<Question<string>> =>
    waitFor(() => {
      if (!alerts[0]) throw new Error('No question was asked.');
      return alerts[0].question;
    });

  return {
    ask: (question) =>
      new Promise((resolve) => {
        alerts.push({
          question,
          press: (label) => resolve(question.choices.find((choice) => choice.label === label)?.value),
        });
      }),
    current: () => alerts[0]?.question,
    find,
    async answer(label) {
      const { title, choices, cancelLabel = 'Cancel' } = await find();
      const labels = [...choices.map((choice) => choice.label), cancelLabel];
      if (!labels.includes(label)) throw new Error(`"${title}" offers ${labels.join(', ')}, but not ${label}.`);

      await act(() => alerts.shift()?.press(label));
    },
  };
}
