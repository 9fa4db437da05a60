export async function collectPages<Item>(
  pages: AsyncIterable<Item[]>,
): Promise<Item[]> {
  const collectedPages: Item[][] = [];
  for await (const page of pages) {
    collectedPages.push(page);
  }
  return collectedPages.flat();
}
