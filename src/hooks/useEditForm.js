import { joiResolver } from '@hookform/resolvers/joi';
import { dequal as isDeepEqual } from 'dequal';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useDialog } from '../context/DialogProvider';
import { buildNextFieldProps } from '../utils/buildNextFieldProps';
import { useUnsavedChangesGuard } from './useUnsavedChangesGuard';

/**
 * A screen's form that is saved explicitly and confirms before unsaved changes are lost.
 * `save(changes, values)` receives parsed values. `changes` holds only the edited fields, so that a
 * save does not undo another phone's edit of the others. `onSaved` receives the result of `save`.
 */
export const useEditForm = ({ schema, defaultValues, save, onSaved }) => {
  const { t } = useTranslation('settings');
  const dialog = useDialog();
  const form = useForm({
    resolver: joiResolver(schema),
    defaultValues,
    mode: 'onTouched',
  });
  const { isDirty, isSubmitting } = form.formState;
  const { allowLeave } = useUnsavedChangesGuard(isDirty);

  const isEdited = name =>
    !isDeepEqual(form.getValues(name), form.formState.defaultValues[name]);

  const submitValues = async values => {
    Keyboard.dismiss();
    const changes = Object.fromEntries(
      Object.entries(values).filter(([name]) => isEdited(name)),
    );
    try {
      const result = await save(changes, values);
      form.reset(form.getValues());
      allowLeave();
      onSaved?.(result, changes);
    } catch (error) {
      dialog.showError(error, t('save_failed'));
    }
  };

  return {
    control: form.control,
    isDirty,
    isSubmitting,
    allowLeave,
    getNextFieldProps: name => buildNextFieldProps(form.setFocus, name),
    validateFields: form.trigger,
    submitForm: form.handleSubmit(submitValues),
  };
};
