import { View } from 'react-native';
import { createThemedStyles, Icon, radii } from '../../../design-system';

const BAR_HEIGHTS = [
  12, 28, 10, 16, 30, 58, 38, 50, 32, 44, 48, 56, 58, 74, 56, 44, 54, 54, 46, 64, 46, 22, 18, 14,
  20,
];

/** A waveform that runs into a line and ends at a calendar: a call becomes a meeting. */
export function CallToMeetingGraphic() {
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.row}>
      {BAR_HEIGHTS.map((height, index) => (
        <View key={index} style={[styles.bar, { height }]} />
      ))}
      <View style={styles.line} />
      <View style={styles.halo}>
        <View style={styles.disc}>
          <Icon name="calendar-check" size={26} color="gradientStart" />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { alignItems: 'center', flexDirection: 'row' },
  bar: { backgroundColor: colors.onPrimary, borderRadius: 2, marginRight: 4, width: 4 },
  line: { backgroundColor: colors.onPrimary, borderRadius: 2, flex: 1, height: 4 },
  halo: {
    backgroundColor: colors.onGradientContainer,
    borderRadius: radii.full,
    marginRight: -8,
    padding: 8,
  },
  disc: {
    alignItems: 'center',
    backgroundColor: colors.onPrimary,
    borderRadius: radii.full,
    height: 52,
    justifyContent: 'center',
    width: 52,
  },
}));
