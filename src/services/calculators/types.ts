import type { Calculation, Inputs, Outputs } from '@/types/calculation';
import type { Choices, Draft, FormLayout } from '@/types/draft';
import type { Drawing } from '@/types/drawing';
import type { FieldError, FieldGroup, FormSection } from '@/types/form';
import type { Headline, Notice, ReportRow, StakeTable } from '@/types/report';
import type { DraftDefaults } from '@/types/settings';
import type { Formatter } from '@/utils/formatter';

export interface DraftStart {
  choices: Choices;
  /** SI values by field key. */
  values: Record<string, number>;
}

/** The fields of one calculator and the rules between them. */
export interface CalculatorForm<I extends Inputs = Inputs> {
  /** The field that the Stations group replaces. */
  lengthKey: string;
  getDraftStart(defaults: DraftDefaults): DraftStart;
  getSections(layout: FormLayout): FormSection[];
  /** Returns the optional groups that `layout` allows, Stations aside. */
  getGroups(layout: FormLayout): FieldGroup[];
  /** Checks the rules between fields. `inputs` holds only the fields that are valid so far. */
  findErrors(inputs: Partial<I>): FieldError[];
  /** Fills the fields that follow from the field or choice `editedKey`. */
  fillDependentFields?(draft: Draft, editedKey: string): Draft;
}

/** How one calculator's stored values read. None of these recalculates an output. */
export interface CalculatorReport<I extends Inputs = Inputs, O extends Outputs = Outputs> {
  /** Stands under every result, on the screen and in the exports. */
  footnote?: string;
  /** Returns the caption of the main result, which also shows before there is a result. */
  getHeadlineLabel(choices: Inputs): string;
  getHeadline(calculation: Calculation<I, O>, formatter: Formatter): Omit<Headline, 'label'>;
  /** Returns the word that follows the calculator's name in History, such as the material. */
  getSubtitle?(inputs: I): string | undefined;
  /** Returns one line of inputs for a History row. */
  getSummary(calculation: Calculation<I, O>, formatter: Formatter): string;
  getChoiceRows?(inputs: I): ReportRow[];
  getResultRows(calculation: Calculation<I, O>, formatter: Formatter): ReportRow[];
  getNotices?(calculation: Calculation<I, O>, formatter: Formatter): Notice[];
  getStakeTable?(calculation: Calculation<I, O>, formatter: Formatter): StakeTable | undefined;
}

/**
 * evaluateDraft and parseEntry both verify that every required input is present, so each
 * calculator can declare its own input and output types.
 */
export interface Calculator<I extends Inputs = Inputs, O extends Outputs = Outputs> {
  title: string;
  /** The choices and outputs without which a stored entry is unreadable. */
  requiredChoiceKeys: string[];
  requiredOutputKeys: string[];
  form: CalculatorForm<I>;
  calculate(inputs: I): O;
  report: CalculatorReport<I, O>;
  getDrawings(calculation: Calculation<I, O>, formatter: Formatter): Drawing[];
}
