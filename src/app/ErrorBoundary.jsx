import { Component } from 'react';
import { RecoveryScreen } from './RecoveryScreen';

/** Replaces `children` with the recovery screen after a render error. Retry mounts them anew. */
export class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <RecoveryScreen
        failureCode="render_failed"
        createBackupText={this.props.createBackupText}
        onRetry={() => this.setState({ hasFailed: false })}
      />
    );
  }
}
