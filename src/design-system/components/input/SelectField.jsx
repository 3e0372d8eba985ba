import { StyleSheet, View } from 'react-native';

import { spacing } from '../../tokens/geometry';
import { Card } from '../structure/Card';
import { Icon } from '../structure/Icon';
import { PressableScale } from '../structure/PressableScale';
import { joinLabelParts } from '../structure/RowText';
import { Typography } from '../structure/Typography';
import { FormField, useFieldFrameStyle } from './FormField';

const PLACEHOLDER = 'Choose';

/** A form field that shows `valueLabel` and opens a picker through `onPress`. */
export function SelectField({ label, valueLabel, onPress, error, hint, icon }) {
  const frameStyle = useFieldFrameStyle({ hasError: Boolean(error) });
  return (
    <FormField label={label} error={error} hint={hint}>
      <PressableScale
        aria-label={joinLabelParts(label, valueLabel || PLACEHOLDER)}
        onPress={onPress}
        style={frameStyle}
      >
        {icon && <Icon name={icon} color="textTertiary" />}
        <Typography
          color={valueLabel ? 'textPrimary' : 'textTertiary'}
          numberOfLines={1}
          style={styles.value}
        >
          {valueLabel || PLACEHOLDER}
        </Typography>
        <Icon name="chevron-down" color="textTertiary" />
      </PressableScale>
    </FormField>
  );
}

/** The compact form of SelectField, for detail screens. `children` replaces the visible `valueLabel`. */
export function SelectCard({ label, valueLabel, onPress, disabled = false, style, children }) {
  return (
    <Card
      accessibilityLabel={joinLabelParts(label, valueLabel)}
      onPress={onPress}
      disabled={disabled}
      isPadded={false}
      style={[styles.card, style]}
    >
      <View style={styles.cardText}>
        <Typography variant="caption" color="textSecondary">
          {label}
        </Typography>
        <View style={styles.cardValue}>
          {children ?? (
            <Typography variant="titleSmall" numberOfLines={1}>
              {valueLabel}
            </Typography>
          )}
        </View>
      </View>
      {onPress && !disabled && <Icon name="chevron-down" color="textTertiary" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1 },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 58,
    paddingStart: 14,
    paddingEnd: spacing[8],
    paddingVertical: spacing[8],
  },
  cardText: { flex: 1, gap: 2 },
  cardValue: { flexDirection: 'row' },
});
