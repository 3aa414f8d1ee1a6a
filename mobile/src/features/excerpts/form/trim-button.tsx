import { splitSentences } from '@journal/domain/sentences';
import { ScissorsIcon } from 'phosphor-react-native/src/icons/Scissors';
import { useState, type ReactNode } from 'react';
import { Button } from '../../../ui/button.tsx';
import { useFormField } from '../../../ui/form/field.tsx';
import { SentencePicker } from './sentence-picker.tsx';

/** Cuts the field "text" down to the sentences that the user taps. */
export function TrimButton(): ReactNode {
  const { value: text, setValue } = useFormField<string>('text');
  const [sentences, setSentences] = useState<string[]>();

  return (
    <>
      <Button
        kind="secondary"
        label="Pick sentences"
        icon={ScissorsIcon}
        disabled={text.trim() === ''}
        onPress={() => setSentences(splitSentences(text.trim()))}
      />
      {sentences && <SentencePicker sentences={sentences} onKeep={setValue} onClose={() => setSentences(undefined)} />}
    </>
  );
}
