import { getContactFromSearch } from './customerSearch';

it.each([
  ['4x4 Garage', 'name'],
  ['(555) 010-0142', 'phone'],
  ['+44 20 7946 0958', 'phone'],
  ['harbor@example.com', 'email'],
])('puts "%s" in the %s field', (searchText, fieldName) => {
  expect(getContactFromSearch(searchText)).toEqual({
    name: '',
    phone: '',
    email: '',
    [fieldName]: searchText,
  });
});
