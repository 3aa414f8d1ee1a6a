import { useRouter } from 'expo-router';
import { CalendarPlusIcon } from 'phosphor-react-native/src/icons/CalendarPlus';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { PlanStanding } from '../../store/plans.ts';
import { Column } from '../../ui/layout.tsx';
import { Spread } from '../../ui/spread.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACE, useColors } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { GoalRing } from './goal-ring.tsx';
import { describePlanSoFar, describePlanToday } from './words.ts';

/** The current plan, or the way to make one. It opens Plans. */
export function PlanRow({ memberId, standing }: { memberId: string; standing: PlanStanding | null }): ReactNode {
  const router = useRouter();
  const colors = useColors();
  const title = standing ? describePlanToday(standing) : 'Make a reading plan';
  const detail = standing && describePlanSoFar(standing);

  return (
    <Touchable
      label={['Plans', title, detail].filter(Boolean).join(', ')}
      onPress={() => router.navigate({ pathname: '/plans', params: { memberId } })}
      style={[styles.row, { borderColor: colors.sunken }]}
    >
      {standing ? <GoalRing standing={standing} size={24} /> : <CalendarPlusIcon size={24} color={colors.primary} />}
      <Column grow>
        <Spread>
          <Text variant="label">{title}</Text>
          {detail && (
            <Text variant="caption" tone="muted" numberOfLines={2}>
              {detail}
            </Text>
          )}
        </Spread>
      </Column>
      <CaretRightIcon size={16} color={colors.outline} weight="bold" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderTopWidth: 1,
  },
});
