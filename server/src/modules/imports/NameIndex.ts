import { type ImportColumn, normalizeInput } from '@domivo/domain';
import { refuseCell } from './ImportDefinition';

/** Ignores case, the style of quotes, the dots of "ё" and the zero of "01". */
export function createNameKey(parentId: string, name: string): string {
  const text = normalizeInput(name)
    .normalize()
    .toLowerCase()
    .replace(/["«»“”„‘’]/g, "'")
    .replaceAll('ё', 'е');
  return `${parentId}/${text.replace(/^0+(?=\d+$)/, '')}`;
}

/** Finds records by the name that a file's `column` gives them within a parent. */
export class NameIndex<Item> {
  private readonly itemsByKey = new Map<string, Item[]>();

  constructor(
    private readonly column: ImportColumn,
    items: Item[],
    private readonly getPath: (item: Item) => [parentId: string, name: string],
  ) {
    items.forEach(item => this.addItem(item));
  }

  addItem(item: Item): Item {
    const key = createNameKey(...this.getPath(item));
    this.itemsByKey.set(key, [...(this.itemsByKey.get(key) ?? []), item]);
    return item;
  }

  /** Among several records with one key, only the exact spelling selects one. */
  findItem(parentId: string, name: string): Item | undefined {
    const items = this.itemsByKey.get(createNameKey(parentId, name)) ?? [];
    if (items.length <= 1) {
      return items[0];
    }
    const exactItems = items.filter(item => this.getPath(item)[1] === name);
    return exactItems.length === 1
      ? exactItems[0]
      : refuseCell('match_ambiguous', this.column);
  }

  getItem(parentId: string, name: string): Item {
    return (
      this.findItem(parentId, name) ??
      refuseCell('not_in_register', this.column)
    );
  }
}
