import { InfoPanel, InlineAlert, Typography } from '../../../design-system';
import { ROUTES } from '../../../navigation/routes';
import { getNextStep } from '../presentation';

const WARNING_ROUTES = {
  files_not_ready: ROUTES.AGENT_KNOWLEDGE,
  no_phone_number: ROUTES.AGENT_PHONE_NUMBER,
};

/** The next set-up step of an inactive agent, and the warnings that the step does not cover. */
export function AgentNotices({ agent, onOpenRoute }) {
  const step = getNextStep(agent);
  const warnings = agent.warnings.filter(({ code }) => WARNING_ROUTES[code] !== step?.routeName);

  return (
    <>
      {step && (
        <InfoPanel
          icon={step.icon}
          title={step.title}
          subtitle={step.subtitle}
          onPress={() => onOpenRoute(step.routeName)}
        />
      )}
      {warnings.map(({ code, title, message }) => (
        <InlineAlert
          key={code}
          message={
            <>
              <Typography variant="labelMedium" tone="amber">
                {title}
              </Typography>{' '}
              {message}
            </>
          }
          onPress={() => onOpenRoute(WARNING_ROUTES[code])}
        />
      ))}
    </>
  );
}
