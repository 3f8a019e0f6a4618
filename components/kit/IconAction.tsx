import type { Colour } from '@/constants/theme';
import { Glyph, type GlyphName } from './Glyph';
import { Tap } from './Tap';

interface Props {
  icon: GlyphName;
  /** What a screen reader says. */
  label: string;
  onPress(): unknown;
  colour?: Colour;
  disabled?: boolean;
}

export function IconAction({ icon, label, onPress, colour = 'brand', disabled }: Props) {
  return (
    <Tap
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-50 ${disabled ? 'opacity-40' : ''}`}>
      <Glyph name={icon} size={22} colour={colour} />
    </Tap>
  );
}
