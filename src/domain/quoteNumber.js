export const formatQuoteNumber = number =>
  `Q-${String(number).padStart(4, '0')}`;

/** Rewrites a search term such as "q61" or "#61" to the indexed form, "q-0061". */
export const expandQuoteNumberTerm = term => {
  const match = /^(?:q-?|#)(0*[1-9]\d{0,8})$/.exec(term);
  const isIndexedPrefix = term.startsWith('q-0');
  return match && !isIndexedPrefix
    ? formatQuoteNumber(Number(match[1])).toLowerCase()
    : term;
};
