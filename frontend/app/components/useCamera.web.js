import { launchCameraAsync } from 'expo-image-picker';

// A phone's browser opens the camera app by itself, and a computer's offers its files.
export function useCamera() {
  return { takePhoto: async () => (await launchCameraAsync()).assets ?? [], viewfinder: null };
}
