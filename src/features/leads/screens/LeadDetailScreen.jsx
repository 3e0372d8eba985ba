import { useState } from 'react';
import { QueryView, Screen } from '../../../components';
import { InfoPanel, ScreenScrollView, SkeletonList } from '../../../design-system';
import { useIsOffline, useRefreshControl } from '../../../hooks';
import { BookMeetingSheet } from '../../meetings/components/BookMeetingSheet';
import { FollowUpPanel } from '../components/FollowUpPanel';
import { LeadAnswers } from '../components/LeadAnswers';
import { LeadDetailSkeleton } from '../components/LeadDetailSkeleton';
import { LeadExtraFields } from '../components/LeadExtraFields';
import { LeadFooter } from '../components/LeadFooter';
import { LeadMenu } from '../components/LeadMenu';
import { LeadPickers } from '../components/LeadPickers';
import { LeadSummary } from '../components/LeadSummary';
import { LeadTimeline } from '../components/LeadTimeline';
import { useLead } from '../hooks';
import { LEAD_NOT_FOUND_PROPS } from '../presentation';

export function LeadDetailScreen({ route }) {
  const { query, lead } = useLead(route.params.leadId);
  const isOffline = useIsOffline();
  const refreshControl = useRefreshControl(query);
  const [isBooking, setIsBooking] = useState(false);
  const openBooking = () => setIsBooking(true);

  const renderMissingHistory = () =>
    isOffline || query.error ? (
      <InfoPanel
        tone="grey"
        icon="cloud-off-outline"
        title="Answers and timeline aren’t loaded"
        subtitle="They appear once Leadline can be reached."
      />
    ) : (
      <SkeletonList variant="grouped" rowCount={3} />
    );

  const renderLead = () => (
    <ScreenScrollView refreshControl={refreshControl}>
      <LeadSummary lead={lead} />
      <LeadPickers lead={lead} />
      <FollowUpPanel lead={lead} onBookMeeting={openBooking} />
      {lead.answers && <LeadAnswers lead={lead} />}
      <LeadExtraFields fields={lead.extraFields} />
      {lead.timeline ? (
        <LeadTimeline lead={lead} onBookMeeting={openBooking} />
      ) : (
        renderMissingHistory()
      )}
    </ScreenScrollView>
  );

  return (
    <Screen
      title="Lead"
      actions={lead && <LeadMenu lead={lead} onBookMeeting={openBooking} />}
      footer={lead && <LeadFooter lead={lead} />}
      query={query}
    >
      <QueryView
        query={query}
        fallbackData={lead}
        skeleton={<LeadDetailSkeleton />}
        {...LEAD_NOT_FOUND_PROPS}
      >
        {renderLead}
      </QueryView>
      {lead && (
        <BookMeetingSheet isOpen={isBooking} lead={lead} onClose={() => setIsBooking(false)} />
      )}
    </Screen>
  );
}
