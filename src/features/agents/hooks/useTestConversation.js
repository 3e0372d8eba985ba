import { useEffect, useState } from 'react';
import { useSendTestMessageMutation, useStartTestConversationMutation } from '../api';

/**
 * Runs one test conversation, from mount. Each of `turns` is the server's response plus the
 * `customerText` that it answers. `pendingMessage` is `{ text, error? }` until it is answered.
 */
export function useTestConversation({ agentId, direction }) {
  const [startConversation, { data: opening, error: startError }] =
    useStartTestConversationMutation();
  const [sendTestMessage] = useSendTestMessageMutation();
  const [laterTurns, setLaterTurns] = useState([]);
  const [pendingMessage, setPendingMessage] = useState(null);

  useEffect(() => {
    startConversation({ agentId, newTestConversationRequest: { direction } });
  }, [agentId, direction, startConversation]);

  const sendMessage = async (text) => {
    setPendingMessage({ text });
    const { data, error } = await sendTestMessage({
      conversationId: opening.id,
      testMessageRequest: { text },
    });
    if (data) {
      setLaterTurns((turns) => [...turns, { ...data, customerText: text }]);
    }
    setPendingMessage(error ? { text, error } : null);
  };

  return {
    turns: opening && [opening, ...laterTurns],
    startError,
    pendingMessage,
    sendMessage,
    discardMessage: () => setPendingMessage(null),
  };
}
