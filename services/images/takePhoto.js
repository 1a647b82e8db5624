import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { AppError } from '../../utils/AppError';

/** Opens the system's camera, and resolves to the photo, or to undefined if none was taken. */
export async function takePhoto() {
  if (!(await requestCameraPermissionsAsync()).granted) {
    throw new AppError('camera-denied', 'Allow the camera in Settings, or choose photos instead.');
  }
  const { assets } = await launchCameraAsync({ mediaTypes: ['images'] });
  return assets?.[0];
}
