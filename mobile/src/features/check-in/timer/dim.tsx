import { Stack, useRouter } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import type { ReactNode } from 'react';
import { IconButton } from '../../../ui/button.tsx';
import { DARK } from '../../../ui/palette.ts';
import { AlwaysDarkContext, TYPE } from '../../../ui/theme.ts';

const { fontFamily, fontSize } = TYPE.subheading;

const DIM_HEADER = {
  headerStyle: { backgroundColor: DARK.background },
  headerTitleStyle: { fontFamily, fontSize, color: DARK.muted },
  headerLeft: () => <HideButton />,
};

/** Dark whatever the phone's setting, header included: the timer lies beside a child who is falling asleep. */
export function Dim({ children }: { children: ReactNode }): ReactNode {
  return (
    <AlwaysDarkContext value>
      <StatusBar style="light" />
      <Stack.Screen options={DIM_HEADER} />
      {children}
    </AlwaysDarkContext>
  );
}

/** Not a cross, because the timer runs on. The navigator draws it, outside the screen's context. */
function HideButton(): ReactNode {
  const router = useRouter();

  return (
    <AlwaysDarkContext value>
      <IconButton label="Hide the timer" icon={CaretDownIcon} tone="muted" onPress={() => router.back()} />
    </AlwaysDarkContext>
  );
}
