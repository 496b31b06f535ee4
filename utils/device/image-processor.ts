import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImageProcessor } from '@/utils/photos/image-processor';
import { deleteIfExists } from './delete-if-exists';

/** Where expo-camera, expo-image-picker and expo-image-manipulator write, under the cache directory. */
const PHOTO_DIRECTORY_NAMES = ['Camera', 'ImagePicker', 'ImageManipulator'];

export const imageProcessor: ImageProcessor = {
  transformPhoto: async (uri, getTransform) => {
    const context = ImageManipulator.manipulate(uri);
    const source = await context.renderAsync();
    const { crop, resize, rotationDegrees, jpegQuality } = getTransform({ width: source.width, height: source.height });
    if (crop) context.crop(crop);
    if (resize) context.resize(resize);
    if (rotationDegrees) context.rotate(rotationDegrees);
    const output = await context.renderAsync();
    const photo = await output.saveAsync({ format: SaveFormat.JPEG, compress: jpegQuality });
    // A 12 MP bitmap holds 48 MB of native memory until it is released.
    for (const nativeObject of [output, source, context]) nativeObject.release();
    return photo;
  },
  openPhoto: (uri) => Promise.resolve(new File(uri)),
  deletePhoto: (uri) => deleteIfExists(new File(uri)),
  deleteAllPhotos: () => {
    for (const name of PHOTO_DIRECTORY_NAMES) deleteIfExists(new Directory(Paths.cache, name));
  },
};
