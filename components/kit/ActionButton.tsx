import { ActivityIndicator } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { Glyph, type GlyphName } from './Glyph';
import { Tap } from './Tap';
import { Txt } from './Txt';

const LOOKS = {
  filled: { box: 'bg-brand', colour: 'on-brand' },
  outlined: { box: 'border border-brand', colour: 'brand' },
  plain: { box: '', colour: 'brand' },
  danger: { box: 'border border-bad', colour: 'bad' },
} as const;

interface Props {
  label: string;
  onPress(): unknown;
  look?: keyof typeof LOOKS;
  icon?: GlyphName;
  isBusy?: boolean;
  disabled?: boolean;
  className?: string;
}

export function ActionButton({
  label,
  onPress,
  look = 'filled',
  icon,
  isBusy,
  disabled,
  className = '',
}: Props) {
  const { box, colour } = LOOKS[look];
  const palette = usePalette();
  return (
    <Tap
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={onPress}
      className={`min-h-12 flex-row items-center justify-center gap-2 rounded-2xl px-3 py-2 active:opacity-70 ${box} ${disabled ? 'opacity-50' : ''} ${className}`}>
      {isBusy ? (
        <ActivityIndicator aria-hidden size={18} color={palette[colour]} />
      ) : (
        icon && <Glyph name={icon} size={18} colour={colour} />
      )}
      <Txt kind="strong" colour={colour} className="shrink text-center">
        {label}
      </Txt>
    </Tap>
  );
}
