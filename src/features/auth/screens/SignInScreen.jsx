import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenContainer, spacing, Typography } from '../../../design-system';
import { CodeForm } from '../components/CodeForm';
import { EmailForm } from '../components/EmailForm';
import { SignInHero } from '../components/SignInHero';

// Keeps the button below the focused field above the keyboard.
const KEYBOARD_CLEARANCE = 96;

export function SignInScreen() {
  const insets = useSafeAreaInsets();
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  const showCodeForm = (address) => {
    setEmail(address);
    setIsCodeSent(true);
  };

  return (
    <ScreenContainer header={<SignInHero />}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        contentContainerStyle={styles.scrollContent}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      >
        <View style={[styles.content, { paddingBottom: insets.bottom + spacing[12] }]}>
          {isCodeSent ? (
            <CodeForm email={email} onChangeEmail={() => setIsCodeSent(false)} />
          ) : (
            <>
              <EmailForm defaultEmail={email} onCodeSent={showCodeForm} />
              <Typography variant="bodySmall" color="textTertiary" align="center">
                New here? Use your work email and we’ll set up your organisation next.
              </Typography>
            </>
          )}
        </View>
      </KeyboardAwareScrollView>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: spacing[24],
    justifyContent: 'space-between',
    paddingHorizontal: spacing[24],
    paddingTop: spacing[24],
  },
});
