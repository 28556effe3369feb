declare module '@tesseract.js-data/eng' {
  export const langPath: string;
}

declare module 'pngjs' {
  interface Pixels {
    width: number;
    height: number;
    data: Buffer;
  }
  export const PNG: { sync: { read(file: Buffer): Pixels; write(image: Pixels): Buffer } };
}
