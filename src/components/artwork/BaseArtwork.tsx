import type { ReactElement } from 'react';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';
import { useArtworkColors } from './useArtworkColors';

export function BaseArtwork(): ReactElement {
  const colors = useArtworkColors();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 96 64">
      <Path d="M4 40L42 54V63L4 49Z" fill={colors.aggregate} />
      <Path d="M42 54L92 33V42L42 63Z" fill={colors.subgradeSide} />
      <Path d="M4 27L42 41V54L4 40Z" fill={colors.baseFront} />
      <Path d="M42 41L92 20V33L42 54Z" fill={colors.baseSide} />
      <Path d="M4 27L54 7 92 20 42 41Z" fill={colors.looseStone} />
      <G fill={colors.aggregate}>
        <Ellipse cx="28" cy="26" rx="3.5" ry="2" />
        <Ellipse cx="44" cy="31" rx="3" ry="1.8" />
        <Ellipse cx="50" cy="17" rx="3.5" ry="2" />
        <Ellipse cx="62" cy="24" rx="2.5" ry="1.5" />
        <Ellipse cx="73" cy="20" rx="3" ry="1.7" />
        <Ellipse cx="42" cy="23" rx="2" ry="1.2" />
        <Circle cx="14" cy="37" r="1.8" />
        <Circle cx="27" cy="43" r="2.2" />
        <Circle cx="58" cy="41" r="2" />
        <Circle cx="76" cy="33" r="1.8" />
      </G>
    </Svg>
  );
}
