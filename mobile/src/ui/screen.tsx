import { Stack } from 'expo-router';
import { memo, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE, useColors } from './theme.ts';

export type ScreenProps = {
  /** Shown in the native header. A screen without one keeps clear of the status bar itself. */
  title?: string;
  headerRight?: ReactNode;
  /** Stays above what scrolls. */
  top?: ReactNode;
  /** The main actions, at the bottom and above the keyboard. */
  footer?: ReactNode;
  /** A `list` screen's child scrolls by itself, with LIST_PROPS. A `form` keeps the focused field in view. */
  body?: 'scroll' | 'list' | 'form';
  /** The tab bar already keeps clear of the home bar. */
  inTabs?: boolean;
  children?: ReactNode;
};

/** The one owner of the safe-area insets and of the keyboard. */
export function Screen({ title, headerRight, top, footer, body = 'scroll', inTabs, children }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const backgroundColor = useColors().background;
  const [footerHeight, setFooterHeight] = useState(0);
  const padding = { paddingTop: title === undefined ? insets.top : 0, paddingBottom: inTabs ? 0 : insets.bottom };

  return (
    <View style={[styles.fill, padding, { backgroundColor }]}>
      {title !== undefined && <Header title={title} headerRight={headerRight} />}
      {top && <View style={styles.top}>{top}</View>}

      {body === 'list' && <View style={styles.fill}>{children}</View>}
      {body === 'scroll' && <ScrollView {...SCROLL_PROPS}>{children}</ScrollView>}
      {body === 'form' && (
        <KeyboardAwareScrollView {...SCROLL_PROPS} bottomOffset={footerHeight + SPACE.xxl}>
          {children}
        </KeyboardAwareScrollView>
      )}

      {footer && (
        <KeyboardStickyView enabled={body === 'form'} offset={{ opened: insets.bottom }}>
          <View
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            style={[styles.footer, { backgroundColor }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

/** Memoised, since new options redraw the whole navigator, and a form's screen is redrawn at each keystroke. */
const Header = memo(function Header({ title, headerRight }: Pick<ScreenProps, 'title' | 'headerRight'>): ReactNode {
  return <Stack.Screen options={{ title, headerRight: headerRight ? () => headerRight : undefined }} />;
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  top: { gap: SPACE.md, paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.sm },
  content: {
    flexGrow: 1,
    gap: SPACE.lg,
    paddingHorizontal: SPACE.gutter,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.xl,
  },
  listContent: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.xl },
  footer: { gap: SPACE.sm, paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.md },
});

const SCROLL_PROPS = {
  contentContainerStyle: styles.content,
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: 'interactive',
} as const;

/** Spread on the FlashList of a `list` screen. */
export const LIST_PROPS = {
  contentContainerStyle: styles.listContent,
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: 'on-drag',
  // Otherwise a new first row is put above the top edge, out of sight.
  maintainVisibleContentPosition: { disabled: true },
} as const;
