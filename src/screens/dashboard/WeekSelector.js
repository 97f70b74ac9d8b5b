import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

const ACTION_STEPS = { increment: 1, decrement: -1 };
const ACCESSIBILITY_ACTIONS = Object.keys(ACTION_STEPS).map(name => ({ name }));

/**
 * One touch target over the whole plot, which screen readers adjust week by week.
 * BarChart's own targets have no label, and no height in a week of zero.
 */
const WeekSelector = ({
  weekCount,
  columnWidth,
  selectedIndex,
  selectedLabel,
  onSelectIndex,
}) => {
  const { t } = useTranslation('dashboard');
  const pressedIndexRef = useRef(null);

  const selectIndex = index => {
    if (index >= 0 && index < weekCount) {
      onSelectIndex(index);
    }
  };

  const handlePressIn = ({ nativeEvent }) => {
    pressedIndexRef.current = Math.floor(nativeEvent.locationX / columnWidth);
  };

  // A screen reader's activation presses without a position.
  const handlePress = () => {
    selectIndex(pressedIndexRef.current ?? selectedIndex);
    pressedIndexRef.current = null;
  };

  return (
    <Pressable
      // iOS gives role="slider" no adjustable trait.
      accessibilityRole="adjustable"
      aria-label={t('chart_title')}
      aria-valuemin={0}
      aria-valuemax={weekCount - 1}
      aria-valuenow={selectedIndex}
      aria-valuetext={selectedLabel}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        selectIndex(selectedIndex + ACTION_STEPS[nativeEvent.actionName])
      }
      onPressIn={handlePressIn}
      onPress={handlePress}
      style={StyleSheet.absoluteFill}
    />
  );
};

export default WeekSelector;
