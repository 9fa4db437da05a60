CREATE TABLE "call_snapshots" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"contract_id" uuid NOT NULL,
	"call_id" uuid NOT NULL,
	"is_stored" boolean DEFAULT false NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "call_snapshots_call_key" UNIQUE("contract_id","call_id")
);
--> statement-breakpoint
CREATE TABLE "guard_entries" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "guard_entries_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"contract_id" uuid NOT NULL,
	"pass_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "calls" ADD COLUMN "answer_user_id" uuid;--> statement-breakpoint
ALTER TABLE "call_snapshots" ADD CONSTRAINT "call_snapshots_contract_id_contracts_id_fk" FOREIGN KEY ("contract_id") REFERENCES "public"."contracts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "guard_entries" ADD CONSTRAINT "guard_entries_contract_id_contracts_id_fk" FOREIGN KEY ("contract_id") REFERENCES "public"."contracts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "guard_entries" ADD CONSTRAINT "guard_entries_pass_id_passes_id_fk" FOREIGN KEY ("pass_id") REFERENCES "public"."passes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "call_snapshots_expiry_index" ON "call_snapshots" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "guard_entries_contract_index" ON "guard_entries" USING btree ("contract_id","created_at","id");--> statement-breakpoint
CREATE INDEX "guard_entries_pass_index" ON "guard_entries" USING btree ("pass_id");--> statement-breakpoint
ALTER TABLE "calls" ADD CONSTRAINT "calls_answer_user_id_users_id_fk" FOREIGN KEY ("answer_user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "calls_answer_user_index" ON "calls" USING btree ("answer_user_id");