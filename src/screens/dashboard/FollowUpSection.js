import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import IconTile from '../../common/IconTile';
import ListCard from '../../common/ListCard';
import ListRow from '../../common/ListRow';
import SectionTitle from '../../common/SectionTitle';
import QuoteCard from '../../components/QuoteCard';
import { FOLLOW_UP_DAY_COUNT } from '../../domain/dashboard';

const FollowUpSection = ({ followUps: { items, totalCount } }) => {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();

  return (
    <>
      <SectionTitle
        title={t('follow_up')}
        actionLabel={
          totalCount > 0 ? t('see_all', { count: totalCount }) : null
        }
        onAction={() => navigation.navigate('FollowUps')}
      />
      {items.map(quote => (
        <QuoteCard
          key={quote.id}
          quote={quote}
          showExpiry
          onPress={() =>
            navigation.navigate('QuoteDetail', { quoteId: quote.id })
          }
        />
      ))}
      {totalCount === 0 && (
        <ListCard>
          <ListRow
            leading={<IconTile icon="check" tone="success" />}
            title={t('follow_up_empty_title')}
            subtitle={t('follow_up_empty_message', {
              count: FOLLOW_UP_DAY_COUNT,
            })}
          />
        </ListCard>
      )}
    </>
  );
};

export default FollowUpSection;
