import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../theme/ThemeProvider';
import { PANEL_PADDING, radii, spacing } from '../../tokens/geometry';
import { Icon } from '../structure/Icon';
import { PressableScale } from '../structure/PressableScale';
import { Typography } from '../structure/Typography';

/**
 * A tinted panel that states one fact. `children` follow the text, for an action.
 * `isCompact` is the half-width form, with the title in the tone's colour.
 */
export function InfoPanel({
  tone = 'violet',
  icon,
  title,
  subtitle,
  onPress,
  isCompact = false,
  style,
  children,
}) {
  const { tones } = useTheme();
  const Container = onPress ? PressableScale : View;

  return (
    <Container
      onPress={onPress}
      style={[
        styles.panel,
        isCompact && styles.compact,
        { backgroundColor: tones[tone].container },
        style,
      ]}
    >
      <View accessible={!onPress} style={[styles.row, isCompact && styles.compactRow]}>
        <Icon name={icon} size={22} tone={tone} />
        <View style={styles.text}>
          <Typography
            variant={isCompact ? 'labelMedium' : 'titleSmall'}
            tone={isCompact ? tone : undefined}
          >
            {title}
          </Typography>
          {subtitle ? (
            <Typography variant={isCompact ? 'caption' : 'bodySmall'} color="textSecondary">
              {subtitle}
            </Typography>
          ) : null}
        </View>
        {onPress && <Icon name="chevron-right" tone={tone} />}
      </View>
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  panel: {
    justifyContent: 'center',
    gap: 10,
    paddingHorizontal: PANEL_PADDING,
    paddingVertical: 11,
    borderRadius: radii.panel,
  },
  compact: {
    minHeight: 50,
    paddingHorizontal: spacing[12],
    paddingVertical: spacing[8],
    borderRadius: radii.control,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing[12] },
  compactRow: { gap: spacing[8] },
  text: { flex: 1 },
});
