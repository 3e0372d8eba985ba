import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../../app/services';
import { useAccount, useMember, useSwitchOrganisation } from '../../../app/sessionHooks';
import { Screen } from '../../../components';
import {
  Icon,
  ListCard,
  MENU_ITEM_INSET,
  MenuItem,
  OptionPicker,
  PANEL_PADDING,
  PressableRow,
  ScreenScrollView,
  SectionTitle,
  spacing,
  Typography,
} from '../../../design-system';
import { useIsOffline } from '../../../hooks';
import { useCanOpenRoute } from '../../../navigation/hooks';
import { ROUTES } from '../../../navigation/routes';
import { MemberHeader } from '../../team/components/MemberHeader';
import { ROLE_DETAILS } from '../../team/components/roles';

const ORGANISATION_ITEMS = [
  {
    route: ROUTES.AGENTS,
    icon: 'waveform',
    title: 'Agents',
    subtitle: 'Voice, knowledge and questions',
  },
  {
    route: ROUTES.TEAM,
    icon: 'account-multiple-outline',
    tone: 'blue',
    title: 'Team',
    subtitle: 'Members, roles and availability',
  },
  {
    route: ROUTES.IMPORT_LEADS,
    icon: 'tray-arrow-down',
    tone: 'teal',
    title: 'Import leads',
    subtitle: 'From a spreadsheet',
  },
  {
    route: ROUTES.DO_NOT_CALL,
    icon: 'phone-off-outline',
    tone: 'amber',
    title: 'Do-not-call list',
    subtitle: 'Numbers the agent never dials',
  },
];

export function MoreScreen({ navigation }) {
  const { appVersion } = useServices();
  const { email, memberships } = useAccount();
  const member = useMember();
  const isOffline = useIsOffline();
  const canOpenRoute = useCanOpenRoute();
  const switchOrganisation = useSwitchOrganisation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const items = ORGANISATION_ITEMS.filter(({ route }) => canOpenRoute(route));
  const { label: roleLabel, tone: roleTone } = ROLE_DETAILS[member.role];
  const canSwitch = memberships.length > 1;
  const switchHint = isOffline ? 'Reconnect to switch organisation' : 'Switch organisation';

  return (
    <Screen variant="large" title="More">
      <ScreenScrollView>
        <ListCard separatorInset={0}>
          <PressableRow
            aria-label={`Your profile, ${member.name}, ${roleLabel}`}
            onPress={() => navigation.navigate(ROUTES.PROFILE)}
            style={styles.profile}
          >
            <MemberHeader
              name={member.name}
              email={email}
              badge={{ label: roleLabel, tone: roleTone }}
              style={styles.profileHeader}
            />
            <Icon name="chevron-right" color="textTertiary" />
          </PressableRow>
          <MenuItem
            icon="domain"
            title={member.organisationName}
            subtitle={canSwitch ? switchHint : 'Your organisation'}
            onPress={canSwitch && !isOffline ? () => setIsPickerOpen(true) : undefined}
          />
        </ListCard>
        {items.length > 0 && (
          <>
            <SectionTitle title="Manage" />
            <ListCard separatorInset={MENU_ITEM_INSET}>
              {items.map(({ route, ...itemProps }) => (
                <MenuItem key={route} {...itemProps} onPress={() => navigation.navigate(route)} />
              ))}
            </ListCard>
          </>
        )}
        <ListCard>
          <MenuItem
            icon="cog-outline"
            tone="grey"
            title="Settings"
            subtitle="Availability, notifications and sign-out"
            onPress={() => navigation.navigate(ROUTES.SETTINGS)}
          />
        </ListCard>
        <Typography variant="bodySmall" color="textTertiary" align="center" style={styles.version}>
          Leadline {appVersion}
        </Typography>
      </ScreenScrollView>
      <OptionPicker
        isOpen={isPickerOpen}
        title="Switch organisation"
        options={memberships.map(({ orgId, organisationName, role }) => ({
          value: orgId,
          label: organisationName,
          description: ROLE_DETAILS[role].label,
        }))}
        value={member.orgId}
        onSelect={switchOrganisation}
        onClose={() => setIsPickerOpen(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  profile: { flexDirection: 'row', alignItems: 'center', padding: PANEL_PADDING },
  profileHeader: { flex: 1 },
  version: { paddingTop: spacing[4] },
});
