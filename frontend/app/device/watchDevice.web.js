import { onlineManager } from '@tanstack/react-query';

/** The data cache follows the browser's own events, but assumes that it starts online. */
export function watchDevice() {
  onlineManager.setOnline(navigator.onLine);
}
