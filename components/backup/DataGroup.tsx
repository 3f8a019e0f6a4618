import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { formatLastBackup } from '@/rules/backup/backup-text';
import { useProfile, useToday } from '@/stores/book-store';
import { deleteAllData } from '@/stores/whole-book-actions';
import { AskSheet, MenuGroup, MenuRow, Notice } from '../kit';

export function DataGroup() {
  const navigation = useNavigation();
  const [isAsking, setAsking] = useState(false);
  return (
    <MenuGroup title="Your data">
      <MenuRow
        icon="archive-outline"
        label="Backup and restore"
        hint={formatLastBackup(useProfile().lastBackupAt, useToday())}
        onPress={() => navigation.navigate('Backup')}
      />
      <MenuRow
        icon="trash-outline"
        tone="bad"
        label="Delete all data"
        hint="Start again, as on a new phone"
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <AskSheet
          title="Delete all data?"
          message="This removes every policy, client, note, quote, attachment and setting from this phone, signs out of the portal and stops the daily alert."
          confirmLabel="Delete everything"
          onConfirm={deleteAllData}
          onClose={() => setAsking(false)}>
          <Notice
            tone="warn"
            message="Only a backup can bring them back, and you will have to type its password: this phone forgets it."
          />
        </AskSheet>
      )}
    </MenuGroup>
  );
}
