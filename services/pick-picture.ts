import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';

/** The chosen picture's local URI, or undefined when the user backs out. The system picker needs no permission. */
export async function pickPicture({ square = false } = {}): Promise<string | undefined> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsEditing: square,
    aspect: [1, 1],
    quality: 0.9,
    // An iPhone then hands over JPEG in place of HEIC, which the server cannot decode.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  return assets?.[0]?.uri;
}
