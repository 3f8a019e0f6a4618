import { useOnline } from '@/hooks/useOnline';
import { NEEDS_INTERNET } from '@/services/utilities/enquiry-service';
import { Notice, Txt } from '../kit';

export function OfflineNotice() {
  return (
    <Notice tone="warn" message={!useOnline() && NEEDS_INTERNET}>
      <Txt kind="small" colour="warn">
        Ask by SMS and your saved results work without it.
      </Txt>
    </Notice>
  );
}
