import { File } from 'expo-file-system';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** A PNG of a view, which needs `collapsable={false}` on Android. */
export async function capturePng(view: View): Promise<Uint8Array> {
  const shot = new File(await captureRef(view, { format: 'png' }));
  const bytes = await shot.bytes();
  shot.delete();
  return bytes;
}
