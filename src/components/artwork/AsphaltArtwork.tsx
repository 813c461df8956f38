import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useArtworkColors } from './useArtworkColors';

export function AsphaltArtwork(): ReactElement {
  const colors = useArtworkColors();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 170 96">
      <Path d="M6 58L66 78V92L6 72Z" fill={colors.baseFront} />
      <Path d="M66 78L164 32V46L66 92Z" fill={colors.baseSide} />
      <Path d="M6 50L66 70V79L6 59Z" fill={colors.matFront} />
      <Path d="M66 70L164 24V33L66 79Z" fill={colors.matSide} />
      <Path d="M6 50L108 8 164 24 66 70Z" fill={colors.matTop} />
      <Path
        d="M40 58L133 17"
        stroke={colors.laneMarking}
        strokeWidth="2.5"
        strokeDasharray="12 8"
      />
      <Path d="M14 50.5L111 10M61 66L157 23" stroke={colors.roadEdge} strokeWidth="1.2" />
    </Svg>
  );
}
