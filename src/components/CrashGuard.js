import { Component } from 'react';
import { Button } from './Button';
import { Prompt } from './Prompt';

/** Replaces a screen that threw while rendering with a way to try again. */
export class CrashGuard extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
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
