import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import BottomSheet from '../../../../common/BottomSheet';
import Chip from '../../../../common/Chip';
import Row from '../../../../common/Row';
import SegmentedControl from '../../../../common/SegmentedControl';
import { WHEEL_DIAMETER_RANGE } from '../../../../domain/limits';
import { useFormatters } from '../../../../hooks/useFormatters';
import { useGridCellWidth } from '../../../../hooks/useGridCellWidth';
import { spacing } from '../../../../theme';
import { listIntegers } from '../../../../utils/listIntegers';

const WHOLE_DIAMETERS = listIntegers(WHEEL_DIAMETER_RANGE);
const HALF_DIAMETERS = WHOLE_DIAMETERS.slice(0, -1).map(inches => inches + 0.5);

const DiameterSheet = ({ sheet, line: { lineItem, setFields } }) => {
  const { t } = useTranslation('editor');
  const { formatDecimal } = useFormatters();
  const minWidth = useGridCellWidth();
  const [isWhole, setIsWhole] = useState(Number.isInteger(lineItem.diameterIn));

  const handleSelect = diameterIn => {
    setFields({ diameterIn });
    sheet.close();
  };

  return (
    <BottomSheet {...sheet.props} title={t('diameter')}>
      <SegmentedControl
        label={t('diameter_steps')}
        options={[
          { value: true, label: t('whole_inches') },
          { value: false, label: t('half_inches') },
        ]}
        value={isWhole}
        onChange={setIsWhole}
      />
      <Row role="radiogroup" aria-label={t('diameter')} wrap gap={0}>
        {(isWhole ? WHOLE_DIAMETERS : HALF_DIAMETERS).map(diameterIn => (
          <Chip
            key={diameterIn}
            label={t('diameter_value', { diameter: formatDecimal(diameterIn) })}
            selected={diameterIn === lineItem.diameterIn}
            onPress={() => handleSelect(diameterIn)}
            style={[styles.chip, { minWidth }]}
          />
        ))}
      </Row>
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  chip: { paddingHorizontal: spacing.xs },
});

export default DiameterSheet;
