import { z } from 'zod';
import type { RecognisedPhoto, Script } from '../ports/camera.ts';
import type { Locale } from '../ports/clock.ts';
import { useServices } from '../services.ts';
import { defineSetting, readSetting } from '../store/settings.ts';
import { useStore } from './journal.ts';
import { useSetting } from './queries.ts';

/** Null follows the phone's language. */
export const CHOSEN_SCRIPT = defineSetting<Script | null>(
  'chosenScript',
  z.enum(['Latin', 'Chinese', 'Devanagari', 'Japanese', 'Korean']).nullable(),
  null,
);

const SCRIPT_OF_LANGUAGE: Record<string, Script> = {
  zh: 'Chinese',
  yue: 'Chinese',
  ja: 'Japanese',
  ko: 'Korean',
  hi: 'Devanagari',
  mr: 'Devanagari',
  ne: 'Devanagari',
};

const NO_TEXT: RecognisedPhoto = { width: 0, height: 0, blocks: [] };

export const NO_TEXT_FOUND = 'No text found—type it in.';

function scriptOf({ language }: Locale): Script {
  return SCRIPT_OF_LANGUAGE[language] ?? 'Latin';
}

export function useScript(): Script {
  const { locale } = useServices();
  return useSetting(CHOSEN_SCRIPT) ?? scriptOf(locale());
}

/** Reads a photo in this phone's script. A failure is reported and finds no text, so the user can always type. */
export function useRecognition(): (photoUri: string) => Promise<RecognisedPhoto> {
  const { locale, monitor, textRecognition } = useServices();
  const { db } = useStore();

  return async (photoUri) => {
    const script = (await readSetting(db, CHOSEN_SCRIPT)) ?? scriptOf(locale());
    try {
      return await textRecognition.recognize(photoUri, script);
    } catch (error) {
      monitor.report('recognition', error);
      return NO_TEXT;
    }
  };
}
