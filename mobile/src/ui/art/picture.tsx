import { memo, type ReactElement } from 'react';
import { G, Path, Svg } from 'react-native-svg';
import type { Scheme } from './art-colors.ts';
import { ArtFrame } from './art-frame.tsx';
import { isGroup, visibleParts, type Drawing, type Part } from './drawing.ts';
import { pathAttributes, transformAttribute } from './svg-attributes.ts';
import { useScheme } from './use-scheme.ts';

type Props = {
  drawing: Drawing;
  width: number;
  scheme?: Scheme;
};

/** Memoised, because a drawing has dozens of nodes and may sit beside a ticking timer. */
export const Picture = memo(function Picture({ drawing, width, scheme }: Props): ReactElement {
  const shownScheme = useScheme(scheme);
  const height = (width * drawing.height) / drawing.width;

  return (
    <ArtFrame width={width} height={height}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${drawing.width} ${drawing.height}`}>
        {renderParts(drawing.parts, shownScheme)}
      </Svg>
    </ArtFrame>
  );
});

function renderParts(parts: Part[], scheme: Scheme): ReactElement[] {
  return visibleParts(parts, scheme).map((part, index) =>
    isGroup(part) ? (
      <G key={index} transform={transformAttribute(part)}>
        {renderParts(part.parts, scheme)}
      </G>
    ) : (
      <Path key={index} {...pathAttributes(part, scheme)} />
    ),
  );
}
