/** A PNG's structure with these chunks, each holding its own name. It cannot be drawn. */
export function pngWithChunks(...types: string[]): Uint8Array {
  const chunks = types.flatMap((type) => {
    const name = [...type].map((letter) => letter.charCodeAt(0));
    return [0, 0, 0, name.length, ...name, ...name, 0, 0, 0, 0];
  });
  return Uint8Array.from([137, 80, 78, 71, 13, 10, 26, 10, ...chunks]);
}
