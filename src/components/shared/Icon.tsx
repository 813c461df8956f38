import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import type { ColorName } from '@/theme/palette';
import { usePalette } from '@/theme/usePalette';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface Props {
  name: IconName;
  color: ColorName;
  size?: number;
}

/** A decorative glyph, hidden from screen readers. */
export function Icon({ name, color, size = 22 }: Props): ReactElement {
  const { colors } = usePalette();
  return <MaterialCommunityIcons name={name} size={size} color={colors[color]} aria-hidden />;
}
