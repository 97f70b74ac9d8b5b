/**
 * A form that is stored at every keystroke.
 * @typedef {object} AutosaveForm
 * @property {object} schema Joi schema that converts the inputs to values.
 * @property {object} formatters For each numeric field, a function from its value to its text.
 * @property {object} clearedValues What a field stores while its text is invalid. A field that is
 *   not listed stores the value that it had before the edit.
 */

/** Splits `inputs` into the values of the valid fields and the names of the invalid ones. */
export const parseFormInputs = ({ schema }, inputs) => {
  const { value, error } = schema.validate(inputs, { abortEarly: false });
  const invalidNames = error?.details.map(({ path }) => path[0]) ?? [];
  const validEntries = Object.entries(value).filter(
    ([name]) => !invalidNames.includes(name),
  );
  return { validValues: Object.fromEntries(validEntries), invalidNames };
};

export const formatFormValue = ({ formatters }, name, value) =>
  value === null ? '' : formatters[name]?.(value) ?? value;

export const formatFormValues = (form, values) =>
  Object.fromEntries(
    Object.entries(values).map(([name, value]) => [
      name,
      formatFormValue(form, name, value),
    ]),
  );
