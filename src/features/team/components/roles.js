import { ROLES } from '../../../navigation/routes';

export const ROLE_DETAILS = {
  [ROLES.REP]: {
    label: 'Representative',
    tone: 'teal',
    description: 'Takes transfers and meetings, and sees their own leads.',
  },
  [ROLES.MANAGER]: {
    label: 'Manager',
    tone: 'blue',
    description: 'Sees every lead, call and meeting, and reassigns leads.',
  },
  [ROLES.ADMIN]: {
    label: 'Administrator',
    tone: 'violet',
    description: 'Also sets up agents, the team and the organisation.',
  },
};

export const ROLE_OPTIONS = Object.entries(ROLE_DETAILS).map(([value, { label, description }]) => ({
  value,
  label,
  description,
}));
