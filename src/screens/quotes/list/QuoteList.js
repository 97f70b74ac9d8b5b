import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import ActionSheet from '../../../common/ActionSheet';
import PagedList from '../../../common/PagedList';
import OfflineNotice from '../../../components/OfflineNotice';
import { getDateGroupTitle } from '../../../domain/quoteListDates';
import { formatQuoteNumber } from '../../../domain/quoteNumber';
import { useFormatters } from '../../../hooks/useFormatters';
import {
  useDeleteDraft,
  useDuplicateQuote,
} from '../../../hooks/useQuoteActions';
import { useSheet } from '../../../hooks/useSheet';
import { useToday } from '../../../hooks/useToday';
import { spacing } from '../../../theme';
import { listRowActions } from './rowActions';
import SwipeableQuoteRow from './SwipeableQuoteRow';

const QuoteList = ({ query, filters, emptyState }) => {
  const { t } = useTranslation('quotes');
  const navigation = useNavigation();
  const { locale } = useFormatters();
  const today = useToday();
  const { mutate: duplicateQuote } = useDuplicateQuote();
  const deleteDraft = useDeleteDraft();
  const { open: openMenu, props: menuProps } = useSheet();
  const [menuQuote, setMenuQuote] = useState(null);
  const listRef = useRef(null);
  const openSwipeableRef = useRef(null);
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filters]);

  const handleOpen = useCallback(
    quote => navigation.navigate('QuoteDetail', { quoteId: quote.id }),
    [navigation],
  );

  const handleShowMenu = useCallback(
    quote => {
      setMenuQuote(quote);
      openMenu();
    },
    [openMenu],
  );

  const handleAction = useCallback(
    (actionName, quote) =>
      actionName === 'delete' ? deleteDraft(quote) : duplicateQuote(quote.id),
    [deleteDraft, duplicateQuote],
  );

  const handleSwipeOpen = useCallback(swipeable => {
    if (openSwipeableRef.current !== swipeable) {
      openSwipeableRef.current?.close();
      openSwipeableRef.current = swipeable;
    }
  }, []);

  const getGroupTitle = quote =>
    quote && getDateGroupTitle(quote.quotedOn, today, locale);

  const renderQuote = ({ item: quote, index }) => {
    const groupTitle = getGroupTitle(quote);
    const isFirstInGroup = groupTitle !== getGroupTitle(query.data[index - 1]);
    return (
      <SwipeableQuoteRow
        quote={quote}
        heading={isFirstInGroup ? groupTitle : null}
        onOpen={handleOpen}
        onShowMenu={handleShowMenu}
        onAction={handleAction}
        onSwipeOpen={handleSwipeOpen}
      />
    );
  };

  return (
    <>
      <PagedList
        ref={listRef}
        query={query}
        role="group"
        aria-label={t('list_label')}
        renderItem={renderQuote}
        ListHeaderComponent={<OfflineNotice style={styles.notice} />}
        ListEmptyComponent={emptyState}
      />
      {menuQuote && (
        <ActionSheet
          title={t('detail_title', {
            number: formatQuoteNumber(menuQuote.number),
          })}
          subtitle={menuQuote.customerName}
          actions={listRowActions(menuQuote).map(action => ({
            ...action,
            label: t(action.name),
            onPress: () => handleAction(action.name, menuQuote),
          }))}
          {...menuProps}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.page, marginVertical: spacing.xs },
});

export default QuoteList;
