CREATE TABLE `dailyTotals` (
	`localDate` text NOT NULL,
	`activity` text NOT NULL,
	`sessionCount` integer NOT NULL,
	`durationSec` integer NOT NULL,
	`count` integer NOT NULL,
	`calories` real NOT NULL,
	PRIMARY KEY(`localDate`, `activity`)
);
--> statement-breakpoint
CREATE TABLE `lifetimeTotals` (
	`activity` text PRIMARY KEY NOT NULL,
	`sessionCount` integer NOT NULL,
	`durationSec` integer NOT NULL,
	`count` integer NOT NULL,
	`calories` real NOT NULL
);
--> statement-breakpoint
CREATE TABLE `localValues` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `records` (
	`type` text NOT NULL,
	`id` text NOT NULL,
	`sortKey` text,
	`revision` integer NOT NULL,
	`syncState` text NOT NULL,
	`rejectionCode` text,
	`data` text,
	PRIMARY KEY(`type`, `id`)
);
--> statement-breakpoint
CREATE INDEX `recordsBySortKey` ON `records` (`type`,`sortKey`);--> statement-breakpoint
CREATE INDEX `recordsBySyncState` ON `records` (`syncState`);--> statement-breakpoint
CREATE TABLE `sessionSummaries` (
	`id` text PRIMARY KEY NOT NULL,
	`activity` text NOT NULL,
	`mode` text NOT NULL,
	`target` integer NOT NULL,
	`variant` text NOT NULL,
	`players` integer NOT NULL,
	`startedAt` text NOT NULL,
	`localDate` text NOT NULL,
	`durationSec` integer NOT NULL,
	`count` integer NOT NULL,
	`ownCount` integer NOT NULL,
	`score` integer NOT NULL,
	`maxCombo` integer NOT NULL,
	`calories` real NOT NULL,
	`measurement` text,
	`recordValue` real
);
--> statement-breakpoint
CREATE INDEX `sessionsByStart` ON `sessionSummaries` (`startedAt`,`id`);--> statement-breakpoint
CREATE INDEX `sessionsByActivity` ON `sessionSummaries` (`activity`,`startedAt`,`id`);--> statement-breakpoint
CREATE INDEX `sessionsByRecordValue` ON `sessionSummaries` (`activity`,`mode`,`target`,`variant`,`players`,`recordValue`);