import { StyleSheet } from 'react-native';

import ActionTile from '../../../../common/ActionTile';
import Row from '../../../../common/Row';
import { useIsNarrowLayout } from '../../../../hooks/useIsNarrowLayout';

const ONE_ROW_MIN_WIDTH = 375;

const AddItemTiles = ({ actions }) => {
  const isNarrow = useIsNarrowLayout(ONE_ROW_MIN_WIDTH);

  return (
    <Row wrap={isNarrow}>
      {actions.map(action => (
        <ActionTile
          key={action.label}
          {...action}
          compact={!isNarrow}
          style={isNarrow && styles.halfWidth}
        />
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  halfWidth: { minWidth: '40%' },
});

export default AddItemTiles;
