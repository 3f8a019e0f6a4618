import type { BackUp } from '@/hooks/useBackUp';
import { SHORTEST_PASSWORD } from '@/rules/backup/password';
import { fromMoment } from '@/utils/days';
import { formatDay } from '@/utils/format';
import { ActionButton, FormField, Notice, Panel, ToggleRow, Txt } from '../kit';
import { PasswordField } from './PasswordField';

export function PasswordPanel({ backUp }: { backUp: BackUp }) {
  const { key, asksPassword, isChanging, isPlain, form } = backUp;
  return (
    <Panel title="Password">
      {asksPassword && (
        <>
          <Txt colour="muted">
            {isChanging
              ? 'It is set when you back up. Earlier backups keep the old one.'
              : 'Set it once, and this phone remembers it.'}{' '}
            Write it down: a new phone needs it, and nobody can reset it.
          </Txt>
          <FormField
            as={PasswordField}
            control={form.control}
            name="password"
            label="Backup password"
            hint={`${SHORTEST_PASSWORD} characters or more. Three unrelated words work well.`}
          />
          <FormField
            as={PasswordField}
            control={form.control}
            name="repeated"
            label="Password again"
          />
        </>
      )}
      {key && !isPlain && !isChanging && (
        <Txt colour="muted">
          Backups are locked with the password that you gave on {formatDay(fromMoment(key.setAt))}.
          If you have forgotten it, change it now.
        </Txt>
      )}
      {key && !isPlain && (
        <ActionButton
          look="plain"
          label={isChanging ? 'Keep the old password' : 'Change password'}
          disabled={backUp.start.isBusy}
          onPress={() => backUp.setChanging(!isChanging)}
        />
      )}
      <ToggleRow label="Without a password" value={isPlain} onChange={backUp.setPlain} />
      <Notice
        tone="warn"
        message={isPlain && 'Anyone who gets this zip can read your clients’ details.'}
      />
    </Panel>
  );
}
