import { kebabCase } from 'es-toolkit';
import type { Scheme } from '../../mobile/src/ui/art/art-colors.ts';
import { isGroup, visibleParts, type Drawing, type Part, type Shape } from '../../mobile/src/ui/art/drawing.ts';
import { pathAttributes, transformAttribute } from '../../mobile/src/ui/art/svg-attributes.ts';

export function toSvg({ width, height, parts }: Drawing, scheme: Scheme, widthPx: number): string {
  const size = `width="${widthPx}" height="${(widthPx * height) / width}" viewBox="0 0 ${width} ${height}"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" ${size}>${partsMarkup(parts, scheme)}</svg>`;
}

function partsMarkup(parts: Part[], scheme: Scheme): string {
  return visibleParts(parts, scheme)
    .map((part) =>
      isGroup(part)
        ? `<g transform="${transformAttribute(part)}">${partsMarkup(part.parts, scheme)}</g>`
        : shapeMarkup(part, scheme),
    )
    .join('');
}

function shapeMarkup(shape: Shape, scheme: Scheme): string {
  const attributes = Object.entries(pathAttributes(shape, scheme)).map(
    ([name, value]) => `${kebabCase(name)}="${value}"`,
  );
  return `<path ${attributes.join(' ')}/>`;
}
