import { sumBy } from 'es-toolkit/math';
import { BookOpenIcon } from 'phosphor-react-native/src/icons/BookOpen';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { DARK, seriesColor } from './palette.ts';
import { Photo } from './photo.tsx';
import { FONT, RADIUS, useColors, useIsDark } from './theme.ts';

/** A cloth cover's height over its width. A photo keeps its own proportions within the same box. */
export const COVER_RATIO = 1.3;

const NARROWEST_WITH_TITLE = 64;

export type CoverBook = { title: string; coverImageKey?: string | null };

/** Decorative: whatever shows it names the book. Null is an unknown book. */
export function BookCover({ book, width }: { book: CoverBook | null; width: number }): ReactNode {
  const box = { width, height: width * COVER_RATIO };
  const drawn = book ? <Cloth title={book.title} width={width} /> : <Unknown width={width} />;
  if (book?.coverImageKey)
    return <Photo photoKey={book.coverImageKey} {...box} position="bottom" placeholder={drawn} />;

  return (
    <View aria-hidden style={box}>
      {drawn}
    </View>
  );
}

function Cloth({ title, width }: { title: string; width: number }): ReactNode {
  const colors = useColors();
  const isDark = useIsDark();
  const letters = Array.from(title);
  const backgroundColor = seriesColor(
    colors,
    sumBy(letters, (letter) => letter.codePointAt(0) ?? 0),
  );
  const hasTitle = width >= NARROWEST_WITH_TITLE;
  const fontSize = hasTitle ? width * letteringFor(title) : width * 0.42;

  return (
    <View style={[styles.cloth, { backgroundColor, padding: width * 0.06, paddingStart: width * 0.13 }]}>
      {isDark && <View style={[StyleSheet.absoluteFill, styles.lamplight]} />}
      <View style={[styles.spine, { width: width * 0.08, backgroundColor: colors.shadow }]} />
      {hasTitle && <View style={[styles.rule, { backgroundColor: colors.onPrimary }]} />}
      {/* The lettering is part of the picture, so it keeps its size. */}
      <Text
        allowFontScaling={false}
        numberOfLines={4}
        style={[
          styles.title,
          { color: colors.onPrimary, fontSize, lineHeight: fontSize * 1.3, marginVertical: width * 0.07 },
        ]}
      >
        {hasTitle ? title : initialOf(title)}
      </Text>
      {hasTitle && <View style={[styles.rule, { backgroundColor: colors.onPrimary }]} />}
    </View>
  );
}

/** The font size, as a share of the cover's width. It is smaller where a long word would otherwise be broken. */
function letteringFor(title: string): number {
  return /[a-z’']{11}/i.test(title) ? 0.1 : 0.125;
}

function initialOf(title: string): string {
  const [initial = ''] = title.replace(/^(the|an?) /i, '');
  return initial.toUpperCase();
}

function Unknown({ width }: { width: number }): ReactNode {
  const colors = useColors();

  return (
    <View style={[styles.cloth, { backgroundColor: colors.sunken }]}>
      <BookOpenIcon size={width / 2} color={colors.outline} />
    </View>
  );
}

const styles = StyleSheet.create({
  cloth: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.cover,
    borderTopStartRadius: 2,
    borderBottomStartRadius: 2,
  },
  // A shelf of chart colours would glare in a dark room.
  lamplight: { backgroundColor: DARK.background, opacity: 0.2 },
  spine: { position: 'absolute', top: 0, bottom: 0, start: 0 },
  rule: { width: '36%', height: 1, opacity: 0.6 },
  title: { maxWidth: '100%', fontFamily: FONT.serifBold, textAlign: 'center' },
});
