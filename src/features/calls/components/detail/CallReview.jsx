import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../../../app/services';
import { VirtualList } from '../../../../components';
import { PANEL_GAP, SCREEN_MARGIN, SectionTitle, spacing } from '../../../../design-system';
import { useRefreshControl } from '../../../../hooks';
import { usePlayback } from '../../hooks/usePlayback';
import { getSpeakerNames } from '../../presentation';
import { addEndTimes, buildSpeakerLanes, buildWaveformBars, findLineIndex } from '../../transcript';
import { AudioPlayer } from '../player/AudioPlayer';
import { CompactPlayer } from '../player/CompactPlayer';
import { CallResults } from './CallResults';
import { Highlights } from './Highlights';
import { RecordingNotice, TranscriptNotice } from './notices';
import { TranscriptItem } from './TranscriptItem';

/** The compact player appears when less than this much of the full one is visible, in points. */
const MIN_VISIBLE_PLAYER_HEIGHT = 56;

const getLineKey = (line) => String(line.position);

/** The recording, results and transcript of an answered call. `call` may still be a list row. */
export function CallReview({ call, query, startSec }) {
  const { Audio } = useServices();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(query);
  const playback = usePlayback({ call, refetchCall: query.refetch, startSec });
  const listRef = useRef(null);
  const playerHeightRef = useRef(Infinity);
  const [isListLoaded, setIsListLoaded] = useState(false);
  const [isPlayerPinned, setIsPlayerPinned] = useState(false);

  const { durationSec } = playback;
  const hasRecording = Boolean(call.audioUrl);
  const names = getSpeakerNames(call);
  const lines = useMemo(
    () => addEndTimes(call.lines ?? [], durationSec),
    [call.lines, durationSec],
  );
  const lanes = useMemo(() => buildSpeakerLanes(lines), [lines]);
  const bars = useMemo(
    () => buildWaveformBars(call.peaks ?? [], lines, durationSec),
    [call.peaks, durationSec, lines],
  );

  const startIndex =
    startSec !== undefined && lines.length > 0 ? findLineIndex(lines, startSec) : null;
  useEffect(() => {
    if (isListLoaded && startIndex !== null) {
      listRef.current.scrollToIndex({ index: startIndex, viewPosition: 0.6 });
    }
  }, [isListLoaded, startIndex]);

  const handleScroll = ({ nativeEvent: { contentOffset } }) =>
    setIsPlayerPinned(contentOffset.y > playerHeightRef.current - MIN_VISIBLE_PLAYER_HEIGHT);

  const renderLine = ({ item, index }) => (
    <TranscriptItem
      line={item}
      name={names[item.speaker]}
      clock={playback.clock}
      isFirst={index === 0}
      isLast={index === lines.length - 1}
      onSeek={hasRecording ? playback.seek : undefined}
    />
  );

  const header = (
    <View style={styles.header}>
      {hasRecording ? (
        <AudioPlayer
          playback={playback}
          bars={bars}
          lanes={lanes}
          names={names}
          onLayout={({ nativeEvent }) => {
            playerHeightRef.current = nativeEvent.layout.height;
          }}
        />
      ) : (
        <RecordingNotice call={call} isLoading={!query.error} />
      )}
      <CallResults
        call={call}
        onPlay={playback.status === 'ready' ? playback.playFrom : undefined}
      />
      {call.highlights?.length > 0 && <Highlights items={call.highlights} />}
      {call.lines && (
        <View style={styles.transcriptHeading}>
          <SectionTitle
            title="Transcript"
            detail={hasRecording && lines.length > 0 ? 'Tap a line to jump' : undefined}
          />
          <TranscriptNotice call={call} />
        </View>
      )}
    </View>
  );

  return (
    <View style={styles.frame}>
      <VirtualList
        ref={listRef}
        data={lines}
        keyExtractor={getLineKey}
        renderItem={renderLine}
        ListHeaderComponent={header}
        contentContainerStyle={{
          paddingHorizontal: SCREEN_MARGIN,
          paddingBottom: insets.bottom + spacing[16],
        }}
        maintainVisibleContentPosition={{ disabled: true }}
        onLoad={() => setIsListLoaded(true)}
        onScroll={handleScroll}
        refreshControl={refreshControl}
      />
      {hasRecording && isPlayerPinned && <CompactPlayer playback={playback} bars={bars} />}
      {playback.audioProps && <Audio {...playback.audioProps} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  header: { gap: PANEL_GAP, paddingTop: 2, paddingBottom: spacing[8] },
  transcriptHeading: { gap: spacing[8] },
});
