import { yupResolver } from '@hookform/resolvers/yup';
import { useMemo } from 'react';
import { useForm } from 'react-hook-form';
import * as yup from 'yup';
import { useOrganisation } from '../../../app/sessionHooks';
import { FormScreen, OrganisationFields } from '../../../components';
import { ControlledSelect } from '../../../design-system';
import { organisationFields } from '../../../utils/validation';
import { useUpdateOrganisationMutation } from '../api';
import { getCountryOptions } from '../countries';

const resolver = yupResolver(yup.object({ ...organisationFields, country: yup.string() }));

export function OrganisationSettingsScreen() {
  const { name, timezone, country, businessHours } = useOrganisation();
  const [updateOrganisation] = useUpdateOrganisationMutation();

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
      <OrganisationFields form={form}>
        <ControlledSelect
          control={form.control}
          name="country"
          label="Country"
          icon="flag-outline"
          hint="For phone numbers without a country code."
          options={countryOptions}
          isSearchable
        />
      </OrganisationFields>
    </FormScreen>
  );
}
