import { DarkTheme, DefaultTheme, useRouter, type NativeStackNavigationOptions, type Theme } from 'expo-router';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useMemo, type ReactNode } from 'react';
import { IconButton } from '../ui/button.tsx';
import { TYPE, useColors, useIsDark } from '../ui/theme.ts';

export function useNavigationTheme(): Theme {
  const base = useIsDark() ? DarkTheme : DefaultTheme;
  const { primary, background, text, sunken, accent } = useColors();

  return useMemo(
    () => ({ ...base, colors: { primary, background, card: background, text, border: sunken, notification: accent } }),
    [base, primary, background, text, sunken, accent],
  );
}

/** A route in a "(modal)" folder slides up over the screen that opened it. Each screen sets its own title. */
export function useStackOptions(): (screen: { route: { name: string } }) => NativeStackNavigationOptions {
  const colors = useColors();
  const { fontFamily, fontSize } = TYPE.subheading;

  const header: NativeStackNavigationOptions = {
    title: '',
    headerTitleAlign: 'center',
    headerTitleStyle: { fontFamily, fontSize, color: colors.text },
    headerTintColor: colors.primary,
    headerTransparent: false,
    headerStyle: { backgroundColor: colors.background },
    headerShadowVisible: false,
    headerBackButtonDisplayMode: 'minimal',
  };

  return ({ route }) =>
    route.name.startsWith('(modal)/')
      ? { ...header, presentation: 'modal', headerLeft: () => <CloseButton /> }
      : header;
}

function CloseButton(): ReactNode {
  const router = useRouter();

  return <IconButton label="Close" icon={XIcon} onPress={() => router.back()} />;
}
