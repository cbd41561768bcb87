CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"display_name" text NOT NULL,
	"avatar_url" text,
	"locale" text NOT NULL,
	"email_verified_at" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "accounts_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"account_id" uuid NOT NULL,
	"refresh_token_hash" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "sessions_refreshTokenHash_unique" UNIQUE("refresh_token_hash")
);
--> statement-breakpoint
CREATE TABLE "circles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"senior_name" text NOT NULL,
	"owner_id" uuid NOT NULL,
	"timezone" text NOT NULL,
	"scheduled_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"circle_id" uuid NOT NULL,
	"account_id" uuid NOT NULL,
	"role" text NOT NULL,
	"sees_confirmations" boolean NOT NULL,
	CONSTRAINT "memberships_circle_id_account_id_pk" PRIMARY KEY("circle_id","account_id")
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"circle_id" uuid,
	"token_hash" text NOT NULL,
	"pairing_code" text,
	"code_expires_at" timestamp with time zone,
	"paired_at" timestamp with time zone,
	"revoked_at" timestamp with time zone,
	"locale" text NOT NULL,
	"voice_volume" integer NOT NULL,
	"text_size" text NOT NULL,
	"timezone" text NOT NULL,
	"last_seen_at" timestamp with time zone NOT NULL,
	"push_token" text DEFAULT '' NOT NULL,
	"setup_status" jsonb,
	"clock_offset_ms" bigint DEFAULT 0 NOT NULL,
	"reminder_versions" jsonb DEFAULT '{}'::jsonb NOT NULL,
	CONSTRAINT "devices_circleId_unique" UNIQUE("circle_id"),
	CONSTRAINT "devices_tokenHash_unique" UNIQUE("token_hash"),
	CONSTRAINT "devices_pairingCode_unique" UNIQUE("pairing_code")
);
--> statement-breakpoint
CREATE TABLE "media_files" (
	"id" uuid PRIMARY KEY NOT NULL,
	"circle_id" uuid NOT NULL,
	"content_type" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "occurrences" (
	"id" uuid NOT NULL,
	"circle_id" uuid NOT NULL,
	"reminder_id" uuid NOT NULL,
	"time_id" uuid NOT NULL,
	"local_date" date NOT NULL,
	"local_time" text NOT NULL,
	"timezone" text NOT NULL,
	"due_at" timestamp with time zone NOT NULL,
	"title" text NOT NULL,
	"note" text,
	"require_video" boolean NOT NULL,
	"state" text NOT NULL,
	"rang_at" timestamp with time zone,
	"snooze_count" integer NOT NULL,
	"snoozed_until" timestamp with time zone,
	"is_declined" boolean NOT NULL,
	"is_awaiting_video" boolean NOT NULL,
	"confirmed_by" text,
	"confirmed_at" timestamp with time zone,
	"video_path" text,
	"is_video_fallback" boolean NOT NULL,
	"missed_reason" text,
	"revision" integer NOT NULL,
	CONSTRAINT "occurrences_circle_id_id_pk" PRIMARY KEY("circle_id","id")
);
--> statement-breakpoint
CREATE TABLE "reminders" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"circle_id" uuid NOT NULL,
	"title" text NOT NULL,
	"note" text,
	"times" text[] NOT NULL,
	"time_ids" uuid[] NOT NULL,
	"days" integer[] NOT NULL,
	"require_video" boolean DEFAULT false NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"deleted_at" timestamp with time zone,
	CONSTRAINT "reminders_circle_id_id_pk" PRIMARY KEY("circle_id","id")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "circles" ADD CONSTRAINT "circles_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_circle_id_circles_id_fk" FOREIGN KEY ("circle_id") REFERENCES "public"."circles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_circle_id_circles_id_fk" FOREIGN KEY ("circle_id") REFERENCES "public"."circles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_files" ADD CONSTRAINT "media_files_circle_id_circles_id_fk" FOREIGN KEY ("circle_id") REFERENCES "public"."circles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "occurrences" ADD CONSTRAINT "occurrences_reminder_fk" FOREIGN KEY ("circle_id","reminder_id") REFERENCES "public"."reminders"("circle_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reminders" ADD CONSTRAINT "reminders_circle_id_circles_id_fk" FOREIGN KEY ("circle_id") REFERENCES "public"."circles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_account_id_index" ON "sessions" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "circles_owner_id_index" ON "circles" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "circles_scheduled_at_index" ON "circles" USING btree ("scheduled_at");--> statement-breakpoint
CREATE INDEX "memberships_account_id_index" ON "memberships" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "media_files_circle_id_index" ON "media_files" USING btree ("circle_id");--> statement-breakpoint
CREATE INDEX "occurrences_circle_id_due_at_index" ON "occurrences" USING btree ("circle_id","due_at");--> statement-breakpoint
CREATE INDEX "occurrences_unresolved_index" ON "occurrences" USING btree ("due_at") WHERE "occurrences"."state" in ('pending', 'ringing', 'snoozed');