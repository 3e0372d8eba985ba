import { Children, Fragment } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { PANEL_PADDING, radii } from '../../tokens/geometry';
import { GradientFill } from './GradientFill';
import { PressableScale } from './PressableScale';
import { Separator } from './Separator';

/** An outlined panel; with `onPress`, a button. */
export function Card({ onPress, accessibilityLabel, isPadded = true, style, ...viewProps }) {
  const styles = useStyles();
  const cardStyle = [styles.card, isPadded && styles.padded, style];

  if (onPress) {
    return (
      <PressableScale
        aria-label={accessibilityLabel}
        onPress={onPress}
        style={cardStyle}
        {...viewProps}
      />
    );
  }
  return (
    <View
      accessible={Boolean(accessibilityLabel)}
      aria-label={accessibilityLabel}
      style={cardStyle}
      {...viewProps}
    />
  );
}

/** A Card of rows, with a Separator between each two children. */
export function ListCard({ separatorInset = PANEL_PADDING, children, ...cardProps }) {
  return (
    <Card isPadded={false} {...cardProps}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Separator inset={separatorInset} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

export function GradientCard({ style, children, ...cardProps }) {
  const styles = useStyles();
  return (
    <Card style={[styles.gradient, style]} {...cardProps}>
      <GradientFill />
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, elevation }) => ({
  card: {
    overflow: 'hidden',
    backgroundColor: colors.surface,
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: colors.outline,
    ...elevation.level1,
  },
  padded: { padding: PANEL_PADDING },
  gradient: { backgroundColor: colors.gradientStart, borderWidth: 0 },
}));
