export interface CatalogueItem {
  id: string;
  name: string;
}

/** Derives each id from its name. Ids are stored, so renaming an item needs a migration. */
export function createCatalogueItems(names: string[]): CatalogueItem[] {
  return names.map((name) => ({ id: name.toLowerCase().replaceAll(' ', '-'), name }));
}

export function getCatalogueName(catalogue: readonly CatalogueItem[], id: string): string {
  return catalogue.find((item) => item.id === id)?.name ?? id;
}

// On Hermes, localeCompare builds a new collator for each call.
const collator = new Intl.Collator('en');

export function compareByName(first: CatalogueItem, second: CatalogueItem): number {
  return collator.compare(first.name, second.name);
}
