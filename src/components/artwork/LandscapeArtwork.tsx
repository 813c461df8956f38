import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { usePalette } from '@/theme/usePalette';
import { useArtworkColors } from './useArtworkColors';

/** As (x, y, radius). */
const STARS = [
  [34, 170, 0.9],
  [150, 174, 1],
  [204, 166, 1.2],
  [216, 84, 0.9],
  [244, 100, 1.2],
  [338, 128, 1.3],
  [368, 150, 0.9],
  [378, 122, 1],
];

/** A sunrise in the light theme, and a moonlit night shift in the dark one. */
export function LandscapeArtwork(): ReactElement {
  const colors = useArtworkColors();
  const isNight = usePalette().scheme === 'dark';
  return (
    <Svg width="100%" height="100%" viewBox="0 0 390 290" preserveAspectRatio="xMidYMax slice">
      <Rect width="390" height="290" fill={colors.sky} />
      <Circle cx="296" cy="176" r="110" fill={colors.outerHalo} />
      <Circle cx="296" cy="176" r="83" fill={colors.middleHalo} />
      <Circle cx="296" cy="176" r="57" fill={colors.innerHalo} />
      <Circle cx="296" cy="176" r="34" fill={colors.sun} />
      {isNight && (
        <G fill={colors.sun} opacity={0.7}>
          {STARS.map(([x, y, radius]) => (
            <Circle key={x} cx={x} cy={y} r={radius} />
          ))}
        </G>
      )}
      <Path
        d="M0 196C40 172 74 168 118 186S196 196 232 182 300 190 330 176 372 164 390 170V290H0Z"
        fill={colors.farHill}
      />
      <Path
        d="M0 214C54 196 104 204 160 210S250 196 296 198 362 206 390 196V290H0Z"
        fill={colors.middleHill}
      />
      <Path d="M0 240C60 222 130 226 200 228S330 218 390 226V290H0Z" fill={colors.nearHill} />
      <Path
        d="M290 198C262 208 318 216 268 228 200 244 96 250 26 290H252C262 262 330 246 322 226 316 212 282 208 298 198Z"
        fill={colors.road}
      />
      <Path
        d="M294 199C274 208 316 216 294 228 250 248 180 256 140 290"
        fill="none"
        stroke={colors.laneMarking}
        strokeWidth="2.5"
        strokeDasharray="11 8"
      />
      <G transform="translate(52 196)">
        {isNight && <Path d="M66 22L150 16V44L66 27Z" fill={colors.laneMarking} opacity={0.18} />}
        <Rect x="30" y="0" width="28" height="3" rx="1.5" fill={colors.road} />
        <Path d="M34 3V18M54 3V18" stroke={colors.road} strokeWidth="2" />
        <Path d="M8 22Q8 17 14 16L32 14V18H60Q66 18 66 24V30H8Z" fill={colors.machineBody} />
        <Circle cx="18" cy="31" r="10" fill={colors.road} />
        <Circle cx="18" cy="31" r="3.5" fill={colors.laneMarking} />
        <Circle cx="58" cy="31" r="10" fill={colors.road} />
        <Circle cx="58" cy="31" r="3.5" fill={colors.laneMarking} />
      </G>
    </Svg>
  );
}
