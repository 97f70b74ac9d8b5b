import { CommonActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import BottomActionBar from '../../../common/BottomActionBar';
import Button from '../../../common/Button';
import Row from '../../../common/Row';
import { useToast } from '../../../context/ToastProvider';
import { useIsNarrowLayout } from '../../../hooks/useIsNarrowLayout';
import { useShareQuote } from '../../../hooks/useShareQuote';
import UnconfirmedShareNotice from './UnconfirmedShareNotice';

/** Replaces the preview, and the editor and detail screen under it, with the quote's detail screen. */
const buildShowDetailAction = (state, quoteId) => {
  const routes = state.routes.slice(0, -1);
  if (routes[routes.length - 1].name === 'QuoteEditor') {
    routes.pop();
  }
  const { name, params } = routes[routes.length - 1];
  if (name !== 'QuoteDetail' || params.quoteId !== quoteId) {
    routes.push({ name: 'QuoteDetail', params: { quoteId } });
  }
  return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
};

const ShareButton = ({ icon, label, busy, ...buttonProps }) => {
  const { t } = useTranslation('document');
  const isNarrow = useIsNarrowLayout();

  return (
    <Button
      icon={isNarrow ? undefined : icon}
      label={busy ? t('preparing') : label}
      busy={busy}
      style={styles.button}
      {...buttonProps}
    />
  );
};

/** `view` is the document view to capture, or null until it and its images are drawn. */
const ShareBar = ({ quote, view }) => {
  const { t } = useTranslation('document');
  const navigation = useNavigation();
  const { showToast } = useToast();

  const handleMarkedSent = () => {
    showToast({ message: t('marked_sent') });
    if (navigation.isFocused()) {
      navigation.dispatch(state => buildShowDetailAction(state, quote.id));
    }
  };

  const { sharePdf, shareImage, activeFormat } = useShareQuote(quote.id, {
    onMarkedSent: handleMarkedSent,
  });
  const isShareUnconfirmed =
    quote.status === 'draft' &&
    quote.snapshot !== null &&
    activeFormat === null;

  return (
    <BottomActionBar>
      {isShareUnconfirmed && (
        <UnconfirmedShareNotice quote={quote} onMarkedSent={handleMarkedSent} />
      )}
      <Row align="stretch">
        <ShareButton
          variant="secondary"
          icon="image-outline"
          label={t('share_image')}
          busy={activeFormat === 'image' || view === null}
          disabled={activeFormat !== null}
          onPress={() => shareImage(view)}
        />
        <ShareButton
          icon="file-pdf-box"
          label={t('share_pdf')}
          busy={activeFormat === 'pdf'}
          disabled={activeFormat !== null}
          onPress={sharePdf}
        />
      </Row>
    </BottomActionBar>
  );
};

const styles = StyleSheet.create({
  button: { flex: 1 },
});

export default ShareBar;
