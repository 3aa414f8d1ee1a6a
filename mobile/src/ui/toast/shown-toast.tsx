import { useEffect, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import Toast from 'react-native-toast-message';
import { Button } from '../button.tsx';
import { Column, Row } from '../layout.tsx';
import { Text } from '../text.tsx';
import { RADIUS, SPACE, TOUCH, useColors } from '../theme.ts';
import { useAnnouncement } from '../use-announcement.ts';

export type ToastMessage = {
  title: string;
  message?: string;
  art?: ReactNode;
  tone?: 'danger';
  action?: { label: string; onPress: () => void };
  /** It waits its turn and is never dropped. Any other toast shows at once, in place of the last. */
  mustBeSeen?: boolean;
};

const GLANCE_MS = 3_500;
const READ_AND_ACT_MS = 8_000;

export function ShownToast({ toast, onGone }: { toast: ToastMessage; onGone: () => void }): ReactNode {
  const insets = useSafeAreaInsets();
  useAnnouncement([toast.title, toast.message].filter(Boolean).join('. '));
  useEffect(() => Toast.show({ type: 'card' }), []);

  const host = (
    <Toast
      config={{ card: () => <ToastCard toast={toast} /> }}
      topOffset={insets.top + SPACE.sm}
      visibilityTime={toast.action || toast.tone ? READ_AND_ACT_MS : GLANCE_MS}
      onHide={onGone}
    />
  );

  // On iOS a modal screen covers the root view, and would cover the toast with it.
  if (Platform.OS !== 'ios') return host;
  return <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>{host}</FullWindowOverlay>;
}

function ToastCard({ toast }: { toast: ToastMessage }): ReactNode {
  const { title, message, art, tone, action } = toast;
  const colors = useColors();
  const look = {
    backgroundColor: colors.surface,
    borderColor: tone ? colors.danger : colors.outline,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  };

  function act(): void {
    Toast.hide();
    action?.onPress();
  }

  return (
    <Row gap="md" style={[styles.card, look]}>
      {art}
      <Column grow accessible role="alert">
        <Text variant="strong" tone={tone}>
          {title}
        </Text>
        {message !== undefined && <Text variant="caption">{message}</Text>}
      </Column>
      {action && <Button kind="quiet" label={action.label} onPress={act} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'stretch',
    minHeight: TOUCH.child,
    marginHorizontal: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
});
