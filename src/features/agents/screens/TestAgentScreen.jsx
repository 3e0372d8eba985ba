import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { QueryView, Screen } from '../../../components';
import {
  Button,
  Card,
  MessageBubble,
  QualificationProgress,
  SCREEN_MARGIN,
  SegmentedControl,
  spacing,
  StickyFooter,
  ToolbarButton,
  useAnnouncement,
} from '../../../design-system';
import { useIsOffline } from '../../../hooks';
import { Composer } from '../components/Composer';
import { ConversationSkeleton } from '../components/ConversationSkeleton';
import { MessageScrollView } from '../components/MessageScrollView';
import { PendingMessage } from '../components/PendingMessage';
import { AGENT_NOT_FOUND_PROPS, AgentGate } from '../components/AgentGate';
import { TestTurn } from '../components/TestTurn';
import { useTestConversation } from '../hooks/useTestConversation';
import { getTestLabel } from '../presentation';

const DIRECTION_OPTIONS = [
  { value: 'outbound', label: 'Calling a lead' },
  { value: 'inbound', label: 'Answering a call' },
];

function getQualificationTitle({ isQualified, missedCount }) {
  if (isQualified) {
    return 'Qualified';
  }
  return missedCount > 0 ? 'Not qualified' : 'Qualifying';
}

export function TestAgentScreen() {
  const [run, setRun] = useState({ index: 0, direction: 'outbound' });

  // A new key discards the conversation, including any reply still in flight.
  return (
    <AgentGate title="Test your agent" skeleton={<ConversationSkeleton />}>
      {(agent) => (
        <TestConversation
          key={run.index}
          agent={agent}
          direction={run.direction}
          onStart={(direction) => setRun({ index: run.index + 1, direction })}
        />
      )}
    </AgentGate>
  );
}

function TestConversation({ agent, direction, onStart }) {
  const isOffline = useIsOffline();
  const { turns, startError, pendingMessage, sendMessage, discardMessage } = useTestConversation({
    agentId: agent.id,
    direction,
  });
  const latestTurn = turns?.at(-1);
  const restartTest = () => onStart(direction);
  useAnnouncement(latestTurn?.reply);

  const footer = latestTurn && (
    <StickyFooter note={isOffline ? 'Reconnect to continue the test.' : undefined}>
      {latestTurn.ended ? (
        <Button label="Start again" icon="restart" onPress={restartTest} disabled={isOffline} />
      ) : (
        <Composer
          suggestions={latestTurn.suggestedReplies}
          onSend={sendMessage}
          disabled={isOffline || pendingMessage !== null}
        />
      )}
    </StickyFooter>
  );

  const renderConversation = () => (
    <>
      <Card style={styles.qualification}>
        <QualificationProgress
          title={getQualificationTitle(latestTurn.qualification)}
          score={latestTurn.qualification.score}
          answeredCount={latestTurn.qualification.answeredCount}
          totalCount={latestTurn.qualification.questionCount}
        />
      </Card>
      <MessageScrollView>
        {turns.length === 1 && !pendingMessage && (
          <SegmentedControl
            accessibilityLabel="Kind of call"
            options={DIRECTION_OPTIONS}
            value={direction}
            onChange={onStart}
            disabled={isOffline}
          />
        )}
        {turns.map((turn, index) => (
          <TestTurn key={index} turn={turn} agentName={agent.name} />
        ))}
        {pendingMessage && (
          <PendingMessage
            message={pendingMessage}
            agentName={agent.name}
            onRetry={() => sendMessage(pendingMessage.text)}
            onDiscard={discardMessage}
            onRestart={restartTest}
          />
        )}
      </MessageScrollView>
    </>
  );

  return (
    <Screen
      title={getTestLabel(agent)}
      subtitle="Nothing here is saved or dialled"
      actions={
        <ToolbarButton icon="restart" label="Restart" onPress={restartTest} disabled={isOffline} />
      }
      footer={footer}
    >
      <QueryView
        query={{ currentData: turns, error: startError, refetch: restartTest }}
        skeleton={<MessageBubble name={agent.name} isTyping style={styles.opening} />}
        {...AGENT_NOT_FOUND_PROPS}
      >
        {renderConversation}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  qualification: {
    marginHorizontal: SCREEN_MARGIN,
    marginTop: spacing[4],
    paddingVertical: spacing[8],
  },
  opening: { marginTop: spacing[12] },
});
