CREATE TYPE "public"."pass_limit_scope" AS ENUM('contract', 'complex');--> statement-breakpoint
CREATE TYPE "public"."staff_role" AS ENUM('admin', 'agent', 'dispatcher', 'guard');--> statement-breakpoint
CREATE TABLE "audit_entries" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "audit_entries_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"account_id" uuid,
	"resource_name" text NOT NULL,
	"action" text NOT NULL,
	"record_id" text,
	"details" json NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "staff_accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"username" text NOT NULL,
	"full_name" text NOT NULL,
	"role" "staff_role" NOT NULL,
	"complex_id" uuid,
	"password_hash" text NOT NULL,
	"is_active" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "staff_accounts_username_key" UNIQUE("username"),
	CONSTRAINT "staff_accounts_complex_check" CHECK (("staff_accounts"."role" in ('dispatcher', 'guard')) = ("staff_accounts"."complex_id" is not null))
);
--> statement-breakpoint
CREATE TABLE "staff_sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "complexes" ADD COLUMN "pass_limit_scope" "pass_limit_scope" DEFAULT 'contract' NOT NULL;--> statement-breakpoint
ALTER TABLE "contracts" ADD COLUMN "flat_assigned_at" timestamp (3) with time zone DEFAULT now() NOT NULL;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_account_id_staff_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."staff_accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_accounts" ADD CONSTRAINT "staff_accounts_complex_id_complexes_id_fk" FOREIGN KEY ("complex_id") REFERENCES "public"."complexes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_sessions" ADD CONSTRAINT "staff_sessions_account_id_staff_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."staff_accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "audit_entries_account_index" ON "audit_entries" USING btree ("account_id","id");--> statement-breakpoint
CREATE INDEX "audit_entries_resource_index" ON "audit_entries" USING btree ("resource_name","id");--> statement-breakpoint
CREATE INDEX "audit_entries_record_index" ON "audit_entries" USING btree ("record_id","id");--> statement-breakpoint
CREATE INDEX "staff_sessions_account_index" ON "staff_sessions" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "contracts_number_prefix_index" ON "contracts" USING btree ("number" text_pattern_ops);--> statement-breakpoint
CREATE INDEX "contracts_phone_index" ON "contracts" USING btree ("phone");--> statement-breakpoint
CREATE INDEX "contracts_search_index" ON "contracts" USING gin (to_tsvector('simple', regexp_replace(replace(lower("address" || ' ' || coalesce("holder_name", '')), 'ё', 'е'), '([0-9]+)|[[:punct:]]', ' \1 ', 'g')));