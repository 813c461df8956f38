import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useArtworkColors } from './useArtworkColors';

export function TruckArtwork(): ReactElement {
  const colors = useArtworkColors();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 96 64">
      <Path d="M10 20Q22 4 34 9 46 6 56 20Z" fill={colors.baseSide} />
      <Path d="M3 18H66V23H60V43H9Z" fill={colors.truckBed} />
      <Path d="M20 23V39M33 23V39M46 23V39" stroke={colors.truckRib} strokeWidth="2" />
      <Path d="M63 25H77L84 36 92 38V49H63Z" fill={colors.machineBody} />
      <Path d="M67 28H75L80 36H67Z" fill={colors.window} />
      <Rect x="9" y="43" width="56" height="6" fill={colors.machineFrame} />
      <G fill={colors.machineFrame}>
        <Circle cx="20" cy="52" r="8" />
        <Circle cx="38" cy="52" r="8" />
        <Circle cx="79" cy="52" r="8" />
      </G>
      <G fill={colors.wheelHub}>
        <Circle cx="20" cy="52" r="3" />
        <Circle cx="38" cy="52" r="3" />
        <Circle cx="79" cy="52" r="3" />
      </G>
    </Svg>
  );
}
