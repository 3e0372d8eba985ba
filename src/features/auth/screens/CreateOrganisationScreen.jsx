import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';
import * as yup from 'yup';
import { applyErrorToForm } from '../../../api';
import { loadAccount } from '../../../app/sessionActions';
import { OrganisationFields } from '../../../components';
import {
  Button,
  FormScrollView,
  GradientHeader,
  InlineAlert,
  PANEL_GAP,
  SCREEN_MARGIN,
  ScreenContainer,
  spacing,
  StickyFooter,
  Typography,
} from '../../../design-system';
import { getDeviceTimeZone } from '../../../utils/timeZones';
import { organisationFields } from '../../../utils/validation';
import { useCreateOrganisationMutation } from '../api';
import { JoinTeamSection } from '../components/JoinTeamSection';

const DEFAULT_BUSINESS_HOURS = Object.fromEntries(
  ['mon', 'tue', 'wed', 'thu', 'fri'].map((dayKey) => [dayKey, ['09:00', '17:00']]),
);

const resolver = yupResolver(yup.object(organisationFields));

export function CreateOrganisationScreen() {
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();

  const [createOrganisation] = useCreateOrganisationMutation();
  const [deviceTimeZone] = useState(getDeviceTimeZone);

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
          <OrganisationFields form={form} />
        </View>
        <JoinTeamSection />
      </FormScrollView>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing[4], paddingBottom: spacing[24], paddingHorizontal: SCREEN_MARGIN },
  fields: { gap: PANEL_GAP, paddingTop: spacing[16] },
});
