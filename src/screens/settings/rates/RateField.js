import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import FormTextField from '../../../common/FormTextField';
import { createBlurFormatter } from '../../../domain/validation/fields';
import { formatRateInput } from '../../../domain/validation/ratesSchema';

/** `explainValue(value, numberFormat)` gives a hint that follows the typed value. */
const RateField = ({
  control,
  schema,
  numberFormat,
  name,
  explainValue,
  onFocusField,
  ...textFieldProps
}) => {
  const { t } = useTranslation('settings');
  const fieldSchema = schema.extract(name);
  const { value, error } = fieldSchema.validate(useWatch({ control, name }));

  return (
    <FormTextField
      control={control}
      name={name}
      label={t(`rate_labels.${name}`)}
      hint={error ? undefined : explainValue?.(value, numberFormat)}
      inputMode="decimal"
      selectTextOnFocus
      formatOnBlur={createBlurFormatter(fieldSchema, parsedValue =>
        formatRateInput(name, parsedValue, numberFormat),
      )}
      onFocus={() => onFocusField(name)}
      {...textFieldProps}
    />
  );
};

export default RateField;
