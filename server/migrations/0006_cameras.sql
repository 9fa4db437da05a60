CREATE TYPE "public"."clip_status" AS ENUM('queued', 'ready', 'failed');--> statement-breakpoint
CREATE TABLE "camera_devices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"serial" text NOT NULL,
	"model" text NOT NULL,
	"retention_days" integer NOT NULL,
	"encrypted_source_url" text NOT NULL,
	"verification_code_hash" text,
	CONSTRAINT "camera_devices_serial_key" UNIQUE("serial"),
	CONSTRAINT "camera_devices_copy_key" UNIQUE("id","serial","retention_days")
);
--> statement-breakpoint
CREATE TABLE "camera_favourites" (
	"user_id" uuid NOT NULL,
	"camera_id" uuid NOT NULL,
	CONSTRAINT "camera_favourites_user_id_camera_id_pk" PRIMARY KEY("user_id","camera_id")
);
--> statement-breakpoint
CREATE TABLE "cameras" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"device_id" uuid NOT NULL,
	"serial" text NOT NULL,
	"retention_days" integer NOT NULL,
	"contract_id" uuid,
	"building_id" uuid,
	"name" text,
	"assigned_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "cameras_device_key" UNIQUE("device_id"),
	CONSTRAINT "cameras_owner_check" CHECK (num_nulls("cameras"."contract_id", "cameras"."building_id") = 1)
);
--> statement-breakpoint
CREATE TABLE "clips" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"camera_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"from" timestamp (3) with time zone NOT NULL,
	"to" timestamp (3) with time zone NOT NULL,
	"status" "clip_status" DEFAULT 'queued' NOT NULL,
	"duration_seconds" integer NOT NULL,
	"byte_count" bigint,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "camera_favourites" ADD CONSTRAINT "camera_favourites_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "camera_favourites" ADD CONSTRAINT "camera_favourites_camera_id_cameras_id_fk" FOREIGN KEY ("camera_id") REFERENCES "public"."cameras"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cameras" ADD CONSTRAINT "cameras_contract_id_contracts_id_fk" FOREIGN KEY ("contract_id") REFERENCES "public"."contracts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cameras" ADD CONSTRAINT "cameras_building_id_buildings_id_fk" FOREIGN KEY ("building_id") REFERENCES "public"."buildings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cameras" ADD CONSTRAINT "cameras_device_fk" FOREIGN KEY ("device_id","serial","retention_days") REFERENCES "public"."camera_devices"("id","serial","retention_days") ON DELETE no action ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "clips" ADD CONSTRAINT "clips_camera_id_cameras_id_fk" FOREIGN KEY ("camera_id") REFERENCES "public"."cameras"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clips" ADD CONSTRAINT "clips_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "camera_favourites_camera_index" ON "camera_favourites" USING btree ("camera_id");--> statement-breakpoint
CREATE INDEX "cameras_contract_index" ON "cameras" USING btree ("contract_id");--> statement-breakpoint
CREATE INDEX "cameras_building_index" ON "cameras" USING btree ("building_id");--> statement-breakpoint
CREATE INDEX "clips_camera_index" ON "clips" USING btree ("camera_id");--> statement-breakpoint
CREATE INDEX "clips_user_index" ON "clips" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "clips_queue_index" ON "clips" USING btree ("created_at") WHERE "clips"."status" = 'queued';