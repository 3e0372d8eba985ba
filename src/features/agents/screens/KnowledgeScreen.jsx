import { StyleSheet } from 'react-native';
import { QueryView, Screen } from '../../../components';
import {
  Button,
  EmptyView,
  InlineAlert,
  SCREEN_MARGIN,
  ScreenScrollView,
  SkeletonList,
  spacing,
  StickyFooter,
  Typography,
} from '../../../design-system';
import { useIsOffline, useRefreshControl } from '../../../hooks';
import { useListKnowledgeFilesQuery, useListUnansweredQuestionsQuery } from '../api';
import { FileList } from '../components/FileList';
import { AGENT_NOT_FOUND_PROPS, AgentGate } from '../components/AgentGate';
import { UnansweredQuestions } from '../components/UnansweredQuestions';
import { MAX_FILE_COUNT, MAX_FILE_SIZE_LABEL } from '../files';
import { useFileUpload } from '../hooks/useFileUpload';

const TITLE = 'Knowledge';

function getFooterNote({ isOffline, isFull }) {
  if (isOffline) {
    return 'Reconnect to upload or remove files.';
  }
  return isFull
    ? `An agent can have ${MAX_FILE_COUNT} files. Remove one to add another.`
    : `PDF, TXT or DOCX, up to ${MAX_FILE_SIZE_LABEL} each`;
}

export function KnowledgeScreen() {
  return <AgentGate title={TITLE}>{(agent) => <Knowledge agent={agent} />}</AgentGate>;
}

function Knowledge({ agent }) {
  const isOffline = useIsOffline();
  const filesQuery = useListKnowledgeFilesQuery({ agentId: agent.id });
  const questionsQuery = useListUnansweredQuestionsQuery({ agentId: agent.id });
  const refreshControl = useRefreshControl(filesQuery, questionsQuery);
  const upload = useFileUpload(agent.id);
  const fileCount = filesQuery.data?.results.length ?? agent.fileCount;
  const isFull = fileCount >= MAX_FILE_COUNT;

  const footer = filesQuery.data && (
    <StickyFooter note={getFooterNote({ isOffline, isFull })}>
      <Button
        label="Upload a file"
        icon="tray-arrow-up"
        onPress={upload.pickFile}
        isLoading={upload.pendingFile?.status === 'uploading'}
        disabled={isOffline || isFull}
      />
    </StickyFooter>
  );

  const renderFiles = (files) =>
    files.length > 0 || upload.pendingFile ? (
      <>
        <Typography color="textSecondary">
          {agent.name} answers product questions from these files.
        </Typography>
        <FileList agent={agent} files={files} upload={upload} />
      </>
    ) : (
      <EmptyView
        icon="book-open-page-variant-outline"
        title="Teach your agent"
        message={`Upload price lists, brochures or common questions. ${agent.name} answers only from your files.`}
        style={styles.emptyView}
      />
    );

  return (
    <Screen
      title={TITLE}
      subtitle={`${agent.name} · ${fileCount} of ${MAX_FILE_COUNT} files`}
      query={filesQuery}
      footer={footer}
    >
      {upload.rejection && (
        <InlineAlert
          tone="red"
          {...upload.rejection}
          onDismiss={upload.dismissRejection}
          style={styles.rejection}
        />
      )}
      <QueryView
        query={filesQuery}
        skeleton={<SkeletonList variant="grouped" rowCount={4} />}
        {...AGENT_NOT_FOUND_PROPS}
      >
        {({ results }) => (
          <ScreenScrollView refreshControl={refreshControl}>
            {renderFiles(results)}
            <UnansweredQuestions agent={agent} query={questionsQuery} />
          </ScreenScrollView>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  rejection: { marginHorizontal: SCREEN_MARGIN, marginTop: spacing[4], marginBottom: spacing[8] },
  emptyView: { flexBasis: 'auto', flexShrink: 0, paddingHorizontal: 0 },
});
