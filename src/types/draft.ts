import type { ModuleId } from './calculation';
import type { UnitSystem } from './locale';

/** The outcome of parsing one field's text. `value` is in SI units. */
export type ParseResult =
  | { status: 'blank' }
  | { status: 'valid'; value: number; typedMagnitude: number }
  | { status: 'ambiguous'; readings: [string, string] }
  | { status: 'invalid'; message: string; isIncomplete: boolean };

/** Text as the user typed it, with the unit system that was current at that time. */
export interface TypedFieldDraft {
  source: 'typed';
  text: string;
  unitSystem: UnitSystem;
  parsed: ParseResult;
}

/** An SI value from a default, a preset, another field or a saved entry. */
export interface FilledFieldDraft {
  source: 'filled';
  value: number;
}

export type FieldDraft = TypedFieldDraft | FilledFieldDraft;

export type FieldDrafts = Record<string, FieldDraft | undefined>;

export type Choices = Record<string, string | undefined>;

/** The part of a draft that decides which fields are visible. */
export interface FormLayout {
  choices: Choices;
  openGroupIds: string[];
  /** 0 is the plain form with one rectangle. From 1, each area has an end width and a count. */
  areaCount: number;
}

export interface Draft {
  module: ModuleId;
  layout: FormLayout;
  fields: FieldDrafts;
}
