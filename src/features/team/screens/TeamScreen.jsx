import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMember, useTimeZone } from '../../../app/sessionHooks';
import { QueryView, Screen } from '../../../components';
import {
  EmptyView,
  FLOATING_BUTTON_CLEARANCE,
  FloatingActionButton,
  NoMatchesView,
  SCREEN_MARGIN,
  SearchInput,
  SectionTitle,
  spacing,
} from '../../../design-system';
import { useIsOffline, useNow, useRefreshControl } from '../../../hooks';
import { useCanOpenRoute } from '../../../navigation/hooks';
import { ROUTES } from '../../../navigation/routes';
import { formatCount } from '../../../utils/format';
import { useListTeamQuery } from '../api';
import { MemberItem } from '../components/MemberItem';
import { buildTeamItems, getAvailabilityBadge } from '../presentation';

const CLOCK_INTERVAL_MS = 60_000;

function describeTeam(team) {
  const invitedCount = team.filter((member) => member.status === 'invited').length;
  const members = formatCount(team.length - invitedCount, 'member');
  return invitedCount > 0 ? `${members} · ${invitedCount} invited` : members;
}

export function TeamScreen({ navigation }) {
  const insets = useSafeAreaInsets();
  const currentMember = useMember();
  const timeZone = useTimeZone();
  const now = useNow(CLOCK_INTERVAL_MS);
  const isOffline = useIsOffline();
  const canInvite = useCanOpenRoute()(ROUTES.INVITE_MEMBER);
  const query = useListTeamQuery();
  const refreshControl = useRefreshControl(query);
  const [search, setSearch] = useState('');
  const openInvitation = () => navigation.navigate(ROUTES.INVITE_MEMBER);

  const renderItem = ({ item: { title, member } }) => (
    <View style={styles.item}>
      {member ? (
        <MemberItem
          member={member}
          badge={getAvailabilityBadge(member, timeZone, now)}
          isCurrentUser={member.id === currentMember.id}
          onPress={() => navigation.navigate(ROUTES.MEMBER_DETAIL, { memberId: member.id })}
        />
      ) : (
        <SectionTitle title={title} style={styles.heading} />
      )}
    </View>
  );

  const renderTeam = (team) => {
    if (team.length === 1) {
      return (
        <EmptyView
          icon="account-multiple-plus-outline"
          title="Invite your first teammate"
          message="Representatives take transferred calls and meetings. Until one joins, those come to you."
          actionLabel="Invite"
          actionIcon="plus"
          actionDisabled={isOffline}
          onAction={openInvitation}
        />
      );
    }
    const items = buildTeamItems(team, search);
    return (
      <>
        <View style={styles.search}>
          <SearchInput value={search} onChangeText={setSearch} placeholder="Search name or email" />
        </View>
        {items.length === 0 ? (
          <NoMatchesView
            message="Nobody on the team fits this search."
            onClear={() => setSearch('')}
          />
        ) : (
          <FlatList
            data={items}
            renderItem={renderItem}
            keyExtractor={(item) => item.id}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={{ paddingBottom: FLOATING_BUTTON_CLEARANCE + insets.bottom }}
          />
        )}
        {canInvite && (
          <FloatingActionButton
            label="Invite"
            disabled={isOffline}
            onPress={openInvitation}
            style={{ marginBottom: insets.bottom }}
          />
        )}
      </>
    );
  };

  return (
    <Screen title="Team" subtitle={query.data && describeTeam(query.data)} query={query}>
      <QueryView query={query}>{renderTeam}</QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing[4] },
  item: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing[8] },
  heading: { paddingTop: spacing[8] },
});
