// In ems, and on the wide side for the bold system fonts of iOS, Android and desktop browsers.
const CHARACTER_WIDTHS: readonly [RegExp, number][] = [
  [/[\s.,:;'’·|!Iijl]/, 0.32],
  [/[-/()frt]/, 0.44],
  [/[MWmw%@]/, 1.02],
  [/[a-z]/, 0.6],
  [/[\d+−$€£¥]/, 0.66],
  [/[ -~]/, 0.74],
];
const WIDEST = 1.1;

/** An estimate, so that the layout follows from the content alone. */
export function textWidth(text: string, size: number): number {
  const widthOf = (character: string) =>
    CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? WIDEST;
  return size * [...text].reduce((ems, character) => ems + widthOf(character), 0);
}

/** The largest size, up to `size`, at which the text stays within the width. */
export function sizeToFit(text: string, size: number, width: number): number {
  return Math.min(size, width / textWidth(text, 1));
}
