import { StyleSheet } from 'react-native';

import { PANEL_PADDING, spacing } from '../../tokens/geometry';
import { IconTile } from '../data/IconTile';
import { Icon } from './Icon';
import { PressableRow } from './PressableRow';
import { joinLabelParts, RowText } from './RowText';

const ICON_TILE_SIZE = 36;

/** The separator inset that aligns with the title of a MenuItem that has an icon. */
export const MENU_ITEM_INSET = PANEL_PADDING + ICON_TILE_SIZE + spacing[12];

/** A row of a ListCard. `leading` replaces the icon; `trailing` precedes the chevron. */
export function MenuItem({
  title,
  subtitle,
  icon,
  tone = 'violet',
  leading,
  trailing,
  onPress,
  isDestructive = false,
  disabled = false,
  hasChevron = Boolean(onPress) && !isDestructive,
  accessibilityLabel = joinLabelParts(title, subtitle),
  style,
  ...rowProps
}) {
  const enabledTone = isDestructive ? 'red' : tone;
  // Grouping a static row would hide its `trailing` content, which can be a button.
  const isGrouped = Boolean(onPress) || !trailing;

  return (
    <PressableRow
      accessible={isGrouped}
      aria-label={onPress ? accessibilityLabel : undefined}
      onPress={onPress}
      disabled={disabled}
      style={[menuItemStyles.row, style]}
      {...rowProps}
    >
      {leading ??
        (icon && (
          <IconTile icon={icon} tone={disabled ? 'grey' : enabledTone} size={ICON_TILE_SIZE} />
        ))}
      <RowText
        title={title}
        subtitle={subtitle}
        tone={isDestructive ? 'red' : undefined}
        disabled={disabled}
      />
      {trailing}
      {hasChevron && !disabled && <Icon name="chevron-right" color="textTertiary" />}
    </PressableRow>
  );
}

export const menuItemStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing[12],
    minHeight: 56,
    paddingHorizontal: PANEL_PADDING,
    paddingVertical: 10,
  },
});
