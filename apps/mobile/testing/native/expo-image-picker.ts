// At full quality both platforms copy a photo as it is, with its orientation and location.
import { randomUUID } from 'node:crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

export const CameraType = { back: 'back', front: 'front' };

const fresh = () => ({ allows: true, asked: false, photos: [] as Uint8Array[] });

/** What the user will do: allow the camera, and take or choose these photos. */
export const user = fresh();
afterEach(() => void Object.assign(user, fresh()));

export async function requestCameraPermissionsAsync() {
  user.asked = true;
  return { granted: user.allows };
}

function copies(limit: number) {
  const folder = new Directory(Paths.cache, 'ImagePicker');
  folder.create({ idempotent: true });
  const assets = user.photos
    .splice(0)
    .slice(0, limit)
    .map((bytes) => {
      const copy = new File(folder, `${randomUUID()}.jpeg`);
      copy.write(bytes);
      return { uri: copy.uri };
    });
  return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
}

/** Android asks for the permission by itself, and iOS does not. */
export async function launchCameraAsync() {
  if (!user.allows || (Platform.OS === 'ios' && !user.asked))
    throw new Error('Missing camera or camera roll permission');
  return copies(1);
}

export async function launchImageLibraryAsync({
  allowsMultipleSelection = false,
  selectionLimit = 0,
}) {
  return copies(allowsMultipleSelection ? selectionLimit || Infinity : 1);
}
