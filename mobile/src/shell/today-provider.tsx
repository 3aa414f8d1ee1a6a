import { addDays, dayAt, instantOf } from '@journal/domain/days';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { TodayContext } from '../journal/today.ts';
import { useForeground } from '../journal/use-foreground.ts';
import { useServices } from '../services.ts';
import { createFormat } from '../ui/format.ts';
import { FormatContext } from '../ui/use-format.ts';

export function TodayProvider({ children }: { children: ReactNode }): ReactNode {
  const { clock, locale } = useServices();
  const [lookedAtMs, setLookedAtMs] = useState(clock.nowMs);
  const today = dayAt(lookedAtMs, clock.zone);
  const format = useMemo(() => createFormat(locale(), today), [locale, today]);

  useForeground(() => setLookedAtMs(clock.nowMs()));

  useEffect(() => {
    const midnightMs = instantOf(`${addDays(today, 1)}T00:00`, clock.zone);
    const timer = setTimeout(() => setLookedAtMs(clock.nowMs()), midnightMs - lookedAtMs);
    return () => clearTimeout(timer);
  }, [clock, lookedAtMs, today]);

  return (
    <TodayContext value={today}>
      <FormatContext value={format}>{children}</FormatContext>
    </TodayContext>
  );
}
