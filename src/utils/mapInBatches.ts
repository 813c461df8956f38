const BATCH_SIZE = 50;

function waitForNextTask(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Maps `items` a batch at a time, yielding between batches so that the screen stays live. */
export async function mapInBatches<Item, Result>(
  items: Item[],
  mapItem: (item: Item) => Result,
  onProgress: (doneCount: number) => void,
): Promise<Result[]> {
  const results: Result[] = [];
  while (results.length < items.length) {
    await waitForNextTask();
    const batch = items.slice(results.length, results.length + BATCH_SIZE);
    results.push(...batch.map((item) => mapItem(item)));
    onProgress(results.length);
  }
  return results;
}
