import { zodResolver } from '@hookform/resolvers/zod';
import Constants from 'expo-constants';
import { useForm } from 'react-hook-form';
import { DataGroup } from '@/components/backup/DataGroup';
import {
  ActionButton,
  DiscardGuard,
  MenuGroup,
  MenuRow,
  Notice,
  Page,
  Txt,
} from '@/components/kit';
import { SettingsFields } from '@/components/settings/SettingsFields';
import { useAction } from '@/hooks/useAction';
import { settingsFields, typedSettingsOf } from '@/rules/settings/profile';
import { saveProfile } from '@/services/settings/profile-service';
import { useProfile } from '@/stores/book-store';
import { showToast } from '@/stores/toast-store';
import type { ScreenProps } from '@/types/route-types';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { control, handleSubmit, formState, reset } = useForm({
    resolver: zodResolver(settingsFields),
    values: typedSettingsOf(useProfile()),
    // Another screen can change the profile while this one waits beneath it, half typed.
    resetOptions: { keepDirtyValues: true },
  });
  const save = useAction(() =>
    handleSubmit(async (settings) => {
      await saveProfile(settings);
      reset(typedSettingsOf(settings), { keepDirtyValues: false });
      showToast('Settings saved.');
    })()
  );
  const hasErrors = Object.keys(formState.errors).length > 0;

  return (
    <Page
      title="Settings"
      footer={
        <>
          <Notice tone="bad" message={save.error ?? (hasErrors && 'Check the marked fields.')} />
          <ActionButton label="Save" isBusy={save.isBusy} onPress={save.run} />
        </>
      }>
      <SettingsFields control={control} />
      <MenuGroup title="Messages and rates">
        <MenuRow
          icon="chatbox-ellipses-outline"
          label="Message templates"
          hint="The words of every message, and how to pay"
          onPress={() => navigation.navigate('Templates')}
        />
        <MenuRow
          icon="cash-outline"
          label="Commission rates"
          hint="By policy year and plan"
          onPress={() => navigation.navigate('CommissionRates')}
        />
      </MenuGroup>
      <DataGroup />
      <Txt kind="small" colour="muted" className="text-center">
        Agent Tracker, version {Constants.expoConfig?.version}
      </Txt>
      <DiscardGuard isDirty={formState.isDirty} />
    </Page>
  );
}
