import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../common/AppText';
import Avatar from '../../common/Avatar';
import Card from '../../common/Card';
import Row from '../../common/Row';
import { spacing } from '../../theme';

const CustomerCard = ({ customer: { id, name, phone, email, quoteCount } }) => {
  const { t } = useTranslation('customers');
  const navigation = useNavigation();

  return (
    <Card
      padded={false}
      onPress={() => navigation.navigate('CustomerDetail', { customerId: id })}
      style={styles.card}
    >
      <Avatar name={name} size={48} />
      <View style={styles.body}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {name}
        </AppText>
        <Row>
          <AppText variant="secondary" numberOfLines={1} style={styles.contact}>
            {phone || email || t('no_contact')}
          </AppText>
          {quoteCount > 0 && (
            <AppText variant="label" tabular>
              {t('quote_count', { count: quoteCount })}
            </AppText>
          )}
        </Row>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.page,
    marginVertical: spacing.xs,
    padding: spacing.md,
    paddingRight: spacing.lg,
  },
  body: { flex: 1, gap: spacing.xxs },
  contact: { flex: 1 },
});

export default memo(CustomerCard);
