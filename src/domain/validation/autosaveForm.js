/**
 * A form that is stored at every keystroke.
 * @typedef {object} AutosaveForm
 * @property {object} schema Joi schema that converts the inputs to values.
 * @property {object} [formatters] For each numeric field, a function from its value to its text.
 * @property {object} [clearedValues] What a field stores while its text is invalid. A field that is
 *   not listed stores the value that it had before the edit.
 * @property {string[]} [linkedNames] Fields that are valid only together, such as a unit and a quantity.
 */

/** Returns the values of the valid fields, and the first error as `{name, message}` or null. */
export const parseFormInputs = ({ schema, linkedNames = [] }, inputs) => {
  const { value, error } = schema.validate(inputs, { abortEarly: false });
  const errors = (error?.details ?? []).map(({ path, message }) => ({
    name: path[0],
    message,
  }));
  const invalidNames = errors.flatMap(({ name }) =>
    linkedNames.includes(name) ? linkedNames : [name],
  );
  const validEntries = Object.entries(value).filter(
    ([name]) => !invalidNames.includes(name),
  );
  return {
    validValues: Object.fromEntries(validEntries),
    firstError: errors[0] ?? null,
  };
};

export const formatFormValue = ({ formatters = {} }, name, value) =>
  value === null ? '' : formatters[name]?.(value) ?? value;

export const formatFormValues = (form, values) =>
  Object.fromEntries(
    Object.entries(values).map(([name, value]) => [
      name,
      formatFormValue(form, name, value),
    ]),
  );
