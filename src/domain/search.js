// Letters that Unicode decomposition does not reduce to ASCII.
const LETTER_EQUIVALENTS = {
  ß: 'ss',
  æ: 'ae',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ς: 'σ',
  '×': 'x',
};

/** Folds case, accents and quotation marks; SQLite's own folding covers only ASCII. */
export const normalizeSearchText = text =>
  text
    .replace(/['‘’ʼ`´′]/g, '')
    .replace(/[“”″]/g, '"')
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[ßæđıłøœς×]/g, letter => LETTER_EQUIVALENTS[letter])
    .replace(/\s+/g, ' ')
    .trim();

const MAX_SEARCH_TERM_COUNT = 12;

export const splitSearchTerms = searchText =>
  normalizeSearchText(searchText)
    .split(' ')
    .filter(Boolean)
    .slice(0, MAX_SEARCH_TERM_COUNT);

export const matchesSearch = (text, searchText) => {
  const normalized = normalizeSearchText(text);
  return splitSearchTerms(searchText).every(term => normalized.includes(term));
};
