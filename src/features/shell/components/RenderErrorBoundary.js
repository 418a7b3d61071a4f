import { Component } from 'react';
import { ErrorState } from '../../../components/ErrorState';
import { Screen } from '../../../components/layout/Screen';

export class RenderErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <ErrorState
          title="Something went wrong"
          message="This screen couldn’t be shown. Every time you saved is still on this phone."
          onRetry={() => this.setState({ hasError: false })}
        />
      </Screen>
    );
  }
}
