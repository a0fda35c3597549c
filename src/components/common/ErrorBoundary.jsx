import { Component } from 'react';
import FailureScreen from './FailureScreen';

/** After a rendering error, offers to mount its children afresh. The stores outlive them. */
export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <FailureScreen
        title="Oops! Something went wrong"
        message="It was not your fault. Your stars and answers are saved."
        actionLabel="Back to the start"
        onAction={() => this.setState({ hasError: false })}
      />
    );
  }
}
