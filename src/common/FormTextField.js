import { useController } from 'react-hook-form';

import TextField from './TextField';

/** `formatOnBlur(text)` returns the parsed value as text, or null to keep what was typed. */
const FormTextField = ({
  control,
  name,
  formatOnBlur,
  onChangeText,
  onBlur,
  error,
  ...textFieldProps
}) => {
  const { field, fieldState } = useController({ control, name });
  const text = field.value ?? '';

  const handleChangeText = nextText => {
    field.onChange(nextText);
    onChangeText?.(nextText);
  };

  const handleBlur = event => {
    const formattedText = formatOnBlur?.(text) ?? text;
    if (formattedText !== text) {
      field.onChange(formattedText);
    }
    field.onBlur();
    onBlur?.(event);
  };

  return (
    <TextField
      ref={field.ref}
      value={text}
      error={fieldState.error?.message ?? error}
      onChangeText={handleChangeText}
      onBlur={handleBlur}
      {...textFieldProps}
    />
  );
};

export default FormTextField;
