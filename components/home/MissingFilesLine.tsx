import { useNavigation } from '@react-navigation/native';
import { Glyph, Tap, Txt } from '../kit';

/** Without the latest files, the figures below may count clients who have paid. */
export function MissingFilesLine({ message }: { message: string | null }) {
  const navigation = useNavigation();
  if (!message) return null;
  return (
    <Tap
      role="button"
      accessibilityHint="Opens Import"
      onPress={() => navigation.navigate('Import')}
      className="min-h-11 flex-row items-center gap-2 rounded-xl bg-warn-tint px-3 py-2 active:opacity-60">
      <Glyph name="cloud-download-outline" size={18} colour="warn" />
      <Txt kind="small" colour="warn" className="flex-1">
        {message}
      </Txt>
      <Glyph name="chevron-forward" size={18} colour="warn" />
    </Tap>
  );
}
