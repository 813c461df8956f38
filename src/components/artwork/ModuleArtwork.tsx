import type { ComponentType, ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import type { ModuleId } from '@/types/calculation';
import { AsphaltArtwork } from './AsphaltArtwork';
import { BaseArtwork } from './BaseArtwork';
import { GradeArtwork } from './GradeArtwork';
import { TrenchArtwork } from './TrenchArtwork';
import { TruckArtwork } from './TruckArtwork';

const ARTWORK_BY_MODULE: Record<ModuleId, ComponentType> = {
  asphalt: AsphaltArtwork,
  base: BaseArtwork,
  truck: TruckArtwork,
  trench: TrenchArtwork,
  grade: GradeArtwork,
};

interface Props {
  module: ModuleId;
  /** Sets the size that the artwork fills. */
  style: StyleProp<ViewStyle>;
}

export function ModuleArtwork({ module, style }: Props): ReactElement {
  const Artwork = ARTWORK_BY_MODULE[module];
  return (
    <View aria-hidden style={style}>
      <Artwork />
    </View>
  );
}
