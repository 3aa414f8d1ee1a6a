import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';

extend([a11y]);

/** WCAG's ratio, from 1 to 21. */
export function contrast(color: string, ground: string) {
  return colord(color).contrast(ground);
}
