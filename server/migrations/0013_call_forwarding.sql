CREATE TABLE "call_forwardings" (
	"contract_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "call_forwardings_contract_id_user_id_pk" PRIMARY KEY("contract_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "sip_accounts" (
	"intercom_id" uuid PRIMARY KEY NOT NULL,
	"username" text NOT NULL,
	"ha1" text NOT NULL,
	"issued_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sip_accounts_username_key" UNIQUE("username")
);
--> statement-breakpoint
ALTER TABLE "calls" ADD COLUMN "is_presented" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "calls" ADD COLUMN "is_forwarded" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "call_forwardings" ADD CONSTRAINT "call_forwardings_link_fk" FOREIGN KEY ("user_id","contract_id") REFERENCES "public"."contract_links"("user_id","contract_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sip_accounts" ADD CONSTRAINT "sip_accounts_intercom_id_intercoms_id_fk" FOREIGN KEY ("intercom_id") REFERENCES "public"."intercoms"("id") ON DELETE cascade ON UPDATE no action;