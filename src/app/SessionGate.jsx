import { useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { getErrorMessage } from '../api';
import { Button, ErrorView, ScreenContainer, StickyFooter, useTheme } from '../design-system';
import { NavigationRoot } from '../navigation/NavigationRoot';
import { useLiveUpdates } from '../realtime/useLiveUpdates';
import { useGetAccountQuery, useGetOrganisationQuery } from './sessionApi';
import { useSignOut } from './sessionHooks';
import { selectIsSessionLoaded, selectOrganisationId, selectToken } from './sessionSlice';

/**
 * Keeps the account and organisation current, and renders the screens once both are known. After
 * the first sign-in they are stored on the device, so later launches do not wait for the server.
 */
export function SessionGate() {
  const { tones } = useTheme();
  const signOut = useSignOut();
  const token = useSelector(selectToken);
  const organisationId = useSelector(selectOrganisationId);
  const isSessionLoaded = useSelector(selectIsSessionLoaded);
  const accountQuery = useGetAccountQuery(undefined, { skip: !token });
  const organisationQuery = useGetOrganisationQuery(undefined, { skip: !organisationId });
  useLiveUpdates();

  // The navigator mounts again for each organisation; the link that opened the app is for the first.
  const [firstOrganisationId, setFirstOrganisationId] = useState(null);
  const [hasLeftFirstOrganisation, setHasLeftFirstOrganisation] = useState(false);
  if (!firstOrganisationId && organisationId) {
    setFirstOrganisationId(organisationId);
  } else if (!hasLeftFirstOrganisation && organisationId !== firstOrganisationId) {
    setHasLeftFirstOrganisation(true);
  }

  if (isSessionLoaded) {
    return <NavigationRoot ignoresLaunchLink={hasLeftFirstOrganisation} />;
  }

  const failedQuery = [accountQuery, organisationQuery].find((query) => query.isError);
  if (!failedQuery) {
    return (
      <ScreenContainer>
        <ActivityIndicator
          accessibilityLabel="Loading"
          color={tones.violet.graphic}
          size="large"
          style={styles.indicator}
        />
      </ScreenContainer>
    );
  }

  const footer = (
    <StickyFooter>
      <Button label="Sign out" variant="text" onPress={signOut} />
    </StickyFooter>
  );
  return (
    <ScreenContainer footer={footer}>
      <ErrorView
        message={getErrorMessage(failedQuery.error)}
        onRetry={() => failedQuery.refetch()}
      />
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({ indicator: { flex: 1 } });
