import * as yup from 'yup';
import { useOrganisation } from '../../../app/sessionHooks';
import { FormScreen } from '../../../components';
import { ControlledPhoneInput, ControlledWeeklyHours, SectionTitle } from '../../../design-system';
import { useSyncedForm } from '../../../hooks';
import { formatPhone } from '../../../utils/phone';
import { getTimeZoneName } from '../../../utils/timeZones';
import { createPhoneSchema, weeklyHoursSchema } from '../../../utils/validation';

/** A FormScreen for the transfer number and weekly hours of `member`. */
export function AvailabilityForm({ member, ...screenProps }) {
  const { country, timezone } = useOrganisation();
  const form = useSyncedForm(
    {
      transferPhone: formatPhone(member.transferPhone, country),
      availability: member.availability,
    },
    yup.object({ transferPhone: createPhoneSchema(country), availability: weeklyHoursSchema }),
  );

  return (
    <FormScreen form={form} successMessage="Availability saved" {...screenProps}>
      <ControlledPhoneInput
        control={form.control}
        name="transferPhone"
        label="Transfer number"
        hint="The agent rings this number when a caller asks for a person."
        isOptional
      />
      <SectionTitle title="Weekly hours" detail={getTimeZoneName(timezone)} />
      <ControlledWeeklyHours control={form.control} name="availability" closedLabel="Off" />
    </FormScreen>
  );
}
