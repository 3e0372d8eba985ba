import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../../api';
import { Button, FieldError, MessageBubble, spacing } from '../../../design-system';
import { useIsOffline } from '../../../hooks';
import { CUSTOMER_NAME } from './TestTurn';

// The conversation has expired (404) or ended (409).
const FINAL_STATUSES = [404, 409];

/** A message that has no reply yet: typing dots follow it, or its failure and the remedies. */
export function PendingMessage({ message, agentName, onRetry, onDiscard, onRestart }) {
  const isOffline = useIsOffline();
  const { text, error } = message;
  const isFinal = FINAL_STATUSES.includes(error?.status);

  return (
    <>
      <MessageBubble speaker="customer" name={CUSTOMER_NAME} text={text} />
      {error ? (
        <View style={styles.failure}>
          <FieldError
            message={isFinal ? 'This test has ended.' : `Not sent. ${getErrorMessage(error)}`}
          />
          <View style={styles.actions}>
            <Button variant="text" size="small" tone="grey" label="Delete" onPress={onDiscard} />
            <Button
              variant="tonal"
              size="small"
              icon="refresh"
              label={isFinal ? 'Start again' : 'Retry'}
              onPress={isFinal ? onRestart : onRetry}
              disabled={isOffline}
            />
          </View>
        </View>
      ) : (
        <MessageBubble name={agentName} isTyping />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  failure: { alignSelf: 'flex-end', gap: spacing[8], width: '82%' },
  actions: { flexDirection: 'row', justifyContent: 'flex-end', gap: spacing[8] },
});
