import type * as Sentry from '@sentry/react-native';
import type { Monitor } from '../../ports/monitor.ts';
import { withoutUserContent } from './without-user-content.ts';

type SentrySdk = Pick<typeof Sentry, 'init' | 'close' | 'captureException'>;

type Setup = {
  dsn: string | undefined;
  choice: Pick<Monitor, 'isEnabled' | 'setEnabled'>;
  loadSentry: () => Promise<SentrySdk>;
};

// `beforeSend` never sees a native crash, so the native side must collect no breadcrumbs in the first place.
const OPTIONS: Sentry.ReactNativeOptions = {
  beforeSend: withoutUserContent,
  beforeBreadcrumb: () => null,
  maxBreadcrumbs: 0,
  enableAutoBreadcrumbTracking: false,
  enableNetworkBreadcrumbs: false,
  enableNetworkEventBreadcrumbs: false,
  enableUserInteractionBreadcrumbs: false,
  enableMemoryIntrospection: false,
  enableAutoPerformanceTracing: false,
  sendDefaultPii: false,
  sendClientReports: false,
  // Release health.
  enableAutoSessionTracking: true,
  // A crash and its session can only be sent by the next launch, so a few reports may wait. Any more are dropped.
  maxCacheItems: 5,
};

/** Only this starts Sentry, its native side included. So while reports are off, none of it runs. */
export function sentryMonitor({ dsn, choice, loadSentry }: Setup): Monitor {
  async function followChoice(started?: SentrySdk): Promise<SentrySdk | undefined> {
    if (!dsn || !choice.isEnabled()) {
      await started?.close();
      return undefined;
    }
    if (started) return started;

    const sentry = await loadSentry();
    sentry.init({ ...OPTIONS, dsn });
    return sentry;
  }

  // A fault in the reporting is no reason to trouble the user.
  let running = followChoice().catch(() => undefined);

  return {
    report(area, error) {
      running.then((sentry) => sentry?.captureException(error, { tags: { area } })).catch(() => undefined);
    },
    isEnabled: choice.isEnabled,
    setEnabled(isEnabled) {
      choice.setEnabled(isEnabled);
      running = running.then(followChoice).catch(() => undefined);
    },
  };
}
