CREATE TABLE "broadcast_sms" (
	"broadcast_id" uuid NOT NULL,
	"phone" text NOT NULL,
	"user_id" uuid NOT NULL,
	"next_attempt_at" timestamp (3) with time zone DEFAULT now(),
	CONSTRAINT "broadcast_sms_broadcast_id_phone_pk" PRIMARY KEY("broadcast_id","phone")
);
--> statement-breakpoint
CREATE TABLE "broadcasts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"complex_id" uuid,
	"building_id" uuid,
	"permission" text,
	"kind" "notification_kind" NOT NULL,
	"ref_type" text NOT NULL,
	"ref_id" text NOT NULL,
	"title" jsonb NOT NULL,
	"sms_text" text,
	"last_user_id" uuid,
	"recipient_count" integer DEFAULT 0 NOT NULL,
	"sms_count" integer DEFAULT 0 NOT NULL,
	"sent_sms_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"notified_at" timestamp (3) with time zone,
	"completed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "device_tokens" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"token" text NOT NULL,
	CONSTRAINT "device_tokens_token_key" UNIQUE("token")
);
--> statement-breakpoint
ALTER TABLE "notifications" DROP CONSTRAINT "notifications_user_id_users_id_fk";
--> statement-breakpoint
ALTER TABLE "notifications" DROP CONSTRAINT "notifications_contract_id_contracts_id_fk";
--> statement-breakpoint
DROP INDEX "notifications_inbox_index";--> statement-breakpoint
ALTER TABLE "notifications" ALTER COLUMN "created_at" SET DEFAULT clock_timestamp();--> statement-breakpoint
ALTER TABLE "contract_links" ADD COLUMN "unread_notification_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "sequence" integer NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "muted_notification_topics" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "notification_sequence" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "broadcast_sms" ADD CONSTRAINT "broadcast_sms_broadcast_id_broadcasts_id_fk" FOREIGN KEY ("broadcast_id") REFERENCES "public"."broadcasts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "broadcast_sms" ADD CONSTRAINT "broadcast_sms_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_session_id_auth_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."auth_sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "broadcast_sms_due_index" ON "broadcast_sms" USING btree ("broadcast_id","next_attempt_at") WHERE "broadcast_sms"."next_attempt_at" is not null;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_link_fk" FOREIGN KEY ("user_id","contract_id") REFERENCES "public"."contract_links"("user_id","contract_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_inbox_key" UNIQUE("user_id","sequence");