import { useState } from 'react';
import { getErrorMessage } from '../../../api';
import { useServices } from '../../../app/services';
import { useRole, useTimeZone } from '../../../app/sessionHooks';
import { ConfirmationDialog, ToolbarButton, useSnackbar } from '../../../design-system';
import { useIsOffline } from '../../../hooks';
import { ROLES } from '../../../navigation/routes';
import { getDayKey } from '../../../utils/dates';
import { useDownloadLeadsMutation } from '../api';

// Excel needs it to read UTF-8, and decoding the response removes it on some platforms.
const BYTE_ORDER_MARK = '\uFEFF';

/** Saves the leads that match `filters`, the query of GET /leads. Hidden from representatives. */
export function ExportLeadsButton({ filters }) {
  const { fileExporter } = useServices();
  const role = useRole();
  const timeZone = useTimeZone();
  const isOffline = useIsOffline();
  const showSnackbar = useSnackbar();
  const [downloadLeads, download] = useDownloadLeadsMutation();
  const [isOpen, setIsOpen] = useState(false);
  const isFiltered = Object.values(filters).some(Boolean);

  const closeDialog = () => {
    setIsOpen(false);
    download.reset();
  };

  const exportLeads = async () => {
    const { data: text } = await downloadLeads(filters);
    if (!text) {
      return;
    }
    try {
      const isSaved = await fileExporter.saveFile({
        name: `leads-${getDayKey(Date.now(), timeZone)}.csv`,
        type: 'text/csv',
        text: text.startsWith(BYTE_ORDER_MARK) ? text : BYTE_ORDER_MARK + text,
      });
      if (isSaved) {
        showSnackbar('Leads exported', { type: 'success' });
      }
    } catch {
      showSnackbar('The file couldn’t be saved. Try another folder.', { type: 'error' });
    }
    closeDialog();
  };

  if (role === ROLES.REP) {
    return null;
  }
  return (
    <>
      <ToolbarButton
        icon="export-variant"
        label="Export leads"
        disabled={isOffline}
        onPress={() => setIsOpen(true)}
      />
      <ConfirmationDialog
        isOpen={isOpen}
        title={isFiltered ? 'Export the filtered leads?' : 'Export all leads?'}
        message="You get a CSV file for Excel or another CRM, with each lead’s details, answers and consent."
        confirmLabel="Export"
        isLoading={download.isLoading}
        error={download.error && getErrorMessage(download.error)}
        onConfirm={exportLeads}
        onClose={closeDialog}
      />
    </>
  );
}
