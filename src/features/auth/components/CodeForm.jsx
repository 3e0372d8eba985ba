import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { getErrorMessage } from '../../../api';
import { signIn } from '../../../app/sessionActions';
import { Button, CodeInput, spacing, Typography, useHaptics } from '../../../design-system';
import { useVerifySignInCodeMutation } from '../api';
import { ResendCodeButton } from './ResendCodeButton';

const CODE_LENGTH = 6;

function useAndroidBackButton(onPress) {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') {
        return undefined;
      }
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onPress();
        return true;
      });
      return () => subscription.remove();
    }, [onPress]),
  );
}

export function CodeForm({ email, onChangeEmail }) {
  const dispatch = useDispatch();
  const haptics = useHaptics();
  const [verifySignInCode] = useVerifySignInCodeMutation();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState();
  const [isSubmitting, setIsSubmitting] = useState(false);
  useAndroidBackButton(onChangeEmail);

  const changeCode = (value) => {
    setCode(value);
    setErrorMessage(undefined);
  };

  const submitCode = async (completeCode) => {
    if (isSubmitting) {
      return;
    }
    setErrorMessage(undefined);
    setIsSubmitting(true);
    try {
      const verificationRequest = { email, code: completeCode };
      const { token } = await verifySignInCode({ verificationRequest }).unwrap();
      await dispatch(signIn(token));
    } catch (error) {
      haptics.triggerNotification('error');
      setErrorMessage(getErrorMessage(error));
      setIsSubmitting(false);
      // A refused code is cleared; after a connection failure the same code can be sent again.
      if (error.status === 400 || error.status === 401) {
        setCode('');
      }
    }
  };

  return (
    <View style={styles.form}>
      <View style={styles.heading}>
        <Typography variant="headlineMedium" role="heading">
          Check your email
        </Typography>
        <View style={styles.addressRow}>
          <View style={styles.address}>
            <Typography color="textSecondary">We sent a code to</Typography>
            <Typography variant="titleSmall" numberOfLines={1} ellipsizeMode="middle">
              {email}
            </Typography>
          </View>
          <Button
            variant="text"
            size="small"
            label="Change"
            accessibilityLabel="Change email"
            onPress={onChangeEmail}
          />
        </View>
      </View>
      <CodeInput
        autoFocus
        length={CODE_LENGTH}
        value={code}
        onChangeText={changeCode}
        onComplete={submitCode}
        error={errorMessage}
      />
      <Button
        label="Sign in"
        onPress={() => submitCode(code)}
        isLoading={isSubmitting}
        disabled={code.length < CODE_LENGTH}
      />
      <ResendCodeButton email={email} onResent={() => changeCode('')} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing[16] },
  heading: { gap: spacing[4] },
  addressRow: { alignItems: 'center', flexDirection: 'row', gap: spacing[8] },
  address: { flex: 1 },
});
