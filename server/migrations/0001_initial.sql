CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"reminder_lead_days" integer[] DEFAULT '{30,7,1}' NOT NULL,
	"notifications_enabled" boolean DEFAULT true NOT NULL,
	"email_reminders_enabled" boolean DEFAULT true NOT NULL,
	"unsubscribe_token" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"failed_attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "subscription_periods" (
	"store" text NOT NULL,
	"transaction_id" text NOT NULL,
	"subscription_id" text NOT NULL,
	"user_id" uuid NOT NULL,
	"plan" text NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"signed_at" timestamp (3) with time zone NOT NULL,
	"renewal_plan" text,
	"grace_ends_at" timestamp (3) with time zone,
	"renewal_signed_at" timestamp (3) with time zone,
	"next_refresh_at" timestamp (3) with time zone,
	CONSTRAINT "subscription_periods_store_transaction_id_pk" PRIMARY KEY("store","transaction_id")
);
--> statement-breakpoint
CREATE TABLE "trials" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limit_counters" (
	"key" text PRIMARY KEY NOT NULL,
	"request_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reminders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"vehicle_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"due_date" date NOT NULL,
	"lead_days" integer NOT NULL,
	"send_at" timestamp (3) with time zone NOT NULL,
	"state" text DEFAULT 'scheduled' NOT NULL,
	"next_attempt_at" timestamp (3) with time zone NOT NULL,
	"failed_attempt_count" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "mot_tests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"vehicle_id" uuid NOT NULL,
	"completed_at" timestamp (3) with time zone NOT NULL,
	"date" date NOT NULL,
	"result" text NOT NULL,
	"expiry_date" date,
	"odometer" integer,
	"odometer_kilometres" integer,
	"defects" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "vehicles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"registration" text NOT NULL,
	"status" text DEFAULT 'active' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"register_make" text NOT NULL,
	"register_model" text NOT NULL,
	"register_colour" text NOT NULL,
	"register_body_style" text,
	"year" integer NOT NULL,
	"fuel_type" text NOT NULL,
	"is_plug_in" boolean NOT NULL,
	"engine_capacity_cc" integer,
	"euro_standard" integer,
	"first_registered" date,
	"mot_due" date,
	"mot_due_source" text,
	"last_mot_result" text,
	"tax_status" text NOT NULL,
	"tax_due" date,
	"estimated_mileage" integer,
	"has_register_mismatch" boolean DEFAULT false NOT NULL,
	"last_synced_at" timestamp (3) with time zone NOT NULL,
	"next_sync_at" timestamp (3) with time zone NOT NULL,
	"owner_make" text,
	"owner_model" text,
	"owner_colour" text,
	"owner_body_style" text,
	"owner_mileage" integer,
	"mileage_date" date,
	"insurance_renewal" date,
	"insurance_policy_no" text,
	"insurer_name" text,
	"insurer_phone" text,
	"notes" text DEFAULT '' NOT NULL,
	"make" text GENERATED ALWAYS AS (coalesce(owner_make, register_make)) STORED NOT NULL,
	"model" text GENERATED ALWAYS AS (coalesce(owner_model, register_model)) STORED NOT NULL,
	"colour" text GENERATED ALWAYS AS (coalesce(owner_colour, register_colour)) STORED NOT NULL,
	"body_style" text GENERATED ALWAYS AS (coalesce(owner_body_style, register_body_style)) STORED,
	"mileage" integer GENERATED ALWAYS AS (coalesce(owner_mileage, estimated_mileage)) STORED
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscription_periods" ADD CONSTRAINT "subscription_periods_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trials" ADD CONSTRAINT "trials_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reminders" ADD CONSTRAINT "reminders_vehicle_id_vehicles_id_fk" FOREIGN KEY ("vehicle_id") REFERENCES "public"."vehicles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mot_tests" ADD CONSTRAINT "mot_tests_vehicle_id_vehicles_id_fk" FOREIGN KEY ("vehicle_id") REFERENCES "public"."vehicles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vehicles" ADD CONSTRAINT "vehicles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "users_email_index" ON "users" USING btree ("email") WHERE "users"."deleted_at" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "users_unsubscribe_token_index" ON "users" USING btree ("unsubscribe_token");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "subscription_periods_user_id_index" ON "subscription_periods" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "subscription_periods_subscription_id_index" ON "subscription_periods" USING btree ("subscription_id");--> statement-breakpoint
CREATE INDEX "subscription_periods_next_refresh_at_index" ON "subscription_periods" USING btree ("next_refresh_at") WHERE "subscription_periods"."next_refresh_at" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "reminders_identity_index" ON "reminders" USING btree ("vehicle_id","kind","due_date","lead_days");--> statement-breakpoint
CREATE INDEX "reminders_next_attempt_at_index" ON "reminders" USING btree ("next_attempt_at") WHERE state = 'scheduled';--> statement-breakpoint
CREATE UNIQUE INDEX "mot_tests_identity_index" ON "mot_tests" USING btree ("vehicle_id","completed_at","result");--> statement-breakpoint
CREATE INDEX "vehicles_user_id_index" ON "vehicles" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "vehicles_active_registration_index" ON "vehicles" USING btree ("user_id","registration") WHERE status = 'active';--> statement-breakpoint
CREATE INDEX "vehicles_next_sync_at_index" ON "vehicles" USING btree ("next_sync_at") WHERE status = 'active';