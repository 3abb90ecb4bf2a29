CREATE TABLE `restrictions` (
	`method` text NOT NULL,
	`url` text PRIMARY KEY NOT NULL,
	`body` text
);
