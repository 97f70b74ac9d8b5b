import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '../../common/Button';
import Notice from '../../common/Notice';
import { useServices } from '../../context/ServicesProvider';
import { signInSchema } from '../../domain/validation/authSchemas';
import { useSession } from '../../hooks/useSession';
import { spacing } from '../../theme';
import AuthLayout from './AuthLayout';
import AuthPrompt from './AuthPrompt';
import AuthSubmit from './AuthSubmit';
import EmailField from './EmailField';
import PasswordField from './PasswordField';
import { useAuthForm } from './useAuthForm';

const SignInScreen = ({ navigation, route: { params } }) => {
  const { t } = useTranslation('account');
  const { sessionService } = useServices();
  const { signOutReason, lastEmail } = useSession();
  const { form, request, formError, submitForm } = useAuthForm({
    schema: signInSchema,
    defaultValues: { email: lastEmail, password: '' },
    sendRequest: sessionService.signIn,
  });
  const { reset: resetForm } = form;
  const { reset: resetRequest } = request;

  // The other two screens return with the email that was typed there.
  useEffect(() => {
    if (params?.email) {
      resetForm({ email: params.email, password: '' });
      resetRequest();
    }
  }, [params, resetForm, resetRequest]);

  const openWithEmail = routeName =>
    navigation.navigate(routeName, { email: form.getValues('email') });

  return (
    <AuthLayout
      title={t('sign_in_title')}
      tagline={t('tagline')}
      footer={
        <>
          <AuthSubmit
            label={t('sign_in')}
            error={formError}
            isPending={request.isPending}
            onSubmit={submitForm}
          />
          <AuthPrompt
            prompt={t('no_account_prompt')}
            actionLabel={t('create_account')}
            onAction={() => openWithEmail('CreateAccount')}
          />
        </>
      }
    >
      {signOutReason && <Notice message={t(`signed_out_${signOutReason}`)} />}
      <EmailField
        control={form.control}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        autoComplete="current-password"
        onSubmitEditing={submitForm}
      />
      <Button
        label={t('forgot_password')}
        variant="text"
        compact
        onPress={() => openWithEmail('ForgotPassword')}
        style={styles.forgotPassword}
      />
    </AuthLayout>
  );
};

const styles = StyleSheet.create({
  forgotPassword: {
    alignSelf: 'flex-end',
    marginTop: -spacing.md,
    marginRight: -spacing.md,
    marginBottom: -spacing.xs,
  },
});

export default SignInScreen;
