import './coveredScreens.css';
// Leaving out the gesture and animation libraries keeps the first download small.
export function DeviceRoot({ children }) {
  return children;
}
