import { useNavigation, useRoute } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { isAccessRefused, useCachedListRow } from '../../../api';
import { QueryView, Screen } from '../../../components';
import {
  Button,
  Card,
  PANEL_GAP,
  radii,
  ScreenScrollView,
  Skeleton,
  SkeletonGroup,
  spacing,
  StickyFooter,
} from '../../../design-system';
import { useIsOffline, useRefreshControl } from '../../../hooks';
import { ROUTES } from '../../../navigation/routes';
import { useGetAgentQuery } from '../api';
import { ActiveSwitch } from '../components/ActiveSwitch';
import { AgentHero } from '../components/AgentHero';
import { AgentMenu } from '../components/AgentMenu';
import { AgentNotices } from '../components/AgentNotices';
import { AGENT_NOT_FOUND_PROPS } from '../components/AgentGate';
import { SectionList } from '../components/SectionList';
import { getTestLabel } from '../presentation';

export function AgentEditorScreen() {
  const navigation = useNavigation();
  const { agentId } = useRoute().params;
  const isOffline = useIsOffline();
  const query = useGetAgentQuery({ agentId });
  const listRow = useCachedListRow('listAgentPages', agentId);
  const refreshControl = useRefreshControl(query);
  const agent = isAccessRefused(query.error) ? undefined : (query.currentData ?? listRow);
  const openRoute = (routeName) => navigation.navigate(routeName, { agentId });

  const footer = agent && (
    <StickyFooter note={isOffline ? 'Reconnect to test or make changes.' : undefined}>
      <Button
        label={getTestLabel(agent)}
        icon="forum-outline"
        onPress={() => openRoute(ROUTES.TEST_AGENT)}
        disabled={isOffline}
      />
    </StickyFooter>
  );

  return (
    <Screen
      title="Edit agent"
      actions={agent && <AgentMenu agent={agent} />}
      query={query}
      footer={footer}
    >
      <QueryView
        query={query}
        fallbackData={listRow}
        skeleton={<EditorSkeleton />}
        {...AGENT_NOT_FOUND_PROPS}
      >
        {() => (
          <ScreenScrollView refreshControl={refreshControl}>
            <Card isPadded={false}>
              <AgentHero agent={agent} />
              {/* A list row does not say how many leads activation would call. */}
              <ActiveSwitch agent={agent} disabled={!query.currentData} />
            </Card>
            <AgentNotices agent={agent} onOpenRoute={openRoute} />
            <SectionList agent={agent} onOpenRoute={openRoute} />
          </ScreenScrollView>
        )}
      </QueryView>
    </Screen>
  );
}

function EditorSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton height={150} radius={radii.panel} />
      <Skeleton height={368} radius={radii.panel} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: PANEL_GAP, paddingTop: spacing[4] },
});
