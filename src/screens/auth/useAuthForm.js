import { joiResolver } from '@hookform/resolvers/joi';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { getErrorMessage } from '../../domain/errors';
import { usePressGuard } from '../../hooks/usePressGuard';

const listFieldErrors = (error, fieldNames) =>
  error?.code === 'email_taken'
    ? [{ field: 'email', message: getErrorMessage(error) }]
    : error?.fieldErrors?.filter(({ field }) => fieldNames.includes(field)) ??
      [];

/** A form that `sendRequest` submits. `formError` is a failure that belongs under no field. */
export const useAuthForm = ({ schema, defaultValues, sendRequest }) => {
  const form = useForm({ resolver: joiResolver(schema), defaultValues });
  const request = useMutation({ mutationFn: values => sendRequest(values) });
  const fieldNames = Object.keys(defaultValues);
  const { subscribe } = form;
  const { isError, reset: resetRequest } = request;

  // Typing dismisses the failure, whose notice would take the room left above the keyboard.
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ type }) => isError && type === 'change' && resetRequest(),
      }),
    [subscribe, isError, resetRequest],
  );

  const submitValues = async values => {
    Keyboard.dismiss();
    try {
      await request.mutateAsync(values);
    } catch (error) {
      listFieldErrors(error, fieldNames).forEach(({ field, message }) =>
        form.setError(field, { message }),
      );
    }
  };

  // The return key submits too, so the button's own guard is not enough.
  const submitOnce = usePressGuard(
    form.handleSubmit(submitValues, resetRequest),
  );
  const hasFieldErrors = listFieldErrors(request.error, fieldNames).length > 0;

  return {
    form,
    request,
    formError: hasFieldErrors ? null : request.error,
    submitForm: () => submitOnce(),
  };
};
