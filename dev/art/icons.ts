import sharp, { type Sharp } from 'sharp';
import type { Scheme } from '../../mobile/src/ui/art/art-colors.ts';
import type { Drawing } from '../../mobile/src/ui/art/drawing.ts';
import { LIGHT } from '../../mobile/src/ui/palette.ts';
import { centred, EMBLEM, SILHOUETTE } from './emblem.ts';
import { toSvg } from './to-svg.ts';

const ICON_PX = 1024;
const NOTIFICATION_PX = 96;

const ICON_SCALE = 0.88;
/** An Android launcher may mask all but the middle 66 of 108. */
const ADAPTIVE_SCALE = 0.53;
/** Android masks the splash image to a circle. */
const SPLASH_SCALE = 0.82;

function render(drawing: Drawing, scheme: Scheme, sizePx = ICON_PX): Sharp {
  return sharp(Buffer.from(toSvg(drawing, scheme, sizePx)));
}

function whiteSilhouette(scale: number, sizePx: number): Sharp {
  return render(centred(SILHOUETTE, scale), 'light', sizePx).linear(0, 255);
}

/** By file name. iOS puts its own backdrop behind the dark icon, and tints the grey one. */
export function iconImages(): Record<string, Sharp> {
  return {
    'icon.png': render(centred(EMBLEM, ICON_SCALE), 'light').flatten({ background: LIGHT.primary }),
    'icon-dark.png': render(centred(EMBLEM, ICON_SCALE), 'dark'),
    'icon-tinted.png': render(centred(SILHOUETTE, ICON_SCALE), 'light').flatten({ background: 'black' }).greyscale(),
    'adaptive-foreground.png': render(centred(EMBLEM, ADAPTIVE_SCALE), 'light'),
    'adaptive-monochrome.png': whiteSilhouette(ADAPTIVE_SCALE, ICON_PX),
    'notification-icon.png': whiteSilhouette(1.05, NOTIFICATION_PX),
    'splash.png': render(centred(EMBLEM, SPLASH_SCALE), 'light'),
    'splash-dark.png': render(centred(EMBLEM, SPLASH_SCALE), 'dark'),
  };
}
