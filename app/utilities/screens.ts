import type { Attachment } from '@/types/attachment-types';
import type { UtilityJob } from '@/types/profile-types';
import { AttachmentScreen } from './AttachmentScreen';
import { PortalScreen } from './PortalScreen';
import { UtilitiesScreen } from './UtilitiesScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Portal: { policyId: string; policyNo: string; job: UtilityJob };
      Attachment: { attachment: Attachment; policyNo: string };
    }
  }
}

export const utilityScreens = {
  Utilities: () => UtilitiesScreen,
  Portal: () => PortalScreen,
  Attachment: () => AttachmentScreen,
};
