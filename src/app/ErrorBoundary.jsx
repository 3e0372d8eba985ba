import { Component } from 'react';
import { ErrorView, ScreenContainer } from '../design-system';

/** Offers a restart after a rendering error, which would otherwise close the app. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <ScreenContainer>
        <ErrorView
          title="Something went wrong"
          message="Leadline couldn’t show that screen. Everything you saved is safe."
          onRetry={() => this.setState({ hasError: false })}
        />
      </ScreenContainer>
    );
  }
}
