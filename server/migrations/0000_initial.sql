CREATE TYPE "public"."autopay_status" AS ENUM('off', 'on', 'paused');--> statement-breakpoint
CREATE TYPE "public"."charge_type" AS ENUM('charge', 'payment', 'refund');--> statement-breakpoint
CREATE TYPE "public"."service_kind" AS ENUM('internet', 'tv', 'cctv', 'intercom', 'barrier');--> statement-breakpoint
CREATE TYPE "public"."service_status" AS ENUM('active', 'suspended', 'pending', 'terminated');--> statement-breakpoint
CREATE TYPE "public"."contract_role" AS ENUM('owner', 'member', 'access_only');--> statement-breakpoint
CREATE TYPE "public"."notification_kind" AS ENUM('request_status', 'ticket_reply', 'offer', 'important', 'intercom_call');--> statement-breakpoint
CREATE TYPE "public"."credit_status" AS ENUM('queued', 'unconfirmed', 'credited', 'synchronized');--> statement-breakpoint
CREATE TYPE "public"."payment_failure_reason" AS ENUM('declined', 'expired', 'gateway_unavailable');--> statement-breakpoint
CREATE TYPE "public"."payment_source" AS ENUM('manual', 'autopay');--> statement-breakpoint
CREATE TYPE "public"."payment_status" AS ENUM('pending', 'succeeded', 'failed');--> statement-breakpoint
CREATE TABLE "buildings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"complex_id" uuid NOT NULL,
	"address" text NOT NULL,
	"time_zone" text,
	"is_connected" boolean DEFAULT false NOT NULL,
	CONSTRAINT "buildings_address_key" UNIQUE("complex_id","address")
);
--> statement-breakpoint
CREATE TABLE "complexes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	CONSTRAINT "complexes_name_unique" UNIQUE("name")
);
--> statement-breakpoint
CREATE TABLE "entrances" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"building_id" uuid NOT NULL,
	"name" text NOT NULL,
	CONSTRAINT "entrances_name_key" UNIQUE("building_id","name"),
	CONSTRAINT "entrances_building_key" UNIQUE("id","building_id")
);
--> statement-breakpoint
CREATE TABLE "flats" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"building_id" uuid NOT NULL,
	"entrance_id" uuid NOT NULL,
	"number" text NOT NULL,
	CONSTRAINT "flats_number_key" UNIQUE("building_id","number"),
	CONSTRAINT "flats_address_key" UNIQUE("id","entrance_id","building_id")
);
--> statement-breakpoint
CREATE TABLE "authorization_codes" (
	"code_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"code_challenge" text NOT NULL,
	"redirect_uri" text NOT NULL,
	"session_id" uuid,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "contract_passwords" (
	"contract_id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"password_hash" text NOT NULL,
	CONSTRAINT "contract_passwords_user_key" UNIQUE("user_id")
);
--> statement-breakpoint
CREATE TABLE "autopays" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"contract_id" uuid NOT NULL,
	"status" "autopay_status" DEFAULT 'off' NOT NULL,
	"threshold" bigint,
	"top_up" bigint,
	"card_token" text,
	"card_mask" text,
	"card_user_id" uuid,
	"last_attempt_at" timestamp (3) with time zone,
	CONSTRAINT "autopays_contract_key" UNIQUE("contract_id"),
	CONSTRAINT "autopays_card_check" CHECK (num_nulls("autopays"."card_token", "autopays"."card_mask", "autopays"."card_user_id") in (0, 3)),
	CONSTRAINT "autopays_status_check" CHECK ("autopays"."status" = 'off' or num_nulls("autopays"."card_token", "autopays"."threshold", "autopays"."top_up") = 0)
);
--> statement-breakpoint
CREATE TABLE "billing_synchronizations" (
	"started_at" timestamp (3) with time zone PRIMARY KEY NOT NULL,
	"completed_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "charges" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "charges_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"contract_id" uuid NOT NULL,
	"service_id" uuid,
	"billing_entry_id" text NOT NULL,
	"type" charge_type NOT NULL,
	"amount" bigint NOT NULL,
	"posted_at" timestamp (3) with time zone NOT NULL,
	"note" text NOT NULL,
	CONSTRAINT "charges_entry_key" UNIQUE("contract_id","type","billing_entry_id")
);
--> statement-breakpoint
CREATE TABLE "services" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"contract_id" uuid NOT NULL,
	"billing_product_id" text NOT NULL,
	"kind" "service_kind" NOT NULL,
	"tariff_name" text NOT NULL,
	"monthly_price" bigint NOT NULL,
	"status" "service_status" NOT NULL,
	CONSTRAINT "services_product_key" UNIQUE("contract_id","billing_product_id")
);
--> statement-breakpoint
CREATE TABLE "contract_links" (
	"user_id" uuid NOT NULL,
	"contract_id" uuid NOT NULL,
	"role" "contract_role" NOT NULL,
	"confirmed_phone" text,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "contract_links_user_id_contract_id_pk" PRIMARY KEY("user_id","contract_id")
);
--> statement-breakpoint
CREATE TABLE "contracts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"billing_account_id" text NOT NULL,
	"number" text NOT NULL,
	"holder_name" text,
	"address" text NOT NULL,
	"phone" text,
	"balance" bigint NOT NULL,
	"currency" text NOT NULL,
	"is_closed" boolean NOT NULL,
	"next_charge_at" timestamp (3) with time zone,
	"monthly_fee" bigint DEFAULT 0 NOT NULL,
	"flat_id" uuid,
	"entrance_id" uuid,
	"building_id" uuid,
	"synchronized_at" timestamp (3) with time zone NOT NULL,
	"ledger_synchronized_at" timestamp (3) with time zone,
	"opening_balance" bigint,
	"balance_changed_at" timestamp (3) with time zone,
	CONSTRAINT "contracts_billing_account_key" UNIQUE("billing_account_id"),
	CONSTRAINT "contracts_flat_check" CHECK (num_nulls("contracts"."flat_id", "contracts"."entrance_id", "contracts"."building_id") in (0, 3))
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"request_hash" text NOT NULL,
	"response_status" integer,
	"response_body" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "idempotency_keys_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "notifications_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"contract_id" uuid NOT NULL,
	"kind" "notification_kind" NOT NULL,
	"ref_type" text NOT NULL,
	"ref_id" text NOT NULL,
	"title" jsonb NOT NULL,
	"is_read" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"contract_id" uuid NOT NULL,
	"user_id" uuid,
	"amount" bigint NOT NULL,
	"currency" text NOT NULL,
	"source" "payment_source" NOT NULL,
	"status" "payment_status" DEFAULT 'pending' NOT NULL,
	"failure_reason" "payment_failure_reason",
	"credit_status" "credit_status",
	"gateway_ref" text NOT NULL,
	"payment_url" text,
	"should_save_card" boolean DEFAULT false NOT NULL,
	"card_mask" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"completed_at" timestamp (3) with time zone,
	"credit_requested_at" timestamp (3) with time zone,
	"next_check_at" timestamp (3) with time zone DEFAULT now(),
	CONSTRAINT "payments_gateway_ref_key" UNIQUE("gateway_ref"),
	CONSTRAINT "payments_amount_check" CHECK ("payments"."amount" > 0),
	CONSTRAINT "payments_credit_status_check" CHECK (("payments"."status" = 'succeeded') = ("payments"."credit_status" is not null)),
	CONSTRAINT "payments_reconciliation_check" CHECK ("payments"."next_check_at" is not null or "payments"."status" = 'failed' or "payments"."credit_status" is not distinct from 'synchronized')
);
--> statement-breakpoint
CREATE TABLE "auth_sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"generation" integer DEFAULT 0 NOT NULL,
	"rotation_times" timestamp (3) with time zone[] DEFAULT '{}' NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_subject" text NOT NULL,
	"phone" text,
	"language" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_auth_subject_key" UNIQUE("auth_subject")
);
--> statement-breakpoint
CREATE TABLE "attempt_counters" (
	"key" text PRIMARY KEY NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "verification_codes" (
	"key" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"phone" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "buildings" ADD CONSTRAINT "buildings_complex_id_complexes_id_fk" FOREIGN KEY ("complex_id") REFERENCES "public"."complexes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entrances" ADD CONSTRAINT "entrances_building_id_buildings_id_fk" FOREIGN KEY ("building_id") REFERENCES "public"."buildings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "flats" ADD CONSTRAINT "flats_entrance_fk" FOREIGN KEY ("entrance_id","building_id") REFERENCES "public"."entrances"("id","building_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "authorization_codes" ADD CONSTRAINT "authorization_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contract_passwords" ADD CONSTRAINT "contract_passwords_contract_id_contracts_id_fk" FOREIGN KEY ("contract_id") REFERENCES "public"."contracts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contract_passwords" ADD CONSTRAINT "contract_passwords_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "autopays" ADD CONSTRAINT "autopays_contract_id_contracts_id_fk" FOREIGN KEY ("contract_id") REFERENCES "public"."contracts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "autopays" ADD CONSTRAINT "autopays_card_user_id_users_id_fk" FOREIGN KEY ("card_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "charges" ADD CONSTRAINT "charges_contract_id_contracts_id_fk" FOREIGN KEY ("contract_id") REFERENCES "public"."contracts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "charges" ADD CONSTRAINT "charges_service_id_services_id_fk" FOREIGN KEY ("service_id") REFERENCES "public"."services"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "services" ADD CONSTRAINT "services_contract_id_contracts_id_fk" FOREIGN KEY ("contract_id") REFERENCES "public"."contracts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contract_links" ADD CONSTRAINT "contract_links_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contract_links" ADD CONSTRAINT "contract_links_contract_id_contracts_id_fk" FOREIGN KEY ("contract_id") REFERENCES "public"."contracts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contracts" ADD CONSTRAINT "contracts_flat_fk" FOREIGN KEY ("flat_id","entrance_id","building_id") REFERENCES "public"."flats"("id","entrance_id","building_id") ON DELETE no action ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "idempotency_keys" ADD CONSTRAINT "idempotency_keys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_contract_id_contracts_id_fk" FOREIGN KEY ("contract_id") REFERENCES "public"."contracts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_contract_id_contracts_id_fk" FOREIGN KEY ("contract_id") REFERENCES "public"."contracts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "auth_sessions" ADD CONSTRAINT "auth_sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "autopays_card_token_index" ON "autopays" USING btree ("card_token");--> statement-breakpoint
CREATE INDEX "autopays_card_user_index" ON "autopays" USING btree ("card_user_id");--> statement-breakpoint
CREATE INDEX "charges_ledger_index" ON "charges" USING btree ("contract_id","posted_at","id");--> statement-breakpoint
CREATE INDEX "contract_links_contract_index" ON "contract_links" USING btree ("contract_id");--> statement-breakpoint
CREATE INDEX "contracts_number_index" ON "contracts" USING btree ("number");--> statement-breakpoint
CREATE INDEX "contracts_flat_index" ON "contracts" USING btree ("flat_id");--> statement-breakpoint
CREATE INDEX "notifications_inbox_index" ON "notifications" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "payments_contract_index" ON "payments" USING btree ("contract_id","created_at");--> statement-breakpoint
CREATE INDEX "payments_user_index" ON "payments" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "payments_crediting_index" ON "payments" USING btree ("contract_id") WHERE "payments"."credit_status" <> 'synchronized';--> statement-breakpoint
CREATE INDEX "payments_next_check_index" ON "payments" USING btree ("next_check_at") WHERE "payments"."next_check_at" is not null;--> statement-breakpoint
CREATE INDEX "auth_sessions_user_index" ON "auth_sessions" USING btree ("user_id");