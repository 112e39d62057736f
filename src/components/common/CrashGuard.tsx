import { Component, type ReactNode } from 'react';
import { Message } from './Message';

interface Props {
  children: ReactNode;
  /** Offers a way out, for a screen that fails every time. */
  onGoHome?: () => void;
}

/** Catches an error in drawing its children, which would otherwise blank the app. */
export class CrashGuard extends Component<Props, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override render(): ReactNode {
    const { children, onGoHome } = this.props;
    if (!this.state.failed) return children;
    const retry = { label: 'Try again', onPress: () => this.setState({ failed: false }) };
    return (
      <Message
        tone="error"
        title="Something went wrong"
        message="This screen could not be shown. Your saved scores are safe."
        actions={onGoHome ? [retry, { label: 'Go to Home', onPress: onGoHome }] : [retry]}
      />
    );
  }
}
