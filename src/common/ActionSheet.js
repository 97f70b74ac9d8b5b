import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import BottomSheet from './BottomSheet';
import ListRow from './ListRow';

/** Runs the chosen action after the sheet has closed. Falsy entries in `actions` are skipped. */
const ActionSheet = ({ actions, onClose, onClosed, ...sheetProps }) => {
  const selectedActionRef = useRef(null);

  const handleSelect = action => {
    selectedActionRef.current = action;
    onClose();
  };

  const handleClosed = () => {
    const action = selectedActionRef.current;
    selectedActionRef.current = null;
    onClosed?.();
    action?.onPress();
  };

  return (
    <BottomSheet onClose={onClose} onClosed={handleClosed} {...sheetProps}>
      <View>
        {actions.filter(Boolean).map(action => (
          <ListRow
            key={action.label}
            aria-label={action.label}
            accessibilityHint={action.hint}
            title={action.label}
            subtitle={action.hint}
            icon={action.icon}
            destructive={action.destructive}
            disabled={action.disabled}
            trailing={null}
            onPress={() => handleSelect(action)}
            style={styles.row}
          />
        ))}
      </View>
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
});

export default ActionSheet;
