import { useOrganisation } from '../../../app/sessionHooks';
import { stageTones, StatusBadge } from '../../../design-system';

export function StageBadge({ stage, style }) {
  const { stageLabels } = useOrganisation();
  return <StatusBadge label={stageLabels[stage]} tone={stageTones[stage]} style={style} />;
}
