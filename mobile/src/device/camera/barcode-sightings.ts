const OUT_OF_VIEW_MS = 2_000;

/** The camera reports a barcode in every frame that shows it. The returned function tells which reports are news. */
export function trackSightings(): (digits: string, nowMs: number) => boolean {
  const lastSeenMs = new Map<string, number>();

  return (digits, nowMs) => {
    const isNew = nowMs - (lastSeenMs.get(digits) ?? -Infinity) >= OUT_OF_VIEW_MS;
    lastSeenMs.set(digits, nowMs);
    return isNew;
  };
}
