import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { getListRows } from '../../../api';
import { PagedList, Screen } from '../../../components';
import {
  Button,
  EmptyView,
  SCREEN_MARGIN,
  SkeletonList,
  spacing,
  StickyFooter,
} from '../../../design-system';
import { OFFLINE_REASON, useIsOffline } from '../../../hooks';
import { ROUTES } from '../../../navigation/routes';
import { useListAgentPagesInfiniteQuery } from '../api';
import { AgentItem } from '../components/AgentItem';

export function AgentsScreen() {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const query = useListAgentPagesInfiniteQuery();
  const agents = getListRows(query.data);
  const activeCount = agents.filter((agent) => agent.active).length;
  const hasAllAgents = agents.length > 0 && !query.hasNextPage;
  const openNewAgent = () => navigation.navigate(ROUTES.NEW_AGENT);

  const footer = agents.length > 0 && (
    <StickyFooter note={isOffline ? OFFLINE_REASON : undefined}>
      <Button label="New agent" icon="plus" onPress={openNewAgent} disabled={isOffline} />
    </StickyFooter>
  );

  return (
    <Screen
      title="Agents"
      subtitle={hasAllAgents ? `${activeCount} of ${agents.length} active` : undefined}
      query={query}
      footer={footer}
    >
      <PagedList
        query={query}
        contentContainerStyle={styles.list}
        skeleton={<SkeletonList rowCount={3} />}
        renderItem={({ item }) => (
          <AgentItem
            agent={item}
            onPress={() => navigation.navigate(ROUTES.AGENT_EDITOR, { agentId: item.id })}
          />
        )}
        emptyView={
          <EmptyView
            icon="account-voice"
            title="Create your first agent"
            message="An agent calls new leads, answers your phone and books meetings for your team."
            actionLabel="New agent"
            actionIcon="plus"
            onAction={openNewAgent}
            actionDisabled={isOffline}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing[4], paddingBottom: spacing[16] },
});
