import { useNavigation } from '@react-navigation/native';
import { ActionButton, BlankState } from '../kit';

export function NoBills({ title }: { title: string }) {
  const navigation = useNavigation();
  return (
    <BlankState
      icon="receipt-outline"
      title={title}
      hint="Download your commission bills from the agent portal, two for each month, and import them.">
      <ActionButton
        icon="cloud-download-outline"
        label="Import bills"
        onPress={() => navigation.navigate('Import')}
      />
    </BlankState>
  );
}
