import { useTranslation } from 'react-i18next';

import ActionTile from '../../common/ActionTile';
import AppText from '../../common/AppText';
import Row from '../../common/Row';
import { useContactActions } from '../../hooks/useContactActions';

const getMissingContactKey = ({ phone, email }) => {
  if (!phone) {
    return email ? 'missing_phone' : 'missing_contact';
  }
  return email ? null : 'missing_email';
};

const ContactTiles = ({ customer: { phone, email } }) => {
  const { t } = useTranslation('customers');
  const { callPhone, textPhone, sendEmail } = useContactActions();
  const missingContactKey = getMissingContactKey({ phone, email });

  return (
    <>
      <Row>
        <ActionTile
          icon="phone-outline"
          label={t('call')}
          disabled={!phone}
          onPress={() => callPhone(phone)}
        />
        <ActionTile
          icon="message-text-outline"
          label={t('text')}
          disabled={!phone}
          onPress={() => textPhone(phone)}
        />
        <ActionTile
          icon="email-outline"
          label={t('email')}
          disabled={!email}
          onPress={() => sendEmail(email)}
        />
      </Row>
      {missingContactKey && (
        <AppText variant="caption" align="center">
          {t(missingContactKey)}
        </AppText>
      )}
    </>
  );
};

export default ContactTiles;
