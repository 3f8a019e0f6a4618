import { BlankState } from '../kit';

export const NoMatch = () => (
  <BlankState
    icon="search-outline"
    title="No match in this list"
    hint="Check the spelling. The counts above show the matches in the other lists."
  />
);
