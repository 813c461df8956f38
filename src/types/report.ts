/** A formatted value with its unit. */
export interface Figure {
  text: string;
  unit: string;
  /** The unrounded number in `unit`. Absent for a word such as "flat". */
  value?: number;
  /** The unit of `value` where `text` already carries it, as in "$85.00" and "12+38". */
  valueUnit?: string;
}

export interface ReportRow {
  label: string;
  figure: Figure;
  /** The same result in another form, such as yd² beside ft². */
  alternate?: Figure;
  caption?: string;
  /** The form section that shows this result beside its fields. */
  sectionId?: string;
}

export interface Notice {
  tone: 'info' | 'warning' | 'success';
  title?: string;
  message: string;
  /** The form section that shows this notice beside its fields. */
  sectionId?: string;
}

/** The main result. */
export interface Headline {
  label: string;
  figure: Figure;
  /** Follows the figure where the label is not shown: "200 yd³ bank". */
  suffix?: string;
  detail?: string;
}

export interface Stake {
  distance: Figure;
  elevation: Figure;
}

/** Rows are formatted on demand, because a screen shows few of them. */
export interface StakeTable {
  rowCount: number;
  getRow: (index: number) => Stake;
}

/** One calculation, formatted for the screens, the clipboard and the exports. */
export interface Report {
  title: string;
  headline: Headline;
  inputRows: ReportRow[];
  resultRows: ReportRow[];
  notices: Notice[];
  stakeTable?: StakeTable;
  footnote?: string;
}
