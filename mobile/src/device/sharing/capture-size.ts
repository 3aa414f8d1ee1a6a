type Size = { width: number; height: number };

// Well within what the oldest iPhone's graphics chip can hold.
const TALLEST_SNAPSHOT_PX = 4_096;

/** The size to ask view-shot for. It counts in pixels on Android, and on iOS in points of `pixelsPerUnit` each. */
export function captureSize(view: Size, widthPx: number, pixelsPerUnit: number): Size {
  const width = Math.ceil(widthPx / pixelsPerUnit);
  return { width, height: Math.round((width * view.height) / view.width) };
}

/** iOS's snapshot of a very tall view comes out blank, with no error, so such a view is drawn layer by layer. */
export function isTooTallToSnapshot({ height }: Size, pixelsPerUnit: number): boolean {
  return height * pixelsPerUnit > TALLEST_SNAPSHOT_PX;
}
