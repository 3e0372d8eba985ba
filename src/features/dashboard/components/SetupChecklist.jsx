import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  createThemedStyles,
  GradientFill,
  IconTile,
  MENU_ITEM_INSET,
  MenuItem,
  radii,
  SegmentedProgress,
  Separator,
  spacing,
  Typography,
  useTheme,
} from '../../../design-system';
import { ROUTES } from '../../../navigation/routes';

function listSteps({ agentId, hasActiveAgent, hasPhoneNumber, hasFormLead }) {
  const getAgentRoute = (routeName) => (agentId ? [routeName, { agentId }] : [ROUTES.NEW_AGENT]);
  const numberStep = {
    title: 'Add a phone number',
    subtitle: 'The line your agent calls from',
    isDone: hasPhoneNumber,
    route: getAgentRoute(ROUTES.AGENT_PHONE_NUMBER),
  };
  // An agent cannot call without a number, so switching it on comes after choosing one.
  const activationStep = {
    title: 'Switch your agent on',
    subtitle: 'It makes no calls until then',
    isDone: false,
    route: getAgentRoute(ROUTES.AGENT_EDITOR),
  };
  return [
    {
      title: 'Create an agent',
      subtitle: 'Pick a voice and a greeting',
      isDone: Boolean(agentId),
      route: getAgentRoute(ROUTES.AGENT_EDITOR),
    },
    hasPhoneNumber && !hasActiveAgent ? activationStep : numberStep,
    {
      title: 'Connect your web form',
      subtitle: 'Done when a real lead arrives',
      isDone: hasFormLead,
      route: [ROUTES.CONNECT_FORM],
    },
  ];
}

export function SetupChecklist({ checklist }) {
  const navigation = useNavigation();
  const steps = listSteps(checklist);
  const doneCount = steps.filter((step) => step.isDone).length;
  const nextStep = steps.find((step) => !step.isDone);

  return (
    <Card isPadded={false}>
      <View style={styles.header}>
        <GradientFill />
        <View style={styles.titleRow}>
          <Typography
            role="heading"
            variant="headlineMedium"
            color="onPrimary"
            style={styles.title}
          >
            Get your first call
          </Typography>
          <Typography variant="labelMedium" color="onPrimary">
            {doneCount} of {steps.length}
          </Typography>
        </View>
        <Typography variant="bodySmall" color="onGradientSecondary">
          Three steps and your agent takes it from there.
        </Typography>
        <SegmentedProgress
          completedCount={doneCount}
          totalCount={steps.length}
          isOnGradient
          style={styles.progress}
        />
      </View>
      {steps.map((step, index) => (
        <View key={step.title}>
          {index > 0 && <Separator inset={MENU_ITEM_INSET} />}
          <MenuItem
            title={step.title}
            subtitle={step.isDone ? 'Done' : step.subtitle}
            leading={
              <StepMarker number={index + 1} isDone={step.isDone} isNext={step === nextStep} />
            }
            trailing={step === nextStep && <StartLabel />}
            hasChevron={step !== nextStep}
            onPress={() => navigation.navigate(...step.route)}
          />
        </View>
      ))}
    </Card>
  );
}

function StepMarker({ number, isDone, isNext }) {
  const { tones } = useTheme();
  const tone = isNext ? 'violet' : 'grey';
  if (isDone) {
    return <IconTile icon="check" tone="green" isRound />;
  }
  return (
    <View style={[styles.marker, { backgroundColor: tones[tone].container }]}>
      <Typography variant="metricSmall" tone={tone} allowFontScaling={false}>
        {number}
      </Typography>
    </View>
  );
}

/** Looks like a button, but the whole row is the target. */
function StartLabel() {
  return (
    <View style={useThemedStyles().start}>
      <Typography variant="labelMedium" color="onPrimary">
        Start
      </Typography>
    </View>
  );
}

const useThemedStyles = createThemedStyles(({ colors }) => ({
  start: {
    paddingHorizontal: 14,
    paddingVertical: 11,
    borderRadius: radii.control,
    backgroundColor: colors.primary,
  },
}));

const styles = StyleSheet.create({
  header: { gap: 2, padding: spacing[16] },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing[8] },
  title: { flex: 1 },
  progress: { marginTop: spacing[8] },
  marker: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
