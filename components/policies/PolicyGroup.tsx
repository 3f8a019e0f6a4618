import { useState } from 'react';
import type { Policy } from '@/types/policy-types';
import { formatCount } from '@/utils/format';
import { ActionButton, Txt } from '../kit';
import { PolicyCard } from './PolicyCard';

const FIRST_SHOWN = 5;
const MORE_SHOWN = 20;

/** A few policies under a heading, inside a page that scrolls. */
export function PolicyGroup({ title, policies }: { title: string; policies: Policy[] }) {
  const [shown, setShown] = useState(FIRST_SHOWN);
  if (policies.length === 0) return null;
  return (
    <>
      <Txt role="heading" aria-level={2} kind="heading">
        {title}
      </Txt>
      {policies.slice(0, shown).map((policy) => (
        <PolicyCard key={policy.id} policy={policy} />
      ))}
      {policies.length > shown && (
        <ActionButton
          look="plain"
          label={`Show ${formatCount(Math.min(MORE_SHOWN, policies.length - shown))} more`}
          onPress={() => setShown(shown + MORE_SHOWN)}
        />
      )}
    </>
  );
}
