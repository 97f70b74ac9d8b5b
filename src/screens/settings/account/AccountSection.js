import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import ListCard from '../../../common/ListCard';
import ListRow from '../../../common/ListRow';
import SectionTitle from '../../../common/SectionTitle';
import { useSession } from '../../../hooks/useSession';
import { useSignOut } from '../../../hooks/useSignOut';

const AccountSection = () => {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { account } = useSession();
  const signOut = useSignOut();

  return (
    <>
      <SectionTitle title={t('account')} />
      <ListCard>
        <ListRow
          icon="account-outline"
          title={t('signed_in_as')}
          subtitle={account.email}
        />
        <ListRow
          icon="logout"
          title={t('sign_out')}
          trailing={null}
          onPress={signOut}
        />
        <ListRow
          icon="trash-can-outline"
          title={t('delete_account')}
          destructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListCard>
    </>
  );
};

export default AccountSection;
