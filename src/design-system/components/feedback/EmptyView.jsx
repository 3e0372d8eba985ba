import { ScrollView, useWindowDimensions, View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { PANEL_GAP, radii, SCREEN_MARGIN, spacing } from '../../tokens/geometry';
import { Button } from '../actions/Button';
import { GradientFill } from '../structure/GradientFill';
import { Icon } from '../structure/Icon';
import { Typography } from '../structure/Typography';

/** Below this window height, the outer ring is dropped to keep the action on screen. */
const SHORT_WINDOW_HEIGHT = 640;

/**
 * A ringed icon, headline, sentence and action, centred in the available space and scrolling
 * when they exceed it.
 * `children` go between the sentence and the action. It includes the screen margins.
 */
export function EmptyView({
  icon,
  tone = 'violet',
  title,
  message,
  actionLabel,
  actionIcon,
  actionVariant = 'filled',
  onAction,
  actionDisabled,
  isActionLoading,
  style,
  children,
}) {
  const styles = useStyles();
  return (
    <ScrollView
      // Content that fits must leave drags to an enclosing scroll view.
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.container, style]}
    >
      <RingedIcon icon={icon} tone={tone} />
      <View style={styles.text}>
        <Typography role="heading" variant="headlineMedium" align="center">
          {title}
        </Typography>
        {message ? (
          <Typography color="textSecondary" align="center">
            {message}
          </Typography>
        ) : null}
      </View>
      {children}
      {onAction && (
        <Button
          variant={actionVariant}
          label={actionLabel}
          icon={actionIcon}
          onPress={onAction}
          disabled={actionDisabled}
          isLoading={isActionLoading}
          style={!children && styles.standaloneAction}
        />
      )}
    </ScrollView>
  );
}

function RingedIcon({ icon, tone }) {
  const styles = useStyles();
  const { tones } = useTheme();
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const isBranded = tone === 'violet';

  return (
    <View style={[styles.circle, !isShortWindow && styles.outerRing]}>
      <View style={[styles.circle, styles.innerRing, { backgroundColor: tones[tone].container }]}>
        <View style={[styles.circle, styles.core]}>
          {isBranded && <GradientFill />}
          <Icon
            name={icon}
            size={32}
            color="onPrimary"
            tone={isBranded ? undefined : tone}
            style={styles.icon}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: PANEL_GAP,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing[16],
    paddingBottom: spacing[40],
  },
  text: {
    gap: spacing[8],
    paddingHorizontal: spacing[16],
    paddingTop: spacing[8],
    paddingBottom: spacing[12],
  },
  standaloneAction: {
    alignSelf: 'center',
    minWidth: 200,
    maxWidth: '100%',
    paddingHorizontal: spacing[24],
  },
  circle: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  outerRing: { width: 132, height: 132, borderWidth: 1, borderColor: colors.outline },
  innerRing: { width: 104, height: 104 },
  core: { width: 68, height: 68, overflow: 'hidden', backgroundColor: colors.surface },
  icon: { position: 'relative' },
}));
