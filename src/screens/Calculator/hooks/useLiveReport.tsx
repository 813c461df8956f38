import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useContext,
  useDeferredValue,
  useMemo,
} from 'react';
import { useFormatter } from '@/hooks/useFormatter';
import { evaluateDraft } from '@/services/drafts/evaluateDraft';
import { buildReport } from '@/services/reports/buildReport';
import type { Calculation } from '@/types/calculation';
import type { Report } from '@/types/report';
import { useDraft } from './useSession';

interface LiveReport {
  calculation: Calculation;
  report: Report;
}

const LiveReportContext = createContext<LiveReport | undefined>(undefined);

/** Derives the detailed results at low priority, after the field and the main result commit. */
export function LiveReportProvider({ children }: PropsWithChildren): ReactElement {
  const formatter = useFormatter();
  const calculation = useDeferredValue(useDraft((draft) => evaluateDraft(draft).calculation));
  const liveReport = useMemo(
    () => calculation && { calculation, report: buildReport(calculation, formatter) },
    [calculation, formatter],
  );
  return <LiveReportContext value={liveReport}>{children}</LiveReportContext>;
}

/** Returns undefined while the draft has no result. */
export function useLiveReport(): LiveReport | undefined {
  return useContext(LiveReportContext);
}
