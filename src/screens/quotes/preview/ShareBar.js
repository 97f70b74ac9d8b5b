import { CommonActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import BottomActionBar from '../../../common/BottomActionBar';
import Button from '../../../common/Button';
import Notice from '../../../common/Notice';
import Row from '../../../common/Row';
import { useAccountServices } from '../../../context/AccountProvider';
import { useToast } from '../../../context/ToastProvider';
import { useDialogMutation } from '../../../hooks/useDialogMutation';
import { useIsNarrowLayout } from '../../../hooks/useIsNarrowLayout';
import { useShareQuote } from '../../../hooks/useShareQuote';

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

/** `view` is the document view to capture, or null until it and its images are drawn. */
const ShareBar = ({ quote, view }) => {
  const { t } = useTranslation('document');
  const navigation = useNavigation();
  const { quoteStatusService } = useAccountServices();
  const { showToast } = useToast();
  const hasIcons = !useIsNarrowLayout();

  const handleMarkedSent = () => {
    showToast({ message: t('marked_sent') });
    if (navigation.isFocused()) {
      navigation.dispatch(state => buildShowDetailAction(state, quote.id));
    }
  };

  const { sharePdf, shareImage, activeFormat } = useShareQuote(quote.id, {
    onMarkedSent: handleMarkedSent,
  });
  const markSent = useDialogMutation({
    mutationFn: () => quoteStatusService.markSent(quote.id),
    onSuccess: handleMarkedSent,
  });
  const isShareUnconfirmed =
    quote.status === 'draft' &&
    quote.snapshot !== null &&
    activeFormat === null;

  return (
    <BottomActionBar>
      {isShareUnconfirmed && (
        <Notice
          message={t('unconfirmed_share')}
          actionLabel={t('mark_sent')}
          onAction={markSent.mutate}
        />
      )}
      <Row align="stretch">
        <Button
          variant="secondary"
          icon={hasIcons ? 'image-outline' : undefined}
          label={t('share_image')}
          busy={activeFormat === 'image' || view === null}
          disabled={activeFormat !== null}
          style={styles.button}
          onPress={() => shareImage(view)}
        />
        <Button
          icon={hasIcons ? 'file-pdf-box' : undefined}
          label={t('share_pdf')}
          busy={activeFormat === 'pdf'}
          disabled={activeFormat !== null}
          style={styles.button}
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
