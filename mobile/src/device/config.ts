export type DeviceConfig = {
  /** With no slash at its end. */
  serverUrl: string;
  /** Without one, nothing is reported. */
  sentryDsn?: string;
};

/** The production entry's settings. Expo writes their values into the bundle when it builds it. */
export function readConfig(): DeviceConfig {
  return {
    serverUrl: releaseServerUrl(process.env.EXPO_PUBLIC_SERVER_URL),
    sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
  };
}

export function releaseServerUrl(setting: string = ''): string {
  const address = setting.trim().replace(/\/+$/, '');
  if (!/^https:\/\/[^\s/?#]+[^\s?#]*$/i.test(address)) {
    throw new Error(`A release needs EXPO_PUBLIC_SERVER_URL to be the server's https address, but it is "${setting}".`);
  }
  return address;
}
