DROP INDEX `photos_pending`;--> statement-breakpoint
CREATE INDEX `photos_pending` ON `photos` (`visitId`) WHERE "photos"."pendingGroups" is not null;--> statement-breakpoint
DROP INDEX `visits_pending`;--> statement-breakpoint
CREATE INDEX `visits_pending` ON `visits` (`treeId`) WHERE "visits"."pendingGroups" is not null;