import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Avatar from '../../common/Avatar';
import Card from '../../common/Card';
import ListRow from '../../common/ListRow';
import { joinDetails } from '../../domain/lineItemText';
import { spacing } from '../../theme';

const CustomerCard = ({ customer: { id, name, phone, email, quoteCount } }) => {
  const { t } = useTranslation('customers');
  const navigation = useNavigation();

  return (
    <Card padded={false} style={styles.card}>
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={joinDetails([
          phone || email,
          t('quote_count', { count: quoteCount }),
        ])}
        onPress={() =>
          navigation.navigate('CustomerDetail', { customerId: id })
        }
        style={styles.row}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.page, marginVertical: spacing.xs },
  row: { paddingHorizontal: spacing.md },
});

export default memo(CustomerCard);
