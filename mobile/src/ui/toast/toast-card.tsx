import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Button } from '../button.tsx';
import { Column, Row } from '../layout.tsx';
import { Text } from '../text.tsx';
import { RADIUS, SPACE, TOUCH, useColors } from '../theme.ts';

export type ToastMessage = {
  title: string;
  message?: string;
  art?: ReactNode;
  tone?: 'danger';
  action?: { label: string; onPress: () => void };
  /** It waits its turn and is never dropped. Any other toast shows at once, in place of the last. */
  mustBeSeen?: boolean;
};

type Props = { toast: ToastMessage; isLeaving: boolean; onDismiss: () => void };

/** A tap sends it away, unless that tap may have been meant for its action. */
export function ToastCard({ toast, isLeaving, onDismiss }: Props): ReactNode {
  const { title, message, art, tone, action } = toast;
  const colors = useColors();
  const look = {
    backgroundColor: colors.surface,
    borderColor: tone ? colors.danger : colors.outline,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  };

  function act(): void {
    onDismiss();
    action?.onPress();
  }

  return (
    <Pressable accessible={false} onPress={action ? undefined : onDismiss} style={[styles.card, look]}>
      <Row stacks gap="md">
        {art}
        <Column accessible role="alert" style={styles.words}>
          <Text variant={art ? 'subheading' : 'strong'} tone={tone}>
            {title}
          </Text>
          {message !== undefined && <Text variant="caption">{message}</Text>}
        </Column>
        {action && <Button kind="quiet" label={action.label} onPress={act} disabled={isLeaving} />}
      </Row>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    minHeight: TOUCH.child,
    marginHorizontal: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  words: { flexGrow: 1, flexShrink: 1 },
});
