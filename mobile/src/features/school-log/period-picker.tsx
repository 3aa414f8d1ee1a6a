import { addDays, startOfWeek, type Day } from '@journal/domain/days';
import { endOfMonth, startOfMonth } from '@journal/domain/months';
import type { Period } from '@journal/domain/stats/periods';
import { isEqual } from 'es-toolkit/predicate';
import type { ReactNode } from 'react';
import { useToday } from '../../journal/today.ts';
import { useServices } from '../../services.ts';
import { ChipTrack } from '../../ui/chip-track.tsx';
import { DateTimeButton } from '../../ui/date-time-button.tsx';
import { Row } from '../../ui/layout.tsx';

const USUAL_NAMES = ['This week', 'Last week', 'This month'] as const;

export function useUsualPeriods(): Record<(typeof USUAL_NAMES)[number], Period> {
  const today = useToday();
  const weekStart = startOfWeek(today, useServices().locale().firstWeekday);

  return {
    'This week': { from: weekStart, to: addDays(weekStart, 6) },
    'Last week': { from: addDays(weekStart, -7), to: addDays(weekStart, -1) },
    'This month': { from: startOfMonth(today), to: endOfMonth(today) },
  };
}

/** A day that is moved past the other end takes that end along, so the period is always valid. */
export function PeriodPicker({ period, onChange }: { period: Period; onChange: (period: Period) => void }): ReactNode {
  const usualPeriods = useUsualPeriods();
  const setFrom = (from: Day): void => onChange({ from, to: from > period.to ? from : period.to });
  const setTo = (to: Day): void => onChange({ from: to < period.from ? to : period.from, to });

  return (
    <>
      <ChipTrack
        choices={USUAL_NAMES.map((name) => ({ value: name, label: name }))}
        chosen={USUAL_NAMES.find((name) => isEqual(usualPeriods[name], period)) ?? null}
        onChoose={(name) => onChange(usualPeriods[name])}
      />
      <Row stacks gap="sm">
        <DateTimeButton
          title="From"
          mode="date"
          value={`${period.from}T12:00`}
          onPick={(picked) => setFrom(picked.slice(0, 10))}
        />
        <DateTimeButton
          title="To"
          mode="date"
          value={`${period.to}T12:00`}
          onPick={(picked) => setTo(picked.slice(0, 10))}
        />
      </Row>
    </>
  );
}
