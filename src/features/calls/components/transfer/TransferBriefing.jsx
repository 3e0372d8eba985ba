import { StyleSheet, View } from 'react-native';
import {
  BulletList,
  Card,
  DecorativeWaveform,
  GradientFill,
  radii,
  SectionTitle,
  spacing,
  Typography,
} from '../../../../design-system';
import { countQualifyingAnswers } from '../../presentation';
import { findTransferQuote } from '../../transcript';
import { AnswerList } from '../AnswerList';

const MARK_AMPLITUDES = [0.35, 0.7, 1, 0.6, 0.35];

export function ReasonCard({ heading, reason, children }) {
  return (
    <Card style={styles.section}>
      <View style={styles.heading}>
        <View style={styles.agentMark}>
          <GradientFill />
          <DecorativeWaveform
            barCount={5}
            barWidth={2}
            barGap={1.5}
            height={13}
            amplitudes={MARK_AMPLITUDES}
          />
        </View>
        <Typography
          role="heading"
          variant="labelMedium"
          color="textSecondary"
          style={styles.headingText}
        >
          {heading}
        </Typography>
      </View>
      {reason ? <Typography variant="titleMedium">{reason}</Typography> : null}
      {children}
    </Card>
  );
}

/** What the representative needs before speaking: the reason, key points and answers. */
export function TransferBriefing({ call }) {
  const { agent, transfer, highlights, answers, score } = call;
  const isRinging = transfer?.status === 'ringing';
  const quote = findTransferQuote(call);
  const { answeredCount, totalCount } = countQualifyingAnswers(answers);

  return (
    <>
      <ReasonCard
        heading={`Why ${agent.name} ${isRinging ? 'is transferring' : 'transferred'}`}
        reason={transfer?.reason}
      >
        {quote && <Typography color="textSecondary">“{quote}”</Typography>}
        {highlights.length > 0 && <BulletList items={highlights} />}
      </ReasonCard>
      {answers.length > 0 && (
        <View style={styles.section}>
          <SectionTitle
            title={call.isLive ? 'Answers so far' : 'Answers'}
            detail={
              totalCount > 0 ? `${answeredCount} of ${totalCount} · Score ${score}` : undefined
            }
          />
          <AnswerList answers={answers} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing[8], marginBottom: 2 },
  agentMark: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.full,
  },
  headingText: { flex: 1 },
});
