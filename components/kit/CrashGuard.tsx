import { Component, type ReactNode } from 'react';
import { FailedState } from './Loaded';
import { Page } from './Page';

/** Catches a screen that fails to draw, and offers to start the screens again. */
export class CrashGuard extends Component<{ children: ReactNode }> {
  state = { hasFailed: false };

  static getDerivedStateFromError = () => ({ hasFailed: true });

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <Page title="Agent Tracker">
        <FailedState
          title="This screen could not be shown"
          message="Your book is safe."
          onRetry={() => this.setState({ hasFailed: false })}
        />
      </Page>
    );
  }
}
