import { Typography } from '../../../design-system';
import { useNow } from '../../../hooks';
import { formatDuration } from '../../../utils/format';

/** The time since `answeredAt`, for use on the gradient. Only this text re-renders each second. */
export function CallTimer({ answeredAt, variant = 'metricMedium' }) {
  const now = useNow(1000);
  return (
    <Typography variant={variant} color="onPrimary" isTabular>
      {formatDuration((now - Date.parse(answeredAt)) / 1000)}
    </Typography>
  );
}
