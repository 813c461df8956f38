import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { useArtworkColors } from './useArtworkColors';

export function TrenchArtwork(): ReactElement {
  const colors = useArtworkColors();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 96 64">
      <Path d="M72 16Q82 -2 93 16Z" fill={colors.baseSide} />
      <Path d="M2 16H22L35 55H59L72 16H94V57Q94 63 88 63H8Q2 63 2 57Z" fill={colors.earth} />
      <Path d="M2 16H22L23.3 20H2ZM72 16H94V20H70.7Z" fill={colors.topsoil} />
      <Path d="M31.3 44H62.7L59 55H35Z" fill={colors.beddingToWalls} />
      <Circle cx="47" cy="43" r="8" fill={colors.pipeBore} stroke={colors.pipe} strokeWidth="3" />
    </Svg>
  );
}
