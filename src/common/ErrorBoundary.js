import { Component } from 'react';

import { t } from '../i18n';
import ErrorState from './ErrorState';
import Screen from './Screen';

class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  handleRetry = () => this.setState({ hasError: false });

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <ErrorState
          title={t('crash_title')}
          message={t('crash_message')}
          onRetry={this.handleRetry}
        />
      </Screen>
    );
  }
}

export default ErrorBoundary;
