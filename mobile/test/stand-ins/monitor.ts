import type { Services } from '../../src/services.ts';

export type TestMonitor = Services['monitor'] & { reports: { area: string; error: unknown }[] };

export function testMonitor(): TestMonitor {
  const reports: TestMonitor['reports'] = [];
  return { reports, report: (area, error) => reports.push({ area, error }) };
}
