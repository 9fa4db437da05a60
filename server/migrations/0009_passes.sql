CREATE TYPE "public"."pass_kind" AS ENUM('temporary', 'permanent');--> statement-breakpoint
CREATE TYPE "public"."plate_event_outcome" AS ENUM('opened', 'failed', 'unconfirmed', 'no_plate', 'stale', 'no_pass', 'repeated');--> statement-breakpoint
CREATE TABLE "passes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "passes_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"contract_id" uuid NOT NULL,
	"complex_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" "pass_kind" NOT NULL,
	"plate" text,
	"guest_name" text,
	"code" text NOT NULL,
	"valid_from" timestamp (3) with time zone NOT NULL,
	"valid_to" timestamp (3) with time zone,
	"revoked_at" timestamp (3) with time zone,
	"last_entry_at" timestamp (3) with time zone,
	"ends_at" timestamp (3) with time zone GENERATED ALWAYS AS (least(revoked_at, valid_to, timestamptz '3000-01-01 00:00Z')) STORED NOT NULL,
	CONSTRAINT "passes_terms_check" CHECK (case "passes"."kind"
        when 'permanent' then "passes"."plate" is not null and "passes"."valid_to" is null
        else num_nonnulls("passes"."plate", "passes"."guest_name") > 0
          and ("passes"."valid_to" > "passes"."valid_from") is true
      end)
);
--> statement-breakpoint
CREATE TABLE "plate_cameras" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"barrier_id" uuid NOT NULL,
	"token_hash" text,
	"last_event_at" timestamp (3) with time zone,
	"last_outcome" "plate_event_outcome",
	CONSTRAINT "plate_cameras_token_key" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "plate_captures" (
	"pass_id" uuid NOT NULL,
	"barrier_id" uuid NOT NULL,
	"captured_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "plate_captures_pass_id_barrier_id_pk" PRIMARY KEY("pass_id","barrier_id")
);
--> statement-breakpoint
ALTER TABLE "passes" ADD CONSTRAINT "passes_contract_id_contracts_id_fk" FOREIGN KEY ("contract_id") REFERENCES "public"."contracts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passes" ADD CONSTRAINT "passes_complex_id_complexes_id_fk" FOREIGN KEY ("complex_id") REFERENCES "public"."complexes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passes" ADD CONSTRAINT "passes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plate_cameras" ADD CONSTRAINT "plate_cameras_barrier_id_barriers_id_fk" FOREIGN KEY ("barrier_id") REFERENCES "public"."barriers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plate_captures" ADD CONSTRAINT "plate_captures_pass_id_passes_id_fk" FOREIGN KEY ("pass_id") REFERENCES "public"."passes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plate_captures" ADD CONSTRAINT "plate_captures_barrier_id_barriers_id_fk" FOREIGN KEY ("barrier_id") REFERENCES "public"."barriers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "passes_contract_index" ON "passes" USING btree ("contract_id","ends_at","sequence_number");--> statement-breakpoint
CREATE INDEX "passes_complex_index" ON "passes" USING btree ("complex_id","ends_at");--> statement-breakpoint
CREATE INDEX "passes_user_index" ON "passes" USING btree ("user_id");