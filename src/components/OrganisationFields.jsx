import { useMemo } from 'react';
import {
  ControlledInput,
  ControlledSelect,
  ControlledWeeklyHours,
  SectionTitle,
} from '../design-system';
import { getTimeZoneOptions } from '../utils/timeZones';

/** The inputs for `organisationFields`. `children` go above the business hours. */
export function OrganisationFields({ form: { control, formState }, children }) {
  const { timezone } = formState.defaultValues;
  const timeZoneOptions = useMemo(() => getTimeZoneOptions(timezone), [timezone]);

  return (
    <>
      <ControlledInput
        control={control}
        name="name"
        label="Organisation name"
        icon="domain"
        placeholder="Your business name"
        hint="Your agent says this name on every call."
        autoCapitalize="words"
        autoComplete="organization"
        enterKeyHint="done"
      />
      <ControlledSelect
        control={control}
        name="timezone"
        label="Time zone"
        icon="earth"
        hint="Everyone’s weekly hours are read in this zone."
        options={timeZoneOptions}
        isSearchable
      />
      {children}
      <SectionTitle title="Business hours" detail="When your agent calls" />
      <ControlledWeeklyHours control={control} name="businessHours" />
    </>
  );
}
