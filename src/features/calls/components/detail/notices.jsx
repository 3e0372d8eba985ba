import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Card, IconTile, InlineAlert, RowText, spacing, useTheme } from '../../../../design-system';
import { useIsOffline } from '../../../../hooks';
import { PlayerSkeleton } from './CallDetailSkeleton';

const ICON_SIZE = 40;

/** Without an `icon`, it shows a spinner. */
function Notice({ icon, tone = 'grey', title, subtitle }) {
  const { tones } = useTheme();
  return (
    <Card>
      <View accessible role="status" style={styles.notice}>
        {icon ? (
          <IconTile isRound icon={icon} tone={tone} size={ICON_SIZE} />
        ) : (
          <ActivityIndicator color={tones.violet.graphic} style={styles.spinner} />
        )}
        <RowText title={title} subtitle={subtitle} />
      </View>
    </Card>
  );
}

/** Says why there is no player. A list row has no `recordingStatus`. */
export function RecordingNotice({ call: { recordingStatus }, isLoading }) {
  const isOffline = useIsOffline();

  switch (recordingStatus) {
    case undefined:
      if (isOffline) {
        return (
          <Notice
            icon="cloud-off-outline"
            tone="amber"
            title="Connect to load this"
            subtitle="The recording and transcript aren’t saved on this phone yet."
          />
        );
      }
      return isLoading && <PlayerSkeleton />;
    case 'pending':
      return <Notice title="Saving the recording" subtitle="It appears here in a moment." />;
    case 'discarded':
      return (
        <Notice
          icon="microphone-off"
          title="Recording discarded"
          subtitle="The caller asked not to be recorded, so no audio was kept."
        />
      );
    default:
      return (
        <Notice
          icon="volume-off"
          title="Recording unavailable"
          subtitle="The audio of this call couldn’t be saved."
        />
      );
  }
}

/** Says why the transcript is missing or may be incomplete. */
export function TranscriptNotice({ call: { transcriptStatus, lines, audioUrl } }) {
  const hasLines = lines.length > 0;

  if (transcriptStatus === 'pending') {
    const subtitle = hasLines
      ? 'Until then, this is what was heard live.'
      : 'It appears here when it’s ready.';
    return <Notice title="Transcript is processing" subtitle={subtitle} />;
  }
  if (transcriptStatus === 'failed') {
    const message = [
      hasLines && 'These lines were heard live and may be incomplete.',
      audioUrl && 'You can still play the recording.',
    ];
    return (
      <InlineAlert
        title="The transcript couldn’t be made"
        message={message.filter(Boolean).join(' ')}
      />
    );
  }
  return (
    !hasLines && (
      <Notice
        icon="text-box-outline"
        title="No transcript"
        subtitle="No speech was saved for this call."
      />
    )
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', gap: spacing[12] },
  spinner: { width: ICON_SIZE, height: ICON_SIZE },
});
