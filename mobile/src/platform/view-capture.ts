import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { ViewCapture } from './outgoing-file';

export const viewCapture: ViewCapture = {
  pixelsPerUnit: PixelRatio.get(),
  toBase64Png: (view, { width, height }) => {
    // view-shot takes the size in points on iOS, and in pixels on Android.
    const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    const size = { width: width / scale, height: height / scale };
    return captureRef(view, { format: 'png', result: 'base64', ...size });
  },
};
