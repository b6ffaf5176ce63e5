import { launchImageLibraryAsync } from 'expo-image-picker';

/** Null if the person backed out. The system's picker needs no permission. */
export async function pickPhoto(): Promise<Blob | null> {
  const { assets } = await launchImageLibraryAsync({ allowsEditing: true, aspect: [1, 1], quality: 0.7 });
  const uri = assets?.[0]?.uri;
  return uri ? (await fetch(uri)).blob() : null;
}
