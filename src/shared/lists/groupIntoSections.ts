interface ListSection<Item> {
  /** Unique even if a group's items are not consecutive. */
  key: string;
  group: string;
  data: Item[];
}

/** Starts a new section wherever `getGroup` changes, and keeps the order of `items`. */
export function groupIntoSections<Item>(
  items: readonly Item[],
  getGroup: (item: Item) => string,
): ListSection<Item>[] {
  const sections: ListSection<Item>[] = [];
  for (const item of items) {
    const group = getGroup(item);
    const lastSection = sections.at(-1);
    if (lastSection?.group === group) {
      lastSection.data.push(item);
    } else {
      sections.push({ key: `${sections.length}:${group}`, group, data: [item] });
    }
  }
  return sections;
}
