import { useState, type RefObject } from 'react';
import { View } from 'react-native';
import { WebView, type WebViewNavigation } from 'react-native-webview';
import { isSecureAddress } from '@/rules/utilities/online-utilities';
import { showToast } from '@/stores/toast-store';
import { FailedState } from '../kit';

/** An address outside this list would be handed to another app unchecked, so all come to us. */
const EVERY_ORIGIN = ['*'];

function mayOpen(url: string) {
  if (url.startsWith('about:') || isSecureAddress(url)) return true;
  showToast('That link was not opened, because it does not use https.');
  return false;
}

interface Props {
  address: string;
  ref: RefObject<WebView | null>;
  onNavigate(page: WebViewNavigation): void;
  onFailed(hasFailed: boolean): void;
}

/** The in-app browser. It opens https pages only, and keeps no sign-in between visits. */
export function PortalView({ address, ref, onNavigate, onFailed }: Props) {
  const [attempt, setAttempt] = useState(0);
  const restart = () => setAttempt(attempt + 1);
  // The page goes there itself, so that Back returns to it and the same link can be opened twice.
  function openHere(url: string) {
    if (url.startsWith('about:') || !mayOpen(url)) return;
    ref.current?.injectJavaScript(`location.assign(${JSON.stringify(url)}); true;`);
  }
  return (
    <WebView
      key={attempt}
      ref={ref}
      source={{ uri: address }}
      incognito
      startInLoadingState
      allowsBackForwardNavigationGestures
      mixedContentMode="never"
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={({ url }) => mayOpen(url)}
      onOpenWindow={({ nativeEvent }) => openHere(nativeEvent.targetUrl)}
      onNavigationStateChange={onNavigate}
      onLoad={() => onFailed(false)}
      onError={() => onFailed(true)}
      onRenderProcessGone={restart}
      onContentProcessDidTerminate={restart}
      renderError={() => (
        <View className="absolute inset-0 bg-page">
          <FailedState
            title="The portal did not open"
            message="Check your connection, and the portal address in Settings."
            onRetry={restart}
          />
        </View>
      )}
    />
  );
}
