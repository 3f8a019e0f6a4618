import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Platform } from 'react-native';
import { pickFile } from '@/device/file-picker';
import { openLink } from '@/device/links';
import { useAction } from '@/hooks/useAction';
import { useOnline } from '@/hooks/useOnline';
import { ATTACHABLE_TYPES, hostOf, JOB_LABELS } from '@/rules/utilities/online-utilities';
import { ATTACHMENT_MB, attachFile } from '@/services/utilities/attachment-service';
import {
  askBySms,
  composeEnquiry,
  enquiryText,
  preparePortal,
} from '@/services/utilities/enquiry-service';
import { useProfile } from '@/stores/book-store';
import { showToast } from '@/stores/toast-store';
import type { Policy } from '@/types/policy-types';
import { UTILITY_JOBS, type UtilityJob } from '@/types/profile-types';
import { ActionButton, ChipChoice, Notice, Panel, Txt } from '../kit';
import { ComposeSheet } from '../messages/ComposeSheet';

const Hint = ({ children }: { children: string }) => (
  <Txt kind="small" colour="muted" className="-mt-2 text-center">
    {children}
  </Txt>
);

export function JobPanel({ policy }: { policy: Policy }) {
  const { id: policyId, policyNo, isSample } = policy;
  const navigation = useNavigation();
  const profile = useProfile();
  const isOnline = useOnline();
  const [job, setJob] = useState<UtilityJob>(policy.status === 'Lapsed' ? 'Revival' : 'Statement');
  const [isForwarding, setForwarding] = useState(false);
  const openPortal = useAction(async () => {
    const note = await preparePortal(profile, policyNo);
    // A web page cannot hold another site, so a browser uses a new tab.
    if (Platform.OS !== 'web') navigation.navigate('Portal', { policyId, policyNo, job });
    else
      await openLink(
        profile.portalUrl,
        'The browser blocked the new tab. Allow pop-ups and try again.'
      );
    showToast(note);
  });
  const ask = useAction(() => askBySms(profile, job, policyNo));
  const attach = useAction(async () => {
    const file = await pickFile(ATTACHABLE_TYPES);
    if (file) await attachFile(policyId, job, file);
  });

  return (
    <Panel>
      <Notice
        tone="warn"
        message={isSample && 'This is a sample policy. The insurer will not know it.'}
      />
      <ChipChoice<UtilityJob>
        label="What do you need?"
        options={UTILITY_JOBS}
        labelOf={(option) => JOB_LABELS[option]}
        chosen={job}
        onPick={setJob}
      />
      <ActionButton
        icon="globe-outline"
        label="Open portal"
        disabled={!isOnline}
        isBusy={openPortal.isBusy}
        onPress={openPortal.run}
      />
      <Hint>{`${hostOf(profile.portalUrl)}, with the policy number copied`}</Hint>
      <Notice tone="bad" message={openPortal.error} />
      <ActionButton
        look="outlined"
        icon="chatbubble-outline"
        label="Ask by SMS"
        onPress={ask.run}
      />
      <Hint>{`${enquiryText(profile, job, policyNo)} to ${profile.enquiryNumber}`}</Hint>
      <Notice tone="bad" message={ask.error} />
      {policy.status !== 'Closed' && (
        <>
          <ActionButton
            look="outlined"
            icon="arrow-redo-outline"
            label="Forward to the client"
            onPress={() => setForwarding(true)}
          />
          <Hint>The insurer may answer only the client’s registered mobile</Hint>
        </>
      )}
      <ActionButton
        look="outlined"
        icon="attach-outline"
        label="Attach a file"
        isBusy={attach.isBusy}
        onPress={attach.run}
      />
      <Hint>{`A screenshot or PDF of up to ${ATTACHMENT_MB} MB`}</Hint>
      <Notice tone="bad" message={attach.error} />
      {isForwarding && (
        <ComposeSheet
          title="Forward enquiry"
          compose={composeEnquiry}
          subject={{ policyId, job }}
          nothing="This policy has been closed or deleted."
          onClose={() => setForwarding(false)}
        />
      )}
    </Panel>
  );
}
