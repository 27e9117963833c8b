import { Paths } from 'expo-file-system';

/** Where `mediaFiles` and Expo's pickers, image manipulator and recorder keep their copies. */
const DIRECTORY_NAMES = [
  'media',
  'Audio',
  'Contacts',
  'DocumentPicker',
  'ExpoAudio',
  'ImageManipulator',
  'ImagePicker',
];

/** Leaves the rest of the cache, which holds the fonts that are in use. */
export async function eraseCachedFiles(): Promise<void> {
  for (const entry of Paths.cache.list()) {
    if (DIRECTORY_NAMES.includes(entry.name) || entry.name.endsWith('.xlsx')) entry.delete();
  }
}
