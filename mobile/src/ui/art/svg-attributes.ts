import { PAINTS, type Scheme } from './art-colors.ts';
import type { Placement, Shape } from './drawing.ts';

type PathAttributes = {
  d: string;
  fill: string;
  stroke?: string;
  strokeWidth?: number;
  strokeLinecap?: 'round';
  strokeLinejoin?: 'round';
};

export function pathAttributes({ path, paint, lineWidth }: Shape, scheme: Scheme): PathAttributes {
  const color = PAINTS[paint][scheme];
  if (!lineWidth) return { d: path, fill: color };
  return {
    d: path,
    fill: 'none',
    stroke: color,
    strokeWidth: lineWidth,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  };
}

export function transformAttribute({ x = 0, y = 0, rotate = 0, scale = 1, mirror }: Placement): string {
  return `translate(${x} ${y}) rotate(${rotate}) scale(${mirror ? -scale : scale} ${scale})`;
}
