import * as SplashScreen from 'expo-splash-screen';
import { Component, type ReactNode } from 'react';
import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { Welcome } from '../features/auth/Welcome';

/** Catches a render error. The queue is mounted above it, and carries on sending. */
export class RootErrorBoundary extends Component<{ children: ReactNode }> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  override componentDidCatch() {
    SplashScreen.hide();
  }

  override render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <Welcome>
        <Banner tone="bad" title="Something went wrong" message="Everything you saved is safe." />
        <Button label="Start again" onPress={() => this.setState({ crashed: false })} />
      </Welcome>
    );
  }
}
