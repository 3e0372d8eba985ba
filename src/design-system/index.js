export {
  FLOATING_BUTTON_CLEARANCE,
  MIN_TARGET_SIZE,
  PANEL_GAP,
  PANEL_PADDING,
  SCREEN_MARGIN,
  getHitSlop,
  radii,
  spacing,
} from './tokens/geometry';
export { durations } from './tokens/motion';
export {
  callStatusTones,
  meetingStatusTones,
  speakerTones,
  stageTones,
} from './tokens/statusTones';
export { LARGE_TEXT_FONT_SCALE, fontFamilies } from './tokens/typography';

export { createThemedStyles } from './theme/createThemedStyles';
export { ThemeProvider, useHaptics, useTheme } from './theme/ThemeProvider';
export { useAnnouncement } from './theme/useAnnouncement';
export { useIsLargeText } from './theme/useIsLargeText';
export { useLoopProgress } from './theme/useLoopProgress';

export { BottomTabBar } from './components/structure/BottomTabBar';
export { Card, GradientCard, ListCard } from './components/structure/Card';
export { GradientFill } from './components/structure/GradientFill';
export { GradientHeader } from './components/structure/GradientHeader';
export { Icon } from './components/structure/Icon';
export { Logo } from './components/structure/Logo';
export { MENU_ITEM_INSET, MenuItem } from './components/structure/MenuItem';
export { NavigationHeader } from './components/structure/NavigationHeader';
export { PressableRow } from './components/structure/PressableRow';
export { PressableScale } from './components/structure/PressableScale';
export { RowText, joinLabelParts } from './components/structure/RowText';
export { ScreenContainer } from './components/structure/ScreenContainer';
export { FormScrollView, ScreenScrollView } from './components/structure/ScreenScrollView';
export { SectionTitle } from './components/structure/SectionTitle';
export { Separator } from './components/structure/Separator';
export { StickyFooter } from './components/structure/StickyFooter';
export { Typography } from './components/structure/Typography';

export { Button } from './components/actions/Button';
export { ButtonRow } from './components/actions/ButtonRow';
export { CopyField } from './components/actions/CopyField';
export { FloatingActionButton } from './components/actions/FloatingActionButton';
export { SwipeActions, getAccessibilityActionProps } from './components/actions/SwipeActions';
export { TextLink } from './components/actions/TextLink';
export { ToolbarButton } from './components/actions/ToolbarButton';

export { BaseTextInput } from './components/input/BaseTextInput';
export { CodeInput } from './components/input/CodeInput';
export {
  ControlledInput,
  ControlledPhoneInput,
  ControlledSelect,
  ControlledStepper,
  ControlledSwitch,
  ControlledWeeklyHours,
} from './components/input/controlledFields';
export { ChipRow, FilterChip } from './components/input/FilterChip';
export { FieldError, FormField, useFieldFrameStyle } from './components/input/FormField';
export { FormInput } from './components/input/FormInput';
export { OptionItem } from './components/input/OptionItem';
export { SearchInput } from './components/input/SearchInput';
export { SegmentedControl } from './components/input/SegmentedControl';
export { SelectCard } from './components/input/SelectField';
export { SlotGrid } from './components/input/SlotGrid';
export { SwitchItem } from './components/input/SwitchItem';
export { WeekStrip } from './components/input/WeekStrip';

export { ActionSheet } from './components/modals/ActionSheet';
export { BottomSheet } from './components/modals/BottomSheet';
export { ConfirmationDialog } from './components/modals/ConfirmationDialog';
export { FilterModal } from './components/modals/FilterModal';
export { OptionPicker } from './components/modals/OptionPicker';
export { SheetProvider } from './components/modals/SheetProvider';
export { Snackbar, useSnackbar } from './components/modals/Snackbar';

export { ConnectivityBanner } from './components/feedback/ConnectivityBanner';
export { EmptyView } from './components/feedback/EmptyView';
export { InfoPanel } from './components/feedback/InfoPanel';
export { InlineAlert } from './components/feedback/InlineAlert';
export { Skeleton, SkeletonGroup, SkeletonList } from './components/feedback/Skeleton';
export {
  AccessDeniedView,
  ErrorView,
  NoMatchesView,
  NotFoundView,
  OfflineView,
} from './components/feedback/stateViews';
export { StatusBadge } from './components/feedback/StatusBadge';

export { ANSWER_ITEM_INSET, AnswerItem } from './components/data/AnswerItem';
export { Avatar, getInitials } from './components/data/Avatar';
export { BulletList } from './components/data/BulletList';
export { DecorativeWaveform } from './components/data/DecorativeWaveform';
export { IconTile } from './components/data/IconTile';
export { ProgressBar, SegmentedProgress } from './components/data/ProgressBar';
export { PulsingDot } from './components/data/PulsingDot';
export { ScoreRing } from './components/data/ScoreRing';
export { TimelineItem } from './components/data/TimelineItem';

export { ConversationMarker } from './components/conversation/ConversationMarker';
export { MessageBubble } from './components/conversation/MessageBubble';
export { QualificationProgress } from './components/conversation/QualificationProgress';
