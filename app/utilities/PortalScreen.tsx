import { useEffect, useRef, useState } from 'react';
import { BackHandler, View } from 'react-native';
import type { WebView } from 'react-native-webview';
import { ActionButton, IconAction, Notice, Page } from '@/components/kit';
import { OfflineNotice } from '@/components/utilities/OfflineNotice';
import { PortalView } from '@/components/utilities/PortalView';
import { openLink } from '@/device/links';
import { makePdf } from '@/device/printing';
import { capturePng } from '@/device/view-capture';
import { useAction } from '@/hooks/useAction';
import { hostOf, isSecureAddress, JOB_LABELS } from '@/rules/utilities/online-utilities';
import { dataUri, pictureDocument } from '@/services/documents/picture';
import { addAttachment } from '@/services/utilities/attachment-service';
import { useProfile } from '@/stores/book-store';
import { showToast } from '@/stores/toast-store';
import type { ScreenProps } from '@/types/route-types';

export function PortalScreen({ route }: ScreenProps<'Portal'>) {
  const { policyId, policyNo, job } = route.params;
  const { portalUrl } = useProfile();
  const browser = useRef<WebView>(null);
  const frame = useRef<View>(null);
  const [page, setPage] = useState({ url: portalUrl, canGoBack: false });
  const [hasFailed, setFailed] = useState(false);
  const save = useAction(async (asPdf: boolean) => {
    const shot = await capturePng(frame.current!);
    const onPaper = () =>
      makePdf(pictureDocument(JOB_LABELS[job], policyNo, Date.now(), dataUri(shot, 'image/png')));
    await addAttachment(policyId, job, asPdf ? await onPaper() : shot);
    showToast(`Saved on policy ${policyNo}.`);
  });
  const cannotSave = hasFailed || save.isBusy;
  // The portal's own PDFs download only in a full browser.
  const leave = useAction(
    () => openLink(isSecureAddress(page.url) ? page.url : portalUrl, 'No browser could be opened.'),
    'toast'
  );
  useEffect(() => {
    if (!page.canGoBack) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      browser.current?.goBack();
      return true;
    });
    return () => subscription.remove();
  }, [page.canGoBack]);

  return (
    <Page
      title={JOB_LABELS[job]}
      subtitle={`${policyNo} · ${hostOf(page.url)}`}
      scrolls={false}
      actions={
        <IconAction
          icon="arrow-undo-outline"
          label="Previous page"
          colour="on-hero"
          disabled={!page.canGoBack}
          onPress={() => browser.current?.goBack()}
        />
      }
      footer={
        <>
          <OfflineNotice />
          <Notice tone="bad" message={save.error} />
          <View className="flex-row gap-2">
            <ActionButton
              className="grow"
              label="Save screenshot"
              disabled={cannotSave}
              onPress={() => save.run(false)}
            />
            <ActionButton
              className="grow"
              look="outlined"
              label="Save PDF"
              disabled={cannotSave}
              onPress={() => save.run(true)}
            />
          </View>
          <ActionButton
            look="plain"
            icon="open-outline"
            label="Open in browser"
            onPress={leave.run}
          />
        </>
      }>
      <View ref={frame} collapsable={false} className="flex-1">
        <PortalView ref={browser} address={portalUrl} onNavigate={setPage} onFailed={setFailed} />
      </View>
    </Page>
  );
}
