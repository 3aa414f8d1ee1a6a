import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

/** For a link that leads nowhere. */
export function GoHome(): ReactNode {
  return <Redirect href="/" />;
}
