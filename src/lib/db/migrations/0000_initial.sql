CREATE TABLE `drafts` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`treeId` text,
	`photos` text NOT NULL,
	`note` text DEFAULT '' NOT NULL,
	`formValues` text
);
--> statement-breakpoint
CREATE TABLE `invites` (
	`id` text PRIMARY KEY NOT NULL,
	`treeId` text NOT NULL,
	`url` text,
	`createdAt` text NOT NULL,
	`expiresAt` text NOT NULL,
	`revoked` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE `memberships` (
	`treeId` text NOT NULL,
	`userId` text NOT NULL,
	`role` text NOT NULL,
	`joinedAt` text NOT NULL,
	`isHiddenFromPublic` integer NOT NULL,
	PRIMARY KEY(`treeId`, `userId`)
);
--> statement-breakpoint
CREATE TABLE `users` (
	`id` text PRIMARY KEY NOT NULL,
	`displayName` text NOT NULL,
	`avatarUrl` text,
	`createdAt` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`deletedAt` text,
	`groupTimestamps` text NOT NULL,
	`pendingGroups` text,
	`isOnServer` integer NOT NULL,
	`visitId` text NOT NULL,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`contentHash` text NOT NULL,
	`sourceHash` text NOT NULL,
	`sortIndex` integer NOT NULL,
	`alignment` text,
	`remoteKey` text,
	`localPath` text,
	`thumbnailPath` text,
	`uploadState` text DEFAULT 'pending' NOT NULL,
	`uploadAttemptCount` integer DEFAULT 0 NOT NULL,
	`nextUploadAt` text,
	`isAlignmentAttempted` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE INDEX `photos_by_visit` ON `photos` (`visitId`,`deletedAt`,`sortIndex`);--> statement-breakpoint
CREATE INDEX `photos_by_source_hash` ON `photos` (`sourceHash`);--> statement-breakpoint
CREATE INDEX `photos_pending` ON `photos` (`id`) WHERE "photos"."pendingGroups" is not null;--> statement-breakpoint
CREATE INDEX `photos_not_uploaded` ON `photos` (`uploadState`) WHERE "photos"."remoteKey" is null;--> statement-breakpoint
CREATE INDEX `photos_without_original` ON `photos` (`createdAt`) WHERE "photos"."localPath" is null;--> statement-breakpoint
CREATE INDEX `photos_without_thumbnail` ON `photos` (`createdAt`) WHERE "photos"."thumbnailPath" is null;--> statement-breakpoint
CREATE TABLE `reminders` (
	`id` text PRIMARY KEY NOT NULL,
	`treeId` text NOT NULL,
	`kind` text NOT NULL,
	`nextFireAt` text,
	`enabled` integer DEFAULT true NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `reminders_by_tree` ON `reminders` (`treeId`,`kind`);--> statement-breakpoint
CREATE TABLE `cached_feed` (
	`sortIndex` integer PRIMARY KEY NOT NULL,
	`treeId` text NOT NULL,
	`authorId` text NOT NULL,
	`item` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `follows` (
	`followerId` text NOT NULL,
	`targetType` text NOT NULL,
	`targetId` text NOT NULL,
	PRIMARY KEY(`followerId`, `targetType`, `targetId`)
);
--> statement-breakpoint
CREATE TABLE `likes` (
	`userId` text NOT NULL,
	`treeId` text NOT NULL,
	`createdAt` text NOT NULL,
	PRIMARY KEY(`userId`, `treeId`)
);
--> statement-breakpoint
CREATE TABLE `pending_removals` (
	`id` text PRIMARY KEY NOT NULL,
	`entity` text NOT NULL,
	`isPurged` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `queued_requests` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`method` text NOT NULL,
	`url` text NOT NULL,
	`body` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `queued_requests_url_unique` ON `queued_requests` (`url`);--> statement-breakpoint
CREATE TABLE `rejected_edits` (
	`id` integer PRIMARY KEY NOT NULL,
	`treeName` text NOT NULL,
	`text` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sync_state` (
	`id` integer PRIMARY KEY NOT NULL,
	`cursor` text,
	`lastCommitId` text,
	`lastPulledAt` text,
	`clockOffsetMs` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE `trees` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`deletedAt` text,
	`groupTimestamps` text NOT NULL,
	`pendingGroups` text,
	`isOnServer` integer NOT NULL,
	`ownerId` text NOT NULL,
	`name` text NOT NULL,
	`species` text,
	`taxonId` integer,
	`storyNote` text NOT NULL,
	`lat` real NOT NULL,
	`lng` real NOT NULL,
	`placeName` text,
	`privacy` text NOT NULL,
	`exactLocation` integer NOT NULL,
	`reminderDays` integer,
	`memorial` text,
	`isDetached` integer DEFAULT false NOT NULL,
	`sortName` text NOT NULL,
	`searchText` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `trees_pending` ON `trees` (`id`) WHERE "trees"."pendingGroups" is not null;--> statement-breakpoint
CREATE TABLE `visits` (
	`id` text PRIMARY KEY NOT NULL,
	`createdAt` text NOT NULL,
	`deletedAt` text,
	`groupTimestamps` text NOT NULL,
	`pendingGroups` text,
	`isOnServer` integer NOT NULL,
	`treeId` text NOT NULL,
	`authorId` text NOT NULL,
	`takenAt` text NOT NULL,
	`takenAtLocal` text NOT NULL,
	`utcOffsetMinutes` integer,
	`isDateEstimated` integer NOT NULL,
	`lat` real,
	`lng` real,
	`headingDeg` real,
	`pitchDeg` real,
	`note` text NOT NULL,
	`deletedBy` text,
	`searchText` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `visits_by_tree` ON `visits` (`treeId`,`deletedAt`,`takenAt`,`id`);--> statement-breakpoint
CREATE INDEX `visits_by_local_time` ON `visits` (`takenAtLocal`,`deletedAt`,`treeId`,`searchText`);--> statement-breakpoint
CREATE INDEX `visits_pending` ON `visits` (`id`) WHERE "visits"."pendingGroups" is not null;