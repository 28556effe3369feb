import type { PixelSize, ViewCapture } from './outgoing-file';

function pageStyles(): HTMLStyleElement {
  // A sheet from another origin, such as an extension's, cannot be read and is none of ours.
  const sheets = [...document.styleSheets].filter(
    ({ href }) => !href || href.startsWith(`${location.origin}/`),
  );
  const rules = sheets.flatMap((sheet) => [...sheet.cssRules].map((rule) => rule.cssText));
  return Object.assign(document.createElement('style'), { textContent: rules.join('\n') });
}

/**
 * The element and the page's style sheets as an SVG image, which can load no web font or picture. Screenshot
 * libraries copy every element's computed style instead, which alone takes over a second on a slow phone.
 */
function svgOf(element: Element, { width, height }: PixelSize): string {
  const xml = [pageStyles(), element].map((node) => new XMLSerializer().serializeToString(node)).join('');
  const size = `width="${width}" height="${height}"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" ${size}><foreignObject ${size}>${xml}</foreignObject></svg>`;
}

export const viewCapture: ViewCapture = {
  pixelsPerUnit: 1,
  toBase64Png: async (view, size) => {
    const image = new Image();
    // From a blob address, an SVG with HTML in it would make the canvas unreadable.
    image.src = `data:image/svg+xml;charset=utf-8,${encodeURIComponent(svgOf(view as unknown as Element, size))}`;
    await image.decode();
    const canvas = Object.assign(document.createElement('canvas'), size);
    canvas.getContext('2d', { willReadFrequently: true })!.drawImage(image, 0, 0);
    // `toBlob` waits for idle time, which a busy page may not have for a second.
    return canvas.toDataURL('image/png').split(',')[1]!;
  },
};
