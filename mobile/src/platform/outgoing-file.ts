import type { View } from 'react-native';

/** A file on its way out of the app. */
export interface OutgoingFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface PixelSize {
  width: number;
  height: number;
}

export interface ViewCapture {
  /** How many pixels of the image one unit of the view's layout fills. Lay out to this, or it is resampled. */
  pixelsPerUnit: number;
  /** Draws the view as it stands, whatever scale its parents show it at. */
  toBase64Png: (view: View, size: PixelSize) => Promise<string>;
}

export interface FileSharing {
  /** A dismissed sheet is no error. A browser with no sheet for files downloads instead. */
  share: (file: OutgoingFile) => Promise<'offered' | 'downloaded'>;
  /** Removes whatever `share` had to leave on the device. */
  cleanUp: () => void;
}

export interface ImageSaving {
  /** Asks to add images, never to read them. `blocked` means that only the system's settings can allow it. */
  askPermission: () => Promise<'granted' | 'refused' | 'blocked'>;
  save: (image: OutgoingFile) => Promise<'saved' | 'downloaded'>;
}
