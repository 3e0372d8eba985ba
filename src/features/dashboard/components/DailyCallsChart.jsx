import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Rect, Text as SvgText } from 'react-native-svg';
import { useTimeZone } from '../../../app/sessionHooks';
import { fontFamilies, spacing, Typography, useTheme } from '../../../design-system';
import { formatInZone, parseDayKey } from '../../../utils/dates';
import { formatCount, formatNumber } from '../../../utils/format';
import { ChartCard } from './ChartCard';
import { LegendItem } from './LegendItem';

const DAYS_PER_WEEK = 7;
const VALUE_LABEL_HEIGHT = 18;
const PLOT_HEIGHT = 84;
const AXIS_HEIGHT = 20;
const EMPTY_BAR_HEIGHT = 5;
const LABEL_FONT_SIZE = 12;
const LABEL_HALF_WIDTH = 20;

const CALL_LABELS = { noun: 'call', plural: 'Calls', filled: 'Answered', hollow: 'Unanswered' };
const TRANSFER_LABELS = {
  noun: 'transfer',
  plural: 'Transfers',
  filled: 'Accepted',
  hollow: 'Missed',
};

const sumBy = (days, key) => days.reduce((sum, day) => sum + day[key], 0);

/** One bar a day, oldest first, with the answered share filled. The last of `days` is today. */
export function DailyCallsChart({ days, isRep }) {
  const labels = isRep ? TRANSFER_LABELS : CALL_LABELS;
  const { tones } = useTheme();
  const [width, setWidth] = useState(0);
  const callCount = sumBy(days, 'total');
  const summary = `${formatCount(callCount, labels.noun)} in the last ${days.length} days, ${formatNumber(sumBy(days, 'answered'))} ${labels.filled.toLowerCase()}`;

  const legend = (
    <View aria-hidden style={styles.legend}>
      <LegendItem label={labels.filled} color={tones.violet.graphic} />
      <LegendItem
        label={labels.hollow}
        color={tones.violet.container}
        borderColor={tones.violet.graphic}
      />
    </View>
  );

  return (
    <ChartCard title={`${labels.plural} per day`} accessory={callCount > 0 && legend}>
      {callCount === 0 && (
        <Typography variant="bodySmall" color="textSecondary">
          {labels.plural} will show up here, day by day.
        </Typography>
      )}
      <View
        accessible
        role="img"
        aria-label={summary}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <Bars days={days} width={width} />
      </View>
    </ChartCard>
  );
}

function Bars({ days, width }) {
  const { colors, tones } = useTheme();
  const timeZone = useTimeZone();
  const maxTotal = Math.max(...days.map((day) => day.total));
  const plotHeight = maxTotal > 0 ? PLOT_HEIGHT : 0;
  const baseline = VALUE_LABEL_HEIGHT + plotHeight;
  const slotWidth = width / days.length;
  const barWidth = Math.min(28, slotWidth * 0.62);
  const isWeek = days.length <= DAYS_PER_WEEK;
  const peakIndex = days.findIndex((day) => day.total === maxTotal);

  const renderBar = (centre, height, props) => (
    <Rect
      x={centre - barWidth / 2}
      y={baseline - height}
      width={barWidth}
      height={height}
      rx={Math.min(6, barWidth / 2, height / 2)}
      {...props}
    />
  );
  const renderLabel = (centre, y, text, props) => (
    <SvgText
      x={Math.min(Math.max(centre, LABEL_HALF_WIDTH), width - LABEL_HALF_WIDTH)}
      y={y}
      textAnchor="middle"
      fontSize={LABEL_FONT_SIZE}
      fill={colors.textSecondary}
      {...props}
    >
      {text}
    </SvgText>
  );
  const getBarHeight = (count) => Math.max(EMPTY_BAR_HEIGHT, (count / maxTotal) * plotHeight);

  const renderDay = (day, index) => {
    const centre = (index + 0.5) * slotWidth;
    const daysAgo = days.length - 1 - index;
    const dayStart = parseDayKey(day.date, timeZone);
    const dayLabel = formatInZone(dayStart, timeZone, isWeek ? 'EEE' : 'MMM d');
    const hasValueLabel = day.total > 0 && (isWeek || index === peakIndex);

    return (
      <G key={day.date}>
        {day.total === 0
          ? renderBar(centre, EMPTY_BAR_HEIGHT, { fill: colors.surfaceMuted })
          : renderBar(centre, getBarHeight(day.total), {
              fill: tones.violet.container,
              stroke: tones.violet.graphic,
              strokeOpacity: 0.6,
            })}
        {day.answered > 0 &&
          renderBar(centre, getBarHeight(day.answered), { fill: tones.violet.graphic })}
        {hasValueLabel &&
          renderLabel(centre, baseline - getBarHeight(day.total) - 5, formatNumber(day.total), {
            fontFamily: fontFamilies.displaySemiBold,
          })}
        {(isWeek || daysAgo % DAYS_PER_WEEK === 0) &&
          renderLabel(
            centre,
            baseline + AXIS_HEIGHT - 3,
            daysAgo === 0 ? 'Today' : dayLabel,
            daysAgo === 0
              ? { fontFamily: fontFamilies.bold, fill: tones.violet.text }
              : { fontFamily: fontFamilies.regular },
          )}
      </G>
    );
  };

  return (
    <Svg width={width} height={baseline + AXIS_HEIGHT}>
      {maxTotal > 0 &&
        [0, 0.5, 1].map((fraction) => (
          <Line
            key={fraction}
            x1={0}
            x2={width}
            y1={baseline - fraction * plotHeight}
            y2={baseline - fraction * plotHeight}
            stroke={colors.outline}
            strokeDasharray={fraction > 0 ? '3 4' : undefined}
          />
        ))}
      {width > 0 && days.map(renderDay)}
    </Svg>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing[12] },
});
