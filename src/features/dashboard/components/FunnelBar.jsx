import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useOrganisation } from '../../../app/sessionHooks';
import { spacing, stageTones, Typography, useIsLargeText, useTheme } from '../../../design-system';
import { formatCount, formatNumber } from '../../../utils/format';
import { ChartCard } from './ChartCard';
import { LegendItem } from './LegendItem';

const BAR_HEIGHT = 18;
const BAR_RADIUS = 6;
const SEGMENT_GAP = 3;
const MIN_SEGMENT_WIDTH = 6;

/** Gives each non-empty stage a visible minimum, and shares the remaining width by count. */
function layOutSegments(stages, total, width) {
  const visibleStages = stages.filter((stage) => stage.count > 0);
  const sharedWidth =
    width + SEGMENT_GAP - visibleStages.length * (SEGMENT_GAP + MIN_SEGMENT_WIDTH);
  let nextX = 0;
  return visibleStages.map((stage) => {
    const segmentWidth = MIN_SEGMENT_WIDTH + (Math.max(0, sharedWidth) * stage.count) / total;
    const segment = { ...stage, x: nextX, width: segmentWidth };
    nextX += segmentWidth + SEGMENT_GAP;
    return segment;
  });
}

/** @param {{funnel: Record<string, number>}} props The number of leads by stage key. */
export function FunnelBar({ funnel }) {
  const { colors, tones } = useTheme();
  const { stageLabels } = useOrganisation();
  const isLargeText = useIsLargeText();
  const [width, setWidth] = useState(0);
  const stages = Object.entries(stageLabels).map(([key, label]) => ({
    key,
    label,
    count: funnel[key],
    color: tones[stageTones[key]].graphic,
  }));
  const total = stages.reduce((sum, stage) => sum + stage.count, 0);

  const caption = (
    <Typography variant="caption" color="textTertiary">
      {total > 0 ? `${formatCount(total, 'new lead')} by stage` : 'No new leads'}
    </Typography>
  );

  return (
    <ChartCard title="Funnel" accessory={caption}>
      <View aria-hidden onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <Svg width={width} height={BAR_HEIGHT}>
          {total === 0 && (
            <Rect width={width} height={BAR_HEIGHT} rx={BAR_RADIUS} fill={colors.surfaceMuted} />
          )}
          {layOutSegments(stages, total, width).map((segment) => (
            <Rect
              key={segment.key}
              x={segment.x}
              width={segment.width}
              height={BAR_HEIGHT}
              rx={Math.min(BAR_RADIUS, segment.width / 2)}
              fill={segment.color}
            />
          ))}
        </Svg>
      </View>
      <View style={isLargeText ? styles.stackedLegend : styles.legend}>
        {[stages.slice(0, 3), stages.slice(3)].map((column) => (
          <View key={column[0].key} style={styles.column}>
            {column.map(({ key, label, count, color }) => (
              <View key={key} accessible aria-label={`${label}, ${formatCount(count, 'lead')}`}>
                <LegendItem label={label} color={color}>
                  <Typography variant="metricTiny">{formatNumber(count)}</Typography>
                </LegendItem>
              </View>
            ))}
          </View>
        ))}
      </View>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', gap: spacing[20], paddingTop: 2 },
  stackedLegend: { gap: spacing[4] },
  column: { flexGrow: 1, flexShrink: 1, gap: spacing[4] },
});
