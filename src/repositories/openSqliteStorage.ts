import { migrateDatabase } from '@/db/migrateDatabase';
import { BUILT_IN_PRESETS } from '@/services/presets';
import type { Database } from '@/types/database';
import type { AppStorage, PresetRepository } from '@/types/storage';
import { createHistoryRepository } from './historyRepository';
import { createPresetRepository } from './presetRepository';
import { runInTransaction } from './runInTransaction';
import { createSettingsRepository } from './settingsRepository';

/** Writes only the built-in presets that are absent, so the user's edits to them survive. */
function seedPresets(presets: PresetRepository): void {
  const storedIds = presets.listPresets().map((preset) => preset.id);
  for (const preset of BUILT_IN_PRESETS) {
    if (!storedIds.includes(preset.id)) presets.writePreset(preset);
  }
}

/** Migrates `database` and returns its repositories. Rejects when the file is unusable. */
export async function openSqliteStorage(database: Database): Promise<AppStorage> {
  await migrateDatabase(database);
  const presets = createPresetRepository(database);
  runInTransaction(database, () => seedPresets(presets));
  return {
    presets,
    history: createHistoryRepository(database),
    settings: createSettingsRepository(database),
    runInTransaction: (writes) => runInTransaction(database, writes),
  };
}
