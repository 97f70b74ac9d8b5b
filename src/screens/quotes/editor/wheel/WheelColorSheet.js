import { useTranslation } from 'react-i18next';

import { getSectionName } from '../../../../domain/lineItemText';
import {
  findSection,
  removeSection,
  setSectionColor,
  setWheelColor,
} from '../../../../domain/wheelFinish';
import ColorPickerSheet from '../color/ColorPickerSheet';

/** Colors the section that `sheet.subject` names, or without one the whole wheel. */
const WheelColorSheet = ({ sheet, line: { lineItem, updateLineItem } }) => {
  const { t } = useTranslation('editor');
  const sectionName = sheet.subject;

  if (!sectionName) {
    const setColor = color =>
      updateLineItem(wheel => setWheelColor(wheel, color));
    return (
      <ColorPickerSheet
        sheet={sheet}
        title={t('main_color')}
        subtitle={t('main_color_hint')}
        selectedName={lineItem.color}
        onSelect={setColor}
        onRemove={lineItem.color && (() => setColor(null))}
      />
    );
  }

  const section = findSection(lineItem, sectionName);
  const handleRemove = () =>
    updateLineItem(wheel => removeSection(wheel, sectionName));
  return (
    <ColorPickerSheet
      sheet={sheet}
      title={t('section_color', { section: getSectionName(sectionName) })}
      subtitle={t(`section_hint_${sectionName}`)}
      selectedName={section?.color}
      onSelect={color =>
        updateLineItem(wheel => setSectionColor(wheel, sectionName, color))
      }
      onRemove={section && handleRemove}
    />
  );
};

export default WheelColorSheet;
