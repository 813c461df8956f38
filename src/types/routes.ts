import type { ModuleId } from './calculation';

export type RouteParams = {
  Home: undefined;
  Calculator: { module: ModuleId };
  History: undefined;
  HistoryDetail: { entryId: string; isNoteFocused?: boolean };
  Settings: undefined;
  /** Without `module`, the page offers every calculator and the facts about the app. */
  Formulas: { module?: ModuleId };
};
