import { Component, lazy, Suspense } from 'react';

// Loaded on demand: it is a megabyte in a browser, and cannot even be imported without its native code.
const StreetMap = lazy(() => import('./StreetMap'));

/** The Mapbox map, which calls `onFail` instead of taking the screen down with it. */
export class Streets extends Component {
  state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  componentDidCatch() {
    this.props.onFail();
  }

  render() {
    return <Suspense>{this.state.failed ? null : <StreetMap {...this.props} />}</Suspense>;
  }
}
