import { useTranslation } from 'react-i18next';

import AppText from '../../common/AppText';
import Button from '../../common/Button';
import Notice from '../../common/Notice';
import { useServices } from '../../context/ServicesProvider';
import { passwordResetSchema } from '../../domain/validation/authSchemas';
import { colors } from '../../theme';
import AuthLayout from './AuthLayout';
import AuthPrompt from './AuthPrompt';
import AuthSubmit from './AuthSubmit';
import EmailField from './EmailField';
import { useAuthForm } from './useAuthForm';

const ResetLinkSent = ({ email, onSignIn, onTryAgain }) => {
  const { t } = useTranslation('account');

  return (
    <AuthLayout
      title={t('reset_sent_title')}
      onBack={onSignIn}
      footer={
        <>
          <Button label={t('back_to_sign_in')} onPress={onSignIn} />
          <AuthPrompt
            prompt={t('reset_missing_prompt')}
            actionLabel={t('reset_again')}
            onAction={onTryAgain}
          />
        </>
      }
    >
      <Notice
        tone="success"
        icon="email-check-outline"
        message={t('reset_sent_message', { email })}
      />
      <AppText color={colors.textSecondary}>{t('reset_sent_hint')}</AppText>
    </AuthLayout>
  );
};

const ForgotPasswordScreen = ({ navigation, route }) => {
  const { t } = useTranslation('account');
  const { sessionService } = useServices();
  const { form, request, formError, submitForm } = useAuthForm({
    schema: passwordResetSchema,
    defaultValues: { email: route.params.email },
    sendRequest: ({ email }) => sessionService.requestPasswordReset(email),
  });

  if (request.isSuccess) {
    const { email } = request.variables;
    return (
      <ResetLinkSent
        email={email}
        onSignIn={() => navigation.popTo('SignIn', { email })}
        onTryAgain={request.reset}
      />
    );
  }
  return (
    <AuthLayout
      title={t('reset_title')}
      onBack={navigation.goBack}
      footer={
        <AuthSubmit
          label={t('reset_send')}
          error={formError}
          isPending={request.isPending}
          onSubmit={submitForm}
        />
      }
    >
      <AppText color={colors.textSecondary}>{t('reset_message')}</AppText>
      <EmailField
        control={form.control}
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
    </AuthLayout>
  );
};

export default ForgotPasswordScreen;
