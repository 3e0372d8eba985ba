import { StyleSheet, View } from 'react-native';

import { Typography } from './Typography';

/** The title and subtitle of a row. It takes the row's remaining width. */
export function RowText({ title, subtitle, tone, disabled = false }) {
  return (
    <View style={styles.column}>
      <Typography
        variant="titleSmall"
        color={disabled ? 'textTertiary' : 'textPrimary'}
        tone={disabled ? undefined : tone}
      >
        {title}
      </Typography>
      {subtitle ? (
        <Typography variant="bodySmall" color="textSecondary">
          {subtitle}
        </Typography>
      ) : null}
    </View>
  );
}

/** Joins the non-empty `parts` into one accessibility label. */
export function joinLabelParts(...parts) {
  return parts.filter(Boolean).join(', ');
}

const styles = StyleSheet.create({
  column: { flex: 1 },
});
