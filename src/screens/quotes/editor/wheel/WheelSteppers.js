import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Card from '../../../../common/Card';
import ListCard from '../../../../common/ListCard';
import Row from '../../../../common/Row';
import Stepper from '../../../../common/Stepper';
import {
  WHEEL_DIAMETER_RANGE,
  WHEEL_QUANTITY_RANGE,
} from '../../../../domain/limits';
import { useFormatters } from '../../../../hooks/useFormatters';
import { useIsNarrowLayout } from '../../../../hooks/useIsNarrowLayout';
import { spacing } from '../../../../theme';

const WheelSteppers = ({ line: { lineItem, setFields }, onOpenDiameters }) => {
  const { t } = useTranslation('editor');
  const { formatDecimal } = useFormatters();
  const isNarrow = useIsNarrowLayout();

  const formatDiameter = diameterIn =>
    t('diameter_value', { diameter: formatDecimal(diameterIn) });

  const steppers = [
    {
      ...WHEEL_QUANTITY_RANGE,
      label: t('quantity'),
      value: lineItem.qty,
      onChange: qty => setFields({ qty }),
    },
    {
      ...WHEEL_DIAMETER_RANGE,
      label: t('diameter'),
      value: lineItem.diameterIn,
      formatValue: formatDiameter,
      onChange: diameterIn => setFields({ diameterIn }),
      onPressValue: onOpenDiameters,
    },
  ];

  if (isNarrow) {
    return (
      <ListCard>
        {steppers.map(props => (
          <Stepper key={props.label} inline style={styles.row} {...props} />
        ))}
      </ListCard>
    );
  }
  return (
    <Row>
      {steppers.map(props => (
        <Card key={props.label} padded={false} style={styles.card}>
          <Stepper {...props} />
        </Card>
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
  card: { flex: 1, padding: spacing.sm },
});

export default WheelSteppers;
