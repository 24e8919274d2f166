import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { UnsupportedFormatError } from '../storage/migrations';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { PageLayout } from '../ui/PageLayout';

const RENDER_ERROR_TEXT = {
  title: 'Something went wrong',
  message: 'Your scripts, takes and auditions are safe on this phone.',
};
const NEWER_FORMAT_TEXT = {
  title: 'Update the app',
  message: 'Your scripts were saved by a newer version. They are safe, and will open once you update.',
};

interface ErrorBoundaryState {
  error: Error | null;
}

/** Shows a recovery screen after a render error. "Try again" remounts `children`, which reload from storage. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { error: null };

  static getDerivedStateFromError(error: Error): ErrorBoundaryState {
    return { error };
  }

  override render(): ReactNode {
    const { error } = this.state;
    if (error === null) return this.props.children;

    return (
      <PageLayout
        safeAreaEdges={['top', 'bottom', 'left', 'right']}
        topOffset={0}
        footer={<Button label="Try again" onPress={() => this.setState({ error: null })} />}
      >
        <EmptyState
          icon={TriangleAlert}
          {...(error instanceof UnsupportedFormatError ? NEWER_FORMAT_TEXT : RENDER_ERROR_TEXT)}
        />
      </PageLayout>
    );
  }
}
