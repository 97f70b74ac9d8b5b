import { useTranslation } from 'react-i18next';

import Button from '../common/Button';
import IconButton from '../common/IconButton';
import { useIsNarrowLayout } from '../hooks/useIsNarrowLayout';

const LABELED_MIN_WIDTH = 316;

/** Sits beside a screen's title, and drops its text when large type leaves no room. */
const NewQuoteButton = ({ variant = 'primary', onPress }) => {
  const { t } = useTranslation('quotes');
  const isNarrow = useIsNarrowLayout(LABELED_MIN_WIDTH);
  const buttonProps = { icon: 'plus', label: t('new_quote'), variant, onPress };

  return isNarrow ? (
    <IconButton {...buttonProps} />
  ) : (
    <Button compact {...buttonProps} />
  );
};

export default NewQuoteButton;
