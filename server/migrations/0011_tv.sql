CREATE TABLE "channel_favourites" (
	"user_id" uuid NOT NULL,
	"channel_id" uuid NOT NULL,
	CONSTRAINT "channel_favourites_pkey" PRIMARY KEY("user_id","channel_id")
);
--> statement-breakpoint
CREATE TABLE "channels" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"number" integer NOT NULL,
	"name" text NOT NULL,
	"xmltv_id" text,
	"encrypted_source_url" text NOT NULL,
	"logo_id" uuid,
	"logo_content" text,
	CONSTRAINT "channels_number_key" UNIQUE("number"),
	CONSTRAINT "channels_logo_key" UNIQUE("logo_id")
);
--> statement-breakpoint
CREATE TABLE "epg_imports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"source" text NOT NULL,
	"failure_reason" text,
	"programme_count" integer DEFAULT 0 NOT NULL,
	"channel_count" integer DEFAULT 0 NOT NULL,
	"skipped_counts" jsonb NOT NULL,
	"unknown_xmltv_ids" text[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "programmes" (
	"channel_id" uuid NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"title" text NOT NULL,
	"description" text NOT NULL,
	"search_text" text NOT NULL,
	CONSTRAINT "programmes_pkey" PRIMARY KEY("channel_id","starts_at")
);
--> statement-breakpoint
ALTER TABLE "channel_favourites" ADD CONSTRAINT "channel_favourites_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "channel_favourites" ADD CONSTRAINT "channel_favourites_channel_id_channels_id_fk" FOREIGN KEY ("channel_id") REFERENCES "public"."channels"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "programmes" ADD CONSTRAINT "programmes_channel_id_channels_id_fk" FOREIGN KEY ("channel_id") REFERENCES "public"."channels"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "programmes_search_index" ON "programmes" USING gin (array_to_tsvector(string_to_array("search_text", ' ')));