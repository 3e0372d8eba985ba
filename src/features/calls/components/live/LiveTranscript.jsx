import { useNavigation } from '@react-navigation/native';
import { memo, useRef, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import {
  Button,
  createThemedStyles,
  MessageBubble,
  radii,
  ScreenScrollView,
  spacing,
} from '../../../../design-system';
import { formatDuration } from '../../../../utils/format';
import { useCallEvent, usePartialLines } from '../../hooks/liveTranscript';
import { getSpeakerNames } from '../../presentation';
import { CallMarker } from '../CallMarker';

/** Within this distance of the end, in points, the view follows new lines. */
const FOLLOW_DISTANCE = 48;
const SCROLL_THROTTLE_MS = 32;

/** The lines and markers of `entries`, then the unfinished lines. Scrolling up suspends following. */
export function LiveTranscript({ call, entries }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef(null);
  const scrollOffsetRef = useRef(0);
  const [isFollowing, setIsFollowing] = useState(true);
  const names = getSpeakerNames(call);

  useCallEvent('call.line', call.id, ({ speaker, text }) => {
    if (navigation.isFocused()) {
      AccessibilityInfo.announceForAccessibility(`${names[speaker]}: ${text}`);
    }
  });

  function scrollToLatest() {
    // The first scroll opens the view at its end, so it does not animate.
    scrollViewRef.current?.scrollToEnd({
      animated: !isMotionReduced && scrollOffsetRef.current > 0,
    });
  }

  function handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
    if (distanceToEnd <= FOLLOW_DISTANCE) {
      setIsFollowing(true);
    } else if (contentOffset.y < scrollOffsetRef.current) {
      setIsFollowing(false);
    }
    scrollOffsetRef.current = contentOffset.y;
  }

  function handleResize() {
    if (isFollowing) {
      scrollToLatest();
    }
  }

  function jumpToLatest() {
    setIsFollowing(true);
    scrollToLatest();
  }

  return (
    <View style={styles.frame}>
      <ScreenScrollView
        ref={scrollViewRef}
        aria-label="Live transcript"
        onScroll={handleScroll}
        scrollEventThrottle={SCROLL_THROTTLE_MS}
        onContentSizeChange={handleResize}
        onLayout={handleResize}
        contentContainerStyle={styles.content}
      >
        {entries.map((entry) => (
          <TranscriptEntry key={entry.position} {...entry} name={names[entry.speaker]} />
        ))}
        <PartialLines callId={call.id} names={names} isOpening={entries.length === 0} />
      </ScreenScrollView>
      {!isFollowing && (
        <Button
          size="small"
          icon="arrow-down"
          label="Jump to latest"
          onPress={jumpToLatest}
          style={styles.jumpButton}
        />
      )}
    </View>
  );
}

const TranscriptEntry = memo(function TranscriptEntry({
  speaker,
  name,
  atSec,
  text,
  type,
  detail,
}) {
  return speaker ? (
    <MessageBubble speaker={speaker} name={name} detail={formatDuration(atSec)} text={text} />
  ) : (
    <CallMarker type={type} detail={detail} />
  );
});

function PartialLines({ callId, names, isOpening }) {
  const partialLines = usePartialLines(callId);
  if (isOpening && partialLines.length === 0) {
    return <MessageBubble name={names.agent} isTyping />;
  }
  return partialLines.map(([speaker, text]) => (
    <MessageBubble
      key={speaker}
      speaker={speaker}
      name={names[speaker]}
      detail="speaking"
      pendingText={text}
    />
  ));
}

const useStyles = createThemedStyles(({ elevation }) => ({
  frame: { flex: 1 },
  content: { gap: spacing[8], paddingTop: spacing[16] },
  jumpButton: {
    position: 'absolute',
    bottom: spacing[12],
    alignSelf: 'center',
    borderRadius: radii.full,
    ...elevation.level2,
  },
}));
