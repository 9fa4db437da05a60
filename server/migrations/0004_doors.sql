CREATE TYPE "public"."device_model" AS ENUM('hikvision', 'dahua', 'akuvox', 'beward', '2n', 'shelly');--> statement-breakpoint
CREATE TYPE "public"."door_command_source" AS ENUM('app', 'call', 'plate', 'guard');--> statement-breakpoint
CREATE TYPE "public"."door_kind" AS ENUM('intercom', 'barrier');--> statement-breakpoint
CREATE TYPE "public"."door_result" AS ENUM('opened', 'failed', 'unconfirmed');--> statement-breakpoint
CREATE TABLE "barriers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"model" "device_model" NOT NULL,
	"url" text NOT NULL,
	"username" text NOT NULL,
	"encrypted_password" text NOT NULL,
	"relay_number" integer DEFAULT 1 NOT NULL,
	"complex_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "door_commands" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "door_commands_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"door_kind" "door_kind" NOT NULL,
	"door_id" uuid NOT NULL,
	"door_name" text NOT NULL,
	"source" "door_command_source" NOT NULL,
	"contract_id" uuid,
	"user_id" uuid,
	"staff_id" uuid,
	"pass_id" uuid,
	"result" "door_result" DEFAULT 'unconfirmed' NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "intercoms" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"model" "device_model" NOT NULL,
	"url" text NOT NULL,
	"username" text NOT NULL,
	"encrypted_password" text NOT NULL,
	"relay_number" integer DEFAULT 1 NOT NULL,
	"door_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"entrance_id" uuid NOT NULL,
	"building_id" uuid NOT NULL,
	"is_shared" boolean DEFAULT false NOT NULL,
	CONSTRAINT "intercoms_door_key" UNIQUE("door_id")
);
--> statement-breakpoint
ALTER TABLE "barriers" ADD CONSTRAINT "barriers_complex_id_complexes_id_fk" FOREIGN KEY ("complex_id") REFERENCES "public"."complexes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "door_commands" ADD CONSTRAINT "door_commands_contract_id_contracts_id_fk" FOREIGN KEY ("contract_id") REFERENCES "public"."contracts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "door_commands" ADD CONSTRAINT "door_commands_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "intercoms" ADD CONSTRAINT "intercoms_entrance_fk" FOREIGN KEY ("entrance_id","building_id") REFERENCES "public"."entrances"("id","building_id") ON DELETE no action ON UPDATE cascade;--> statement-breakpoint
CREATE INDEX "barriers_complex_index" ON "barriers" USING btree ("complex_id");--> statement-breakpoint
CREATE INDEX "door_commands_contract_index" ON "door_commands" USING btree ("contract_id","created_at","id");--> statement-breakpoint
CREATE INDEX "door_commands_user_index" ON "door_commands" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "intercoms_building_index" ON "intercoms" USING btree ("building_id");