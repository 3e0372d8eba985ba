import { yupResolver } from '@hookform/resolvers/yup';
import { useMemo } from 'react';
import { useForm } from 'react-hook-form';
import * as yup from 'yup';
import { useOrganisation } from '../../../app/sessionHooks';
import { FormScreen } from '../../../components';
import {
  ControlledInput,
  ControlledSelect,
  ControlledWeeklyHours,
  SectionTitle,
} from '../../../design-system';
import { getTimeZoneOptions } from '../../../utils/timeZones';
import { organisationFields } from '../../../utils/validation';
import { useUpdateOrganisationMutation } from '../api';
import { getCountryOptions } from '../countries';

const resolver = yupResolver(yup.object({ ...organisationFields, country: yup.string() }));

export function OrganisationSettingsScreen() {
  const { name, timezone, country, businessHours } = useOrganisation();
  const [updateOrganisation] = useUpdateOrganisationMutation();
  const timeZoneOptions = useMemo(() => getTimeZoneOptions(timezone), [timezone]);
  const countryOptions = useMemo(() => getCountryOptions(), []);
  const form = useForm({ defaultValues: { name, timezone, country, businessHours }, resolver });

  return (
    <FormScreen
      title="Organisation"
      form={form}
      successMessage="Organisation saved"
      onSubmit={(patchedOrganisationChangeRequest) =>
        updateOrganisation({ patchedOrganisationChangeRequest }).unwrap()
      }
    >
      <ControlledInput
        control={form.control}
        name="name"
        label="Organisation name"
        icon="domain"
        hint="Your agent says this name on every call."
        autoCapitalize="words"
        autoComplete="organization"
        enterKeyHint="done"
      />
      <ControlledSelect
        control={form.control}
        name="timezone"
        label="Time zone"
        icon="earth"
        hint="Everyone’s weekly hours are read in this zone."
        options={timeZoneOptions}
        isSearchable
      />
      <ControlledSelect
        control={form.control}
        name="country"
        label="Country"
        icon="flag-outline"
        hint="For phone numbers without a country code."
        options={countryOptions}
        isSearchable
      />
      <SectionTitle title="Business hours" detail="When your agent calls" />
      <ControlledWeeklyHours control={form.control} name="businessHours" />
    </FormScreen>
  );
}
