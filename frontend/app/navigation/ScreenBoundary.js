import { Component } from 'react';
import { EmptyState, Screen } from '../components';
import { APP_NAME } from '../device/appName';
import { t } from '../locales';

/** Keeps a fault in one screen from blanking the whole app. */
export class ScreenBoundary extends Component {
  state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  render() {
    if (!this.state.failed) return this.props.children;
    const retry = { label: t('common.retry'), onPress: () => this.setState({ failed: false }) };
    return (
      <Screen title={APP_NAME}>
        <EmptyState icon="alert" title={t('common.failed')} action={retry} />
      </Screen>
    );
  }
}
