import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/controls/EmptyState';
import { IconTile } from '../../components/controls/Icon';
import { Screen } from '../../components/controls/Screen';

interface ErrorBoundaryProps {
  onRecover(): void;
  children: ReactNode;
}

/** Wraps each screen, so that a rendering error leaves the store and the other screens running. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <EmptyState
          illustration={<IconTile glyph={TriangleAlert} color="warning" size={72} />}
          title="Something went wrong"
          message="This screen could not be shown. Your saved projects and prices are not affected."
        >
          <Button variant="primary" label="Back to Home" onPress={this.props.onRecover} />
        </EmptyState>
      </Screen>
    );
  }
}
