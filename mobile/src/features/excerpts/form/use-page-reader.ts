import { toParagraphs } from '@journal/domain/paragraphs';
import { useFormikContext } from 'formik';
import { useState } from 'react';
import { useJournal } from '../../../journal/journal.ts';
import { useRecognition } from '../../../journal/recognition.ts';
import { useServices } from '../../../services.ts';
import { useAction } from '../../../ui/use-action.ts';
import type { ExcerptValues } from './excerpt-form.ts';

type PageReader = {
  /** What the last photo gave. Undefined until one has been read in this form. */
  foundText: string | undefined;
  isReading: boolean;
  readPhoto: (uri: string) => void;
  /** Reads the last photo once more, after a change of script. */
  readAgain: () => void;
};

/** Puts a photo and its words in the form. Text that the user wrote is never replaced without a question. */
export function usePageReader(): PageReader {
  const { dialogs } = useServices();
  const { photos } = useJournal();
  const { values, setValues, setFieldTouched } = useFormikContext<ExcerptValues>();
  const recognize = useRecognition();
  const [last, setLast] = useState<{ uri: string; text: string }>();

  async function choosePlace(found: string, isSamePhoto: boolean): Promise<'add' | 'replace' | undefined> {
    if (found === '' || values.text.trim() === '') return 'add';
    if (isSamePhoto && values.text === last?.text) return 'replace';

    return dialogs.ask({
      title: 'There is text here already',
      message: 'Where should this page’s words go?',
      choices: [
        { value: 'replace', label: 'Replace it', destructive: true },
        { value: 'add', label: 'Add to the end' },
      ],
    });
  }

  const read = useAction(async (uri: string, keptKey?: string | null) => {
    const [photoKey, { blocks }] = await Promise.all([keptKey ?? photos.keep(uri, 'page'), recognize(uri)]);
    const found = toParagraphs(blocks);
    const place = await choosePlace(found, Boolean(keptKey));
    if (!place) return;

    setLast({ uri, text: found });
    await setValues((current) => {
      const text = place === 'add' ? `${current.text.trim()}\n\n${found}`.trim() : found;
      return { ...current, photoKey, text };
    });
    // So that a page over the limit says so at once.
    if (found !== '') await setFieldTouched('text');
  });

  return {
    foundText: last?.text,
    isReading: read.isRunning,
    readPhoto: (uri) => read.run(uri),
    readAgain() {
      if (last) read.run(last.uri, values.photoKey);
    },
  };
}
