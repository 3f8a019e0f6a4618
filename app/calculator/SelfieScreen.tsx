import { useState } from 'react';
import { SelfieCamera } from '@/components/calculator/SelfieCamera';
import { SelfiePost } from '@/components/calculator/SelfiePost';
import { Page } from '@/components/kit';
import type { ScreenProps } from '@/types/route-types';

export function SelfieScreen({ route }: ScreenProps<'Selfie'>) {
  const [photo, setPhoto] = useState<string | null>(null);
  return (
    <Page title="Post with selfie" subtitle="The client’s name is left out">
      {photo ? (
        <SelfiePost photo={photo} {...route.params} onRetake={() => setPhoto(null)} />
      ) : (
        <SelfieCamera onTake={setPhoto} />
      )}
    </Page>
  );
}
