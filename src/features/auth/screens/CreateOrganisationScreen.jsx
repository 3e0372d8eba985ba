import { yupResolver } from '@hookform/resolvers/yup';
import { useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';
import * as yup from 'yup';
import { applyErrorToForm } from '../../../api';
import { loadAccount } from '../../../app/sessionActions';
import { useAccount, useSignOut } from '../../../app/sessionHooks';
import {
  Button,
  ControlledInput,
  ControlledSelect,
  ControlledWeeklyHours,
  FormScrollView,
  GradientHeader,
  InlineAlert,
  SCREEN_MARGIN,
  ScreenContainer,
  SectionTitle,
  spacing,
  StickyFooter,
  Typography,
} from '../../../design-system';
import { getDeviceTimeZone, getTimeZoneOptions } from '../../../utils/timeZones';
import { organisationFields } from '../../../utils/validation';
import { useCreateOrganisationMutation } from '../api';

const DEFAULT_BUSINESS_HOURS = Object.fromEntries(
  ['mon', 'tue', 'wed', 'thu', 'fri'].map((dayKey) => [dayKey, ['09:00', '17:00']]),
);

const resolver = yupResolver(yup.object(organisationFields));

export function CreateOrganisationScreen() {
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const account = useAccount();
  const signOut = useSignOut();
  const [createOrganisation] = useCreateOrganisationMutation();
  const [deviceTimeZone] = useState(getDeviceTimeZone);
  const timeZoneOptions = useMemo(() => getTimeZoneOptions(deviceTimeZone), [deviceTimeZone]);
  const form = useForm({
    defaultValues: { name: '', timezone: deviceTimeZone, businessHours: DEFAULT_BUSINESS_HOURS },
    resolver,
  });
  const { errors, isSubmitting } = form.formState;
  const [isCreated, setIsCreated] = useState(false);

  // The new membership in the account is what closes this screen.
  const submit = form.handleSubmit(async (newOrganisationRequest) => {
    try {
      if (!isCreated) {
        await createOrganisation({ newOrganisationRequest }).unwrap();
        setIsCreated(true);
      }
      await dispatch(loadAccount());
    } catch (error) {
      applyErrorToForm(form, error);
    }
  });

  const header = (
    <GradientHeader hasRings>
      <View style={[styles.header, { paddingTop: insets.top + spacing[16] }]}>
        <Typography
          variant="headlineMedium"
          color="onPrimary"
          role="heading"
          maxFontSizeMultiplier={1.3}
        >
          Set up your organisation
        </Typography>
        <Typography color="onGradientSecondary" maxFontSizeMultiplier={1.3}>
          You can change all of this later.
        </Typography>
      </View>
    </GradientHeader>
  );

  const footer = (
    <StickyFooter>
      {errors.root && <InlineAlert tone="red" message={errors.root.message} />}
      <Button label="Create organisation" onPress={submit} isLoading={isSubmitting} />
    </StickyFooter>
  );

  return (
    <ScreenContainer header={header} footer={footer}>
      <FormScrollView>
        <View style={styles.fields}>
          <ControlledInput
            control={form.control}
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
            control={form.control}
            name="timezone"
            label="Time zone"
            icon="earth"
            options={timeZoneOptions}
            isSearchable
          />
        </View>
        <SectionTitle title="Business hours" detail="When your agent calls" />
        <ControlledWeeklyHours control={form.control} name="businessHours" />
        <View style={styles.account}>
          <Typography variant="bodySmall" color="textTertiary" align="center">
            Joining a team? Ask an administrator to invite {account?.email}, then sign in again.
          </Typography>
          <Button variant="text" size="small" label="Sign out" onPress={signOut} />
        </View>
      </FormScrollView>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing[4], paddingBottom: spacing[24], paddingHorizontal: SCREEN_MARGIN },
  fields: { gap: spacing[16], paddingTop: spacing[16] },
  account: { gap: spacing[4], paddingTop: spacing[8] },
});
