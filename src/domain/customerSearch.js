const PHONE_TEXT_PATTERN = /^[(+]*\d[\d ().-]*$/;

const getFieldName = text => {
  if (text.includes('@')) {
    return 'email';
  }
  return PHONE_TEXT_PATTERN.test(text) ? 'phone' : 'name';
};

/** The contact fields of a new customer, with `searchText` in the field that it resembles. */
export const getContactFromSearch = searchText => {
  const text = searchText.trim();
  return { name: '', phone: '', email: '', [getFieldName(text)]: text };
};
