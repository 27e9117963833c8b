import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { CrashScreen } from './CrashScreen';

interface ErrorBoundaryProps extends PropsWithChildren {
  onError?: (error: unknown) => void;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    // After an error during the launch, the splash screen would cover CrashScreen.
    hideSplashScreen();
    this.props.onError?.(error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}
