/** Keeps a statement about one batch under PostgreSQL's limit of 65,535 parameters. */
const BATCH_SIZE = 1_000;

export async function* groupIntoBatches<Item>(
  items: AsyncIterable<Item> | Iterable<Item>,
): AsyncGenerator<Item[]> {
  let batch: Item[] = [];
  for await (const item of items) {
    batch.push(item);
    if (batch.length < BATCH_SIZE) continue;
    yield batch;
    batch = [];
  }
  if (batch.length > 0) yield batch;
}
