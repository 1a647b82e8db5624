import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { AppError } from '../../utils/AppError';

/** Opens the system's camera, and resolves to a list of the one photo taken, or of none. */
export async function takePhoto() {
  if (!(await requestCameraPermissionsAsync()).granted) {
    throw new AppError('camera-denied', 'Allow the camera in Settings, or choose photos instead.');
  }
  const { assets } = await launchCameraAsync({ mediaTypes: ['images'] });
  return assets ?? [];
}
