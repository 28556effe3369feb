import { domToCanvas } from 'modern-screenshot';
import type { ViewCapture } from './outgoing-file';

export const viewCapture: ViewCapture = {
  pixelsPerUnit: 1,
  toBase64Png: async (view, size) => {
    // System fonts need no embedding, and looking for others would fetch the icon font.
    const canvas = await domToCanvas(view as unknown as HTMLElement, { ...size, font: false });
    // `toBlob` waits for idle time, which a busy page may not have for a second.
    return canvas.toDataURL('image/png').split(',')[1]!;
  },
};
