import { StyleSheet, View } from 'react-native';

import AppText from '../common/AppText';
import Touchable from '../common/Touchable';
import { useGridCellWidth } from '../hooks/useGridCellWidth';
import { colors, radii, spacing } from '../theme';
import ColorDot from './ColorDot';

const SwatchGrid = ({ label, swatches, selectedName, onSelect }) => {
  const width = useGridCellWidth();

  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {swatches.map(swatch => {
        const isSelected = swatch.name === selectedName;
        return (
          <Touchable
            key={swatch.name}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(swatch)}
            style={[styles.cell, { width }]}
          >
            <View style={[styles.ring, isSelected && styles.selectedRing]}>
              <ColorDot hex={swatch.hex} size={40} />
            </View>
            <AppText
              variant={isSelected ? 'chip' : 'caption'}
              color={colors.text}
              align="center"
              numberOfLines={3}
              style={styles.name}
            >
              {swatch.name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    alignItems: 'center',
    padding: spacing.xs,
  },
  ring: {
    padding: spacing.xxs,
    borderWidth: 2,
    borderColor: colors.transparent,
    borderRadius: radii.pill,
  },
  selectedRing: { borderColor: colors.primary },
  name: { alignSelf: 'stretch', paddingHorizontal: spacing.xxs },
});

export default SwatchGrid;
