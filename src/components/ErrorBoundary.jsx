import {Component} from 'react';

import {Button} from './Button';
import {EmptyView} from './EmptyView';
import {Screen} from './Screen';

/** Replaces `children` that fail to render by a recovery screen under `header`. The models live on. */
export class ErrorBoundary extends Component {
  state = {hasFailed: false};

  static getDerivedStateFromError() {
    return {hasFailed: true};
  }

  render() {
    if (!this.state.hasFailed) {
      return this.props.children;
    }
    return (
      <Screen isNarrow header={this.props.header}>
        <EmptyView
          icon="alert-circle-outline"
          tone="warning"
          title="This screen ran into a problem"
          message="Your cart and any unsynced sales are safe.">
          <Button label="Try again" onPress={() => this.setState({hasFailed: false})} />
        </EmptyView>
      </Screen>
    );
  }
}
