CREATE TABLE "email_proofs" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"email" text NOT NULL,
	"purpose" text NOT NULL,
	"code_tries" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamptz NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"created_at" timestamptz NOT NULL,
	"trial_ends_at" timestamptz NOT NULL,
	"name" text,
	"tour_seen" boolean DEFAULT false NOT NULL,
	"units" text DEFAULT 'kg' NOT NULL,
	"quiet_hours_start" text DEFAULT '22:00' NOT NULL,
	"quiet_hours_end" text DEFAULT '07:00' NOT NULL,
	"morning_nudge" text,
	"midday_nudge" text,
	"evening_nudge" text,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"store" text NOT NULL,
	"id" text NOT NULL,
	"user_id" uuid NOT NULL,
	"environment" text NOT NULL,
	"plan" text NOT NULL,
	"state" text NOT NULL,
	"expires_at" timestamptz NOT NULL,
	"check_at" timestamptz,
	"asking_until" timestamptz,
	CONSTRAINT "subscriptions_store_id_pk" PRIMARY KEY("store","id")
);
--> statement-breakpoint
CREATE TABLE "care_items" (
	"dog_id" uuid NOT NULL,
	"id" text NOT NULL,
	"version" integer NOT NULL,
	"next_due" date NOT NULL,
	"due_set_after" text,
	"interval_days" integer,
	"type" text NOT NULL,
	"title" text NOT NULL,
	"time" text NOT NULL,
	"remind" boolean NOT NULL,
	"added_on" date NOT NULL,
	"ended_on" date,
	"vaccine_name" text,
	CONSTRAINT "care_items_dog_id_id_pk" PRIMARY KEY("dog_id","id")
);
--> statement-breakpoint
CREATE TABLE "care_logs" (
	"dog_id" uuid NOT NULL,
	"id" text NOT NULL,
	"version" integer NOT NULL,
	"date" date NOT NULL,
	"created_at" timestamptz NOT NULL,
	"by" text NOT NULL,
	"care_item_id" text NOT NULL,
	"done_at" timestamptz NOT NULL,
	CONSTRAINT "care_logs_dog_id_id_pk" PRIMARY KEY("dog_id","id")
);
--> statement-breakpoint
CREATE TABLE "care_revisions" (
	"dog_id" uuid NOT NULL,
	"id" text NOT NULL,
	"version" integer NOT NULL,
	"next_due" date NOT NULL,
	"due_set_after" text,
	"interval_days" integer,
	"care_item_id" text NOT NULL,
	"date" date NOT NULL,
	CONSTRAINT "care_revisions_dog_id_id_pk" PRIMARY KEY("dog_id","id")
);
--> statement-breakpoint
CREATE TABLE "dog_profiles" (
	"dog_id" uuid NOT NULL,
	"id" text NOT NULL,
	"version" integer NOT NULL,
	"birth_date" date NOT NULL,
	"size" text NOT NULL,
	"coat" text NOT NULL,
	"energy" text NOT NULL,
	"traits" text[] NOT NULL,
	"breed_ids" text[] NOT NULL,
	"name" text NOT NULL,
	"birth_date_estimated" boolean NOT NULL,
	"sex" text NOT NULL,
	"neutered" boolean,
	"weight_kg" double precision NOT NULL,
	"breed_text" text,
	"photo_uri" text,
	"added_on" date NOT NULL,
	"kcal_per_cup" double precision,
	"kcal_per_kg" double precision,
	"daily_food" json,
	"special_diet" boolean NOT NULL,
	"microchip" text,
	"vet_name" text,
	"vet_phone" text,
	"out_of_hours_phone" text,
	"poison_phone" text,
	CONSTRAINT "dog_profiles_dog_id_id_pk" PRIMARY KEY("dog_id","id")
);
--> statement-breakpoint
CREATE TABLE "dog_revisions" (
	"dog_id" uuid NOT NULL,
	"id" text NOT NULL,
	"version" integer NOT NULL,
	"birth_date" date NOT NULL,
	"size" text NOT NULL,
	"coat" text NOT NULL,
	"energy" text NOT NULL,
	"traits" text[] NOT NULL,
	"breed_ids" text[] NOT NULL,
	"date" date NOT NULL,
	CONSTRAINT "dog_revisions_dog_id_id_pk" PRIMARY KEY("dog_id","id")
);
--> statement-breakpoint
CREATE TABLE "owners" (
	"dog_id" uuid NOT NULL,
	"id" text NOT NULL,
	"version" integer NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text,
	"joined_at" timestamptz NOT NULL,
	CONSTRAINT "owners_dog_id_id_pk" PRIMARY KEY("dog_id","id"),
	CONSTRAINT "owners_userId_dogId_unique" UNIQUE("user_id","dog_id")
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY NOT NULL,
	"uploader_id" uuid,
	"dog_id" uuid,
	"record" text,
	"is_dark_or_blank" boolean DEFAULT false NOT NULL,
	"uploaded_at" timestamptz NOT NULL
);
--> statement-breakpoint
CREATE TABLE "doses" (
	"dog_id" uuid NOT NULL,
	"id" text NOT NULL,
	"version" integer NOT NULL,
	"date" date NOT NULL,
	"created_at" timestamptz NOT NULL,
	"by" text NOT NULL,
	"medicine_id" text NOT NULL,
	"time" text NOT NULL,
	"status" text NOT NULL,
	CONSTRAINT "doses_dog_id_id_pk" PRIMARY KEY("dog_id","id")
);
--> statement-breakpoint
CREATE TABLE "medicine_revisions" (
	"dog_id" uuid NOT NULL,
	"id" text NOT NULL,
	"version" integer NOT NULL,
	"times" text[] NOT NULL,
	"every_days" integer NOT NULL,
	"starts_on" date NOT NULL,
	"counts_from" date,
	"ends_on" date,
	"medicine_id" text NOT NULL,
	"date" date NOT NULL,
	CONSTRAINT "medicine_revisions_dog_id_id_pk" PRIMARY KEY("dog_id","id")
);
--> statement-breakpoint
CREATE TABLE "medicines" (
	"dog_id" uuid NOT NULL,
	"id" text NOT NULL,
	"version" integer NOT NULL,
	"times" text[] NOT NULL,
	"every_days" integer NOT NULL,
	"starts_on" date NOT NULL,
	"counts_from" date,
	"ends_on" date,
	"name" text NOT NULL,
	"instructions" text NOT NULL,
	"purpose" text NOT NULL,
	"created_at" timestamptz NOT NULL,
	CONSTRAINT "medicines_dog_id_id_pk" PRIMARY KEY("dog_id","id")
);
--> statement-breakpoint
CREATE TABLE "notes" (
	"dog_id" uuid NOT NULL,
	"id" text NOT NULL,
	"version" integer NOT NULL,
	"date" date NOT NULL,
	"created_at" timestamptz NOT NULL,
	"by" text NOT NULL,
	"type" text NOT NULL,
	"text" text NOT NULL,
	"ongoing" boolean NOT NULL,
	"photo_uri" text,
	CONSTRAINT "notes_dog_id_id_pk" PRIMARY KEY("dog_id","id")
);
--> statement-breakpoint
CREATE TABLE "vaccines" (
	"dog_id" uuid NOT NULL,
	"id" text NOT NULL,
	"version" integer NOT NULL,
	"name" text NOT NULL,
	"date" date NOT NULL,
	"next_item_id" text,
	"created_at" timestamptz NOT NULL,
	CONSTRAINT "vaccines_dog_id_id_pk" PRIMARY KEY("dog_id","id")
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"code_hash" text NOT NULL,
	"inviter_id" uuid NOT NULL,
	"dog_ids" uuid[] NOT NULL,
	"expires_at" timestamptz NOT NULL,
	CONSTRAINT "invites_codeHash_unique" UNIQUE("code_hash")
);
--> statement-breakpoint
CREATE TABLE "badges" (
	"dog_id" uuid NOT NULL,
	"id" text NOT NULL,
	"version" integer NOT NULL,
	"days" integer NOT NULL,
	"date" date NOT NULL,
	CONSTRAINT "badges_dog_id_id_pk" PRIMARY KEY("dog_id","id")
);
--> statement-breakpoint
CREATE TABLE "completions" (
	"dog_id" uuid NOT NULL,
	"id" text NOT NULL,
	"version" integer NOT NULL,
	"date" date NOT NULL,
	"created_at" timestamptz NOT NULL,
	"by" text NOT NULL,
	"task_id" text NOT NULL,
	"value" double precision,
	CONSTRAINT "completions_dog_id_id_pk" PRIMARY KEY("dog_id","id")
);
--> statement-breakpoint
CREATE TABLE "measurements" (
	"dog_id" uuid NOT NULL,
	"id" text NOT NULL,
	"version" integer NOT NULL,
	"date" date NOT NULL,
	"created_at" timestamptz NOT NULL,
	"by" text NOT NULL,
	"type" text NOT NULL,
	"value" double precision NOT NULL,
	CONSTRAINT "measurements_dog_id_id_pk" PRIMARY KEY("dog_id","id")
);
--> statement-breakpoint
CREATE TABLE "recaps" (
	"dog_id" uuid NOT NULL,
	"id" text NOT NULL,
	"version" integer NOT NULL,
	"month" text NOT NULL,
	"completion_rate" double precision,
	"best_streak" integer NOT NULL,
	"care_done" integer NOT NULL,
	"care_overdue" integer NOT NULL,
	"scans" integer NOT NULL,
	"focus" text[] NOT NULL,
	CONSTRAINT "recaps_dog_id_id_pk" PRIMARY KEY("dog_id","id")
);
--> statement-breakpoint
CREATE TABLE "routine_tasks" (
	"dog_id" uuid NOT NULL,
	"id" text NOT NULL,
	"version" integer NOT NULL,
	"template_key" text,
	"slot" text NOT NULL,
	"enabled" boolean NOT NULL,
	"source" text NOT NULL,
	"title" text,
	"reason" text,
	"every_days" integer,
	"added_on" date,
	"ended_on" date,
	CONSTRAINT "routine_tasks_dog_id_id_pk" PRIMARY KEY("dog_id","id")
);
--> statement-breakpoint
CREATE TABLE "skips" (
	"dog_id" uuid NOT NULL,
	"id" text NOT NULL,
	"version" integer NOT NULL,
	"task_id" text NOT NULL,
	"date" date NOT NULL,
	CONSTRAINT "skips_dog_id_id_pk" PRIMARY KEY("dog_id","id")
);
--> statement-breakpoint
CREATE TABLE "task_revisions" (
	"dog_id" uuid NOT NULL,
	"id" text NOT NULL,
	"version" integer NOT NULL,
	"task_id" text NOT NULL,
	"date" date NOT NULL,
	"enabled" boolean NOT NULL,
	"every_days" integer,
	CONSTRAINT "task_revisions_dog_id_id_pk" PRIMARY KEY("dog_id","id")
);
--> statement-breakpoint
CREATE TABLE "scan_reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"dog_id" uuid NOT NULL,
	"area" text NOT NULL,
	"result" json NOT NULL,
	"reason" text NOT NULL,
	"created_at" timestamptz NOT NULL
);
--> statement-breakpoint
CREATE TABLE "scans" (
	"dog_id" uuid NOT NULL,
	"id" text NOT NULL,
	"version" integer NOT NULL,
	"area" text NOT NULL,
	"photo_uri" text,
	"status" text NOT NULL,
	"result" json,
	"created_at" timestamptz NOT NULL,
	"date" date NOT NULL,
	CONSTRAINT "scans_dog_id_id_pk" PRIMARY KEY("dog_id","id")
);
--> statement-breakpoint
CREATE TABLE "applied_changes" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	CONSTRAINT "applied_changes_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "deleted_dogs" (
	"id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "deleted_records" (
	"dog_id" uuid NOT NULL,
	"id" text NOT NULL,
	"version" integer NOT NULL,
	"kind" text NOT NULL,
	CONSTRAINT "deleted_records_dog_id_kind_id_pk" PRIMARY KEY("dog_id","kind","id")
);
--> statement-breakpoint
CREATE TABLE "dogs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"counter" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "server_state" (
	"id" integer PRIMARY KEY DEFAULT 1 NOT NULL,
	"epoch" uuid DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "care_items" ADD CONSTRAINT "care_items_dog_id_dogs_id_fk" FOREIGN KEY ("dog_id") REFERENCES "public"."dogs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "care_logs" ADD CONSTRAINT "care_logs_dog_id_dogs_id_fk" FOREIGN KEY ("dog_id") REFERENCES "public"."dogs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "care_revisions" ADD CONSTRAINT "care_revisions_dog_id_dogs_id_fk" FOREIGN KEY ("dog_id") REFERENCES "public"."dogs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dog_profiles" ADD CONSTRAINT "dog_profiles_dog_id_dogs_id_fk" FOREIGN KEY ("dog_id") REFERENCES "public"."dogs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dog_revisions" ADD CONSTRAINT "dog_revisions_dog_id_dogs_id_fk" FOREIGN KEY ("dog_id") REFERENCES "public"."dogs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "owners" ADD CONSTRAINT "owners_dog_id_dogs_id_fk" FOREIGN KEY ("dog_id") REFERENCES "public"."dogs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "owners" ADD CONSTRAINT "owners_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_uploader_id_users_id_fk" FOREIGN KEY ("uploader_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_dog_id_dogs_id_fk" FOREIGN KEY ("dog_id") REFERENCES "public"."dogs"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "doses" ADD CONSTRAINT "doses_dog_id_dogs_id_fk" FOREIGN KEY ("dog_id") REFERENCES "public"."dogs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "medicine_revisions" ADD CONSTRAINT "medicine_revisions_dog_id_dogs_id_fk" FOREIGN KEY ("dog_id") REFERENCES "public"."dogs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "medicines" ADD CONSTRAINT "medicines_dog_id_dogs_id_fk" FOREIGN KEY ("dog_id") REFERENCES "public"."dogs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "notes_dog_id_dogs_id_fk" FOREIGN KEY ("dog_id") REFERENCES "public"."dogs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vaccines" ADD CONSTRAINT "vaccines_dog_id_dogs_id_fk" FOREIGN KEY ("dog_id") REFERENCES "public"."dogs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_inviter_id_users_id_fk" FOREIGN KEY ("inviter_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "badges" ADD CONSTRAINT "badges_dog_id_dogs_id_fk" FOREIGN KEY ("dog_id") REFERENCES "public"."dogs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "completions" ADD CONSTRAINT "completions_dog_id_dogs_id_fk" FOREIGN KEY ("dog_id") REFERENCES "public"."dogs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "measurements" ADD CONSTRAINT "measurements_dog_id_dogs_id_fk" FOREIGN KEY ("dog_id") REFERENCES "public"."dogs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recaps" ADD CONSTRAINT "recaps_dog_id_dogs_id_fk" FOREIGN KEY ("dog_id") REFERENCES "public"."dogs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "routine_tasks" ADD CONSTRAINT "routine_tasks_dog_id_dogs_id_fk" FOREIGN KEY ("dog_id") REFERENCES "public"."dogs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "skips" ADD CONSTRAINT "skips_dog_id_dogs_id_fk" FOREIGN KEY ("dog_id") REFERENCES "public"."dogs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "task_revisions" ADD CONSTRAINT "task_revisions_dog_id_dogs_id_fk" FOREIGN KEY ("dog_id") REFERENCES "public"."dogs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scan_reports" ADD CONSTRAINT "scan_reports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scan_reports" ADD CONSTRAINT "scan_reports_dog_id_dogs_id_fk" FOREIGN KEY ("dog_id") REFERENCES "public"."dogs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scans" ADD CONSTRAINT "scans_dog_id_dogs_id_fk" FOREIGN KEY ("dog_id") REFERENCES "public"."dogs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applied_changes" ADD CONSTRAINT "applied_changes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deleted_records" ADD CONSTRAINT "deleted_records_dog_id_dogs_id_fk" FOREIGN KEY ("dog_id") REFERENCES "public"."dogs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "email_proofs_email_index" ON "email_proofs" USING btree ("email");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "subscriptions_user_id_index" ON "subscriptions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "care_items_dog_id_version_index" ON "care_items" USING btree ("dog_id","version");--> statement-breakpoint
CREATE INDEX "care_logs_dog_id_version_index" ON "care_logs" USING btree ("dog_id","version");--> statement-breakpoint
CREATE INDEX "care_revisions_dog_id_version_index" ON "care_revisions" USING btree ("dog_id","version");--> statement-breakpoint
CREATE INDEX "dog_profiles_dog_id_version_index" ON "dog_profiles" USING btree ("dog_id","version");--> statement-breakpoint
CREATE INDEX "dog_revisions_dog_id_version_index" ON "dog_revisions" USING btree ("dog_id","version");--> statement-breakpoint
CREATE INDEX "owners_dog_id_version_index" ON "owners" USING btree ("dog_id","version");--> statement-breakpoint
CREATE INDEX "photos_dog_id_record_index" ON "photos" USING btree ("dog_id","record");--> statement-breakpoint
CREATE INDEX "photos_uploader_id_dog_id_index" ON "photos" USING btree ("uploader_id","dog_id");--> statement-breakpoint
CREATE INDEX "doses_dog_id_version_index" ON "doses" USING btree ("dog_id","version");--> statement-breakpoint
CREATE INDEX "medicine_revisions_dog_id_version_index" ON "medicine_revisions" USING btree ("dog_id","version");--> statement-breakpoint
CREATE INDEX "medicines_dog_id_version_index" ON "medicines" USING btree ("dog_id","version");--> statement-breakpoint
CREATE INDEX "notes_dog_id_version_index" ON "notes" USING btree ("dog_id","version");--> statement-breakpoint
CREATE INDEX "vaccines_dog_id_version_index" ON "vaccines" USING btree ("dog_id","version");--> statement-breakpoint
CREATE INDEX "invites_inviter_id_index" ON "invites" USING btree ("inviter_id");--> statement-breakpoint
CREATE INDEX "badges_dog_id_version_index" ON "badges" USING btree ("dog_id","version");--> statement-breakpoint
CREATE INDEX "completions_dog_id_version_index" ON "completions" USING btree ("dog_id","version");--> statement-breakpoint
CREATE INDEX "measurements_dog_id_version_index" ON "measurements" USING btree ("dog_id","version");--> statement-breakpoint
CREATE INDEX "recaps_dog_id_version_index" ON "recaps" USING btree ("dog_id","version");--> statement-breakpoint
CREATE INDEX "routine_tasks_dog_id_version_index" ON "routine_tasks" USING btree ("dog_id","version");--> statement-breakpoint
CREATE INDEX "skips_dog_id_version_index" ON "skips" USING btree ("dog_id","version");--> statement-breakpoint
CREATE INDEX "task_revisions_dog_id_version_index" ON "task_revisions" USING btree ("dog_id","version");--> statement-breakpoint
CREATE INDEX "scan_reports_user_id_index" ON "scan_reports" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "scan_reports_dog_id_index" ON "scan_reports" USING btree ("dog_id");--> statement-breakpoint
CREATE INDEX "scans_dog_id_version_index" ON "scans" USING btree ("dog_id","version");--> statement-breakpoint
CREATE INDEX "deleted_records_dog_id_version_index" ON "deleted_records" USING btree ("dog_id","version");