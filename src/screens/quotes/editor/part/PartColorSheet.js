import { useTranslation } from 'react-i18next';

import ColorPickerSheet from '../color/ColorPickerSheet';

const PartColorSheet = ({ sheet, line: { lineItem, setFields } }) => {
  const { t } = useTranslation('editor');

  const handleRemove = () => setFields({ color: null, colorHex: null });

  return (
    <ColorPickerSheet
      sheet={sheet}
      title={t('color')}
      selectedName={lineItem.color}
      onSelect={({ name, hex }) => setFields({ color: name, colorHex: hex })}
      onRemove={lineItem.color && handleRemove}
    />
  );
};

export default PartColorSheet;
