import LottieView from 'lottie-react-native';
import { useReducedMotion } from 'react-native-reanimated';
import simmer from '../assets/simmer.json';

/** A pot with rising steam. Its green is the outline colour, which both themes share. */
export function Simmer({ size }) {
  return (
    <LottieView source={simmer} autoPlay={!useReducedMotion()} loop style={{ width: size, height: size }} />
  );
}
