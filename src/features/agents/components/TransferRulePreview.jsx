import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import {
  Icon,
  InlineAlert,
  ListCard,
  PANEL_PADDING,
  spacing,
  Typography,
} from '../../../design-system';
import { useDebouncedValue } from '../../../hooks';
import { useGetTransferRulePreviewQuery } from '../api';

const ICON_SIZE = 18;

/** Shows how each line of the form's `transferRules` is understood, as it is typed. */
export function TransferRulePreview({ control, agent }) {
  const text = useDebouncedValue(useWatch({ control, name: 'transferRules' }).trim());
  const isSaved = text === agent.transferRules;
  const { data, error, refetch } = useGetTransferRulePreviewQuery(text, { skip: isSaved || !text });
  const rules = isSaved || !data ? agent.parsedTransferRules : data.rules;

  if (!text) {
    return null;
  }
  if (error && !isSaved) {
    return (
      <InlineAlert
        message={error.fields?.transferRules ?? 'We couldn’t check these rules.'}
        actionLabel="Try again"
        onAction={refetch}
      />
    );
  }
  if (rules.length === 0) {
    return null;
  }
  return (
    <>
      <Typography variant="labelMedium" style={styles.title}>
        How each rule is understood
      </Typography>
      <ListCard separatorInset={PANEL_PADDING + ICON_SIZE + spacing[8]}>
        {rules.map((rule, index) => (
          <RuleItem key={index} rule={rule} hasLanguageModel={agent.hasLanguageModel} />
        ))}
      </ListCard>
    </>
  );
}

function RuleItem({ rule, hasLanguageModel }) {
  const needsModel = rule.kind === 'needs_model';
  const isIgnored = needsModel && !hasLanguageModel;

  return (
    <View accessible style={styles.rule}>
      <Icon
        name={isIgnored ? 'alert-outline' : 'check-circle'}
        size={ICON_SIZE}
        tone={isIgnored ? 'amber' : 'teal'}
      />
      <View style={styles.text}>
        <Typography variant="labelMedium">{rule.line}</Typography>
        <Typography
          variant="bodySmall"
          color="textSecondary"
          tone={isIgnored ? 'amber' : undefined}
        >
          {needsModel && hasLanguageModel
            ? 'The language model applies this rule.'
            : rule.description}
        </Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing[8] },
  rule: {
    flexDirection: 'row',
    gap: spacing[8],
    paddingHorizontal: PANEL_PADDING,
    paddingVertical: spacing[12],
  },
  text: { flex: 1, gap: 2 },
});
