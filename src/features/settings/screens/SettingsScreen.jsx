import { useState } from 'react';
import { getErrorMessage } from '../../../api';
import { useAccount, useAppearance, useOrganisation, useSignOut } from '../../../app/sessionHooks';
import { Screen } from '../../../components';
import {
  ConfirmationDialog,
  InlineAlert,
  ListCard,
  MENU_ITEM_INSET,
  MenuItem,
  ScreenScrollView,
  SectionTitle,
  SegmentedControl,
} from '../../../design-system';
import { useIsOffline, useRefreshControl } from '../../../hooks';
import { useCanOpenRoute } from '../../../navigation/hooks';
import { ROUTES } from '../../../navigation/routes';
import { getTimeZoneName } from '../../../utils/timeZones';
import { useGetProfileQuery } from '../api';
import { NotificationSettings } from '../components/NotificationSettings';
import { PersonalSettings } from '../components/PersonalSettings';
import { WebFormSettings } from '../components/WebFormSettings';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'Automatic' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

/** Renders without the profile too, so that signing out never depends on the server. */
export function SettingsScreen({ navigation }) {
  const { email } = useAccount();
  const organisation = useOrganisation();
  const isOffline = useIsOffline();
  const canOpenRoute = useCanOpenRoute();
  const signOut = useSignOut();
  const [appearance, setAppearance] = useAppearance();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  const query = useGetProfileQuery();
  const refreshControl = useRefreshControl(query);

  return (
    <Screen title="Settings" query={query}>
      <ScreenScrollView refreshControl={refreshControl}>
        {query.error && !isOffline && (
          <InlineAlert
            title="Your settings didn’t load"
            message={getErrorMessage(query.error)}
            actionLabel="Try again"
            onAction={() => query.refetch()}
          />
        )}
        <PersonalSettings profile={query.data} />
        <NotificationSettings profile={query.data} />
        {canOpenRoute(ROUTES.STAGE_LABELS) && (
          <>
            <SectionTitle title="Organisation" />
            <ListCard separatorInset={MENU_ITEM_INSET}>
              {canOpenRoute(ROUTES.ORGANISATION_SETTINGS) && (
                <MenuItem
                  icon="domain"
                  tone="blue"
                  title="Details and business hours"
                  subtitle={`${organisation.name} · ${getTimeZoneName(organisation.timezone)}`}
                  onPress={() => navigation.navigate(ROUTES.ORGANISATION_SETTINGS)}
                />
              )}
              <MenuItem
                icon="filter-variant"
                tone="blue"
                title="Stage names"
                subtitle="The six steps of your funnel"
                onPress={() => navigation.navigate(ROUTES.STAGE_LABELS)}
              />
            </ListCard>
          </>
        )}
        {canOpenRoute(ROUTES.CONNECT_FORM) && <WebFormSettings />}
        <SectionTitle title="Appearance" />
        <SegmentedControl
          accessibilityLabel="Appearance"
          options={APPEARANCE_OPTIONS}
          value={appearance}
          onChange={setAppearance}
        />
        <SectionTitle title="Account" />
        <ListCard>
          <MenuItem
            icon="logout"
            title="Sign out"
            subtitle={email}
            isDestructive
            onPress={() => setIsConfirmingSignOut(true)}
          />
        </ListCard>
      </ScreenScrollView>
      <ConfirmationDialog
        isOpen={isConfirmingSignOut}
        title="Sign out?"
        message="Saved leads, calls and recordings are removed from this phone. Your team keeps everything."
        confirmLabel="Yes, sign out"
        isDestructive
        onConfirm={signOut}
        onClose={() => setIsConfirmingSignOut(false)}
      />
    </Screen>
  );
}
