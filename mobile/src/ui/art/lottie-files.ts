import type { LevelName } from '@journal/domain/levels';
import type { AnimationObject } from 'lottie-react-native';
import checkIns1Dark from '../../../assets/lottie/check-ins-1-dark.json';
import checkIns1Light from '../../../assets/lottie/check-ins-1-light.json';
import checkIns2Dark from '../../../assets/lottie/check-ins-2-dark.json';
import checkIns2Light from '../../../assets/lottie/check-ins-2-light.json';
import excerpts1Dark from '../../../assets/lottie/excerpts-1-dark.json';
import excerpts1Light from '../../../assets/lottie/excerpts-1-light.json';
import excerpts2Dark from '../../../assets/lottie/excerpts-2-dark.json';
import excerpts2Light from '../../../assets/lottie/excerpts-2-light.json';
import forestDark from '../../../assets/lottie/forest-dark.json';
import forestLight from '../../../assets/lottie/forest-light.json';
import saplingDark from '../../../assets/lottie/sapling-dark.json';
import saplingLight from '../../../assets/lottie/sapling-light.json';
import seedDark from '../../../assets/lottie/seed-dark.json';
import seedLight from '../../../assets/lottie/seed-light.json';
import sproutDark from '../../../assets/lottie/sprout-dark.json';
import sproutLight from '../../../assets/lottie/sprout-light.json';
import streak1Dark from '../../../assets/lottie/streak-1-dark.json';
import streak1Light from '../../../assets/lottie/streak-1-light.json';
import streak2Dark from '../../../assets/lottie/streak-2-dark.json';
import streak2Light from '../../../assets/lottie/streak-2-light.json';
import streak3Dark from '../../../assets/lottie/streak-3-dark.json';
import streak3Light from '../../../assets/lottie/streak-3-light.json';
import time1Dark from '../../../assets/lottie/time-1-dark.json';
import time1Light from '../../../assets/lottie/time-1-light.json';
import time2Dark from '../../../assets/lottie/time-2-dark.json';
import time2Light from '../../../assets/lottie/time-2-light.json';
import treeDark from '../../../assets/lottie/tree-dark.json';
import treeLight from '../../../assets/lottie/tree-light.json';
import type { Scheme } from './art-colors.ts';
import type { BadgeKind, BadgeRank } from './drawings/badges.ts';

/** Made from the drawings by `node dev/art/build.ts`. */
export type LottieFiles = Record<Scheme, AnimationObject>;

export const LEVEL_LOTTIES: Record<LevelName, LottieFiles> = {
  Seed: { light: seedLight, dark: seedDark },
  Sprout: { light: sproutLight, dark: sproutDark },
  Sapling: { light: saplingLight, dark: saplingDark },
  Tree: { light: treeLight, dark: treeDark },
  Forest: { light: forestLight, dark: forestDark },
};

/** Only for the ranks that a badge has. */
export const BADGE_LOTTIES: Record<BadgeKind, Partial<Record<BadgeRank, LottieFiles>>> = {
  streak: {
    1: { light: streak1Light, dark: streak1Dark },
    2: { light: streak2Light, dark: streak2Dark },
    3: { light: streak3Light, dark: streak3Dark },
  },
  time: {
    1: { light: time1Light, dark: time1Dark },
    2: { light: time2Light, dark: time2Dark },
  },
  excerpts: {
    1: { light: excerpts1Light, dark: excerpts1Dark },
    2: { light: excerpts2Light, dark: excerpts2Dark },
  },
  'check-ins': {
    1: { light: checkIns1Light, dark: checkIns1Dark },
    2: { light: checkIns2Light, dark: checkIns2Dark },
  },
};
