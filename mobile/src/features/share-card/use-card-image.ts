import { withoutPngMetadata, type CardContent } from '@journal/core';
import { useLayoutEffect, useRef } from 'react';
import type { View } from 'react-native';
import type { OutgoingFile } from '@/platform/outgoing-file';
import { viewCapture } from '@/platform/view-capture';
import type { CardStyle } from './card/palettes';
import { imageSize, type CardShape } from './card/shapes';

interface Drawing {
  content: CardContent;
  cardStyle: CardStyle;
  shape: CardShape;
}

const nextFrame = () => new Promise((resolve) => requestAnimationFrame(resolve));

function fileName(content: CardContent): string {
  const subject =
    content.kind === 'trade' ? content.ticker : typeof content.period === 'string' ? content.period : '';
  return `${[content.kind, ...(subject.match(/[A-Za-z0-9]+/g) ?? [])].join('-')}.png`;
}

function decodeBase64(text: string): Uint8Array {
  const binary = atob(text);
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < bytes.length; index++) bytes[index] = binary.charCodeAt(index);
  return bytes;
}

/** Give the card `cardRef`. `takeImage` resolves to what it shows then, or to null if the screen has closed. */
export function useCardImage({ content, cardStyle, shape }: Drawing) {
  const cardRef = useRef<View>(null);
  const committed = useRef<Drawing | null>(null);
  useLayoutEffect(() => {
    committed.current = { content, cardStyle, shape };
    return () => void (committed.current = null);
  }, [content, cardStyle, shape]);

  async function takeImage(): Promise<OutgoingFile | null> {
    // No image is kept between taps, and one that a toggle overtook is thrown away and taken again.
    for (let drawing = committed.current; drawing; drawing = committed.current) {
      // A phone applies a commit to its views on the frame after it.
      await nextFrame();
      await nextFrame();
      if (drawing !== committed.current || !cardRef.current) continue;
      const png = await viewCapture.toBase64Png(cardRef.current, imageSize(drawing.shape));
      if (drawing !== committed.current) continue;
      const bytes = withoutPngMetadata(decodeBase64(png));
      return { name: fileName(drawing.content), mimeType: 'image/png', bytes };
    }
    return null;
  }
  return { cardRef, takeImage };
}
