import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOrganisation, useRole } from '../../../app/sessionHooks';
import {
  IconTile,
  OptionPicker,
  SelectCard,
  spacing,
  stageTones,
  useIsLargeText,
} from '../../../design-system';
import { useIsOffline } from '../../../hooks';
import { ROLES } from '../../../navigation/routes';
import { STAGE_ICONS } from '../../../utils/stages';
import { MemberPicker } from '../../team/components/MemberPicker';
import { useChangeLead } from '../hooks';
import { UNASSIGNED_LABEL } from '../presentation';
import { StageBadge } from './StageBadge';

const STAGE_DESCRIPTIONS = {
  new: 'Your agent follows up',
  contacted: 'Spoken to, not yet qualified',
  qualified: 'Ready for your team',
  meeting_booked: 'A meeting is arranged',
  won: 'The deal is closed',
  lost: 'No more follow-up calls',
};

/** The lead's stage and owner, each opening its picker. Representatives cannot reassign. */
export function LeadPickers({ lead }) {
  const { stageLabels } = useOrganisation();
  const canReassign = useRole() !== ROLES.REP;
  const isOffline = useIsOffline();
  const isLargeText = useIsLargeText();
  const [changeLead] = useChangeLead();
  const [openPicker, setOpenPicker] = useState(null);
  const closePicker = () => setOpenPicker(null);

  const stageOptions = Object.entries(stageLabels).map(([stage, label]) => ({
    value: stage,
    label,
    description: STAGE_DESCRIPTIONS[stage],
    leading: <IconTile icon={STAGE_ICONS[stage]} tone={stageTones[stage]} />,
  }));

  const changeOwner = (member) =>
    changeLead(
      lead,
      { ownerId: member?.id ?? null },
      member ? `Assigned to ${member.name}` : 'Left unassigned',
    );

  return (
    <View style={[styles.cards, !isLargeText && styles.row]}>
      <SelectCard
        label="Stage"
        valueLabel={stageLabels[lead.stage]}
        disabled={isOffline}
        onPress={() => setOpenPicker('stage')}
        style={styles.card}
      >
        <StageBadge stage={lead.stage} />
      </SelectCard>
      <SelectCard
        label="Owner"
        valueLabel={lead.owner?.name ?? UNASSIGNED_LABEL}
        disabled={isOffline}
        onPress={canReassign ? () => setOpenPicker('owner') : undefined}
        style={styles.card}
      />
      <OptionPicker
        isOpen={openPicker === 'stage'}
        onClose={closePicker}
        title="Stage"
        options={stageOptions}
        value={lead.stage}
        onSelect={(stage) => changeLead(lead, { stage }, `Moved to ${stageLabels[stage]}`)}
      />
      {openPicker === 'owner' && (
        <MemberPicker
          isOpen
          onClose={closePicker}
          title="Owner"
          noneLabel={UNASSIGNED_LABEL}
          value={lead.ownerId ?? undefined}
          onSelect={changeOwner}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing[8] },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  card: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
});
