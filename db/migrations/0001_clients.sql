CREATE TABLE `activity` (
	`id` integer PRIMARY KEY NOT NULL,
	`at` integer NOT NULL,
	`day` integer NOT NULL,
	`kind` text NOT NULL,
	`client_id` integer NOT NULL,
	`policy_no` integer,
	`event` text,
	`event_date` integer,
	`channel` text,
	`delivery` text,
	`is_auto_sms` integer DEFAULT false NOT NULL,
	`amount` integer,
	`promised_for` integer,
	`note` text
);
--> statement-breakpoint
CREATE INDEX `activity_client` ON `activity` (`client_id`,`at`);--> statement-breakpoint
CREATE INDEX `activity_event` ON `activity` (`policy_no`,`event`,`event_date`);--> statement-breakpoint
CREATE INDEX `activity_kind` ON `activity` (`kind`,`day`);--> statement-breakpoint
CREATE TABLE `attachments` (
	`id` text PRIMARY KEY NOT NULL,
	`policy_id` text NOT NULL,
	`type` text NOT NULL,
	`file_name` text NOT NULL,
	`mime_type` text NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`policy_id`) REFERENCES `policies`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `attachments_policy` ON `attachments` (`policy_id`);--> statement-breakpoint
CREATE TABLE `client_pins` (
	`policy_no` integer PRIMARY KEY NOT NULL,
	`client_id` integer NOT NULL,
	`holder_name` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `client_pins_client` ON `client_pins` (`client_id`);--> statement-breakpoint
CREATE TABLE `clients` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`policy_count` integer DEFAULT 0 NOT NULL,
	`dob` integer,
	`phone` text,
	`family_id` integer,
	`person_key` text NOT NULL,
	`other_keys` text,
	`name` text NOT NULL,
	`email` text,
	`language` text,
	`is_dob_typed` integer DEFAULT false NOT NULL,
	`is_phone_typed` integer DEFAULT false NOT NULL,
	`is_email_typed` integer DEFAULT false NOT NULL,
	`chosen_family` integer,
	`stands_apart` integer DEFAULT false NOT NULL,
	`gets_family_message` integer DEFAULT false NOT NULL,
	`contact_id` text,
	`contact_name` text,
	`partings` text,
	`raised` text
);
--> statement-breakpoint
CREATE INDEX `clients_person` ON `clients` (`person_key`);--> statement-breakpoint
CREATE INDEX `clients_family` ON `clients` (`family_id`) WHERE "clients"."family_id" is not null;--> statement-breakpoint
CREATE TABLE `saved_filters` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`filter` text NOT NULL,
	`sort` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `payments` (
	`id` integer PRIMARY KEY NOT NULL,
	`policy_no` integer NOT NULL,
	`from_due` integer NOT NULL,
	`until_due` integer NOT NULL,
	`source` text NOT NULL,
	`known_on` integer NOT NULL,
	`sync_id` integer,
	`marked` text
);
--> statement-breakpoint
CREATE INDEX `payments_policy` ON `payments` (`policy_no`);--> statement-breakpoint
CREATE TABLE `policies` (
	`policy_no` integer PRIMARY KEY NOT NULL,
	`search_text` text NOT NULL,
	`sum_assured` integer,
	`installment_premium` integer NOT NULL,
	`doc` integer NOT NULL,
	`fup` integer,
	`maturity_date` integer,
	`matured_after` integer,
	`lapsed_after` integer,
	`base_status` text NOT NULL,
	`commission_at_fup` integer NOT NULL,
	`mode` text NOT NULL,
	`plan_no` integer NOT NULL,
	`term` integer NOT NULL,
	`ppt` integer NOT NULL,
	`stated_fup` integer,
	`fup_date` integer,
	`first_year_rate` integer,
	`early_rate` integer,
	`later_rate` integer,
	`client_id` integer NOT NULL,
	`paid_by` text DEFAULT 'self' NOT NULL,
	`name_key` text NOT NULL,
	`holder_name` text NOT NULL,
	`dob` integer,
	`phone` text,
	`email` text,
	`stated_status` text,
	`ppt_source` text NOT NULL,
	`family_code` text,
	`id` text NOT NULL,
	`change_flag` text DEFAULT 'None' NOT NULL,
	`is_sample` integer DEFAULT false NOT NULL,
	`is_hand_edited` integer DEFAULT false NOT NULL,
	`updated_at` integer NOT NULL,
	`typed` text,
	`details` text,
	`notes` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `policies_id_unique` ON `policies` (`id`);--> statement-breakpoint
CREATE INDEX `policies_name` ON `policies` (`name_key`);--> statement-breakpoint
CREATE INDEX `policies_client` ON `policies` (`client_id`);--> statement-breakpoint
CREATE INDEX `policies_sample` ON `policies` (`is_sample`) WHERE is_sample;--> statement-breakpoint
CREATE TABLE `profile` (
	`id` integer PRIMARY KEY NOT NULL,
	`agent_code` text NOT NULL,
	`name` text NOT NULL,
	`signature` text NOT NULL,
	`lead_days` integer NOT NULL,
	`benefit_lead_days` integer DEFAULT 90 NOT NULL,
	`auto_sms` integer NOT NULL,
	`alert_time` text NOT NULL,
	`language` text NOT NULL,
	`accepted_languages` text DEFAULT '[]' NOT NULL,
	`how_to_pay` text DEFAULT '' NOT NULL,
	`enquiry_number` text NOT NULL,
	`enquiry_texts` text NOT NULL,
	`portal_url` text NOT NULL,
	`last_sync_at` integer,
	`last_backup_at` integer
);
--> statement-breakpoint
CREATE TABLE `plan_rates` (
	`plan_no` integer NOT NULL,
	`age` integer NOT NULL,
	`term` integer NOT NULL,
	`rate` integer NOT NULL,
	PRIMARY KEY(`plan_no`, `age`, `term`)
);
--> statement-breakpoint
CREATE TABLE `quotes` (
	`id` text PRIMARY KEY NOT NULL,
	`client_name` text NOT NULL,
	`plan_no` integer NOT NULL,
	`plan_name` text NOT NULL,
	`age` integer NOT NULL,
	`term` integer NOT NULL,
	`ppt` integer NOT NULL,
	`mode` text NOT NULL,
	`basis` text NOT NULL,
	`input_amount` integer NOT NULL,
	`sum_assured` integer NOT NULL,
	`installment_premium` integer NOT NULL,
	`annual_premium` integer NOT NULL,
	`bonus_per_thousand` integer NOT NULL,
	`maturity_value` integer NOT NULL,
	`projection` text NOT NULL,
	`is_indicative` integer NOT NULL,
	`quoted_on` integer NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `commission_rates` (
	`plan_no` integer,
	`from_year` integer NOT NULL,
	`to_year` integer,
	`basis_points` integer NOT NULL,
	`sold_from` integer
);
--> statement-breakpoint
CREATE TABLE `listings` (
	`policy_no` integer NOT NULL,
	`statement_id` integer NOT NULL,
	`fup` integer,
	`mode` text,
	`premium` integer,
	`due_count` integer,
	`commission` integer,
	`ppt` integer,
	PRIMARY KEY(`policy_no`, `statement_id`)
);
--> statement-breakpoint
CREATE TABLE `receipts` (
	`id` integer PRIMARY KEY NOT NULL,
	`policy_no` integer NOT NULL,
	`due_date` integer NOT NULL,
	`paid_on` integer NOT NULL,
	`premium` integer NOT NULL,
	`commission` integer NOT NULL,
	`month` integer NOT NULL,
	`holder_name` text,
	`plan_no` integer,
	`ppt` integer,
	`doc` integer,
	`statement_id` integer NOT NULL,
	`sync_id` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `receipts_policy` ON `receipts` (`policy_no`,`due_date`,`paid_on`,`premium`,`commission`);--> statement-breakpoint
CREATE INDEX `receipts_month` ON `receipts` (`month`,`paid_on`,`commission`);--> statement-breakpoint
CREATE TABLE `statements` (
	`id` integer PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`file_name` text NOT NULL,
	`agent_code` text,
	`branch` text,
	`month` integer,
	`batch` integer,
	`is_whole` integer NOT NULL,
	`premium` integer NOT NULL,
	`commission` integer NOT NULL,
	`tax` integer,
	`net` integer,
	`digest` integer DEFAULT 0 NOT NULL,
	`sync_id` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `file_layouts` (
	`layout` text PRIMARY KEY NOT NULL,
	`choices` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `last_sync` (
	`id` integer PRIMARY KEY NOT NULL,
	`file_name` text NOT NULL,
	`previous_sync_at` integer,
	`previously_new` text NOT NULL,
	`previously_paid` text NOT NULL,
	`takings` text
);
--> statement-breakpoint
CREATE TABLE `ppt_corrections` (
	`policy_id` text PRIMARY KEY NOT NULL,
	`ppt_before` integer NOT NULL,
	FOREIGN KEY (`policy_id`) REFERENCES `policies`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `sync_changes` (
	`id` integer PRIMARY KEY NOT NULL,
	`policy_id` text NOT NULL,
	`outcome` text DEFAULT 'edited' NOT NULL,
	`before` text NOT NULL,
	`after` text DEFAULT '{}' NOT NULL,
	FOREIGN KEY (`policy_id`) REFERENCES `policies`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `sync_changes_policy` ON `sync_changes` (`policy_id`);--> statement-breakpoint
CREATE TABLE `sync_rejects` (
	`id` integer PRIMARY KEY NOT NULL,
	`reject` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `targets` (
	`first_day` integer PRIMARY KEY NOT NULL,
	`policies` integer,
	`lives` integer,
	`first_year_premium` integer,
	`first_year_commission` integer
);
--> statement-breakpoint
CREATE TABLE `message_templates` (
	`kind` text NOT NULL,
	`language` text NOT NULL,
	`body` text NOT NULL,
	PRIMARY KEY(`kind`, `language`)
);
