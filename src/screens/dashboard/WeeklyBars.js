import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import AppText from '../../common/AppText';
import { useFormatters } from '../../hooks/useFormatters';
import { colors, spacing, typography } from '../../theme';
import {
  formatAxisAmount,
  getAxisMaximumCents,
  listLabeledIndexes,
} from './chartAxes';
import WeekSelector from './WeekSelector';

const PLOT_HEIGHT = 112;
const PLOT_TOP_INSET = 10;
// A week of zero keeps a sliver of a bar, which shows when it is selected.
const MIN_BAR_HEIGHT = 2;
const MAX_BAR_WIDTH = 36;
const BAR_WIDTH_RATIO = 0.66;
const DATE_LABEL_WIDTH = 52;
const AXIS_CHARACTER_WIDTH = 7.5;

const WeeklyBars = ({
  weeks,
  currency,
  width,
  selectedIndex,
  selectedLabel,
  onSelectIndex,
}) => {
  const { locale, formatDate } = useFormatters();

  const maximumCents = getAxisMaximumCents(
    Math.max(...weeks.map(week => week.valueCents)),
  );
  const axisLabels = [maximumCents, maximumCents / 2, 0].map(cents =>
    formatAxisAmount(cents, currency, locale),
  );
  const axisWidth =
    Math.max(...axisLabels.map(label => label.length)) * AXIS_CHARACTER_WIDTH +
    spacing.sm;
  const plotWidth = width - axisWidth;
  const columnWidth = plotWidth / weeks.length;
  const barWidth = Math.min(columnWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);
  const barGap = columnWidth - barWidth;
  const bars = weeks.map((week, index) => ({
    value: week.valueCents,
    frontColor: index === selectedIndex ? colors.primary : colors.primaryMuted,
  }));

  return (
    <View style={styles.chart}>
      <View aria-hidden style={[styles.valueAxis, { width: axisWidth }]}>
        {axisLabels.map(label => (
          <AppText
            key={label}
            variant="tab"
            color={colors.textSecondary}
            allowFontScaling={false}
          >
            {label}
          </AppText>
        ))}
      </View>
      <View style={{ width: plotWidth }}>
        <View
          aria-hidden
          style={[styles.plot, { marginHorizontal: barGap / 2 }]}
        >
          <BarChart
            data={bars}
            width={plotWidth}
            height={PLOT_HEIGHT}
            maxValue={maximumCents}
            noOfSections={2}
            barWidth={barWidth}
            minHeight={MIN_BAR_HEIGHT}
            spacing={barGap}
            initialSpacing={0}
            endSpacing={0}
            barBorderTopLeftRadius={5}
            barBorderTopRightRadius={5}
            rulesType="solid"
            rulesColor={colors.divider}
            xAxisColor={colors.divider}
            yAxisThickness={0}
            yAxisLabelWidth={0}
            yAxisExtraHeight={0}
            hideYAxisText
            disableScroll
            disablePress
          />
        </View>
        <View aria-hidden style={styles.dateAxis}>
          {listLabeledIndexes(
            weeks.length,
            Math.floor(plotWidth / DATE_LABEL_WIDTH),
          ).map(index => (
            <AppText
              key={index}
              variant="tab"
              color={colors.textSecondary}
              align="center"
              allowFontScaling={false}
              numberOfLines={1}
              style={[
                styles.dateLabel,
                { left: (index + 0.5) * columnWidth - DATE_LABEL_WIDTH / 2 },
              ]}
            >
              {formatDate(weeks[index].startDate, 'short')}
            </AppText>
          ))}
        </View>
        <WeekSelector
          weekCount={weeks.length}
          columnWidth={columnWidth}
          selectedIndex={selectedIndex}
          selectedLabel={selectedLabel}
          onSelectIndex={onSelectIndex}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  valueAxis: {
    height: PLOT_HEIGHT + typography.tab.lineHeight,
    marginTop: PLOT_TOP_INSET - typography.tab.lineHeight / 2,
    justifyContent: 'space-between',
  },
  plot: {
    height: PLOT_TOP_INSET + PLOT_HEIGHT + spacing.xs,
    paddingTop: PLOT_TOP_INSET,
    overflow: 'hidden',
  },
  dateAxis: { height: typography.tab.lineHeight, marginTop: spacing.xxs },
  dateLabel: { position: 'absolute', width: DATE_LABEL_WIDTH },
});

export default WeeklyBars;
