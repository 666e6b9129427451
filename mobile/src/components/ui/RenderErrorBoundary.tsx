import { Component, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { StatePanel } from './StatePanel';

interface RenderErrorBoundaryProps {
  children: ReactNode;
  /** Discards state that could make the same render fail again. */
  onRecover: () => void;
}

export class RenderErrorBoundary extends Component<RenderErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  private recover = () => {
    this.props.onRecover();
    this.setState({ hasError: false });
  };

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <ScrollView className="bg-page" contentContainerClassName="grow justify-center px-5 py-16">
        <StatePanel
          icon="bandage-outline"
          tone="danger"
          title="Something went wrong"
          message="Your saved stories and drafts are safe."
          action={{ label: 'Restart Elsesaid', onPress: this.recover }}
        />
      </ScrollView>
    );
  }
}
