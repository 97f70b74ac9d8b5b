import { joiResolver } from '@hookform/resolvers/joi';
import { useEffect, useRef } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDialog } from '../../../../context/DialogProvider';
import {
  formatFormValue,
  formatFormValues,
  parseFormInputs,
} from '../../../../domain/validation/autosaveForm';
import { buildNextFieldProps } from '../../../../utils/buildNextFieldProps';

// Valid text such as `12 1/2` is invalid halfway through, so an error waits for a pause or a blur.
const ERROR_DELAY_MS = 900;

/**
 * A form that calls `onSave(values)` at every change. `definition` is an AutosaveForm.
 * Invalid text never stores the valid prefix that was typed on the way to it.
 * Valid fields follow a change of `storedValues`, such as one made on another phone.
 */
export const useAutosaveForm = ({
  definition,
  storedValues = {},
  initialValues = storedValues,
  onSave,
}) => {
  const { t } = useTranslation('editor');
  const dialog = useDialog();
  const { control, formState, getValues, setFocus, setValue, trigger } =
    useForm({
      mode: 'onChange',
      delayError: ERROR_DELAY_MS,
      defaultValues: formatFormValues(definition, initialValues),
      resolver: joiResolver(definition.schema),
    });
  // The valid values as of the last blur or `setInputs`, which replace invalid text.
  const committedValuesRef = useRef(initialValues);
  const previousStoredValuesRef = useRef(storedValues);
  const { firstError } = parseFormInputs(definition, useWatch({ control }));

  const parseInputs = () => parseFormInputs(definition, getValues());

  const saveInputs = (invalidValues = definition.clearedValues) =>
    onSave({
      ...committedValuesRef.current,
      ...invalidValues,
      ...parseInputs().validValues,
    });

  const commitInputs = () => {
    committedValuesRef.current = {
      ...committedValuesRef.current,
      ...parseInputs().validValues,
    };
  };

  useEffect(() => {
    const changedEntries = Object.entries(storedValues).filter(
      ([name, value]) => value !== previousStoredValuesRef.current[name],
    );
    previousStoredValuesRef.current = storedValues;
    for (const [name, value] of changedEntries) {
      const { validValues } = parseInputs();
      if (name in validValues && validValues[name] !== value) {
        setValue(name, formatFormValue(definition, name, value));
        commitInputs();
      }
    }
  });

  /** The parsed value as text, or the input as typed when it is invalid. */
  const formatInput = name => {
    const { validValues } = parseInputs();
    return name in validValues
      ? formatFormValue(definition, name, validValues[name])
      : getValues(name);
  };

  const getFieldProps = name => ({
    control,
    name,
    onChangeText: () => saveInputs(),
    onBlur: commitInputs,
    formatOnBlur: () => formatInput(name),
  });

  /** Sets and saves `inputs` for a control that is not a text field. */
  const setInputs = inputs => {
    // Pressing such a control does not blur the focused field.
    commitInputs();
    Object.entries(inputs).forEach(([name, input]) => setValue(name, input));
    Object.keys(inputs).forEach(name => setValue(name, formatInput(name)));
    commitInputs();
    saveInputs();
    trigger();
  };

  /** Resolves true when every field is valid or the user discards the invalid text. */
  const confirmLeave = async () => {
    if (!firstError) {
      return true;
    }
    const isDiscarded = await dialog.confirm({
      title: t('invalid_text_title'),
      message: t('invalid_text_message', { reason: firstError.message }),
      confirmLabel: t('common:unsaved_discard'),
      cancelLabel: t('common:unsaved_keep'),
      icon: 'pencil-off-outline',
      destructive: true,
    });
    if (isDiscarded) {
      saveInputs(committedValuesRef.current);
    } else {
      setFocus(firstError.name);
    }
    return isDiscarded;
  };

  return {
    control,
    hasInvalidText: firstError !== null,
    hasVisibleError: Object.keys(formState.errors).length > 0,
    getInput: getValues,
    getFieldProps,
    getNextFieldProps: name => buildNextFieldProps(setFocus, name),
    setInputs,
    confirmLeave,
  };
};
