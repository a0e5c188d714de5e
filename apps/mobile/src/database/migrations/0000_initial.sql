CREATE TABLE `body_metrics` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`measured_at` text NOT NULL,
	`weight_kg` real,
	`waist_cm` real,
	`body_fat_pct` real,
	`source` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `body_metrics_date` ON `body_metrics` (`date`,`measured_at`,`id`);--> statement-breakpoint
CREATE INDEX `body_metrics_waist` ON `body_metrics` (`date`,`measured_at`,`id`) WHERE "body_metrics"."waist_cm" is not null;--> statement-breakpoint
CREATE INDEX `body_metrics_body_fat` ON `body_metrics` (`date`,`measured_at`,`id`) WHERE "body_metrics"."body_fat_pct" is not null;--> statement-breakpoint
CREATE TABLE `changes` (
	`local_index` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`status` text NOT NULL,
	`sequence` integer,
	`rejection_reason` text,
	`batch_id` text NOT NULL,
	`actor` text NOT NULL,
	`created_at` text NOT NULL,
	`entity` text NOT NULL,
	`entity_id` text NOT NULL,
	`operation` text NOT NULL,
	`undoes_change_id` text,
	`before` text,
	`after` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `changes_id_unique` ON `changes` (`id`);--> statement-breakpoint
CREATE INDEX `changes_status` ON `changes` (`status`);--> statement-breakpoint
CREATE INDEX `changes_row` ON `changes` (`entity_id`,`entity`,`status`,`sequence`);--> statement-breakpoint
CREATE INDEX `changes_batch` ON `changes` (`batch_id`);--> statement-breakpoint
CREATE INDEX `changes_created_at` ON `changes` (`created_at`,`batch_id`,`status`) WHERE "changes"."undoes_change_id" is null;--> statement-breakpoint
CREATE INDEX `changes_actor` ON `changes` (`actor`,`created_at`,`batch_id`,`status`) WHERE "changes"."undoes_change_id" is null;--> statement-breakpoint
CREATE INDEX `changes_undoes` ON `changes` (`undoes_change_id`) WHERE "changes"."undoes_change_id" is not null;--> statement-breakpoint
CREATE TABLE `open_batches` (
	`batch_id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sync_state` (
	`id` integer PRIMARY KEY NOT NULL,
	`cursor` integer NOT NULL,
	`cursor_change_id` text,
	`has_completed_first_pull` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `chat_messages` (
	`sequence` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`role` text NOT NULL,
	`text` text NOT NULL,
	`photo_id` text,
	`cards` text NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `unsent_messages` (
	`local_index` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`text` text NOT NULL,
	`photo_id` text,
	`error_code` text DEFAULT 'unreachable' NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `unsent_messages_id_unique` ON `unsent_messages` (`id`);--> statement-breakpoint
CREATE TABLE `custom_exercises` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`category` text NOT NULL,
	`equipment` text NOT NULL,
	`load_type` text NOT NULL,
	`measure` text NOT NULL,
	`primary_muscles` text NOT NULL,
	`animation_id` text,
	`is_archived` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `food_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`kcal` real NOT NULL,
	`protein_g` real NOT NULL,
	`carbs_g` real NOT NULL,
	`fat_g` real NOT NULL,
	`date` text NOT NULL,
	`eaten_at` text NOT NULL,
	`meal` text NOT NULL,
	`description` text NOT NULL,
	`portion_factor` real NOT NULL,
	`portion_label` text,
	`portion_weight_g` real,
	`items` text NOT NULL,
	`source` text NOT NULL,
	`catalog_food_id` text,
	`barcode` text
);
--> statement-breakpoint
CREATE INDEX `food_entries_date` ON `food_entries` (`date`,`eaten_at`);--> statement-breakpoint
CREATE TABLE `saved_foods` (
	`id` text PRIMARY KEY NOT NULL,
	`kcal` real NOT NULL,
	`protein_g` real NOT NULL,
	`carbs_g` real NOT NULL,
	`fat_g` real NOT NULL,
	`kind` text NOT NULL,
	`name` text NOT NULL,
	`portion_label` text,
	`portion_weight_g` real,
	`items` text NOT NULL,
	`catalog_food_id` text,
	`barcode` text
);
--> statement-breakpoint
CREATE INDEX `saved_foods_barcode` ON `saved_foods` (`barcode`);--> statement-breakpoint
CREATE TABLE `health_connection` (
	`id` integer PRIMARY KEY NOT NULL,
	`is_connected` integer NOT NULL,
	`last_synced_at` text,
	`history_batch` text
);
--> statement-breakpoint
CREATE TABLE `health_cursors` (
	`feed` text PRIMARY KEY NOT NULL,
	`cursor` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `health_nights` (
	`date` text PRIMARY KEY NOT NULL,
	`is_outdated` integer NOT NULL,
	`last_built_night` text
);
--> statement-breakpoint
CREATE INDEX `health_nights_outdated` ON `health_nights` (`is_outdated`,`date`);--> statement-breakpoint
CREATE TABLE `health_sleep_records` (
	`external_id` text PRIMARY KEY NOT NULL,
	`end_date` text NOT NULL,
	`source_name` text NOT NULL,
	`time_zone` text NOT NULL,
	`intervals` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `health_sleep_records_end_date` ON `health_sleep_records` (`end_date`);--> statement-breakpoint
CREATE TABLE `health_workouts` (
	`external_id` text PRIMARY KEY NOT NULL,
	`started_at` text NOT NULL,
	`is_outdated` integer NOT NULL,
	`needs_route_consent` integer DEFAULT false NOT NULL,
	`logged_workout_id` text
);
--> statement-breakpoint
CREATE INDEX `health_workouts_started_at` ON `health_workouts` (`started_at`);--> statement-breakpoint
CREATE INDEX `health_workouts_outdated` ON `health_workouts` (`is_outdated`,`started_at`);--> statement-breakpoint
CREATE INDEX `health_workouts_route_consent` ON `health_workouts` (`needs_route_consent`,`started_at`);--> statement-breakpoint
CREATE INDEX `health_workouts_logged_workout` ON `health_workouts` (`logged_workout_id`);--> statement-breakpoint
CREATE TABLE `health_writes` (
	`entity_id` text PRIMARY KEY NOT NULL,
	`entity` text NOT NULL,
	`pending_edit_count` integer NOT NULL,
	`written_version` integer DEFAULT 0 NOT NULL,
	`written_types` text DEFAULT '[]' NOT NULL
);
--> statement-breakpoint
CREATE INDEX `health_writes_pending` ON `health_writes` (`pending_edit_count`);--> statement-breakpoint
CREATE TABLE `import_batches` (
	`id` text PRIMARY KEY NOT NULL,
	`file_name` text NOT NULL,
	`row_count` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `photos` (
	`local_index` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`is_uploaded` integer NOT NULL,
	`jpeg_base64` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `photos_id_unique` ON `photos` (`id`);--> statement-breakpoint
CREATE INDEX `photos_is_uploaded` ON `photos` (`is_uploaded`);--> statement-breakpoint
CREATE TABLE `planned_workouts` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`status` text NOT NULL,
	`created_by` text NOT NULL,
	`routine_id` text,
	`title` text NOT NULL,
	`type` text NOT NULL,
	`notes` text NOT NULL,
	`steps` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `planned_workouts_date` ON `planned_workouts` (`date`);--> statement-breakpoint
CREATE TABLE `routines` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`type` text NOT NULL,
	`notes` text NOT NULL,
	`steps` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `active_route_points` (
	`offset_sec` real PRIMARY KEY NOT NULL,
	`latitude` real NOT NULL,
	`longitude` real NOT NULL,
	`distance_m` real NOT NULL
);
--> statement-breakpoint
CREATE TABLE `active_workout` (
	`id` integer PRIMARY KEY NOT NULL,
	`state` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `profiles` (
	`id` text PRIMARY KEY NOT NULL,
	`units` text NOT NULL,
	`sex` text NOT NULL,
	`figure` text NOT NULL,
	`height_cm` real NOT NULL,
	`birth_year` integer NOT NULL,
	`start_weight_kg` real NOT NULL,
	`goal` text NOT NULL,
	`pace_kg_per_week` real NOT NULL,
	`activity` text NOT NULL,
	`target_mode` text NOT NULL,
	`time_zone` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `exercise_results` (
	`workout_id` text NOT NULL,
	`exercise_id` text NOT NULL,
	`date` text NOT NULL,
	`started_at` text NOT NULL,
	`weight_kg` real,
	`one_rep_max_kg` real,
	`reps` integer,
	`duration_sec` integer,
	`distance_m` real
);
--> statement-breakpoint
CREATE INDEX `exercise_results_exercise` ON `exercise_results` (`exercise_id`,`started_at`,`weight_kg`);--> statement-breakpoint
CREATE TABLE `personal_records` (
	`category_key` text PRIMARY KEY NOT NULL,
	`metric` text NOT NULL,
	`exercise_id` text,
	`workout_type` text,
	`segment_m` real,
	`value` real NOT NULL,
	`workout_id` text NOT NULL,
	`date` text NOT NULL,
	`achieved_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `personal_records_exercise` ON `personal_records` (`exercise_id`);--> statement-breakpoint
CREATE TABLE `record_candidates` (
	`category_key` text NOT NULL,
	`sort_value` real NOT NULL,
	`metric` text NOT NULL,
	`exercise_id` text,
	`workout_type` text,
	`segment_m` real,
	`value` real NOT NULL,
	`workout_id` text NOT NULL,
	`date` text NOT NULL,
	`achieved_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `record_candidates_workout` ON `record_candidates` (`achieved_at`);--> statement-breakpoint
CREATE INDEX `record_candidates_rank` ON `record_candidates` (`category_key`,`sort_value`,`achieved_at`);--> statement-breakpoint
CREATE TABLE `sleep_nights` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`start` text NOT NULL,
	`end` text NOT NULL,
	`deep_min` integer NOT NULL,
	`light_min` integer NOT NULL,
	`rem_min` integer NOT NULL,
	`unstaged_min` integer NOT NULL,
	`awake_min` integer NOT NULL,
	`source` text NOT NULL,
	`source_name` text
);
--> statement-breakpoint
CREATE INDEX `sleep_nights_date` ON `sleep_nights` (`date`);--> statement-breakpoint
CREATE TABLE `daily_targets` (
	`id` text PRIMARY KEY NOT NULL,
	`kcal` real NOT NULL,
	`protein_g` real NOT NULL,
	`carbs_g` real NOT NULL,
	`fat_g` real NOT NULL,
	`date` text NOT NULL,
	`set_at` text NOT NULL,
	`reason` text NOT NULL,
	`adjustment` text
);
--> statement-breakpoint
CREATE INDEX `daily_targets_date` ON `daily_targets` (`date`,`set_at`,`id`);--> statement-breakpoint
CREATE TABLE `watch_receipts` (
	`workout_id` text PRIMARY KEY NOT NULL,
	`sequence` integer NOT NULL,
	`status` text NOT NULL,
	`ended_at_ms` real,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `watch_receipts_status` ON `watch_receipts` (`status`);--> statement-breakpoint
CREATE INDEX `watch_receipts_updated_at` ON `watch_receipts` (`updated_at`);--> statement-breakpoint
CREATE TABLE `workout_samples` (
	`id` text PRIMARY KEY NOT NULL,
	`route` text NOT NULL,
	`heart_rates` text NOT NULL,
	`source` text NOT NULL,
	`source_name` text
);
--> statement-breakpoint
CREATE TABLE `workouts` (
	`id` text PRIMARY KEY NOT NULL,
	`planned_id` text,
	`type` text NOT NULL,
	`title` text NOT NULL,
	`notes` text NOT NULL,
	`date` text NOT NULL,
	`started_at` text NOT NULL,
	`duration_sec` integer NOT NULL,
	`distance_m` real,
	`kcal` real,
	`source` text NOT NULL,
	`source_name` text,
	`sets` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `workouts_date` ON `workouts` (`date`,`started_at`);--> statement-breakpoint
CREATE INDEX `workouts_type` ON `workouts` (`type`,`date`,`started_at`);