import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

export async function capturePng(view: View): Promise<Uint8Array> {
  const shot = await fetch(await captureRef(view, { format: 'png', result: 'data-uri' }));
  return new Uint8Array(await shot.arrayBuffer());
}
