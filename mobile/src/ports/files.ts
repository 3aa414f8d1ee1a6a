export type TransferOptions = { headers: Record<string, string>; signal?: AbortSignal };

export type DownloadOptions = TransferOptions & {
  /** `totalBytes` is undefined when the server streams without saying how much. */
  onProgress?: (progress: { receivedBytes: number; totalBytes?: number }) => void;
  /** For a long download. On iOS it then outlasts the screen locking, and waits for a connection until it is aborted. */
  continuesInBackground?: boolean;
};

/** The server's refusal, or `NO_ANSWER`. */
export type FailedTransfer = { ok: false; status: number; body: string };

/** The transfer broke off: the phone is offline, a minute passed in silence, or it was aborted. */
export const NO_ANSWER: FailedTransfer = { ok: false, status: 0, body: '' };

export type UploadResult = { ok: true } | FailedTransfer;
type DownloadResult = { ok: true; uri: string } | FailedTransfer;

/** Our server answers 204. A 200 is a Wi-Fi portal's page, and the photo has not arrived. */
export function uploadResultOf(status: number, body: string): UploadResult {
  return status === 204 ? { ok: true } : { ok: false, status, body };
}

/** It decides how far a photo is scaled down. */
export type PhotoKind = 'cover' | 'page' | 'background';

/** The photos on this phone, each under its key from `photoKeyFor`. A photo is there whole or not at all. */
export type PhotoFiles = {
  /**
   * Keeps an upright, scaled JPEG copy with no location in it, and leaves the source alone. Rejects if the source is
   * no image or the disk is full.
   */
  keep: (sourceUri: string, key: string, kind: PhotoKind) => Promise<void>;
  /** What to show, if the photo is here. Never store a uri: on iOS it changes with each update of the app. */
  uriOf: (key: string) => string | undefined;
  /** PUTs a photo to its path on the server. Rejects if the photo is not here. */
  upload: (key: string, options: TransferOptions) => Promise<UploadResult>;
  /** Fetches a photo from its path on the server, and keeps it. */
  download: (key: string, options: TransferOptions) => Promise<DownloadResult>;
  keysOf: (familyId: string) => string[];
  /** Does nothing if the photo is not here. */
  remove: (key: string) => void;
  removeFamily: (familyId: string) => void;
};

export type PickedFile = { sizeBytes: number; readBytes: () => Promise<Uint8Array> };

export type Files = {
  /** Shows the system's file picker, for any kind of file. Undefined when it is cancelled. */
  pick: () => Promise<PickedFile | undefined>;
  /** Streams a path of the server ("/catalogue/…/cover") into a temporary file, which lasts until the next launch. */
  download: (path: string, fileName: string, options: DownloadOptions) => Promise<DownloadResult>;
};
