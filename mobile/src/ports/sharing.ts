import type { HostInstance } from 'react-native';

/** A `fileName` is what the receiver sees, and ends in its extension. It may hold a user's text. */
export type Sharing = {
  /**
   * Draws a view that has `collapsable={false}` into a temporary PNG, and gives its uri. Android stretches the view's
   * own pixels, so lay it out at least `widthPx / PixelRatio.get()` wide, and shrink its parent with a transform.
   */
  captureView: (view: HostInstance, widthPx: number, fileName: string) => Promise<string>;
  /** Asks for the permission itself. */
  saveToPhotos: (imageUri: string) => Promise<'saved' | 'denied'>;
  /** Shows the share sheet for a PNG, PDF or zip. Phones do not tell whether anything was sent. */
  shareFile: (uri: string) => Promise<void>;
  shareText: (text: string) => Promise<void>;
  /** False when nothing on the phone opens it, as when Screen Time blocks the browser. */
  openLink: (url: string) => Promise<boolean>;
};

/** The paper (A4 or Letter, by region) and its margins are set here, so the HTML has no `@page`. Images must be base64. */
export type Printing = {
  /** Shows the system's print dialog. Cancelling it is no error. */
  print: (html: string) => Promise<void>;
  /** The uri of a temporary PDF, for `sharing.shareFile`. */
  makePdf: (html: string, fileName: string) => Promise<string>;
};
