import { Button, ButtonRow, StickyFooter } from '../../../design-system';
import { useIsOffline } from '../../../hooks';
import { useCallLead, useTogglePause } from '../hooks';
import { ConsentDialog } from './ConsentDialog';

const OFFLINE_NOTE = 'Reconnect to start a call or make changes.';

export function LeadFooter({ lead }) {
  const isOffline = useIsOffline();
  const { callLead, isStarting, consentDialogProps } = useCallLead();
  const [togglePause, isTogglingPause] = useTogglePause();
  // "Call now" asks for missing consent itself.
  const blocker = lead.callBlocker?.code === 'no_consent' ? null : lead.callBlocker;

  return (
    <StickyFooter note={isOffline ? OFFLINE_NOTE : blocker?.message}>
      <ButtonRow>
        <Button
          variant="tonal"
          icon={lead.followUpPaused ? 'play' : 'pause'}
          label={lead.followUpPaused ? 'Resume follow-up' : 'Pause follow-up'}
          disabled={isOffline}
          isLoading={isTogglingPause}
          onPress={() => togglePause(lead)}
        />
        <Button
          icon="phone"
          label="Call now with agent"
          disabled={isOffline || Boolean(blocker)}
          isLoading={isStarting}
          onPress={() => callLead(lead)}
        />
      </ButtonRow>
      <ConsentDialog {...consentDialogProps} />
    </StickyFooter>
  );
}
