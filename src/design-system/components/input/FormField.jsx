import { StyleSheet, View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { useAnnouncement } from '../../theme/useAnnouncement';
import { radii, spacing } from '../../tokens/geometry';
import { Icon } from '../structure/Icon';
import { Typography } from '../structure/Typography';

/** Lays out a control between its label and its error or hint. */
export function FormField({ label, isOptional = false, error, hint, style, children }) {
  return (
    <View style={[styles.field, style]}>
      {label ? (
        <View style={styles.labelRow}>
          <Typography variant="labelMedium" style={styles.text}>
            {label}
          </Typography>
          {isOptional && (
            <Typography variant="bodySmall" color="textTertiary">
              Optional
            </Typography>
          )}
        </View>
      ) : null}
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <Typography variant="bodySmall" color="textTertiary">
          {hint}
        </Typography>
      ) : null}
    </View>
  );
}

/** Shows and announces `message`; renders nothing without one. */
export function FieldError({ message, style }) {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View accessible role="alert" style={[styles.errorRow, style]}>
      <Icon name="alert-circle-outline" size={16} tone="red" style={styles.errorIcon} />
      <Typography variant="bodySmall" tone="red" style={styles.text}>
        {message}
      </Typography>
    </View>
  );
}

/** Returns the style of the outlined box around a text or select control. */
export function useFieldFrameStyle({ isFocused = false, hasError = false, disabled = false }) {
  const frameStyles = useFrameStyles();
  return [
    frameStyles.frame,
    isFocused && frameStyles.focused,
    hasError && frameStyles.invalid,
    hasError && isFocused && frameStyles.invalidFocused,
    disabled && frameStyles.disabled,
  ];
}

const styles = StyleSheet.create({
  field: { gap: spacing[8] },
  labelRow: { flexDirection: 'row', gap: spacing[8] },
  errorRow: { flexDirection: 'row', gap: 6 },
  errorIcon: { marginTop: 1 },
  text: { flex: 1 },
});

const useFrameStyles = createThemedStyles(({ colors, tones }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 52,
    paddingHorizontal: 14,
    backgroundColor: colors.surface,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outlineStrong,
  },
  // The focus ring is a shadow, because a wider border would shift the text.
  focused: {
    borderColor: tones.violet.graphic,
    boxShadow: `0px 0px 0px 1px ${tones.violet.graphic}, 0px 0px 0px 4px ${tones.violet.container}`,
  },
  invalid: { borderColor: tones.red.graphic },
  invalidFocused: {
    boxShadow: `0px 0px 0px 1px ${tones.red.graphic}, 0px 0px 0px 4px ${tones.red.container}`,
  },
  disabled: { backgroundColor: colors.surfaceMuted, borderColor: colors.outline },
}));
