import { z } from 'zod';
import { settingsTable } from '@/db/schema';
import type { Database } from '@/types/database';
import type { Settings } from '@/types/settings';
import type { SettingsRepository } from '@/types/storage';

const SETTINGS_ROW_ID = 1;

function createSettingsSchema(fallback: Settings): z.ZodType<Settings> {
  return z.object({
    unitSystem: z.enum(['imperial', 'metric']).catch(fallback.unitSystem),
    decimals: z.int().min(0).max(4).catch(fallback.decimals),
    asphaltDensityPcf: z.number().positive().catch(fallback.asphaltDensityPcf),
    historyLimit: z.int().positive().catch(fallback.historyLimit),
    appearance: z.enum(['system', 'light', 'dark']).catch(fallback.appearance),
    keepScreenOn: z.boolean().catch(fallback.keepScreenOn),
  });
}

export function createSettingsRepository(database: Database): SettingsRepository {
  return {
    readSettings: (fallback) => {
      const [row] = database.select().from(settingsTable).all();
      return row ? createSettingsSchema(fallback).parse(row) : fallback;
    },
    writeSettings: (settings) => {
      const values = { ...settings, updatedAt: new Date().toISOString() };
      database
        .insert(settingsTable)
        .values({ id: SETTINGS_ROW_ID, ...values })
        .onConflictDoUpdate({ target: settingsTable.id, set: values })
        .run();
    },
  };
}
