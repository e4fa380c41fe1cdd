import { Component } from 'react';
import FailureScreen from './FailureScreen.js';

export default class RenderErrorBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  render() {
    const { error } = this.state;
    if (!error) return this.props.children;
    return (
      <FailureScreen
        titleKey="common.crashTitle"
        error={error}
        onRetry={() => this.setState({ error: null })}
      />
    );
  }
}
