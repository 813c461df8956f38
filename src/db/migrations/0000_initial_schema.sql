CREATE TABLE `CalcEntry` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`module` text NOT NULL,
	`unitSystem` text NOT NULL,
	`inputs` text NOT NULL,
	`outputs` text NOT NULL,
	`headline` text NOT NULL,
	`note` text NOT NULL,
	`normalizedNote` text NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `CalcEntry_id_unique` ON `CalcEntry` (`id`);--> statement-breakpoint
CREATE INDEX `CalcEntry_module` ON `CalcEntry` (`module`);--> statement-breakpoint
CREATE INDEX `CalcEntry_search` ON `CalcEntry` (`sequence`,`module`,`normalizedNote`) WHERE "normalizedNote" <> '';--> statement-breakpoint
CREATE TABLE `MaterialPreset` (
	`id` text PRIMARY KEY NOT NULL,
	`module` text NOT NULL,
	`name` text NOT NULL,
	`density` real NOT NULL,
	`swellPct` real,
	`builtIn` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `Settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`unitSystem` text NOT NULL,
	`decimals` integer NOT NULL,
	`asphaltDensityPcf` real NOT NULL,
	`historyLimit` integer NOT NULL,
	`appearance` text NOT NULL,
	`keepScreenOn` integer NOT NULL,
	`updatedAt` text NOT NULL
);
