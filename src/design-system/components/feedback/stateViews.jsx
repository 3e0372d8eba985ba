import { EmptyView } from './EmptyView';

export function NoMatchesView({
  message = 'Nothing fits this search and these filters.',
  onClear,
}) {
  return (
    <EmptyView
      icon="magnify"
      tone="grey"
      title="No matches"
      message={message}
      actionLabel="Clear filters"
      actionVariant="tonal"
      onAction={onClear}
    />
  );
}

export function ErrorView({
  icon = 'alert-circle-outline',
  tone = 'red',
  title = 'This didn’t load',
  message = 'Something went wrong. Please try again.',
  onRetry,
  isRetrying,
}) {
  return (
    <EmptyView
      icon={icon}
      tone={tone}
      title={title}
      message={message}
      actionLabel="Try again"
      actionIcon="refresh"
      onAction={onRetry}
      isActionLoading={isRetrying}
    />
  );
}

/** For a screen that has no cached data while offline. */
export function OfflineView(errorViewProps) {
  return (
    <ErrorView
      icon="cloud-off-outline"
      tone="amber"
      title="Connect to load this"
      message="It isn’t saved on this phone yet, and will load once you’re back online."
      {...errorViewProps}
    />
  );
}

/** `message` says who has access. */
export function AccessDeniedView({ message, onBack }) {
  return (
    <EmptyView
      icon="lock-outline"
      tone="grey"
      title="You don’t have access"
      message={message}
      actionLabel="Go back"
      actionVariant="tonal"
      onAction={onBack}
    />
  );
}

export function NotFoundView({
  title = 'No longer available',
  message = 'It was deleted, or you no longer have access to it.',
  onBack,
}) {
  return (
    <EmptyView
      icon="file-remove-outline"
      tone="grey"
      title={title}
      message={message}
      actionLabel="Go back"
      actionVariant="tonal"
      onAction={onBack}
    />
  );
}
