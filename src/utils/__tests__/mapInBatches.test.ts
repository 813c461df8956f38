import { mapInBatches } from '../mapInBatches';

const ITEMS = Array.from({ length: 120 }, (_, index) => index);

test('maps every item in order', async () => {
  expect(await mapInBatches(ITEMS, String, jest.fn())).toEqual(ITEMS.map(String));
});

test('maps no items to an empty list', async () => {
  expect(await mapInBatches([], String, jest.fn())).toEqual([]);
});

test('reports the count after each batch', async () => {
  const onProgress = jest.fn();
  await mapInBatches(ITEMS, String, onProgress);
  expect(onProgress.mock.calls).toEqual([[50], [100], [120]]);
});

test('lets another task run between batches', async () => {
  const events = [];
  await mapInBatches(ITEMS.slice(0, 100), String, (doneCount) => {
    events.push(doneCount);
    if (doneCount === 50) setTimeout(() => events.push('other task'), 0);
  });
  expect(events).toEqual([50, 'other task', 100]);
});

test('stops when onProgress throws', async () => {
  const mapItem = jest.fn();
  const cancelMapping = () => {
    throw new Error('Cancelled');
  };
  await expect(mapInBatches(ITEMS, mapItem, cancelMapping)).rejects.toThrow('Cancelled');
  expect(mapItem).toHaveBeenCalledTimes(50);
});
