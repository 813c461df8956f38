import type { MaterialPreset } from '@/types/settings';
import { CUSTOM_MATERIAL } from './presets';

const MAXIMUM_NAME_LENGTH = 40;

export function findPresetNameError(
  name: string,
  otherPresets: MaterialPreset[],
): string | undefined {
  if (name === '') return 'Enter a name';
  if (name.length > MAXIMUM_NAME_LENGTH)
    return `Keep the name to ${MAXIMUM_NAME_LENGTH} characters`;
  const isTaken = [...otherPresets, CUSTOM_MATERIAL].some(
    (other) => other.name.toLowerCase() === name.toLowerCase(),
  );
  return isTaken ? 'That name is already in use' : undefined;
}
