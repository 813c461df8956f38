import { eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import { presetTable } from '@/db/schema';
import type { Database } from '@/types/database';
import type { MaterialPreset } from '@/types/settings';
import type { PresetRepository } from '@/types/storage';

const presetSchema: z.ZodType<MaterialPreset> = z.object({
  id: z.string(),
  module: z.enum(['base', 'trench']),
  name: z.string(),
  density: z.number().positive(),
  swellPct: z.number().nonnegative().nullable(),
  builtIn: z.boolean(),
});

export function createPresetRepository(database: Database): PresetRepository {
  return {
    // An invalid row is kept but not offered.
    listPresets: () =>
      database
        .select()
        .from(presetTable)
        .orderBy(sql`rowid`)
        .all()
        .flatMap((row) => presetSchema.safeParse(row).data ?? []),
    writePreset: (preset) => {
      database
        .insert(presetTable)
        .values(preset)
        .onConflictDoUpdate({ target: presetTable.id, set: preset })
        .run();
    },
    deletePreset: (id) => {
      database.delete(presetTable).where(eq(presetTable.id, id)).run();
    },
  };
}
