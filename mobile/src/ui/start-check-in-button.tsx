import { useRouter } from 'expo-router';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import type { ComponentProps, ReactNode } from 'react';
import { Button } from './button.tsx';

type Props = Pick<ComponentProps<typeof Button>, 'large' | 'grow'> & { memberId?: string };

/** Opens a new check-in for this member, or else for the active one. */
export function StartCheckInButton({ memberId, ...look }: Props): ReactNode {
  const router = useRouter();
  const start = (): void => router.navigate({ pathname: '/check-in', params: { memberId } });

  return <Button label="Start check-in" icon={PlayIcon} onPress={start} {...look} />;
}
