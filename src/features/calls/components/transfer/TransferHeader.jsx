import { View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import {
  createThemedStyles,
  getInitials,
  GradientHeader,
  Icon,
  LARGE_TEXT_FONT_SCALE,
  NavigationHeader,
  radii,
  SCREEN_MARGIN,
  spacing,
  Typography,
  useAnnouncement,
  useLoopProgress,
} from '../../../../design-system';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';

const AVATAR_SIZE = 80;
const RINGS = [
  { size: 112, opacity: 0.9 },
  { size: 152, opacity: 0.5 },
  { size: 200, opacity: 0.3 },
];

/** `state` is the result of `getTransferState`. A short window omits the initials. */
export function TransferHeader({ name, details, state, onClose }) {
  const styles = useStyles();
  const isShort = useIsShortWindow();
  useAnnouncement(state.message);

  return (
    <GradientHeader>
      <NavigationHeader
        isOnGradient
        title="Incoming transfer"
        backIcon="close"
        backLabel="Close"
        onBack={onClose}
      />
      <View style={[styles.body, isShort && styles.shortBody]}>
        {!isShort && <PulsingInitials name={name} isPulsing={state.isActive} />}
        <Typography
          role="heading"
          variant={isShort ? 'headlineMedium' : 'headlineLarge'}
          color="onPrimary"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={LARGE_TEXT_FONT_SCALE}
        >
          {name || 'A caller'}
        </Typography>
        {details ? (
          <Typography variant="bodySmall" color="onGradientSecondary" align="center">
            {details}
          </Typography>
        ) : null}
        <View style={[styles.status, isShort && styles.shortStatus]}>
          <Icon
            name={state.icon}
            color={state.isActive ? 'onGradientPositive' : 'onGradientSecondary'}
          />
          <Typography variant="labelMedium" color="onPrimary" style={styles.statusText}>
            {state.message}
          </Typography>
        </View>
      </View>
    </GradientHeader>
  );
}

function PulsingInitials({ name, isPulsing }) {
  const styles = useStyles();
  const initials = getInitials(name);
  const progress = useLoopProgress(isPulsing);
  const pulseStyle = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(progress.get(), [0, 0.5, 1], [1, 1.1, 1]) }],
  }));

  return (
    <View aria-hidden style={styles.avatarFrame}>
      {RINGS.map(({ size, opacity }) => (
        <Animated.View
          key={size}
          style={[styles.ring, { width: size, height: size, opacity }, pulseStyle]}
        />
      ))}
      <View style={styles.avatar}>
        {initials ? (
          <Typography variant="metricLarge" allowFontScaling={false} style={styles.initials}>
            {initials}
          </Typography>
        ) : (
          <Icon name="account-outline" size={36} style={styles.initials} />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  body: {
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: spacing[20],
  },
  shortBody: { marginTop: -spacing[8], paddingBottom: 14 },
  avatarFrame: {
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: spacing[12],
    marginBottom: spacing[16],
    pointerEvents: 'none',
  },
  ring: {
    position: 'absolute',
    borderRadius: radii.full,
    backgroundColor: colors.onGradientContainer,
  },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.onPrimary,
  },
  initials: { color: colors.gradientStart },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing[8],
    maxWidth: '100%',
    marginTop: spacing[12],
    paddingHorizontal: spacing[16],
    paddingVertical: spacing[8],
    borderRadius: radii.floating,
    backgroundColor: colors.onGradientInset,
  },
  shortStatus: { marginTop: 6 },
  statusText: { flexShrink: 1 },
}));
