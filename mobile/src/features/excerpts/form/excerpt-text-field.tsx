import { LIMITS } from '@journal/domain/limits';
import { splitSentences } from '@journal/domain/sentences';
import { ScissorsIcon } from 'phosphor-react-native/src/icons/Scissors';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../ui/button.tsx';
import { useFormField } from '../../../ui/form/field.tsx';
import { TextField } from '../../../ui/form/text-field.tsx';
import { Column } from '../../../ui/layout.tsx';
import { TYPE } from '../../../ui/theme.ts';
import { SentencePicker } from './sentence-picker.tsx';

/** Anything shorter is quicker to trim with the keyboard. */
const WORTH_PICKING_CHARS = 80;

export function ExcerptTextField(): ReactNode {
  const { value: text, setValue } = useFormField<string>('text');
  const [isPicking, setIsPicking] = useState(false);

  return (
    <Column>
      <TextField
        name="text"
        label="Excerpt"
        placeholder="Or type the words here…"
        multiline
        // The form scrolls, so the box grows with its text.
        scrollEnabled={false}
        limit={LIMITS.excerptText}
        style={styles.text}
      />
      {text.length >= WORTH_PICKING_CHARS && (
        <Button kind="quiet" label="Keep only some sentences" icon={ScissorsIcon} onPress={() => setIsPicking(true)} />
      )}
      {isPicking && (
        <SentencePicker sentences={splitSentences(text.trim())} onKeep={setValue} onClose={() => setIsPicking(false)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  text: { ...TYPE.excerpt, minHeight: 172 },
});
