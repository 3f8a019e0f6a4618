import { CameraView, useCameraPermissions } from 'expo-camera';
import { useRef, useState } from 'react';
import { Linking, Platform, View } from 'react-native';
import { useAction } from '@/hooks/useAction';
import { AgentError } from '@/utils/errors';
import { ActionButton, BlankState, FailedState, Notice } from '../kit';

const ASK_AT_ONCE = { get: false, request: true };

function Viewfinder({ onTake, onFail }: { onTake(uri: string): void; onFail(): void }) {
  const camera = useRef<CameraView>(null);
  const [isReady, setReady] = useState(false);
  const take = useAction(async () => {
    const photo = await camera.current?.takePictureAsync({ quality: 0.8 }).catch(() => undefined);
    if (!photo) throw new AgentError('The camera took no picture. Try again.');
    onTake(photo.uri);
  });
  return (
    <>
      <View className="aspect-square overflow-hidden rounded-2xl bg-field">
        <CameraView
          ref={camera}
          facing="front"
          style={{ flex: 1 }}
          onCameraReady={() => setReady(true)}
          onMountError={onFail}
        />
      </View>
      <Notice tone="bad" message={take.error} />
      <ActionButton
        icon="camera-outline"
        label="Take selfie"
        disabled={!isReady}
        isBusy={take.isBusy}
        onPress={take.run}
      />
    </>
  );
}

/** Asks for the camera, and hands over the address of the photo taken. */
export function SelfieCamera({ onTake }: { onTake(uri: string): void }) {
  const [permission, askAgain] = useCameraPermissions(ASK_AT_ONCE);
  const [hasFailed, setFailed] = useState(false);
  if (!permission) return <BlankState icon="camera-outline" title="Asking for the camera…" />;
  if (!permission.granted) {
    return (
      <BlankState
        icon="videocam-off-outline"
        title="The camera is not allowed"
        hint="Allow this app to use the camera in your settings, then try again. You can still share the quote as text or a PDF.">
        <ActionButton label="Try again" onPress={askAgain} />
        {Platform.OS !== 'web' && (
          <ActionButton
            look="outlined"
            label="Open settings"
            onPress={() => Linking.openSettings()}
          />
        )}
      </BlankState>
    );
  }
  if (hasFailed) {
    return (
      <FailedState
        title="The camera did not start"
        message="Close any other app that is using it."
        onRetry={() => setFailed(false)}
      />
    );
  }
  return <Viewfinder onTake={onTake} onFail={() => setFailed(true)} />;
}
