import os from 'node:os';
import { expo } from './build.js';
import { announce } from './shell.js';

function networkAddress() {
  const address = Object.values(os.networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
  if (!address) throw new Error('This computer is on no network. Join the same Wi-Fi as the phone.');
  return address;
}

export function openToNetwork() {
  process.env.HOST ??= '0.0.0.0';
  process.env.EXPO_PUBLIC_API_URL ??= `http://${networkAddress()}:${process.env.PORT ?? 3000}`;
}

export async function startExpo(args) {
  announce(`The app will talk to ${process.env.EXPO_PUBLIC_API_URL}`);
  try {
    await expo(['start', ...args]);
  } finally {
    // Expo takes Ctrl+C for itself, so the backend is told separately.
    process.kill(process.pid, 'SIGTERM');
  }
}
