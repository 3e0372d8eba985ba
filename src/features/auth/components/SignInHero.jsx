import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GradientHeader, Logo, spacing, Typography, useIsLargeText } from '../../../design-system';
import { CallToMeetingGraphic } from './CallToMeetingGraphic';

// Below this window height the graphic would push the form off the screen.
const MIN_HEIGHT_FOR_GRAPHIC = 760;

/** The gradient above the sign-in form. It collapses to the logo while the keyboard is open. */
export function SignInHero() {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isLargeText = useIsLargeText();
  const isTall = height >= MIN_HEIGHT_FOR_GRAPHIC && !isLargeText;

  return (
    <GradientHeader hasRings>
      <View
        style={[
          styles.content,
          isTall && !isKeyboardVisible && styles.tallContent,
          { paddingTop: insets.top + spacing[isTall ? 24 : 12] },
        ]}
      >
        <Logo size={44} hasWordmark />
        {!isKeyboardVisible && (
          <View style={styles.promise}>
            <Typography
              variant={isTall ? 'displayLarge' : 'headlineMedium'}
              color="onPrimary"
              maxFontSizeMultiplier={1.2}
            >
              Every lead,{'\n'}called in minutes.
            </Typography>
            {isTall && (
              <Typography color="onGradientSecondary">
                Your agent calls, qualifies and books.{'\n'}Your team closes.
              </Typography>
            )}
          </View>
        )}
        {!isKeyboardVisible && isTall && <CallToMeetingGraphic />}
      </View>
    </GradientHeader>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing[16], paddingBottom: spacing[20], paddingHorizontal: spacing[24] },
  tallContent: { gap: spacing[32], paddingBottom: spacing[40] + spacing[8] },
  promise: { gap: spacing[8] },
});
