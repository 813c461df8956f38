import { type ReactElement, useState } from 'react';
import { ConfirmationDialog } from '@/components/shared/ConfirmationDialog';
import { SurfaceCard } from '@/components/shared/SurfaceCard';
import { showErrorToast } from '@/components/shared/toasts';
import { useAppStores, useSettings } from '@/hooks/useAppStores';
import { tryOperation } from '@/utils/tryOperation';
import { formatCalculationCount, formatCount } from '@/utils/formatCount';
import { SETTING_FAILED_MESSAGE, useUpdateSettings } from '../hooks/useUpdateSettings';
import { SettingChoice } from './SettingChoice';

const HISTORY_LIMITS = [50, 100, 500, 1000, 5000];

interface PendingLimit {
  limit: number;
  excessCount: number;
}

export function HistoryLimitCard(): ReactElement {
  const { getHistory, locale } = useAppStores();
  const historyLimit = useSettings((state) => state.settings.historyLimit);
  const updateSettings = useUpdateSettings();
  const [pending, setPending] = useState<PendingLimit | null>(null);

  function selectLimit(limit: number): void {
    const count = tryOperation(() => getHistory().countEntries());
    if (!count.succeeded) showErrorToast(SETTING_FAILED_MESSAGE);
    else if (count.value > limit) setPending({ limit, excessCount: count.value - limit });
    else updateSettings({ historyLimit: limit });
  }

  return (
    <SurfaceCard>
      <SettingChoice
        label="History limit"
        caption="When full, the oldest calculation is deleted."
        segments={HISTORY_LIMITS.map((value) => ({ value, label: formatCount(value, locale) }))}
        selectedValue={historyLimit}
        onSelect={selectLimit}
      />
      {pending && (
        <ConfirmationDialog
          title={`Keep only the newest ${formatCount(pending.limit, locale)}?`}
          message={`This deletes ${formatCalculationCount(pending.excessCount, locale)}, oldest first. It cannot be undone.`}
          actionLabel={`Delete ${formatCount(pending.excessCount, locale)}`}
          onConfirm={() => updateSettings({ historyLimit: pending.limit })}
          onClose={() => setPending(null)}
        />
      )}
    </SurfaceCard>
  );
}
