type Size = { width: number; height: number };

/** The size to ask view-shot for. It counts in pixels on Android, and on iOS in points of `pixelsPerUnit` each. */
export function captureSize(view: Size, widthPx: number, pixelsPerUnit: number): Size {
  const width = Math.ceil(widthPx / pixelsPerUnit);
  return { width, height: Math.round((width * view.height) / view.width) };
}
