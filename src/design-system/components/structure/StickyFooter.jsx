import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { SCREEN_MARGIN, spacing } from '../../tokens/geometry';
import { Typography } from './Typography';

/** A screen's main actions, above the home indicator or the keyboard. `note` explains them. */
export function StickyFooter({ note, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = Math.max(insets.bottom, spacing[12]);

  return (
    <KeyboardStickyView
      offset={{ opened: paddingBottom - spacing[12] }}
      style={[styles.footer, { paddingBottom }]}
    >
      {note ? (
        <Typography variant="bodySmall" color="textSecondary" align="center">
          {note}
        </Typography>
      ) : null}
      {children}
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: {
    gap: spacing[8],
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing[12],
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
  },
}));
