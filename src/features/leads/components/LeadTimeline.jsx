import { useNavigation } from '@react-navigation/native';
import { useOrganisation } from '../../../app/sessionHooks';
import { Card, SectionTitle, TimelineItem } from '../../../design-system';
import { useIsOffline } from '../../../hooks';
import { describeTimelineEntry } from '../timeline';

export function LeadTimeline({ lead: { timeline, source }, onBookMeeting }) {
  const navigation = useNavigation();
  const organisation = useOrganisation();
  const isOffline = useIsOffline();

  return (
    <>
      <SectionTitle
        title="Timeline"
        actionLabel="Book a meeting"
        onAction={isOffline ? undefined : onBookMeeting}
      />
      <Card isPadded={false}>
        {timeline.map((entry, index) => {
          const { route, ...itemProps } = describeTimelineEntry(entry, source, organisation);
          return (
            <TimelineItem
              key={entry.id}
              {...itemProps}
              isFirst={index === 0}
              isLast={index === timeline.length - 1}
              onPress={route ? () => navigation.navigate(...route) : undefined}
            />
          );
        })}
      </Card>
    </>
  );
}
