import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { useLoopProgress } from '../../theme/useLoopProgress';
import { radii, spacing } from '../../tokens/geometry';
import { speakerTones } from '../../tokens/statusTones';
import { fontFamilies } from '../../tokens/typography';
import { Typography } from '../structure/Typography';

const TYPING_DOT_INDEXES = [0, 1, 2];
const TAIL_RADIUS = 6;

/**
 * One turn of a conversation: the customer on the right, everyone else on the left.
 *
 * @param {object} props
 * @param {'agent' | 'customer' | 'rep'} [props.speaker]
 * @param {string} [props.detail] Follows `name`, for example the time.
 * @param {string} [props.pendingText] Unfinished words, dimmed after `text`.
 * @param {import('react').ReactNode} [props.children] Follows the text inside the bubble.
 */
export function MessageBubble({
  speaker = 'agent',
  name,
  detail,
  text,
  pendingText,
  isTyping = false,
  style,
  children,
}) {
  const styles = useStyles();
  const isCustomer = speaker === 'customer';

  return (
    <View style={[styles.message, isCustomer && styles.customerMessage, style]}>
      <View accessible style={styles.caption}>
        <Typography
          variant="labelSmall"
          tone={speakerTones[speaker]}
          numberOfLines={1}
          style={styles.name}
        >
          {name}
        </Typography>
        {detail ? (
          <Typography variant="caption" color="textTertiary">
            {detail}
          </Typography>
        ) : null}
      </View>
      <View style={[styles.bubble, styles[speaker]]}>
        {isTyping ? (
          <TypingIndicator name={name} />
        ) : (
          <Typography>
            {text}
            {text && pendingText ? ' ' : null}
            {pendingText ? <Typography color="textTertiary">{pendingText}</Typography> : null}
          </Typography>
        )}
        {children}
      </View>
    </View>
  );
}

function TypingIndicator({ name }) {
  const styles = useStyles();
  const progress = useLoopProgress();
  return (
    <View accessible role="progressbar" aria-label={`${name} is typing`} style={styles.typing}>
      {TYPING_DOT_INDEXES.map((index) => (
        <TypingDot key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

function TypingDot({ index, progress }) {
  const styles = useStyles();
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: 0.65 + 0.35 * Math.cos(progress.get() * 2 * Math.PI - index),
  }));
  return <Animated.View style={[styles.typingDot, opacityStyle]} />;
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  message: { alignItems: 'flex-start', gap: spacing[4] },
  customerMessage: { alignItems: 'flex-end' },
  caption: { flexDirection: 'row', gap: 6, maxWidth: '82%', paddingHorizontal: 6 },
  name: { flexShrink: 1, fontFamily: fontFamilies.bold },
  bubble: { gap: 6, maxWidth: '82%', paddingHorizontal: 14, paddingVertical: 10, borderRadius: 18 },
  agent: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.outline,
    borderTopLeftRadius: TAIL_RADIUS,
  },
  customer: { backgroundColor: tones.teal.container, borderTopRightRadius: TAIL_RADIUS },
  rep: { backgroundColor: tones.amber.container, borderTopLeftRadius: TAIL_RADIUS },
  typing: { flexDirection: 'row', alignItems: 'center', gap: 5, height: 22 },
  typingDot: {
    width: 7,
    height: 7,
    borderRadius: radii.full,
    backgroundColor: tones.violet.graphic,
  },
}));
