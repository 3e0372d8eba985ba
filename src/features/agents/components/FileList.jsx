import { useState } from 'react';
import { ActionSheet, ListCard, MENU_ITEM_INSET, Typography } from '../../../design-system';
import { useIsOffline, useMutationFeedback } from '../../../hooks';
import { useDeleteKnowledgeFileMutation, useRetryKnowledgeFileMutation } from '../api';
import { sortFiles } from '../files';
import { describeFile, FileItem } from './FileItem';

/** The agent's `files`, after the pending file of `upload` (a result of `useFileUpload`). */
export function FileList({ agent, files, upload }) {
  const isOffline = useIsOffline();
  const reportMutation = useMutationFeedback();
  const [retryFile] = useRetryKnowledgeFileMutation();
  const [deleteFile] = useDeleteKnowledgeFileMutation();
  const [selectedFile, setSelectedFile] = useState(null);

  const removeFile = ({ id, fileName }) =>
    reportMutation(deleteFile({ agentId: agent.id, fileId: id }), `${fileName} was removed`);

  const removeAction = {
    label: 'Remove file',
    description: `${agent.name} will stop answering from it`,
    icon: 'trash-can-outline',
    isDestructive: true,
    onPress: () => removeFile(selectedFile),
  };

  return (
    <>
      <ListCard separatorInset={MENU_ITEM_INSET}>
        {upload.pendingFile && (
          <FileItem
            file={upload.pendingFile}
            onRetry={upload.retryUpload}
            onRemove={upload.discardUpload}
            disabled={isOffline}
          />
        )}
        {sortFiles(files).map((file) => (
          <FileItem
            key={file.id}
            file={file}
            onPress={() => setSelectedFile(file)}
            onRetry={() => reportMutation(retryFile({ agentId: agent.id, fileId: file.id }))}
            onRemove={() => removeFile(file)}
            disabled={isOffline}
          />
        ))}
      </ListCard>
      {files.length > 0 && !isOffline && (
        <Typography variant="bodySmall" color="textTertiary" align="center">
          Tap a file to remove it.
        </Typography>
      )}
      {selectedFile && (
        <ActionSheet
          isOpen
          onClose={() => setSelectedFile(null)}
          title={selectedFile.fileName}
          subtitle={describeFile(selectedFile)}
          actions={[removeAction]}
        />
      )}
    </>
  );
}
