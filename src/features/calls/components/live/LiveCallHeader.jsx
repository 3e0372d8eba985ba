import { StyleSheet, View } from 'react-native';
import { useOrganisation } from '../../../../app/sessionHooks';
import {
  DecorativeWaveform,
  GradientHeader,
  LARGE_TEXT_FONT_SCALE,
  NavigationHeader,
  SCREEN_MARGIN,
  spacing,
  StatusBadge,
  Typography,
} from '../../../../design-system';
import { joinDetails } from '../../../../utils/format';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { getCallerName, getSecondaryPhone } from '../../presentation';
import { DIRECTION_LABELS } from '../callLabels';
import { CallStatusBadge } from '../CallStatusBadge';
import { CallTimer } from '../CallTimer';
import { OpenLeadButton } from '../OpenLeadButton';

/** Offline, the call may have ended, so the header shows no timer and does not pulse. */
export function LiveCallHeader({ call, isOffline, onBack }) {
  const { country } = useOrganisation();
  const isShort = useIsShortWindow();
  const timer = call.answeredAt && !isOffline && (
    <CallTimer answeredAt={call.answeredAt} variant={isShort ? 'metricSmall' : 'headlineMedium'} />
  );
  const waveform = (
    <DecorativeWaveform
      barCount={16}
      barGap={3.5}
      height={32}
      color="onGradientSecondary"
      isAnimated
    />
  );

  return (
    <GradientHeader>
      <NavigationHeader
        isOnGradient
        onBack={onBack}
        actions={<OpenLeadButton lead={call.lead} variant="gradient" />}
        center={
          <View style={styles.status}>
            {isOffline ? <StatusBadge label="Was live" /> : <CallStatusBadge call={call} />}
            {isShort && timer}
          </View>
        }
      />
      <View style={[styles.body, isShort && styles.shortBody]}>
        <Typography
          role="heading"
          variant={isShort ? 'headlineMedium' : 'headlineLarge'}
          color="onPrimary"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={LARGE_TEXT_FONT_SCALE}
        >
          {getCallerName(call, country)}
        </Typography>
        <Typography
          variant="bodySmall"
          color="onGradientSecondary"
          align="center"
          numberOfLines={2}
        >
          {joinDetails(
            getSecondaryPhone(call, country),
            DIRECTION_LABELS[call.direction],
            call.agent.name,
            call.rep?.name,
          )}
        </Typography>
        {!isShort && timer && (
          <View style={styles.timer}>
            {waveform}
            {timer}
            {waveform}
          </View>
        )}
      </View>
    </GradientHeader>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    flexShrink: 1,
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing[8],
  },
  body: { gap: 2, paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing[20] },
  shortBody: { marginTop: -spacing[8], paddingBottom: spacing[12] },
  timer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing[16],
    marginTop: spacing[12],
  },
});
