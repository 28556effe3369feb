const waiting = new Set<HTMLElement>();

const overflows = ({ clientWidth, scrollWidth }: HTMLElement) => clientWidth > 0 && scrollWidth > clientWidth;

// Every text is read before any is written, because a read that follows a write lays the page out again.
function fitAll(): void {
  const texts = [...waiting];
  waiting.clear();
  for (const { style } of texts) if (style.fontSize) style.fontSize = '';
  let tooWide = texts.filter(overflows).map((text) => ({
    text,
    size: (parseFloat(getComputedStyle(text).fontSize) * (text.clientWidth - 1)) / text.scrollWidth,
  }));
  // Glyph widths don't scale quite in proportion, so step down from the estimate until each fits.
  while (tooWide.length > 0) {
    for (const { text, size } of tooWide) text.style.fontSize = `${size}px`;
    tooWide = tooWide
      .filter(({ text, size }) => size > 1 && overflows(text))
      .map(({ text, size }) => ({ text, size: size - 0.5 }));
  }
}

/** Shrinks the text to its box before the next paint. */
export function fitSoon(text: HTMLElement): void {
  if (waiting.size === 0) requestAnimationFrame(fitAll);
  waiting.add(text);
}

const resizes = new ResizeObserver((entries) =>
  entries.forEach(({ target }) => fitSoon(target as HTMLElement)),
);

/** Fits the text again whenever its box changes, until the returned function is called. */
export function keepFitted(text: HTMLElement): () => void {
  resizes.observe(text);
  return () => resizes.unobserve(text);
}
