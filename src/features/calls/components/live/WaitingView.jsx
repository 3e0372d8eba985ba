import { StyleSheet } from 'react-native';
import { QueryView } from '../../../../components';
import { EmptyView, Skeleton, SkeletonGroup, spacing } from '../../../../design-system';

/** Replaces the transcript until the call is answered and its lines have loaded. */
export function WaitingView({ call, query }) {
  if (call.answeredAt) {
    return (
      <QueryView query={query} skeleton={<BubbleSkeleton />}>
        {() => null}
      </QueryView>
    );
  }
  return call.status === 'queued' ? (
    <EmptyView
      icon="phone-clock"
      title="Queued"
      message={`${call.agent.name} will dial in a moment.`}
    />
  ) : (
    <EmptyView
      icon="phone-ring"
      title="Ringing"
      message="The conversation appears here as soon as the call is answered."
    />
  );
}

function BubbleSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton width="76%" height={64} radius={18} />
      <Skeleton width="52%" height={42} radius={18} style={styles.reply} />
      <Skeleton width="64%" height={42} radius={18} />
      <Skeleton width="70%" height={64} radius={18} style={styles.reply} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing[24], paddingTop: spacing[24] },
  reply: { alignSelf: 'flex-end' },
});
