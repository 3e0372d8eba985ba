import { Avatar, OptionPicker } from '../../../design-system';
import { useListTeamQuery } from '../api';
import { ROLE_DETAILS } from './roles';

const MAX_UNSEARCHABLE_OPTION_COUNT = 8;

/**
 * Chooses an active member; only administrators and managers can load them. Other props go to
 * `OptionPicker`.
 *
 * @param {object} props
 * @param {string} [props.noneLabel] Adds a first option whose member is undefined.
 * @param {(member: object | undefined) => void} props.onSelect
 */
export function MemberPicker({ noneLabel, onSelect, ...pickerProps }) {
  const { data: team = [], isError } = useListTeamQuery();
  const members = team.filter((member) => member.status === 'active');
  const options = members.map(({ id, name, role }) => ({
    value: id,
    label: name,
    description: ROLE_DETAILS[role].label,
    leading: <Avatar name={name} size={36} />,
  }));
  if (noneLabel) {
    options.unshift({ value: undefined, label: noneLabel, leading: <Avatar size={36} /> });
  }

  return (
    <OptionPicker
      subtitle={isError && members.length === 0 ? 'Your team didn’t load.' : undefined}
      options={options}
      isSearchable={options.length > MAX_UNSEARCHABLE_OPTION_COUNT}
      searchPlaceholder="Search your team"
      onSelect={(memberId) => onSelect(members.find((member) => member.id === memberId))}
      {...pickerProps}
    />
  );
}
