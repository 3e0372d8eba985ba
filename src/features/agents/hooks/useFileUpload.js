import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { getErrorMessage } from '../../../api';
import { useServices } from '../../../app/services';
import { useHaptics, useSnackbar } from '../../../design-system';
import { PICKER_REJECTION } from '../../../utils/files';
import { useUploadKnowledgeDocumentMutation } from '../api';
import { FILE_EXTENSIONS, findRejection } from '../files';

/**
 * Picks, checks and uploads one knowledge file at a time. `pendingFile` has the shape of a stored
 * file, with the status `uploading` or `failed`; `rejection` says why a file was not sent.
 */
export function useFileUpload(agentId) {
  const { documentPicker } = useServices();
  const haptics = useHaptics();
  const showSnackbar = useSnackbar();
  const [uploadDocument] = useUploadKnowledgeDocumentMutation();
  const [upload, setUpload] = useState(null);
  const [progress, setProgress] = useState(0);
  const [rejection, setRejection] = useState(null);

  const sendRequest = async (request) => {
    setProgress(0);
    setUpload({ request });
    const { error } = await uploadDocument({ ...request, agentId, onProgress: setProgress });
    setUpload(error ? { request, error } : null);
    if (error) {
      // The user may have left the screen during the upload.
      showSnackbar(`${request.document.name} wasn’t uploaded`, { type: 'error' });
    }
  };

  const rejectFile = (reason) => {
    haptics.triggerNotification('error');
    setRejection(reason);
  };

  const uploadIfValid = (document) => {
    const reason = findRejection(document);
    if (reason) {
      rejectFile(reason);
    } else {
      // A retry repeats the key, so an upload whose response was lost is stored once.
      sendRequest({ document, idempotencyKey: nanoid() });
    }
  };

  const pickFile = () => {
    setRejection(null);
    documentPicker.pickDocument({ extensions: FILE_EXTENSIONS }).then(
      (document) => document && uploadIfValid(document),
      () => rejectFile(PICKER_REJECTION),
    );
  };

  const pendingFile = upload && {
    fileName: upload.request.document.name,
    sizeBytes: upload.request.document.size,
    status: upload.error ? 'failed' : 'uploading',
    error: upload.error && getErrorMessage(upload.error),
    progress,
  };

  return {
    pendingFile,
    rejection,
    pickFile,
    retryUpload: () => sendRequest(upload.request),
    discardUpload: () => setUpload(null),
    dismissRejection: () => setRejection(null),
  };
}
