import type { useWatch } from '@/hooks/useWatch';
import { ActionButton, ProgressTrack } from '../kit';

/** Progress and Cancel, for as long as the watched work runs. */
export function WorkProgress({
  label,
  work,
}: {
  label: string;
  work: ReturnType<typeof useWatch>;
}) {
  if (work.share === null) return null;
  return (
    <>
      <ProgressTrack label={label} share={work.share} />
      <ActionButton look="plain" label="Cancel" onPress={work.stop} />
    </>
  );
}
