import { Tabs } from 'expo-router/js-tabs';
import { BooksIcon } from 'phosphor-react-native/src/icons/Books';
import { ChartBarIcon } from 'phosphor-react-native/src/icons/ChartBar';
import { HouseIcon } from 'phosphor-react-native/src/icons/House';
import { QuotesIcon } from 'phosphor-react-native/src/icons/Quotes';
import { SmileyIcon } from 'phosphor-react-native/src/icons/Smiley';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FONT, SPACE, TOUCH, useColors } from '../ui/theme.ts';

const TABS = [
  { name: 'index', title: 'Home', Glyph: HouseIcon },
  { name: 'shelf', title: 'Shelf', Glyph: BooksIcon },
  { name: 'stats', title: 'Stats', Glyph: ChartBarIcon },
  { name: 'excerpts', title: 'Excerpts', Glyph: QuotesIcon },
  { name: 'me', title: 'Me', Glyph: SmileyIcon },
];

export function TabsLayout(): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();

  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: 'below-icon',
        // Five labels share one bar of a fixed height, so larger ones would be cut.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { fontFamily: FONT.bold, fontWeight: 'normal', fontSize: 12, lineHeight: 16 },
        tabBarStyle: { height: TOUCH.child + insets.bottom, paddingTop: SPACE.xs, backgroundColor: colors.surface },
      }}
    >
      {TABS.map(({ name, title, Glyph }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarIcon: ({ focused }) => (
              <Glyph size={26} color={focused ? colors.primary : colors.muted} weight={focused ? 'fill' : 'regular'} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
