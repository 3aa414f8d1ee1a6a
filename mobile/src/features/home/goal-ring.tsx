import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import type { ReactNode } from 'react';
import { Circle, Svg } from 'react-native-svg';
import type { PlanStanding } from '../../store/plans.ts';
import { useColors } from '../../ui/theme.ts';

const RING = { cx: 12, cy: 12, r: 8, fill: 'none', strokeWidth: 3.5 };
const RING_LENGTH = 2 * Math.PI * RING.r;

/** Closes as today's minutes near the plan's target, and becomes a tick when they reach it. */
export function GoalRing({ standing, size }: { standing: PlanStanding; size: number }): ReactNode {
  const colors = useColors();
  if (standing.isTodayMet) return <CheckCircleIcon size={size} color={colors.growth} weight="fill" />;

  const filledLength = (RING_LENGTH * standing.todayMin) / standing.plan.dailyTargetMin;
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Circle {...RING} stroke={colors.growth} opacity={0.25} />
      <Circle
        {...RING}
        stroke={colors.growth}
        strokeDasharray={[filledLength, RING_LENGTH]}
        transform="rotate(-90 12 12)"
      />
    </Svg>
  );
}
