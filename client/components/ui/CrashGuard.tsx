import { Component, type ReactNode } from 'react';
import { View } from 'react-native';

import { i18n } from '@/i18n';

import { EmptyState } from './EmptyState';
import { layout } from './layout';

/** Turns an error in rendering into a way to start again, in place of a blank screen. */
export class CrashGuard extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    const action = { label: i18n.t('common.retry'), onPress: () => this.setState({ crashed: false }) };
    return (
      <View style={[layout.fill, layout.centred]}>
        <EmptyState
          icon="alert-circle"
          tone="danger"
          title={i18n.t('common.failed')}
          hint={i18n.t('common.crashed')}
          action={action}
        />
      </View>
    );
  }
}
