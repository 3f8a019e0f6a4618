// Native views, as host components whose props a test can call.
import { createElement, useEffect, useImperativeHandle, useState } from 'react';
import { cacheFile } from './native-modules';
import { askPermission, phone } from './phone';

const PNG = Uint8Array.of(0x89, 0x50, 0x4e, 0x47);

export function WebView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({
    goBack: () => phone.webCommands.push('goBack'),
    injectJavaScript: (script) => phone.webCommands.push(script),
  }));
  return createElement('WebView', props);
}

export function CameraView({ ref, onCameraReady, ...props }) {
  useImperativeHandle(ref, () => ({
    takePictureAsync: async () => ({ uri: cacheFile('Camera', PNG) }),
  }));
  useEffect(() => void onCameraReady(), [onCameraReady]);
  return createElement('CameraView', props);
}

export function useCameraPermissions() {
  const [answer, setAnswer] = useState(null);
  useEffect(() => void askPermission('camera').then(setAnswer), []);
  return [answer, () => askPermission('camera').then(setAnswer)];
}

export const captureRef = async () => cacheFile('shots', PNG);
