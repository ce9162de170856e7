import {formatPlural} from './text';

const ITEM_NOUNS = {sale: 'sale', clock: 'clock time'};

/** Return the noun for sync queue `items`: that of their kind if they share one. */
export function getItemNoun(items) {
  const kinds = new Set(items.map(item => item.kind));
  return kinds.size > 1 ? 'item' : ITEM_NOUNS[items[0]?.kind ?? 'sale'];
}

/** Return "2 sales", or "2 sales and 1 clock time". */
export function describeQueueItems(items) {
  return Object.entries(ITEM_NOUNS)
    .map(([kind, noun]) => ({noun, count: items.filter(item => item.kind === kind).length}))
    .filter(({count}) => count > 0)
    .map(({noun, count}) => formatPlural(count, noun))
    .join(' and ');
}
