import { Directory, File, Paths } from 'expo-file-system';

// Where the pickers, the camera, the resizer and the data export leave their copies.
const COPY_FOLDERS = ['Camera', 'DocumentPicker', 'Downloads', 'ImageManipulator', 'ImagePicker'];

/** A file on the device, with the `part` that FormData takes for it. */
export async function localFile(uri, { name, type }) {
  return { uri, name, type, size: new File(uri).size, part: { uri, name, type } };
}

export async function removeLocalCopies() {
  for (const name of COPY_FOLDERS) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}
