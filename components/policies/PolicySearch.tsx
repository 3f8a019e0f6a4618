import { memo } from 'react';
import { useVoiceSearch } from '@/hooks/useVoiceSearch';
import { changeView, usePolicyView } from '@/stores/policy-view-store';
import { FindBox, IconAction } from '../kit';

const setSearch = (search: string) => changeView({ search });

export const PolicySearch = memo(function PolicySearch() {
  const search = usePolicyView((view) => view.search);
  const voice = useVoiceSearch(setSearch);
  return (
    <FindBox value={search} onChange={setSearch}>
      <IconAction
        icon={voice.isListening ? 'stop-circle' : 'mic-outline'}
        colour={voice.isListening ? 'bad' : 'brand'}
        label={voice.isListening ? 'Stop listening' : 'Search by voice'}
        onPress={voice.toggle}
      />
    </FindBox>
  );
});
