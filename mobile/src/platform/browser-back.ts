/** A phone's Back goes through the navigator, which can hold it by itself. */
export function holdBrowserBack(_mayLeave: () => Promise<boolean>): () => void {
  return () => undefined;
}
