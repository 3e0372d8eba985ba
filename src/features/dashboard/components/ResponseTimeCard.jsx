import { ListCard, MenuItem, Typography } from '../../../design-system';
import { formatDelay } from '../presentation';

/** The median time from a web form to the agent's first call. */
export function ResponseTimeCard({ delaySec, previousDelaySec }) {
  const subtitle =
    previousDelaySec === null
      ? 'Median, from the web form'
      : `Median · was ${formatDelay(previousDelaySec)}`;

  return (
    <ListCard>
      <MenuItem
        icon="timer-outline"
        tone="teal"
        title="Time to first call"
        subtitle={subtitle}
        trailing={<Typography variant="metricMedium">{formatDelay(delaySec)}</Typography>}
      />
    </ListCard>
  );
}
