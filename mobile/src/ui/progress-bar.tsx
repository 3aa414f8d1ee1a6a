import { clamp } from 'es-toolkit/math';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, useColors } from './theme.ts';

const HEIGHT = 12;

/** `progress` runs from 0 to 1. */
export function ProgressBar({ label, progress }: { label: string; progress: number }): ReactNode {
  const colors = useColors();
  const percent = Math.floor(clamp(progress, 0, 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.sunken }]}
    >
      {progress > 0 && <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors.growth }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', height: HEIGHT, borderRadius: RADIUS.pill },
  fill: { height: HEIGHT, minWidth: HEIGHT, borderRadius: RADIUS.pill },
});
