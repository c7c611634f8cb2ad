import { Component } from 'react';
import { logFailure } from '../services/log';
import { Button } from './Button';
import { Prompt } from './Prompt';

/** Replaces a screen that threw while rendering with a way to try again. */
export class CrashGuard extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error, { componentStack }) {
    logFailure('Drawing a screen', `${error?.stack ?? error}${componentStack}`);
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <Prompt
        icon="alert-circle-outline"
        title="Something went wrong"
        message="Your saved colors are untouched."
      >
        <Button
          kind="filled"
          title="Try again"
          onPress={() => this.setState({ hasCrashed: false })}
        />
      </Prompt>
    );
  }
}
