import MonitorOff from 'lucide-react-native/icons/monitor-off';
import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';

/** Replaces a scene whose GL context or geometry fails, and leaves the rest of the screen usable. */
export class SceneErrorBoundary extends Component<PropsWithChildren, { hasFailed: boolean }> {
  state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <Notice
        tone="neutral"
        icon={MonitorOff}
        title="The 3D view could not start"
        text="Every number on this screen still works without it."
        action={{ label: 'Try again', onPress: () => this.setState({ hasFailed: false }) }}
      />
    );
  }
}
