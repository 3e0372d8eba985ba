import { memo } from 'react';
import { View } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';
import { speakerTones, Typography, useTheme } from '../../../../design-system';

const LANE_HEIGHT = 18;
const TRACK_HEIGHT = 6;
const MAX_LABEL_FONT_SCALE = 1.1;

/** The names beside `SpeakerLanes`, at the same heights. */
export function SpeakerLaneLabels({ lanes, names }) {
  return (
    <View aria-hidden>
      {lanes.map(({ speaker }) => (
        <Typography
          key={speaker}
          variant="labelSmall"
          tone={speakerTones[speaker]}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
          style={{ height: LANE_HEIGHT }}
        >
          {names[speaker]}
        </Typography>
      ))}
    </View>
  );
}

/** One track per speaker, filled where they speak. */
export const SpeakerLanes = memo(function SpeakerLanes({ lanes, durationSec, width }) {
  const { colors, tones } = useTheme();
  const getX = (sec) => (Math.min(sec, durationSec) / durationSec) * width;

  return (
    <Svg width={width} height={lanes.length * LANE_HEIGHT}>
      {lanes.map(({ speaker, segments }, index) => {
        const shape = {
          y: index * LANE_HEIGHT + (LANE_HEIGHT - TRACK_HEIGHT) / 2,
          height: TRACK_HEIGHT,
          rx: TRACK_HEIGHT / 2,
        };
        return (
          <G key={speaker} fill={tones[speakerTones[speaker]].graphic}>
            <Rect {...shape} width={width} fill={colors.surfaceMuted} />
            {segments.map(({ startSec, endSec }, segmentIndex) => (
              <Rect
                key={segmentIndex}
                {...shape}
                x={getX(startSec)}
                width={getX(endSec) - getX(startSec)}
              />
            ))}
          </G>
        );
      })}
    </Svg>
  );
});
