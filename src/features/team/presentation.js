import { ROLES } from '../../navigation/routes';
import { formatInZone } from '../../utils/dates';

export const LAST_ADMINISTRATOR_REASON =
  'This is the only administrator. Make someone else an administrator first.';

const isActiveAdministrator = ({ role, status }) => role === ROLES.ADMIN && status === 'active';

export function isLastAdministrator(member, team) {
  return isActiveAdministrator(member) && team.filter(isActiveAdministrator).length === 1;
}

/** Returns the `label` and `tone` of the StatusBadge for the member's availability at `now`. */
export function getAvailabilityBadge({ status, away, availability }, timeZone, now) {
  if (status === 'invited') {
    return { label: 'Invited', tone: 'blue' };
  }
  if (away) {
    return { label: 'Away', tone: 'amber' };
  }
  const [dayKey, time] = formatInZone(now, timeZone, 'EEE HH:mm').toLowerCase().split(' ');
  const hours = availability[dayKey];
  return hours && hours[0] <= time && time < hours[1]
    ? { label: 'Working', tone: 'green' }
    : { label: 'Off hours', tone: 'grey' };
}

/** Returns the list items for the members who match `search`: invitations first, under headings. */
export function buildTeamItems(team, search) {
  const text = search.trim().toLowerCase();
  const matches = team.filter(({ name, email }) => `${name} ${email}`.toLowerCase().includes(text));

  return Object.entries({ invited: 'Pending invitations', active: 'Members' }).flatMap(
    ([status, title]) => {
      const members = matches.filter((member) => member.status === status);
      const items = members.map((member) => ({ id: member.id, member }));
      return items.length > 0 ? [{ id: status, title }, ...items] : [];
    },
  );
}
