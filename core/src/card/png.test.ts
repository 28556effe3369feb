import { expect, test } from 'vitest';
import { pngWithChunks } from '../testing';
import { withoutPngMetadata } from '.';

test('text, EXIF, times and unknown chunks are dropped, and pixels and colour are kept', () => {
  const png = pngWithChunks(
    'IHDR',
    'sRGB',
    'eXIf',
    'iTXt',
    'iDOT',
    'IDAT',
    'IDAT',
    'tEXt',
    'tIME',
    'IEND',
    'zTXt',
  );
  expect(withoutPngMetadata(png)).toEqual(pngWithChunks('IHDR', 'sRGB', 'IDAT', 'IDAT', 'IEND'));
});

test('an image that was cut short is refused', () => {
  const png = pngWithChunks('IHDR', 'IDAT', 'IEND');
  expect(() => withoutPngMetadata(png.subarray(0, 38))).toThrow('not a whole PNG');
  expect(() => withoutPngMetadata(new Uint8Array())).toThrow('not a whole PNG');
});
