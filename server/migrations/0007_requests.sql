CREATE TYPE "public"."request_status" AS ENUM('new', 'in_progress', 'done', 'rejected', 'open', 'answered', 'closed');--> statement-breakpoint
CREATE TYPE "public"."request_type" AS ENUM('service', 'ticket', 'management', 'building_connection');--> statement-breakpoint
CREATE TABLE "request_status_changes" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "request_status_changes_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"request_id" bigint NOT NULL,
	"status" "request_status" NOT NULL,
	"reason" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "requests" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "requests_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1001 CACHE 1),
	"type" "request_type" NOT NULL,
	"status" "request_status" NOT NULL,
	"is_cancelled" boolean DEFAULT false NOT NULL,
	"is_private" boolean DEFAULT false NOT NULL,
	"contract_id" uuid,
	"user_id" uuid,
	"complex_id" uuid,
	"topic" text,
	"text" text DEFAULT '' NOT NULL,
	"photo_ids" uuid[] DEFAULT '{}' NOT NULL,
	"reply_channel" text,
	"action" text,
	"service_id" uuid,
	"tariff_id" uuid,
	"service_kind" "service_kind",
	"tariff_name" text,
	"desired_date" date,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "requests_status_check" CHECK (("requests"."type" = 'ticket') = ("requests"."status" in ('open', 'answered', 'closed'))),
	CONSTRAINT "requests_contract_check" CHECK ("requests"."is_private" or "requests"."contract_id" is not null),
	CONSTRAINT "requests_complex_check" CHECK ("requests"."type" <> 'management' or "requests"."complex_id" is not null)
);
--> statement-breakpoint
CREATE TABLE "ticket_messages" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "ticket_messages_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"request_id" bigint NOT NULL,
	"sender" text NOT NULL,
	"user_id" uuid,
	"channel" text NOT NULL,
	"text" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tariffs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" "service_kind" NOT NULL,
	"name" text NOT NULL,
	"description" text NOT NULL,
	"monthly_price" bigint NOT NULL,
	"attributes" jsonb NOT NULL,
	"is_published" boolean DEFAULT true NOT NULL,
	CONSTRAINT "tariffs_name_key" UNIQUE("kind","name")
);
--> statement-breakpoint
ALTER TABLE "request_status_changes" ADD CONSTRAINT "request_status_changes_request_id_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."requests"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_contract_id_contracts_id_fk" FOREIGN KEY ("contract_id") REFERENCES "public"."contracts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_complex_id_complexes_id_fk" FOREIGN KEY ("complex_id") REFERENCES "public"."complexes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_service_id_services_id_fk" FOREIGN KEY ("service_id") REFERENCES "public"."services"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_tariff_id_tariffs_id_fk" FOREIGN KEY ("tariff_id") REFERENCES "public"."tariffs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ticket_messages" ADD CONSTRAINT "ticket_messages_request_id_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."requests"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ticket_messages" ADD CONSTRAINT "ticket_messages_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "request_status_changes_request_index" ON "request_status_changes" USING btree ("request_id");--> statement-breakpoint
CREATE INDEX "requests_contract_index" ON "requests" USING btree ("contract_id","updated_at","id");--> statement-breakpoint
CREATE INDEX "requests_user_index" ON "requests" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "requests_queue_index" ON "requests" USING btree ("status","id");--> statement-breakpoint
CREATE INDEX "requests_complex_index" ON "requests" USING btree ("complex_id","id") WHERE "requests"."complex_id" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "requests_open_service_key" ON "requests" USING btree ("service_id","action") WHERE status in ('new', 'in_progress');--> statement-breakpoint
CREATE UNIQUE INDEX "requests_open_tariff_key" ON "requests" USING btree ("tariff_id","contract_id") WHERE status in ('new', 'in_progress');--> statement-breakpoint
CREATE UNIQUE INDEX "requests_open_building_connection_key" ON "requests" USING btree ("contract_id") WHERE "requests"."type" = 'building_connection' and status in ('new', 'in_progress');--> statement-breakpoint
CREATE UNIQUE INDEX "requests_private_key" ON "requests" USING btree ("user_id") WHERE "requests"."is_private";--> statement-breakpoint
CREATE INDEX "ticket_messages_request_index" ON "ticket_messages" USING btree ("request_id");--> statement-breakpoint
CREATE INDEX "ticket_messages_user_index" ON "ticket_messages" USING btree ("user_id");