import { dayAt, wallTimeAt } from '@journal/domain/days';
import { useServices } from '../../services.ts';
import { useFormat } from '../../ui/use-format.ts';

/** An instant on this phone's clock: "Today, 20:00". */
export function useMoment(): (instant: number | string) => string {
  const { zone } = useServices().clock;
  const format = useFormat();

  return (instant) => {
    const instantMs = new Date(instant).getTime();
    return `${format.relativeDay(dayAt(instantMs, zone))}, ${format.time(wallTimeAt(instantMs, zone))}`;
  };
}
