import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  type ImagePickerResult,
} from 'expo-image-picker';

import type { ImagePicker } from '@/services/capture';

function listUris(result: ImagePickerResult | null): string[] {
  return result?.assets?.map(({ uri }) => uri) ?? [];
}

export const imagePicker: ImagePicker = {
  launchCamera: async () => listUris(await launchCameraAsync({ mediaTypes: 'images' })),
  async launchLibrary(maxCount) {
    const result = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    });
    return listUris(result);
  },
  async consumePendingResult() {
    const result = await getPendingResultAsync();
    if (result && 'code' in result) throw new Error(`The pending picker result has code (${result.code})`);
    return listUris(result);
  },
};
