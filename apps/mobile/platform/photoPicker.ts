import {
  CameraType,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';

export type PhotoSource = 'camera' | 'gallery';

/**
 * A desktop browser would open its file dialog instead. Before Android 10 the library's camera asks
 * to write to all shared storage, which this app never does.
 */
export function hasCamera(): boolean {
  if (Platform.OS === 'web') return matchMedia('(pointer: coarse)').matches;
  return Platform.OS !== 'android' || Platform.Version >= 29;
}

/** Gives the originals, for `shrinkPhoto`: none if the user backs out. The gallery needs no permission. */
export async function pickPhotos(source: PhotoSource, limit: number): Promise<string[] | 'denied'> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return 'denied';
  const { assets } = await (source === 'camera'
    ? launchCameraAsync({ mediaTypes: 'images', cameraType: CameraType.back })
    : launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: true,
        orderedSelection: true,
        selectionLimit: limit,
      }));
  return (assets ?? []).map(({ uri }) => uri);
}
