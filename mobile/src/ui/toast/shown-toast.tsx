import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { SPACE } from '../theme.ts';
import { useAnnouncement } from '../use-announcement.ts';
import { ToastCard, type ToastMessage } from './toast-card.tsx';

const SHOWN_MS = { toReadAndAct: 8_000, toGlance: 3_500, inTurn: 2_500, toMakeWay: 1_000 };
const LEAVING_MS = 160;
const HEADER_HEIGHT = 64;

const SLIDING = { enter: { type: 'spring', friction: 8 }, exit: { type: 'timing', duration: LEAVING_MS } } as const;
const STILL = { type: 'timing', duration: 0 } as const;

type Props = { toast: ToastMessage; isNextWaiting: boolean; onGone: () => void };

export function ShownToast({ toast, isNextWaiting, onGone }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const [isLeaving, setIsLeaving] = useState(false);

  useAnnouncement([toast.title, toast.message].filter(Boolean).join('. '));
  useEffect(() => Toast.show({}), []);

  // The library's own timer gives up for good if a finger is on the toast when it runs out.
  const waitMs = isLeaving ? LEAVING_MS : shownMsOf(toast, isNextWaiting);
  const moveOn = useEffectEvent(() => (isLeaving ? onGone() : Toast.hide()));
  useEffect(() => {
    const timer = setTimeout(() => moveOn(), waitMs);
    return () => clearTimeout(timer);
  }, [waitMs]);

  // A tap does not send a toast with an action away, so it keeps clear of the header and its Back button.
  const topOffset = insets.top + SPACE.sm + (toast.action ? HEADER_HEIGHT : 0);

  return (
    <Toast
      type="card"
      config={{ card: () => <ToastCard toast={toast} isLeaving={isLeaving} onDismiss={() => Toast.hide()} /> }}
      topOffset={topOffset}
      animationConfig={isMotionReduced ? STILL : SLIDING}
      autoHide={false}
      onHide={() => setIsLeaving(true)}
    />
  );
}

function shownMsOf(toast: ToastMessage, isNextWaiting: boolean): number {
  if (toast.action || toast.tone) return SHOWN_MS.toReadAndAct;
  if (!isNextWaiting) return SHOWN_MS.toGlance;
  return toast.mustBeSeen ? SHOWN_MS.inTurn : SHOWN_MS.toMakeWay;
}
