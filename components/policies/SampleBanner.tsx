import { View } from 'react-native';
import { useAction } from '@/hooks/useAction';
import { removeSampleBook } from '@/services/policies/sample-service';
import { ActionButton, Txt } from '../kit';

export function SampleBanner() {
  const remove = useAction(removeSampleBook, 'toast');
  return (
    <View className="flex-row items-center rounded-xl bg-warn-tint pl-3">
      <Txt kind="small" colour="warn" className="flex-1">
        This sample book is invented. An import replaces it.
      </Txt>
      <ActionButton
        look="plain"
        label="Remove samples"
        isBusy={remove.isBusy}
        onPress={remove.run}
      />
    </View>
  );
}
