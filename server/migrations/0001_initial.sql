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
CREATE TABLE "ask_messages" (
	"id" uuid NOT NULL,
	"vehicle_id" uuid NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "ask_messages_sequence" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"question" text NOT NULL,
	"reply" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "ask_messages_vehicle_id_id_pk" PRIMARY KEY("vehicle_id","id")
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
CREATE TABLE "bookings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"vehicle_id" uuid NOT NULL,
	"provider_id" uuid NOT NULL,
	"service_type" text NOT NULL,
	"slot" timestamp (3) with time zone NOT NULL,
	"date" date GENERATED ALWAYS AS ((slot at time zone 'Europe/London')::date) STORED NOT NULL,
	"state" text DEFAULT 'requested' NOT NULL,
	"cancelled_by" text,
	"price_gbp_pence" integer,
	"contact_name" text NOT NULL,
	"contact_phone" text,
	"notes" text NOT NULL,
	"garage_email" text NOT NULL,
	"token_hash" text NOT NULL,
	"response_due_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "check_fetches" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"purchase_id" uuid NOT NULL,
	"code" text NOT NULL,
	"state" text NOT NULL,
	"failure_count" integer DEFAULT 0 NOT NULL,
	"next_attempt_at" timestamp (3) with time zone NOT NULL,
	"result_json" json,
	"fetched_at" timestamp (3) with time zone,
	"registration" text
);
--> statement-breakpoint
CREATE TABLE "check_purchases" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"vehicle_id" uuid NOT NULL,
	"code" text NOT NULL,
	"state" text DEFAULT 'pending' NOT NULL,
	"store" text,
	"payment_id" text,
	"paid_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"store" text NOT NULL,
	"payment_id" text NOT NULL,
	"refund_due_at" timestamp (3) with time zone,
	"refund_reversed_at" timestamp (3) with time zone,
	CONSTRAINT "payments_store_payment_id_pk" PRIMARY KEY("store","payment_id")
);
--> statement-breakpoint
CREATE TABLE "obd_sessions" (
	"id" uuid NOT NULL,
	"vehicle_id" uuid NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"ended_at" timestamp (3) with time zone NOT NULL,
	"has_read_fault_codes" boolean NOT NULL,
	"fault_codes" text[] NOT NULL,
	"cleared_fault_codes" text[] NOT NULL,
	"freeze_frame" jsonb,
	"statistics" jsonb NOT NULL,
	"readings" jsonb NOT NULL,
	CONSTRAINT "obd_sessions_vehicle_id_id_pk" PRIMARY KEY("vehicle_id","id")
);
--> statement-breakpoint
CREATE TABLE "emergency_contacts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"phone" text NOT NULL,
	"relation" text NOT NULL,
	"insertion_order" bigint GENERATED ALWAYS AS IDENTITY (sequence name "emergency_contacts_insertion_order_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1)
);
--> statement-breakpoint
CREATE TABLE "files" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"parent_type" text NOT NULL,
	"parent_id" uuid NOT NULL,
	"content_type" text NOT NULL,
	"name" text NOT NULL,
	"storage_key" text NOT NULL,
	"taken_at" timestamp (3) with time zone,
	"added_at" timestamp (3) with time zone NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "files_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1)
);
--> statement-breakpoint
CREATE TABLE "orphaned_files" (
	"storage_key" text PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"retain_until" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "breakdown_covers" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"provider_name" text NOT NULL,
	"phone" text NOT NULL,
	"membership_no" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "incident_photos" (
	"file_id" uuid PRIMARY KEY NOT NULL,
	"subject" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "incidents" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"vehicle_id" uuid,
	"vehicle" json,
	"kind" text NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"occurred_at" timestamp (3) with time zone NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"accuracy_metres" double precision,
	"postcode" text,
	"location_note" text DEFAULT '' NOT NULL,
	"is_time_confirmed" boolean DEFAULT false NOT NULL,
	"is_location_confirmed" boolean DEFAULT false NOT NULL,
	"has_injuries" boolean,
	"injury_details" text DEFAULT '' NOT NULL,
	"driver_name" text DEFAULT '' NOT NULL,
	"driver_phone" text DEFAULT '' NOT NULL,
	"insurer_name" text DEFAULT '' NOT NULL,
	"policy_no" text DEFAULT '' NOT NULL,
	"other_registration" text,
	"other_vehicle" json,
	"next_lookup_at" timestamp (3) with time zone,
	"other_driver_name" text DEFAULT '' NOT NULL,
	"other_driver_phone" text DEFAULT '' NOT NULL,
	"other_driver_address" text DEFAULT '' NOT NULL,
	"other_insurer_name" text DEFAULT '' NOT NULL,
	"other_policy_no" text DEFAULT '' NOT NULL,
	"witnesses" json DEFAULT '[]'::json NOT NULL,
	"police_reference" text DEFAULT '' NOT NULL,
	"notes" text DEFAULT '' NOT NULL,
	"notified_at" timestamp (3) with time zone,
	"composer_opened_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "dealers" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"email" text NOT NULL,
	"phone" text NOT NULL,
	"address" text NOT NULL,
	"postcode" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "listing_enquiries" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"listing_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"name" text NOT NULL,
	"phone" text,
	"message" text NOT NULL,
	"part_exchange_details" text,
	"sent_at" timestamp (3) with time zone,
	CONSTRAINT "listing_enquiries_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "listing_reports" (
	"user_id" uuid NOT NULL,
	"listing_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"reason" text NOT NULL,
	"details" text NOT NULL,
	CONSTRAINT "listing_reports_user_id_listing_id_pk" PRIMARY KEY("user_id","listing_id")
);
--> statement-breakpoint
CREATE TABLE "listings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"vehicle_id" uuid,
	"dealer_id" text,
	"state" text NOT NULL,
	"listed_at" timestamp (3) with time zone NOT NULL,
	"taken_down_at" timestamp (3) with time zone,
	"mode" text NOT NULL,
	"price_gbp_pence" integer NOT NULL,
	"registration" text NOT NULL,
	"make" text NOT NULL,
	"model" text NOT NULL,
	"variant" text NOT NULL,
	"colour" text NOT NULL,
	"year" integer NOT NULL,
	"mileage" integer NOT NULL,
	"fuel_type" text NOT NULL,
	"gearbox" text NOT NULL,
	"body_style" text,
	"engine_capacity_cc" integer,
	"mot_due" date,
	"description" text NOT NULL,
	"photos" jsonb NOT NULL,
	"is_passport_attached" boolean DEFAULT false NOT NULL,
	"postcode_district" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"position" "cube" GENERATED ALWAYS AS (cube(array[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)])) STORED NOT NULL,
	"dealer_name" text,
	"search_text" text NOT NULL,
	CONSTRAINT "listings_one_seller_check" CHECK ((vehicle_id is null) <> (dealer_id is null))
);
--> statement-breakpoint
CREATE TABLE "saved_listings" (
	"user_id" uuid NOT NULL,
	"listing_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "saved_listings_user_id_listing_id_pk" PRIMARY KEY("user_id","listing_id")
);
--> statement-breakpoint
CREATE TABLE "passport_shares" (
	"vehicle_id" uuid PRIMARY KEY NOT NULL,
	"purchase_id" uuid NOT NULL,
	"share_token" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "postcodes" (
	"postcode" text PRIMARY KEY NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "dataset_imports" (
	"dataset" text PRIMARY KEY NOT NULL,
	"fingerprint" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "providers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"dataset" text NOT NULL,
	"external_id" text NOT NULL,
	"is_listed" boolean DEFAULT true NOT NULL,
	"kind" text NOT NULL,
	"name" text NOT NULL,
	"brand" text,
	"address" text NOT NULL,
	"phone" text,
	"booking_email" text,
	"mot_site_number" text,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"position" "cube" GENERATED ALWAYS AS (cube(array[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)])) STORED NOT NULL,
	"is_position_approximate" boolean DEFAULT false NOT NULL,
	"opening_hours" jsonb,
	"services" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"fuel_prices" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"connectors" jsonb DEFAULT '[]'::jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limit_counters" (
	"subject_hash" text NOT NULL,
	"limit_name" text NOT NULL,
	"request_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "rate_limit_counters_subject_hash_limit_name_pk" PRIMARY KEY("subject_hash","limit_name")
);
--> statement-breakpoint
CREATE TABLE "deleted_import_rows" (
	"vehicle_id" uuid NOT NULL,
	"fingerprint" text NOT NULL,
	CONSTRAINT "deleted_import_rows_vehicle_id_fingerprint_pk" PRIMARY KEY("vehicle_id","fingerprint")
);
--> statement-breakpoint
CREATE TABLE "records" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"vehicle_id" uuid NOT NULL,
	"sequence_number" bigint GENERATED BY DEFAULT AS IDENTITY (sequence name "records_sequence" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"category" text NOT NULL,
	"date" date NOT NULL,
	"mileage" integer,
	"cost_gbp_pence" integer,
	"garage" text DEFAULT '' NOT NULL,
	"work_items" text[] DEFAULT '{}' NOT NULL,
	"fixed_advisories" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"notes" text DEFAULT '' NOT NULL,
	"litres" double precision,
	"kwh" double precision,
	"is_full_tank" boolean DEFAULT false NOT NULL,
	"has_missed_fill" boolean DEFAULT false NOT NULL,
	"import_fingerprint" text,
	CONSTRAINT "records_litres_check" CHECK (litres is null or (category = 'fuel' and litres > 0)),
	CONSTRAINT "records_kwh_check" CHECK (kwh is null or (category = 'charging' and kwh > 0))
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
CREATE TABLE "schedule_items" (
	"vehicle_id" uuid NOT NULL,
	"task" text NOT NULL,
	"interval_months" integer,
	"interval_miles" integer,
	"baseline_date" date,
	"baseline_mileage" integer,
	CONSTRAINT "schedule_items_vehicle_id_task_pk" PRIMARY KEY("vehicle_id","task"),
	CONSTRAINT "schedule_items_interval_check" CHECK (interval_months is not null or interval_miles is not null)
);
--> statement-breakpoint
CREATE TABLE "tombstones" (
	"user_id" uuid NOT NULL,
	"entity_id" uuid NOT NULL,
	CONSTRAINT "tombstones_user_id_entity_id_pk" PRIMARY KEY("user_id","entity_id")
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
	"mileage_record_id" uuid,
	"insurance_renewal" date,
	"insurance_policy_no" text,
	"insurer_name" text,
	"insurer_phone" text,
	"notes" text DEFAULT '' NOT NULL,
	"service_deadlines" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"make" text GENERATED ALWAYS AS (coalesce(owner_make, register_make)) STORED NOT NULL,
	"model" text GENERATED ALWAYS AS (coalesce(owner_model, register_model)) STORED NOT NULL,
	"colour" text GENERATED ALWAYS AS (coalesce(owner_colour, register_colour)) STORED NOT NULL,
	"body_style" text GENERATED ALWAYS AS (coalesce(owner_body_style, register_body_style)) STORED,
	"mileage" integer GENERATED ALWAYS AS (coalesce(owner_mileage, estimated_mileage)) STORED
);
--> statement-breakpoint
ALTER TABLE "ask_messages" ADD CONSTRAINT "ask_messages_vehicle_id_vehicles_id_fk" FOREIGN KEY ("vehicle_id") REFERENCES "public"."vehicles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscription_periods" ADD CONSTRAINT "subscription_periods_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trials" ADD CONSTRAINT "trials_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_vehicle_id_vehicles_id_fk" FOREIGN KEY ("vehicle_id") REFERENCES "public"."vehicles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_provider_id_providers_id_fk" FOREIGN KEY ("provider_id") REFERENCES "public"."providers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "check_fetches" ADD CONSTRAINT "check_fetches_purchase_id_check_purchases_id_fk" FOREIGN KEY ("purchase_id") REFERENCES "public"."check_purchases"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "check_purchases" ADD CONSTRAINT "check_purchases_vehicle_id_vehicles_id_fk" FOREIGN KEY ("vehicle_id") REFERENCES "public"."vehicles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "obd_sessions" ADD CONSTRAINT "obd_sessions_vehicle_id_vehicles_id_fk" FOREIGN KEY ("vehicle_id") REFERENCES "public"."vehicles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "emergency_contacts" ADD CONSTRAINT "emergency_contacts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orphaned_files" ADD CONSTRAINT "orphaned_files_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "breakdown_covers" ADD CONSTRAINT "breakdown_covers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "incident_photos" ADD CONSTRAINT "incident_photos_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "incidents" ADD CONSTRAINT "incidents_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "incidents" ADD CONSTRAINT "incidents_vehicle_id_vehicles_id_fk" FOREIGN KEY ("vehicle_id") REFERENCES "public"."vehicles"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listing_enquiries" ADD CONSTRAINT "listing_enquiries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listing_enquiries" ADD CONSTRAINT "listing_enquiries_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listing_reports" ADD CONSTRAINT "listing_reports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listing_reports" ADD CONSTRAINT "listing_reports_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listings" ADD CONSTRAINT "listings_vehicle_id_vehicles_id_fk" FOREIGN KEY ("vehicle_id") REFERENCES "public"."vehicles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listings" ADD CONSTRAINT "listings_dealer_id_dealers_id_fk" FOREIGN KEY ("dealer_id") REFERENCES "public"."dealers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_listings" ADD CONSTRAINT "saved_listings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_listings" ADD CONSTRAINT "saved_listings_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passport_shares" ADD CONSTRAINT "passport_shares_vehicle_id_vehicles_id_fk" FOREIGN KEY ("vehicle_id") REFERENCES "public"."vehicles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passport_shares" ADD CONSTRAINT "passport_shares_purchase_id_check_purchases_id_fk" FOREIGN KEY ("purchase_id") REFERENCES "public"."check_purchases"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deleted_import_rows" ADD CONSTRAINT "deleted_import_rows_vehicle_id_vehicles_id_fk" FOREIGN KEY ("vehicle_id") REFERENCES "public"."vehicles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "records" ADD CONSTRAINT "records_vehicle_id_vehicles_id_fk" FOREIGN KEY ("vehicle_id") REFERENCES "public"."vehicles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reminders" ADD CONSTRAINT "reminders_vehicle_id_vehicles_id_fk" FOREIGN KEY ("vehicle_id") REFERENCES "public"."vehicles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schedule_items" ADD CONSTRAINT "schedule_items_vehicle_id_vehicles_id_fk" FOREIGN KEY ("vehicle_id") REFERENCES "public"."vehicles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tombstones" ADD CONSTRAINT "tombstones_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mot_tests" ADD CONSTRAINT "mot_tests_vehicle_id_vehicles_id_fk" FOREIGN KEY ("vehicle_id") REFERENCES "public"."vehicles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vehicles" ADD CONSTRAINT "vehicles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "users_email_index" ON "users" USING btree ("email") WHERE "users"."deleted_at" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "users_unsubscribe_token_index" ON "users" USING btree ("unsubscribe_token");--> statement-breakpoint
CREATE INDEX "ask_messages_thread_index" ON "ask_messages" USING btree ("vehicle_id","sequence_number");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "subscription_periods_user_id_index" ON "subscription_periods" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "subscription_periods_subscription_id_index" ON "subscription_periods" USING btree ("subscription_id");--> statement-breakpoint
CREATE INDEX "subscription_periods_next_refresh_at_index" ON "subscription_periods" USING btree ("next_refresh_at") WHERE "subscription_periods"."next_refresh_at" is not null;--> statement-breakpoint
CREATE INDEX "bookings_vehicle_id_index" ON "bookings" USING btree ("vehicle_id");--> statement-breakpoint
CREATE UNIQUE INDEX "bookings_token_hash_index" ON "bookings" USING btree ("token_hash");--> statement-breakpoint
CREATE UNIQUE INDEX "bookings_reserved_slot_index" ON "bookings" USING btree ("provider_id","slot") WHERE state <> 'cancelled';--> statement-breakpoint
CREATE UNIQUE INDEX "check_fetches_purchase_code_index" ON "check_fetches" USING btree ("purchase_id","code");--> statement-breakpoint
CREATE INDEX "check_fetches_next_attempt_at_index" ON "check_fetches" USING btree ("next_attempt_at") WHERE state = 'fetching';--> statement-breakpoint
CREATE INDEX "check_purchases_vehicle_id_index" ON "check_purchases" USING btree ("vehicle_id");--> statement-breakpoint
CREATE UNIQUE INDEX "check_purchases_payment_index" ON "check_purchases" USING btree ("store","payment_id");--> statement-breakpoint
CREATE UNIQUE INDEX "check_purchases_pending_index" ON "check_purchases" USING btree ("vehicle_id","code") WHERE state = 'pending';--> statement-breakpoint
CREATE INDEX "payments_refund_due_at_index" ON "payments" USING btree ("refund_due_at") WHERE "payments"."refund_due_at" is not null;--> statement-breakpoint
CREATE INDEX "obd_sessions_started_at_index" ON "obd_sessions" USING btree ("vehicle_id","started_at","id");--> statement-breakpoint
CREATE INDEX "emergency_contacts_user_id_index" ON "emergency_contacts" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "files_user_id_index" ON "files" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "files_parent_id_index" ON "files" USING btree ("parent_id");--> statement-breakpoint
CREATE INDEX "incidents_user_id_index" ON "incidents" USING btree ("user_id","started_at","id");--> statement-breakpoint
CREATE INDEX "incidents_vehicle_id_index" ON "incidents" USING btree ("vehicle_id");--> statement-breakpoint
CREATE INDEX "incidents_next_lookup_at_index" ON "incidents" USING btree ("next_lookup_at") WHERE "incidents"."next_lookup_at" is not null;--> statement-breakpoint
CREATE INDEX "listing_enquiries_listing_id_index" ON "listing_enquiries" USING btree ("listing_id");--> statement-breakpoint
CREATE INDEX "listing_reports_listing_id_index" ON "listing_reports" USING btree ("listing_id");--> statement-breakpoint
CREATE UNIQUE INDEX "listings_vehicle_id_index" ON "listings" USING btree ("vehicle_id");--> statement-breakpoint
CREATE UNIQUE INDEX "listings_dealer_stock_index" ON "listings" USING btree ("dealer_id","registration");--> statement-breakpoint
CREATE UNIQUE INDEX "listings_private_registration_index" ON "listings" USING btree ("registration") WHERE state = 'live' and dealer_id is null;--> statement-breakpoint
CREATE INDEX "listings_listed_at_index" ON "listings" USING btree ("listed_at","id") WHERE state = 'live';--> statement-breakpoint
CREATE INDEX "listings_price_index" ON "listings" USING btree ("price_gbp_pence","id") WHERE state = 'live';--> statement-breakpoint
CREATE INDEX "listings_mileage_index" ON "listings" USING btree ("mileage","id") WHERE state = 'live';--> statement-breakpoint
CREATE INDEX "listings_year_index" ON "listings" USING btree ("year","id") WHERE state = 'live';--> statement-breakpoint
CREATE INDEX "listings_make_index" ON "listings" USING btree ("make","listed_at","id") WHERE state = 'live';--> statement-breakpoint
CREATE INDEX "listings_filters_index" ON "listings" USING btree ("make","model","price_gbp_pence","year","mileage","fuel_type","gearbox","body_style","dealer_id","lat","lng","position") WHERE state = 'live';--> statement-breakpoint
CREATE INDEX "listings_coordinates_index" ON "listings" USING btree ("lat","lng","position") WHERE state = 'live';--> statement-breakpoint
CREATE INDEX "listings_position_index" ON "listings" USING gist ("position") WHERE state = 'live';--> statement-breakpoint
CREATE INDEX "listings_search_text_index" ON "listings" USING gin ("search_text" gin_trgm_ops) WHERE state = 'live';--> statement-breakpoint
CREATE INDEX "saved_listings_listing_id_index" ON "saved_listings" USING btree ("listing_id");--> statement-breakpoint
CREATE UNIQUE INDEX "passport_shares_token_index" ON "passport_shares" USING btree ("share_token");--> statement-breakpoint
CREATE UNIQUE INDEX "passport_shares_purchase_id_index" ON "passport_shares" USING btree ("purchase_id");--> statement-breakpoint
CREATE UNIQUE INDEX "providers_identity_index" ON "providers" USING btree ("dataset","external_id");--> statement-breakpoint
CREATE INDEX "providers_garage_position_index" ON "providers" USING gist ("position") WHERE is_listed and kind = 'garage';--> statement-breakpoint
CREATE INDEX "providers_fuel_position_index" ON "providers" USING gist ("position") WHERE is_listed and kind = 'fuel';--> statement-breakpoint
CREATE INDEX "providers_charging_position_index" ON "providers" USING gist ("position") WHERE is_listed and kind = 'charging';--> statement-breakpoint
CREATE INDEX "providers_recovery_position_index" ON "providers" USING gist ("position") WHERE is_listed and kind = 'recovery';--> statement-breakpoint
CREATE INDEX "records_maintenance_index" ON "records" USING btree ("vehicle_id","date","sequence_number") WHERE category in ('service', 'repair', 'tyres');--> statement-breakpoint
CREATE INDEX "records_timeline_index" ON "records" USING btree ("vehicle_id","date","sequence_number");--> statement-breakpoint
CREATE INDEX "records_category_index" ON "records" USING btree ("vehicle_id","category","date","sequence_number");--> statement-breakpoint
CREATE INDEX "records_work_items_index" ON "records" USING btree ("vehicle_id","date","sequence_number") WHERE work_items <> '{}';--> statement-breakpoint
CREATE INDEX "records_mileage_index" ON "records" USING btree ("vehicle_id","date","mileage") WHERE mileage is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "reminders_identity_index" ON "reminders" USING btree ("vehicle_id","kind","due_date","lead_days");--> statement-breakpoint
CREATE INDEX "reminders_next_attempt_at_index" ON "reminders" USING btree ("next_attempt_at") WHERE state = 'scheduled';--> statement-breakpoint
CREATE UNIQUE INDEX "mot_tests_identity_index" ON "mot_tests" USING btree ("vehicle_id","completed_at","result");--> statement-breakpoint
CREATE INDEX "vehicles_user_id_index" ON "vehicles" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "vehicles_active_registration_index" ON "vehicles" USING btree ("user_id","registration") WHERE status = 'active';--> statement-breakpoint
CREATE INDEX "vehicles_next_sync_at_index" ON "vehicles" USING btree ("next_sync_at") WHERE status = 'active';--> statement-breakpoint
CREATE VIEW "public"."mileage_readings" AS (
  select * from (
    select vehicle_id, date, mileage from records
    union all select vehicle_id, date, odometer from mot_tests
    union all select id, mileage_date, owner_mileage from vehicles
  ) as readings where mileage is not null and date is not null
);