import type { RecognisedBlock } from '@journal/domain/paragraphs';
import type { Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export type CameraHandle = {
  /**
   * The uri of a temporary file, for `textRecognition.recognize` and `photoFiles.keep`. Undefined while the camera is
   * still starting or is taking another photo. Rejects if the camera fails.
   */
  takePhoto: () => Promise<string | undefined>;
};

/** The back camera's live view. Mount it once the permission is granted. It takes no children: lay controls over it. */
export type CameraProps = {
  ref?: Ref<CameraHandle>;
  style?: StyleProp<ViewStyle>;
  isTorchOn?: boolean;
  /** Called once each time an EAN-13 barcode comes into view. Not every such barcode is an ISBN. */
  onBarcode?: (digits: string) => void;
  /** The camera could not start. */
  onUnavailable: () => void;
};

/** Each of the others reads Latin letters too. */
export type Script = 'Latin' | 'Chinese' | 'Devanagari' | 'Japanese' | 'Korean';

/** The size and the lines' frames are in pixels of the photo held upright. */
export type RecognisedPhoto = { width: number; height: number; blocks: RecognisedBlock[] };

export type TextRecognition = {
  /** Runs on the phone, offline too. A photo without text gives no blocks. Rejects if it cannot be read. */
  recognize: (photoUri: string, script: Script) => Promise<RecognisedPhoto>;
};

export type PhotoPicker = {
  /** Shows the system's photo picker. The uri of a temporary copy, or undefined when it is cancelled. */
  pick: () => Promise<string | undefined>;
  /** Android may end the app while the picker is open. This gives the photo that was picked then, once. */
  takePending: () => Promise<string | undefined>;
};
