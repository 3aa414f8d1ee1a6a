import type { Monitor, MonitorArea } from '../../src/ports/monitor.ts';

export type TestMonitor = Monitor & { reports: { area: MonitorArea; error: unknown }[] };

export function testMonitor(): TestMonitor {
  const reports: TestMonitor['reports'] = [];
  let isOn = true;

  return {
    reports,
    report(area, error) {
      if (isOn) reports.push({ area, error });
    },
    isEnabled: () => isOn,
    setEnabled(isEnabled) {
      isOn = isEnabled;
    },
  };
}
