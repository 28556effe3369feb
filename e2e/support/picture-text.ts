import english from '@tesseract.js-data/eng';
import { PNG } from 'pngjs';
import { createWorker, PSM } from 'tesseract.js';

/** The dark style as black on white, which OCR reads best whatever colour the text had. */
function asPrint(png: Buffer): Buffer {
  const image = PNG.sync.read(png);
  for (let at = 0; at < image.data.length; at += 4) {
    const brightness = Math.max(image.data[at]!, image.data[at + 1]!, image.data[at + 2]!);
    image.data.fill(brightness > 130 ? 0 : 255, at, at + 3);
  }
  return PNG.sync.write(image);
}

/** What OCR reads in a dark Share Card, without its commas and spaces. */
export async function textIn(png: Buffer): Promise<string> {
  const worker = await createWorker('eng', undefined, { langPath: english.langPath, cacheMethod: 'none' });
  try {
    await worker.setParameters({ tessedit_pageseg_mode: PSM.SPARSE_TEXT, user_defined_dpi: '300' });
    return (await worker.recognize(asPrint(png))).data.text.replace(/[, ]/g, '');
  } finally {
    await worker.terminate();
  }
}
