const SIGNATURE_BYTES = 8;
/** A chunk's length, type and checksum, around its data. */
const FRAME_BYTES = 12;
const PIXELS_AND_COLOR = [
  'IHDR',
  'PLTE',
  'tRNS',
  'IDAT',
  'IEND',
  'sRGB',
  'gAMA',
  'cHRM',
  'iCCP',
  'cICP',
  'sBIT',
];

export interface PngChunk {
  type: string;
  /** The whole chunk, frame included. */
  bytes: Uint8Array;
}

export function pngChunks(png: Uint8Array): PngChunk[] {
  const view = new DataView(png.buffer, png.byteOffset, png.byteLength);
  const chunks: PngChunk[] = [];
  for (let start = SIGNATURE_BYTES; start + FRAME_BYTES <= png.length;) {
    const bytes = png.subarray(start, start + FRAME_BYTES + view.getUint32(start));
    const type = String.fromCharCode(...bytes.subarray(4, 8));
    chunks.push({ type, bytes });
    if (type === 'IEND') return chunks;
    start += bytes.length;
  }
  throw new Error('The image is not a whole PNG');
}

/** Keeps only what draws the picture. Encoders add EXIF, text and times of their own accord. */
export function withoutPngMetadata(png: Uint8Array): Uint8Array<ArrayBuffer> {
  const kept = pngChunks(png).filter(({ type }) => PIXELS_AND_COLOR.includes(type));
  const parts = [png.subarray(0, SIGNATURE_BYTES), ...kept.map(({ bytes }) => bytes)];
  const clean = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let filled = 0;
  for (const part of parts) {
    clean.set(part, filled);
    filled += part.length;
  }
  return clean;
}
