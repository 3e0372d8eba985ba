import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import * as yup from 'yup';
import { useOrganisation } from '../../../app/sessionHooks';
import { FormScreen } from '../../../components';
import { ControlledInput, Typography } from '../../../design-system';
import { STAGE_ICONS } from '../../../utils/stages';
import { useUpdateStageLabelsMutation } from '../api';

const STAGES = [
  { key: 'new', label: 'Not reached yet' },
  { key: 'contacted', label: 'After a conversation' },
  { key: 'qualified', label: 'Passed the questionnaire' },
  { key: 'meeting_booked', label: 'Has a meeting' },
  { key: 'won', label: 'Became a customer' },
  { key: 'lost', label: 'Ended without a sale' },
];

const labelSchema = yup
  .string()
  .trim()
  .required('Enter a name for this stage.')
  .max(24, 'Use 24 characters or fewer.');

const resolver = yupResolver(
  yup.object(Object.fromEntries(STAGES.map(({ key }) => [key, labelSchema]))),
);

export function StageLabelsScreen() {
  const { stageLabels } = useOrganisation();
  const [updateStageLabels] = useUpdateStageLabelsMutation();
  const form = useForm({ defaultValues: stageLabels, resolver });

  return (
    <FormScreen
      title="Stage names"
      form={form}
      successMessage="Stage names saved"
      onSubmit={(values) => updateStageLabels({ patchedStageLabelsRequest: values }).unwrap()}
    >
      <Typography color="textSecondary">
        Use your team’s own words. Each stage keeps its meaning.
      </Typography>
      {STAGES.map(({ key, label }, index) => {
        const nextStage = STAGES[index + 1];
        return (
          <ControlledInput
            key={key}
            control={form.control}
            name={key}
            label={label}
            icon={STAGE_ICONS[key]}
            enterKeyHint={nextStage ? 'next' : 'done'}
            onSubmitEditing={nextStage && (() => form.setFocus(nextStage.key))}
          />
        );
      })}
    </FormScreen>
  );
}
