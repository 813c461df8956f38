import type { TextEdit } from '@/components/shared/InputBox';
import type { Field } from '@/types/form';
import type { UnitSystem } from '@/types/locale';

/** A key that the phone's decimal keypad lacks. */
export interface KeypadKey {
  label: string;
  accessibleName: string;
  editText: TextEdit;
}

/** A fraction replaces selected text, as a digit does, and goes before an inch mark: 6½″. */
function defineFractionKey(fraction: string, accessibleName: string): KeypadKey {
  return {
    label: fraction,
    accessibleName,
    editText: (text, isAllSelected) =>
      isAllSelected ? fraction : text.replace(/″?$/, `${fraction}$&`),
  };
}

const TAPE_KEYS: KeypadKey[] = [
  { label: 'ft′', accessibleName: 'Feet mark', editText: (text) => `${text}′ ` },
  { label: 'in″', accessibleName: 'Inch mark', editText: (text) => `${text}″` },
  defineFractionKey('¼', 'One quarter'),
  defineFractionKey('½', 'One half'),
  defineFractionKey('¾', 'Three quarters'),
];

const SIGN_KEY: KeypadKey = {
  label: '±',
  accessibleName: 'Change sign',
  editText: (text) => (/^\s*[-−]/.test(text) ? text.replace(/^\s*[-−]/, '') : `−${text}`),
};

export function getKeypadKeys({ quantity }: Field, unitSystem: UnitSystem): KeypadKey[] {
  if (quantity === 'elevation') return [SIGN_KEY];
  const isTapeLength =
    quantity === 'length' || quantity === 'thickness' || quantity === 'baseDepth';
  return isTapeLength && unitSystem === 'imperial' ? TAPE_KEYS : [];
}
