import type { View } from 'react-native';

export async function capturePng(view: View): Promise<Uint8Array> {
  const { captureRef } = await import('react-native-view-shot');
  const shot = await fetch(await captureRef(view, { format: 'png', result: 'data-uri' }));
  return new Uint8Array(await shot.arrayBuffer());
}
