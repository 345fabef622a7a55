import { Component, type ReactNode } from 'react';
import { ErrorNote } from '@/ui/note';
import { TopBanner } from '@/ui/top-banner';
import { useCrashReport } from './use-crash-report';

interface Props {
  /** What the child keeps up to date, as in "your plan". */
  keeps: string;
  children: ReactNode;
}

interface State {
  error?: Error;
  isDismissed?: boolean;
}

/** A keeper runs behind every screen. Without this, one that fails on her records would lock her out for good. */
export class KeeperBoundary extends Component<Props, State> {
  state: State = {};

  static getDerivedStateFromError(error: Error): State {
    return { error };
  }

  render(): ReactNode {
    const { error, isDismissed } = this.state;
    if (!error) return this.props.children;
    if (isDismissed) return null;
    return (
      <Failure
        error={error}
        keeps={this.props.keeps}
        onDismiss={() => this.setState({ isDismissed: true })}
      />
    );
  }
}

function Failure({
  error,
  keeps,
  onDismiss,
}: {
  error: Error;
  keeps: string;
  onDismiss: () => void;
}): ReactNode {
  useCrashReport(error);
  return (
    <TopBanner>
      <ErrorNote
        message={`I couldn’t bring ${keeps} up to date. I’ll try again when the app next starts.`}
        action={{ label: 'Dismiss', onPress: onDismiss }}
      />
    </TopBanner>
  );
}
