CREATE TYPE "public"."call_state" AS ENUM('ringing', 'answered', 'declined', 'missed', 'ended');--> statement-breakpoint
CREATE TABLE "calls" (
	"id" uuid PRIMARY KEY NOT NULL,
	"intercom_id" uuid NOT NULL,
	"state" "call_state" DEFAULT 'ringing' NOT NULL,
	"door_opened" boolean DEFAULT false NOT NULL,
	"started_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"answered_at" timestamp (3) with time zone,
	"ended_at" timestamp (3) with time zone,
	"offer_sdp" text,
	"answer_sdp" text,
	"answer_session_id" uuid,
	"declined_user_ids" uuid[] DEFAULT '{}' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "contract_calls" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "contract_calls_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"contract_id" uuid NOT NULL,
	"call_id" uuid NOT NULL,
	"started_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "contract_calls_call_key" UNIQUE("call_id","contract_id")
);
--> statement-breakpoint
ALTER TABLE "calls" ADD CONSTRAINT "calls_intercom_id_intercoms_id_fk" FOREIGN KEY ("intercom_id") REFERENCES "public"."intercoms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contract_calls" ADD CONSTRAINT "contract_calls_contract_id_contracts_id_fk" FOREIGN KEY ("contract_id") REFERENCES "public"."contracts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contract_calls" ADD CONSTRAINT "contract_calls_call_id_calls_id_fk" FOREIGN KEY ("call_id") REFERENCES "public"."calls"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "calls_intercom_index" ON "calls" USING btree ("intercom_id");--> statement-breakpoint
CREATE INDEX "calls_active_index" ON "calls" USING btree ("started_at") WHERE "calls"."ended_at" is null;--> statement-breakpoint
CREATE INDEX "contract_calls_history_index" ON "contract_calls" USING btree ("contract_id","started_at","id");