const DEV_SERVER_PORT = process.env.EXPO_PUBLIC_DEV_SERVER_PORT ?? '8787';

/** The dev server runs beside Metro, unless a setting names another. */
export function devServerUrl(metroHostname: string): string {
  return process.env.EXPO_PUBLIC_SERVER_URL ?? `http://${metroHostname}:${DEV_SERVER_PORT}`;
}
