CREATE TABLE `ask_items` (
	`id` text PRIMARY KEY NOT NULL,
	`question` text NOT NULL,
	`answer` text NOT NULL,
	`status` text NOT NULL,
	`failure_reason` text,
	`pack_ids` text NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `ask_items_order` ON `ask_items` (`created_at`);--> statement-breakpoint
CREATE INDEX `ask_items_status` ON `ask_items` (`status`);--> statement-breakpoint
CREATE TABLE `care_sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`started_at` integer NOT NULL,
	`local_date` text NOT NULL,
	`duration_sec` integer NOT NULL,
	`brushed` integer NOT NULL,
	`interdental` integer NOT NULL,
	`rinsed` integer,
	`status` text NOT NULL,
	`is_manual` integer NOT NULL,
	`is_health_write_pending` integer NOT NULL,
	`health_written` integer NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `care_sessions_date` ON `care_sessions` (`local_date`,`started_at`);--> statement-breakpoint
CREATE INDEX `care_sessions_status_date` ON `care_sessions` (`status`,`local_date`);--> statement-breakpoint
CREATE INDEX `care_sessions_health_write_pending` ON `care_sessions` (`is_health_write_pending`);--> statement-breakpoint
CREATE TABLE `cost_items` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`cost_minor` integer NOT NULL,
	`currency` text NOT NULL,
	`coverage_pct` integer NOT NULL,
	`is_included` integer NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `cost_plans` (
	`id` text PRIMARY KEY NOT NULL,
	`currency` text NOT NULL,
	`deductible_left_minor` integer,
	`benefit_left_minor` integer,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `lesion_events` (
	`id` text PRIMARY KEY NOT NULL,
	`lesion_id` text NOT NULL,
	`type` text NOT NULL,
	`local_date` text NOT NULL,
	`note` text NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	FOREIGN KEY (`lesion_id`) REFERENCES `lesions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `lesion_events_lesion` ON `lesion_events` (`lesion_id`,`local_date`,`created_at`);--> statement-breakpoint
CREATE INDEX `lesion_events_date` ON `lesion_events` (`local_date`);--> statement-breakpoint
CREATE TABLE `lesions` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`location` text NOT NULL,
	`first_noticed_date` text NOT NULL,
	`note` text NOT NULL,
	`healed_date` text,
	`examined_date` text,
	`is_reminder_on` integer NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `lesions_date` ON `lesions` (`first_noticed_date`);--> statement-breakpoint
CREATE INDEX `lesions_status` ON `lesions` (`healed_date`,`examined_date`,`first_noticed_date`);--> statement-breakpoint
CREATE TABLE `photo_alignments` (
	`first_local_uri` text NOT NULL,
	`second_local_uri` text NOT NULL,
	`is_scale_fixed` integer NOT NULL,
	`first_photo_id` text NOT NULL,
	`second_photo_id` text NOT NULL,
	`automatic_transform` text,
	`score` real,
	`is_lighting_different` integer,
	`manual_transform` text,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	PRIMARY KEY(`first_local_uri`, `second_local_uri`, `is_scale_fixed`),
	FOREIGN KEY (`first_photo_id`) REFERENCES `photo_entries`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`second_photo_id`) REFERENCES `photo_entries`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `photo_alignments_first_photo` ON `photo_alignments` (`first_photo_id`);--> statement-breakpoint
CREATE INDEX `photo_alignments_second_photo` ON `photo_alignments` (`second_photo_id`);--> statement-breakpoint
CREATE TABLE `readings` (
	`id` text PRIMARY KEY NOT NULL,
	`photo_id` text NOT NULL,
	`status` text NOT NULL,
	`failure_reason` text,
	`photo_subject` text,
	`vision_labels` text DEFAULT '[]' NOT NULL,
	`description` text DEFAULT '' NOT NULL,
	`condition_name` text,
	`condition_code` text,
	`care_task` text,
	`questions` text DEFAULT '[]' NOT NULL,
	`text_engine` text,
	`vision_model_id` text,
	`text_model_id` text,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	FOREIGN KEY (`photo_id`) REFERENCES `photo_entries`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `readings_photo` ON `readings` (`photo_id`,`created_at`);--> statement-breakpoint
CREATE INDEX `readings_status` ON `readings` (`status`);--> statement-breakpoint
CREATE TABLE `pending_files` (
	`path` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `photo_drafts` (
	`id` text PRIMARY KEY NOT NULL,
	`taken_at` integer NOT NULL,
	`local_date` text NOT NULL,
	`photo_view` text NOT NULL,
	`lesion_id` text,
	`local_uri` text NOT NULL,
	`thumbnail_uri` text NOT NULL,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`note` text NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`window_id` text NOT NULL,
	`source` text NOT NULL,
	`date_issue` text,
	`crop` text,
	FOREIGN KEY (`lesion_id`) REFERENCES `lesions`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE TABLE `photo_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`taken_at` integer NOT NULL,
	`local_date` text NOT NULL,
	`photo_view` text NOT NULL,
	`lesion_id` text,
	`local_uri` text NOT NULL,
	`thumbnail_uri` text NOT NULL,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`note` text NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	FOREIGN KEY (`lesion_id`) REFERENCES `lesions`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `photo_entries_order` ON `photo_entries` (`lesion_id`,`taken_at`,`created_at`,`id`);--> statement-breakpoint
CREATE INDEX `photo_entries_view` ON `photo_entries` (`photo_view`,`lesion_id`,`taken_at`,`created_at`,`id`);--> statement-breakpoint
CREATE INDEX `photo_entries_date` ON `photo_entries` (`local_date`);--> statement-breakpoint
CREATE TABLE `visit_plans` (
	`id` text PRIMARY KEY NOT NULL,
	`next_visit_date` text,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `visit_questions` (
	`id` text PRIMARY KEY NOT NULL,
	`text` text NOT NULL,
	`answer` text NOT NULL,
	`source_reading_id` text,
	`asked` integer NOT NULL,
	`sort_order` integer NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	FOREIGN KEY (`source_reading_id`) REFERENCES `readings`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `visit_questions_order` ON `visit_questions` (`asked`,`sort_order`,`created_at`);--> statement-breakpoint
CREATE INDEX `visit_questions_recency` ON `visit_questions` (`asked`,`updated_at`);--> statement-breakpoint
CREATE INDEX `visit_questions_reading` ON `visit_questions` (`source_reading_id`);