import { useEffect, useMemo, useState } from 'react';

import AppText from '../../../common/AppText';
import Button from '../../../common/Button';
import FormScreen from '../../../common/FormScreen';
import { STARTER_RATES } from '../../../domain/rates';
import {
  buildRatesFormValues,
  createRatesSchema,
} from '../../../domain/validation/ratesSchema';
import { useEditForm } from '../../../hooks/useEditForm';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsKeyboardVisible } from '../../../hooks/useIsKeyboardVisible';
import RateCards from './RateCards';
import RateExample from './RateExample';

/** Starts from `savedRates`, or from the starter rates. `save` and `onSaved` are `useEditForm`'s. */
const RatesForm = ({
  savedRates,
  currency,
  header,
  notice,
  submitLabel,
  unchangedSubmitLabel = submitLabel,
  footnote,
  save,
  onSaved,
}) => {
  const { locale } = useFormatters();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [exampleFieldName, setExampleFieldName] = useState('upTo18');
  const numberFormat = useMemo(
    () => ({ currency, locale }),
    [currency, locale],
  );
  const schema = useMemo(() => createRatesSchema(numberFormat), [numberFormat]);
  const defaultValues = buildRatesFormValues(
    savedRates ?? STARTER_RATES,
    numberFormat,
  );
  const { control, isDirty, isSubmitting, submitForm, validateFields } =
    useEditForm({ schema, defaultValues, save, onSaved });

  // A rate such as 2.50 is invalid in a zero-decimal currency before the user touches it.
  const hasInvalidDefault = Boolean(schema.validate(defaultValues).error);
  useEffect(() => {
    if (hasInvalidDefault) {
      validateFields();
    }
  }, [hasInvalidDefault, validateFields]);

  return (
    <FormScreen
      header={header}
      footer={
        <>
          <RateExample
            control={control}
            schema={schema}
            fieldName={exampleFieldName}
            savedRates={savedRates}
            currency={currency}
          />
          <Button
            label={isDirty ? submitLabel : unchangedSubmitLabel}
            busy={isSubmitting}
            onPress={submitForm}
          />
          {footnote && !isKeyboardVisible ? (
            <AppText variant="secondary" align="center">
              {footnote}
            </AppText>
          ) : null}
        </>
      }
    >
      {notice}
      <RateCards
        control={control}
        schema={schema}
        defaultValues={defaultValues}
        numberFormat={numberFormat}
        onFocusField={setExampleFieldName}
      />
    </FormScreen>
  );
};

export default RatesForm;
