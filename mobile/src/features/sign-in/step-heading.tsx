import { ArrowLeftIcon } from 'phosphor-react-native/src/icons/ArrowLeft';
import { useEffect, type ReactNode } from 'react';
import { BackHandler, Platform, StyleSheet } from 'react-native';
import { IconButton } from '../../ui/button.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACE } from '../../ui/theme.ts';

type Props = { title: string; message: string; onBack: () => void };

/** Heads the second step of a screen. Its arrow and Android's back both return to the first. */
export function StepHeading({ title, message, onBack }: Props): ReactNode {
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;

    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);

  return (
    <Column gap="sm">
      <Row style={styles.back}>
        <IconButton label="Back" icon={ArrowLeftIcon} onPress={onBack} />
      </Row>
      <Text variant="title" role="heading">
        {title}
      </Text>
      <Text tone="muted">{message}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  back: { marginStart: -SPACE.md },
});
