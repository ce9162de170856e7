const countFormatter = new Intl.NumberFormat();

export function formatCount(count) {
  return countFormatter.format(count).replace('-', '−');
}

export function formatSignedCount(count) {
  return count > 0 ? `+${formatCount(count)}` : formatCount(count);
}

/** Return "1 sale" or "2 sales". */
export function formatPlural(count, singular, plural = `${singular}s`) {
  return `${formatCount(count)} ${count === 1 ? singular : plural}`;
}

function joinInitials(words) {
  return words.map(word => [...word][0]?.toUpperCase()).join('');
}

/** Return the initials of a person's first and last name. */
export function getInitials(fullName) {
  const words = fullName.trim().split(/\s+/);
  return joinInitials(words.length > 1 ? [words[0], words.at(-1)] : words);
}

/** Return the initials of the first two words, because a product's name often ends in a size. */
export function getProductInitials(name) {
  return joinInitials(name.trim().split(/\s+/, 2));
}

/** Return `text` in lowercase without accents, so that "creme" finds "Crème". */
export function normalizeSearchText(text) {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036F]/g, '')
    .toLowerCase();
}

/** Return the `items` whose normalized text contains every word of `search`. */
export function filterBySearch(items, search, getSearchText) {
  const words = normalizeSearchText(search).split(/\s+/).filter(Boolean);
  return words.reduce((matches, word) => matches.filter(item => getSearchText(item).includes(word)), items);
}

/** Join the truthy `parts` of a caption: "3:41 PM · Harbor". */
export function joinParts(parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Return "2 receipts, 1 note" for `{receipt: 2, note: 1}`, without the nouns whose count is 0 or missing. */
export function joinCounts(countsByNoun) {
  return Object.entries(countsByNoun)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatPlural(count, noun))
    .join(', ');
}
