import { letScreenDraw } from '@/platform/key-value';

const PAGE_SIZE = 200;

/** Works through many trades a page at a time, so that the screen stays alive. */
export async function inPages<Item>(
  items: readonly Item[],
  work: (page: Item[]) => Promise<void>,
  onProgress?: (share: number) => void,
  pageSize = PAGE_SIZE,
): Promise<void> {
  for (let start = 0; start < items.length; start += pageSize) {
    if (start > 0) await letScreenDraw();
    await work(items.slice(start, start + pageSize));
    onProgress?.(Math.min(1, (start + pageSize) / items.length));
  }
}
