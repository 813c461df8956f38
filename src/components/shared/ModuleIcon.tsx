import type { ReactElement } from 'react';
import { usePalette } from '@/theme/usePalette';
import type { ModuleId } from '@/types/calculation';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';

const ICON_NAMES: Record<ModuleId, IconName> = {
  asphalt: 'road-variant',
  base: 'layers-triple',
  truck: 'dump-truck',
  trench: 'excavator',
  grade: 'angle-acute',
};

interface Props {
  module: ModuleId;
}

export function ModuleIcon({ module }: Props): ReactElement {
  return <IconCircle name={ICON_NAMES[module]} {...usePalette().modules[module]} />;
}
