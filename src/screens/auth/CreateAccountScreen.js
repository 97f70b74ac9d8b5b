import { useTranslation } from 'react-i18next';

import Notice from '../../common/Notice';
import { useServices } from '../../context/ServicesProvider';
import {
  createAccountSchema,
  MIN_PASSWORD_LENGTH,
} from '../../domain/validation/authSchemas';
import AuthLayout from './AuthLayout';
import AuthPrompt from './AuthPrompt';
import AuthSubmit from './AuthSubmit';
import EmailField from './EmailField';
import PasswordField from './PasswordField';
import { useAuthForm } from './useAuthForm';

const CreateAccountScreen = ({ navigation, route }) => {
  const { t } = useTranslation('account');
  const { sessionService } = useServices();
  const { form, request, formError, submitForm } = useAuthForm({
    schema: createAccountSchema,
    defaultValues: { email: route.params.email, password: '' },
    sendRequest: sessionService.createAccount,
  });

  return (
    <AuthLayout
      title={t('create_account_title')}
      onBack={navigation.goBack}
      footer={
        <>
          <AuthSubmit
            label={t('create_account')}
            error={formError}
            isPending={request.isPending}
            onSubmit={submitForm}
          />
          <AuthPrompt
            prompt={t('has_account_prompt')}
            actionLabel={t('sign_in')}
            onAction={() =>
              navigation.popTo('SignIn', { email: form.getValues('email') })
            }
          />
        </>
      }
    >
      <EmailField
        control={form.control}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        hint={t('password_hint', { min: MIN_PASSWORD_LENGTH })}
        autoComplete="new-password"
        onSubmitEditing={submitForm}
      />
      <Notice
        tone="neutral"
        icon="shield-lock-outline"
        title={t('storage_title')}
        message={t('storage_message')}
      />
    </AuthLayout>
  );
};

export default CreateAccountScreen;
