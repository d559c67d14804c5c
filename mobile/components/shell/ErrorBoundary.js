import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState, Screen } from '../ui/index.js';

function Crashed({ onRetry }) {
  const { t } = useTranslation('shell');
  return (
    <Screen>
      <ErrorState title={t('crashed.title')} text={t('crashed.text')} onRetry={onRetry} />
    </Screen>
  );
}

/** The services live outside it, so positions and saved steps keep going out while this is on screen. */
export class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  reset = () => {
    this.props.onReset();
    this.setState({ hasFailed: false });
  };

  render() {
    return this.state.hasFailed ? <Crashed onRetry={this.reset} /> : this.props.children;
  }
}
