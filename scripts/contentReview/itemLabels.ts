import type { Checklist, Item } from '../../src/content/schema';

/** Returns an item's label in its chapter: A3 is the third action item. */
export const getItemLabel = (checklist: Checklist, itemId: string): string =>
  checklist.sections
    .flatMap(({ kind, items }) =>
      items.flatMap(({ id }, index) =>
        id === itemId ? `${kind.charAt(0).toUpperCase()}${index + 1}` : [],
      ),
    )
    .join();

export const getSourceNumbers = (
  { references }: Checklist,
  item: Item,
): number[] | undefined =>
  item.referenceIds
    ?.map(
      referenceId => references.findIndex(({ id }) => id === referenceId) + 1,
    )
    .sort((first, second) => first - second);
