import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type ReactNode } from 'react';

import { EmptyState } from '@/components/commons/states';
import { Button } from '@/components/ui/button';
import { SettingsError } from '@/lib/settings';

interface ErrorBoundaryState {
  error?: unknown;
}

export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state: ErrorBoundaryState = {};

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return { error };
  }

  render() {
    const { error } = this.state;
    if (!error) return this.props.children;
    if (error instanceof SettingsError) {
      return <EmptyState icon={CircleAlert} title="This build has a settings problem" hint={error.message} />;
    }
    return (
      <EmptyState icon={CircleAlert} title="Something went wrong" hint="Your saved games are safe.">
        <Button label="Try again" onPress={() => this.setState({ error: undefined })} />
      </EmptyState>
    );
  }
}
