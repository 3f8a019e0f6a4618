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
CREATE TABLE `commission_rates` (
	`plan_no` integer,
	`from_year` integer NOT NULL,
	`to_year` integer,
	`basis_points` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `profile` (
	`id` integer PRIMARY KEY NOT NULL,
	`agent_code` text NOT NULL,
	`name` text NOT NULL,
	`signature` text NOT NULL,
	`lead_days` integer NOT NULL,
	`auto_sms` integer NOT NULL,
	`alert_time` text NOT NULL,
	`language` text NOT NULL,
	`enquiry_number` text NOT NULL,
	`enquiry_texts` text NOT NULL,
	`portal_url` text NOT NULL,
	`last_sync_at` integer
);
--> statement-breakpoint
CREATE TABLE `saved_filters` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`filter` text NOT NULL,
	`sort` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `marked_payments` (
	`id` text PRIMARY KEY NOT NULL,
	`policy_id` text NOT NULL,
	`marked_at` integer NOT NULL,
	`amount` integer NOT NULL,
	`fup_before` integer NOT NULL,
	`stated_before` text,
	`stamp` text NOT NULL,
	FOREIGN KEY (`policy_id`) REFERENCES `policies`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `marked_payments_policy` ON `marked_payments` (`policy_id`);--> statement-breakpoint
CREATE TABLE `message_templates` (
	`kind` text NOT NULL,
	`language` text NOT NULL,
	`body` text NOT NULL,
	PRIMARY KEY(`kind`, `language`)
);
--> statement-breakpoint
CREATE TABLE `quote_shares` (
	`id` integer PRIMARY KEY NOT NULL,
	`policy_id` text NOT NULL,
	`channel` text NOT NULL,
	`shared_at` integer NOT NULL,
	`fup` integer NOT NULL,
	`amount` integer,
	FOREIGN KEY (`policy_id`) REFERENCES `policies`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `quote_shares_policy` ON `quote_shares` (`policy_id`);--> statement-breakpoint
CREATE TABLE `policies` (
	`policy_no` integer PRIMARY KEY NOT NULL,
	`search_text` text NOT NULL,
	`sum_assured` integer,
	`installment_premium` integer NOT NULL,
	`doc` integer NOT NULL,
	`fup` integer,
	`maturity_date` integer NOT NULL,
	`matured_after` integer,
	`lapsed_after` integer,
	`base_status` text NOT NULL,
	`commission_at_fup` integer NOT NULL,
	`mode` text NOT NULL,
	`plan_no` integer NOT NULL,
	`term` integer NOT NULL,
	`ppt` integer NOT NULL,
	`name_key` text NOT NULL,
	`holder_name` text NOT NULL,
	`dob` integer,
	`phone` text,
	`email` text,
	`stated_status` text,
	`id` text NOT NULL,
	`change_flag` text DEFAULT 'None' NOT NULL,
	`is_sample` integer DEFAULT false NOT NULL,
	`is_hand_edited` integer DEFAULT false NOT NULL,
	`updated_at` integer NOT NULL,
	`contact_id` text,
	`contact_name` text,
	`notes` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `policies_id_unique` ON `policies` (`id`);--> statement-breakpoint
CREATE INDEX `policies_name` ON `policies` (`name_key`);--> statement-breakpoint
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
CREATE TABLE `sms_messages` (
	`policy_id` text NOT NULL,
	`kind` text NOT NULL,
	`event_date` integer NOT NULL,
	`state` text DEFAULT 'Queued' NOT NULL,
	`tries` integer DEFAULT 0 NOT NULL,
	`opened_at` integer,
	PRIMARY KEY(`policy_id`, `kind`, `event_date`),
	FOREIGN KEY (`policy_id`) REFERENCES `policies`(`id`) ON UPDATE no action ON DELETE cascade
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
	`previously_paid` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sync_changes` (
	`policy_id` text PRIMARY KEY NOT NULL,
	`before` text NOT NULL,
	FOREIGN KEY (`policy_id`) REFERENCES `policies`(`id`) ON UPDATE no action ON DELETE cascade
);
