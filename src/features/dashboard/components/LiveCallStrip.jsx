import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useOrganisation } from '../../../app/sessionHooks';
import {
  DecorativeWaveform,
  GradientCard,
  Icon,
  joinLabelParts,
  PulsingDot,
  spacing,
  Typography,
  useTheme,
} from '../../../design-system';
import { useNow } from '../../../hooks';
import { useOpenTab } from '../../../navigation/hooks';
import { ROUTES } from '../../../navigation/routes';
import { formatDuration } from '../../../utils/format';
import { getContactName } from '../../../utils/names';

/** Shows the latest live `call`. With several, it opens Calls, which pins them all. */
export function LiveCallStrip({ call, callCount }) {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const { colors } = useTheme();
  const { country } = useOrganisation();
  const now = useNow(1000);

  const hasSeveralCalls = callCount > 1;
  const activity = call.answeredAt ? 'is on a call' : 'is calling';
  const title = hasSeveralCalls
    ? `${callCount} calls in progress`
    : `${call.agentName} ${activity}`;
  const callerName = getContactName({ name: call.leadName, phone: call.phone }, country);
  const progress = call.answeredAt
    ? formatDuration((now - Date.parse(call.answeredAt)) / 1000)
    : 'Ringing';
  const openCall = () =>
    hasSeveralCalls
      ? openTab(ROUTES.CALLS, {})
      : navigation.navigate(ROUTES.LIVE_CALL, { callId: call.id });

  return (
    <GradientCard
      accessibilityLabel={joinLabelParts(title, callerName)}
      onPress={openCall}
      isPadded={false}
      style={styles.strip}
    >
      <PulsingDot color={colors.onGradientPositive} />
      <View style={styles.text}>
        <Typography variant="titleSmall" color="onPrimary" numberOfLines={1}>
          {title}
        </Typography>
        <Typography variant="bodySmall" color="onGradientSecondary" numberOfLines={1} isTabular>
          {callerName} · {progress}
        </Typography>
      </View>
      <DecorativeWaveform barCount={12} height={22} color="onPrimary" isAnimated />
      <Icon name="chevron-right" color="onPrimary" style={styles.chevron} />
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing[12],
    minHeight: 58,
    paddingStart: spacing[16],
    paddingEnd: spacing[8],
    paddingVertical: spacing[8],
  },
  text: { flex: 1 },
  chevron: { position: 'relative' },
});
