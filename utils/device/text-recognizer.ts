import TextRecognition from '@react-native-ml-kit/text-recognition';
import { scanFromURLAsync } from 'expo-camera';
import { BARCODE_TYPES } from '@/utils/scan/barcode-types';
import type { TextRecognizer } from '@/utils/services';

export const textRecognizer: TextRecognizer = {
  recognizeLines: async (photoUri) => {
    const { blocks } = await TextRecognition.recognize(photoUri);
    return blocks
      .flatMap((block) => block.lines)
      .map(({ text, cornerPoints }) => ({ text, corners: cornerPoints?.length === 4 ? cornerPoints : null }));
  },

  // iOS finds only QR codes in a still photo.
  recognizeBarcodes: async (photoUri) => (await scanFromURLAsync(photoUri, BARCODE_TYPES)).map(({ data }) => data),
};
