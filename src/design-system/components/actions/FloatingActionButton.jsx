import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, SCREEN_MARGIN, spacing } from '../../tokens/geometry';
import { Button } from './Button';

/** Floats over the bottom corner of its parent. Pad the list under it by FLOATING_BUTTON_CLEARANCE. */
export function FloatingActionButton({ style, ...buttonProps }) {
  const styles = useStyles();
  return <Button icon="plus" style={[styles.button, style]} {...buttonProps} />;
}

const useStyles = createThemedStyles(({ elevation }) => ({
  button: {
    position: 'absolute',
    end: SCREEN_MARGIN,
    bottom: SCREEN_MARGIN,
    minHeight: 56,
    paddingStart: spacing[16],
    paddingEnd: spacing[20],
    borderRadius: radii.floating,
    ...elevation.level2,
  },
}));
