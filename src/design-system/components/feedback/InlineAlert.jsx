import { Pressable, StyleSheet, View } from 'react-native';

import { useTheme } from '../../theme/ThemeProvider';
import { useAnnouncement } from '../../theme/useAnnouncement';
import { getHitSlop, PANEL_PADDING, radii, spacing } from '../../tokens/geometry';
import { fontFamilies } from '../../tokens/typography';
import { TextLink } from '../actions/TextLink';
import { Icon } from '../structure/Icon';
import { PressableScale } from '../structure/PressableScale';
import { joinLabelParts } from '../structure/RowText';
import { Typography } from '../structure/Typography';

const DEFAULT_ICONS = {
  amber: 'alert-outline',
  red: 'alert-circle-outline',
  green: 'check-circle-outline',
};
const ICON_SIZE = 18;

/** A tinted message within a screen. A red alert is also announced to screen readers. */
export function InlineAlert({
  tone = 'amber',
  icon = DEFAULT_ICONS[tone] ?? 'information-outline',
  title,
  message,
  actionLabel,
  onAction,
  onDismiss,
  onPress,
  style,
}) {
  const { tones } = useTheme();
  const Container = onPress ? PressableScale : View;
  useAnnouncement(tone === 'red' ? joinLabelParts(title, message) : undefined);

  return (
    <Container
      onPress={onPress}
      style={[styles.alert, { backgroundColor: tones[tone].container }, style]}
    >
      <Icon name={icon} size={ICON_SIZE} tone={tone} />
      <View style={styles.body}>
        <View accessible={!onPress} role={onPress ? undefined : 'alert'}>
          {title ? (
            <Typography variant="bodySmall" tone={tone} style={styles.title}>
              {title}
            </Typography>
          ) : null}
          {message ? (
            <Typography variant="bodySmall" tone={tone}>
              {message}
            </Typography>
          ) : null}
        </View>
        {onAction && (
          <TextLink
            label={actionLabel}
            tone={tone}
            onPress={onAction}
            style={[styles.action, { borderBottomColor: tones[tone].text }]}
          />
        )}
      </View>
      {onPress && <Icon name="chevron-right" size={ICON_SIZE} tone={tone} style={styles.chevron} />}
      {onDismiss && (
        <Pressable
          role="button"
          aria-label="Dismiss"
          onPress={onDismiss}
          hitSlop={getHitSlop(ICON_SIZE)}
        >
          <Icon name="close" size={ICON_SIZE} tone={tone} />
        </Pressable>
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  alert: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing[8],
    paddingHorizontal: PANEL_PADDING,
    paddingVertical: spacing[12],
    borderRadius: radii.control,
  },
  body: { flex: 1, gap: 6 },
  title: { fontFamily: fontFamilies.bold },
  action: { alignSelf: 'flex-start', borderBottomWidth: 1 },
  chevron: { alignSelf: 'center' },
});
