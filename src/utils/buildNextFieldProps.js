/** TextInput props that make the return key call `setFocus(fieldName)`. */
export const buildNextFieldProps = (setFocus, fieldName) => ({
  returnKeyType: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => setFocus(fieldName),
});
