import { useState } from 'react';
import { useMember, useOrganisation } from '../../../app/sessionHooks';
import { BottomSheet, useSnackbar } from '../../../design-system';
import { ROLES } from '../../../navigation/routes';
import { getContactName } from '../../../utils/names';
import { getTimeZoneName } from '../../../utils/timeZones';
import { useListTeamQuery } from '../../team/api';
import { useBookMeetingMutation } from '../api';
import { describeClientChannel } from '../presentation';
import { RepField } from './RepField';
import { SlotForm } from './SlotForm';

/** @param {{lead: {id: string, name: string, phone: string, email: string, ownerId: ?string}}} props */
export function BookMeetingSheet({ isOpen, lead, onClose }) {
  const { timezone, country } = useOrganisation();

  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={onClose}
      title="Book a meeting"
      subtitle={`${getContactName(lead, country)} · 30 min · ${getTimeZoneName(timezone)}`}
    >
      <BookingForm lead={lead} onBooked={onClose} />
    </BottomSheet>
  );
}

function BookingForm({ lead, onBooked }) {
  const member = useMember();
  const isRep = member.role === ROLES.REP;
  const showSnackbar = useSnackbar();
  const [bookMeeting] = useBookMeetingMutation();
  const { data: team } = useListTeamQuery(undefined, { skip: isRep });
  const [chosenRep, setChosenRep] = useState();
  const owner = team?.find(({ id }) => id === lead.ownerId);
  const rep = isRep ? member : (chosenRep ?? owner);

  const submitBooking = async (startsAt) => {
    const bookingRequest = { leadId: lead.id, repId: rep?.id, startsAt };
    const meeting = await bookMeeting({ bookingRequest }).unwrap();
    showSnackbar(`Meeting booked with ${meeting.rep.name}`, { type: 'success' });
    onBooked();
  };

  return (
    <>
      {!isRep && (
        <RepField
          rep={rep}
          noneLabel={owner ? undefined : 'Anyone who is free'}
          onChange={setChosenRep}
        />
      )}
      <SlotForm
        key={rep?.id}
        subject={{ leadId: lead.id }}
        rep={rep}
        note={describeClientChannel(lead, 'a confirmation')}
        submitVerb="Book"
        onSubmit={submitBooking}
      />
    </>
  );
}
