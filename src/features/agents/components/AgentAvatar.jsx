import { View } from 'react-native';
import {
  createThemedStyles,
  DecorativeWaveform,
  GradientFill,
  radii,
} from '../../../design-system';

const AMPLITUDES = [0.25, 0.6, 1, 0.5, 0.8, 0.55, 0.25];

const WAVEFORM_COLORS = { active: 'onPrimary', inactive: 'textTertiary', onGradient: 'primary' };

/** @param {{ variant: 'active' | 'inactive' | 'onGradient' }} props */
export function AgentAvatar({ variant, size = 48, isSpeaking = false }) {
  const styles = useStyles();
  return (
    <View style={[styles.circle, styles[variant], { width: size, height: size }]}>
      {variant === 'active' && <GradientFill />}
      <DecorativeWaveform
        amplitudes={AMPLITUDES}
        barCount={AMPLITUDES.length}
        barWidth={2.5}
        barGap={1.5}
        height={size * 0.46}
        color={WAVEFORM_COLORS[variant]}
        isAnimated={isSpeaking}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.full,
  },
  inactive: { backgroundColor: colors.surfaceMuted },
  onGradient: { backgroundColor: colors.onPrimary },
}));
