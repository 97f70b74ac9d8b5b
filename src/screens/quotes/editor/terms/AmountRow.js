import ListRow from '../../../../common/ListRow';
import { joinDetails } from '../../../../domain/lineItemText';
import { useIsNarrowLayout } from '../../../../hooks/useIsNarrowLayout';

const ROW_WIDTH_WITHOUT_AMOUNT = 230;
const CHARACTER_WIDTH = 9;

/** A row with an amount at its end, or under its title when the two do not fit side by side. */
const AmountRow = ({ amount, subtitle, ...rowProps }) => {
  const isStacked = useIsNarrowLayout(
    ROW_WIDTH_WITHOUT_AMOUNT + amount.length * CHARACTER_WIDTH,
  );

  return (
    <ListRow
      subtitle={isStacked ? joinDetails([amount, subtitle]) : subtitle}
      value={isStacked ? null : amount}
      trailing={null}
      {...rowProps}
    />
  );
};

export default AmountRow;
