/** Returns `elements` without `element` if it is present, and with it appended otherwise. */
export function toggleElement<Element>(elements: readonly Element[], element: Element): Element[] {
  return elements.includes(element)
    ? elements.filter((other) => other !== element)
    : [...elements, element];
}

/** Of the items that share an id, keeps the last one, at the index of the first. */
export function deduplicateById<Item extends { id: string | number }>(items: Item[]): Item[] {
  return [...new Map(items.map((item) => [item.id, item])).values()];
}
