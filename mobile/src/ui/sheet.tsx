import { useNavigation } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { Keyboard, Modal, StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Button } from './button.tsx';
import { Column, Row } from './layout.tsx';
import { Screen, type ScreenProps } from './screen.tsx';
import { Text } from './text.tsx';
import { SPACE, useColors } from './theme.ts';
import { SheetToastLayer } from './toast/toast-layers.tsx';

type Props = Pick<ScreenProps, 'top' | 'footer' | 'body' | 'children'> & {
  title: string;
  closeLabel?: string;
  onClose: () => void;
};

/** A native sheet for choosing something without leaving a form. It is open for as long as it is mounted. */
export function Sheet({ title, closeLabel = 'Done', onClose, top, ...screen }: Props): ReactNode {
  const colors = useColors();
  const navigation = useNavigation();

  useEffect(() => Keyboard.dismiss(), []);
  // A reminder can open another screen. Android would leave the sheet over it, and iOS would close it and not tell us.
  useEffect(() => navigation.addListener('blur', onClose), [navigation, onClose]);

  const header = (
    <>
      <Row style={styles.header}>
        <Column grow>
          <Text variant="heading" role="heading">
            {title}
          </Text>
        </Column>
        <Button kind="quiet" label={closeLabel} onPress={onClose} />
      </Row>
      {top}
    </>
  );

  return (
    <Modal
      animationType="slide"
      presentationStyle="pageSheet"
      allowSwipeDismissal
      backdropColor={colors.background}
      onRequestClose={onClose}
    >
      {/* A sheet has insets of its own. */}
      <SafeAreaProvider>
        <Screen top={header} {...screen} />
        <SheetToastLayer />
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  // The button's text, not its padding, lines up with the gutter.
  header: { marginEnd: -SPACE.lg },
});
