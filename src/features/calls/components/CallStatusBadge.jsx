import { callStatusTones, StatusBadge } from '../../../design-system';
import { CALL_STATUS_LABELS } from './callLabels';

export function CallStatusBadge({ call: { status, isLive } }) {
  return (
    <StatusBadge
      label={CALL_STATUS_LABELS[status]}
      tone={callStatusTones[status]}
      isPulsing={isLive}
    />
  );
}
