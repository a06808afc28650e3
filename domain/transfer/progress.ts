/** Receives the completed fraction, from 0 to 1. The reader awaits it, which lets the screen draw. */
export type ReportProgress = (fraction: number) => Promise<void>;

const BATCH_SIZE = 500;

/** Returns a reporter for the part of the work between `startFraction` and `endFraction`. */
export function scaleProgress(
  reportProgress: ReportProgress,
  startFraction: number,
  endFraction: number,
): ReportProgress {
  return (fraction) => reportProgress(startFraction + fraction * (endFraction - startFraction));
}

/** Like `forEach`, with a progress report before each batch of `items`. */
export async function forEachInBatches<Item>(
  items: readonly Item[],
  reportProgress: ReportProgress,
  visitItem: (item: Item, index: number) => void,
): Promise<void> {
  for (let offset = 0; offset < items.length; offset += BATCH_SIZE) {
    await reportProgress(offset / items.length);
    items
      .slice(offset, offset + BATCH_SIZE)
      .forEach((item, index) => visitItem(item, offset + index));
  }
}
