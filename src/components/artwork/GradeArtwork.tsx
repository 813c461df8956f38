import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useArtworkColors } from './useArtworkColors';

export function GradeArtwork(): ReactElement {
  const colors = useArtworkColors();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 96 64">
      <Path d="M3 61L88 20V61Z" fill={colors.slopeFill} />
      <Path d="M3 61L88 20" stroke={colors.slopeLine} strokeWidth="3.5" strokeLinecap="round" />
      <Path
        d="M36 61A33 33 0 0 0 32.7 46.7"
        fill="none"
        stroke={colors.slopeLine}
        strokeWidth="1.8"
      />
      <Path d="M79 61V52H88" fill="none" stroke={colors.slopeLine} strokeWidth="1.8" />
      <Path d="M76 26V3" stroke={colors.machineFrame} strokeWidth="2" />
      <Path d="M76 3L62 8 76 13Z" fill={colors.flag} />
    </Svg>
  );
}
