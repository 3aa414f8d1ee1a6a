import { plural } from '@journal/domain/text';
import { FlashList } from '@shopify/flash-list';
import { xor } from 'es-toolkit/array';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CircleIcon } from 'phosphor-react-native/src/icons/Circle';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../ui/button.tsx';
import { LIST_PROPS } from '../../../ui/screen.tsx';
import { Sheet } from '../../../ui/sheet.tsx';
import { Text } from '../../../ui/text.tsx';
import { RADIUS, SPACE, useColors } from '../../../ui/theme.ts';
import { Touchable } from '../../../ui/touchable.tsx';

type Props = { sentences: string[]; onKeep: (text: string) => void; onClose: () => void };

/** A photo gives a whole page, and an excerpt is usually a line or two of it. */
export function SentencePicker({ sentences, onKeep, onClose }: Props): ReactNode {
  const [keptIndexes, setKeptIndexes] = useState<number[]>([]);
  const kept = sentences.filter((_, index) => keptIndexes.includes(index));

  function keep(): void {
    onKeep(kept.join('').trim());
    onClose();
  }

  const footer = (
    <Button
      label={kept.length > 0 ? `Keep ${plural(kept.length, 'sentence')}` : 'Keep'}
      disabled={kept.length === 0}
      onPress={keep}
    />
  );

  return (
    <Sheet title="Tap what to keep" closeLabel="Cancel" body="list" onClose={onClose} footer={footer}>
      <FlashList
        {...LIST_PROPS}
        data={sentences}
        renderItem={({ item, index }) => (
          <Sentence
            text={item.trim()}
            isKept={keptIndexes.includes(index)}
            onPress={() => setKeptIndexes(xor(keptIndexes, [index]))}
          />
        )}
      />
    </Sheet>
  );
}

function Sentence({ text, isKept, onPress }: { text: string; isKept: boolean; onPress: () => void }): ReactNode {
  const colors = useColors();
  const Mark = isKept ? CheckCircleIcon : CircleIcon;

  return (
    <Touchable
      role="checkbox"
      label={text}
      aria-checked={isKept}
      onPress={onPress}
      style={[styles.sentence, isKept && { backgroundColor: colors.sunken }]}
    >
      <Mark size={28} color={isKept ? colors.primary : colors.outline} weight={isKept ? 'fill' : 'light'} />
      <Text variant="excerpt" style={styles.text}>
        {text}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  sentence: {
    flexDirection: 'row',
    gap: SPACE.md,
    marginBottom: SPACE.xs,
    padding: SPACE.md,
    borderRadius: RADIUS.field,
  },
  text: { flex: 1 },
});
