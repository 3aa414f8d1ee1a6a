import { hide } from 'expo-splash-screen';
import { useEffect } from 'react';

/** Mounted beside the first thing worth seeing. */
export function HideSplash(): null {
  useEffect(() => hide(), []);
  return null;
}
