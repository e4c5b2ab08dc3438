import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { usePalette } from '@/hooks/use-palette';
import type { Tone } from '@/theme/tokens';

export type GlyphName = keyof typeof MaterialCommunityIcons.glyphMap;

interface GlyphProps {
  name: GlyphName;
  tone?: Tone;
  /** For libraries that choose the colour themselves. */
  color?: string;
  size?: number;
}

/** An icon. It is decoration: the words beside it, or its button's label, say what it means. */
export function Glyph({ name, tone = 'muted', color, size = 22 }: GlyphProps) {
  const palette = usePalette();
  return (
    <MaterialCommunityIcons aria-hidden name={name} size={size} color={color ?? palette[tone]} />
  );
}
