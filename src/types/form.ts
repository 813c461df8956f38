import type { Quantity } from './units';

export interface Field {
  key: string;
  label: string;
  /** Replaces `label` in metric. */
  metricLabel?: string;
  /** Distinguishes fields that share a label, such as "area 2". */
  qualifier?: string;
  /** Says how to measure, such as "one way". */
  unitNote?: string;
  quantity: Quantity;
  /** A blank field blocks the result (the default), counts as 0, or omits its own results. */
  whenBlank?: 'block' | 'zero' | 'omit';
  /** The default is 'positive'. */
  sign?: 'positive' | 'nonNegative' | 'any';
  /** Inclusive limits in SI units. */
  range?: { minimum: number; maximum: number; message: string };
  /** Inclusive limits in SI units, outside which a valid value gets a non-blocking hint. */
  plausibleRange?: { minimum: number; maximum: number; message: string };
  /** A one-line explanation, shown above the keypad. */
  help?: string;
}

/** Optional fields that a "+" chip adds. */
export interface FieldGroup {
  id: string;
  title: string;
  description: string;
  fields: Field[];
}

export interface FormSection {
  id: string;
  title?: string;
  description?: string;
  fields: Field[];
  /** True for an open FieldGroup, whose id is the section's id. */
  isGroup?: boolean;
  /** 1-based; set on the sections of Asphalt and Base Course that describe one area. */
  areaNumber?: number;
}

export interface FieldError {
  fieldKey: string;
  message: string;
  /** True when more keystrokes can make the text valid; the error then waits for blur. */
  isIncomplete?: boolean;
}
