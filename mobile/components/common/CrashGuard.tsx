import { Component, type ReactNode } from 'react';
import { BlankSlate } from './BlankSlate';

/** Catches an error thrown while drawing, so that the app offers a way on. */
export class CrashGuard extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <BlankSlate
        icon="alert-circle-outline"
        title="Something went wrong"
        message="Your saved records are safe."
        action={{ label: 'Start again', onPress: () => this.setState({ crashed: false }) }}
      />
    );
  }
}
