import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN, spacing } from '../../tokens/geometry';
import { LARGE_TEXT_FONT_SCALE } from '../../tokens/typography';
import { TOOLBAR_BUTTON_SIZE, ToolbarButton } from '../actions/ToolbarButton';
import { Typography } from './Typography';

/**
 * The top row of a screen, padded by the top inset.
 *
 * @param {object} props
 * @param {'compact' | 'large'} [props.variant] `large` is for tab roots.
 * @param {import('react').ReactNode} [props.actions] ToolbarButtons at the trailing edge.
 * @param {import('react').ReactNode} [props.center] Replaces the title and subtitle.
 */
export function NavigationHeader({
  title,
  subtitle,
  variant = 'compact',
  onBack,
  backIcon = 'chevron-left',
  backLabel = 'Back',
  actions,
  center,
  isOnGradient = false,
}) {
  const insets = useSafeAreaInsets();
  const isLarge = variant === 'large';
  const align = isLarge ? undefined : 'center';

  return (
    <View style={[styles.header, { paddingTop: Math.max(insets.top + spacing[4], spacing[12]) }]}>
      {(onBack || !isLarge) && (
        <View style={styles.side}>
          {onBack && (
            <ToolbarButton
              icon={backIcon}
              label={backLabel}
              onPress={onBack}
              variant={isOnGradient ? 'gradient' : 'outlined'}
            />
          )}
        </View>
      )}
      <View style={[styles.titles, center && styles.centered]}>
        {center ?? (
          <>
            <Typography
              role="heading"
              variant={isLarge ? 'headlineLarge' : 'titleMedium'}
              color={isOnGradient ? 'onPrimary' : 'textPrimary'}
              align={align}
              numberOfLines={1}
              maxFontSizeMultiplier={LARGE_TEXT_FONT_SCALE}
            >
              {title}
            </Typography>
            {subtitle ? (
              <Typography
                variant={isLarge ? 'bodySmall' : 'caption'}
                color={isOnGradient ? 'onGradientSecondary' : 'textSecondary'}
                align={align}
                numberOfLines={1}
                maxFontSizeMultiplier={LARGE_TEXT_FONT_SCALE}
              >
                {subtitle}
              </Typography>
            ) : null}
          </>
        )}
      </View>
      <View style={styles.side}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing[8],
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: spacing[8],
  },
  side: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing[8],
    minWidth: TOOLBAR_BUTTON_SIZE,
    minHeight: TOOLBAR_BUTTON_SIZE,
  },
  titles: { flex: 1 },
  centered: { flexDirection: 'row', justifyContent: 'center' },
});
