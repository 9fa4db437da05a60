CREATE TABLE "household_invitations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"contract_id" uuid NOT NULL,
	"inviter_id" uuid NOT NULL,
	"phone" text NOT NULL,
	"role" "contract_role" NOT NULL,
	"member_name" text,
	"confirmed_phone" text,
	"ends_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "household_invitations_phone_key" UNIQUE("phone","contract_id"),
	CONSTRAINT "household_invitations_role_check" CHECK ("household_invitations"."role" <> 'owner')
);
--> statement-breakpoint
ALTER TABLE "authorization_codes" ADD COLUMN "device_name" text;--> statement-breakpoint
ALTER TABLE "contract_links" ADD COLUMN "member_name" text;--> statement-breakpoint
ALTER TABLE "contract_links" ADD COLUMN "ends_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "auth_sessions" ADD COLUMN "device_name" text;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "has_invitations" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "household_invitations" ADD CONSTRAINT "household_invitations_contract_id_contracts_id_fk" FOREIGN KEY ("contract_id") REFERENCES "public"."contracts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "household_invitations" ADD CONSTRAINT "household_invitations_inviter_id_users_id_fk" FOREIGN KEY ("inviter_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "household_invitations_contract_index" ON "household_invitations" USING btree ("contract_id");--> statement-breakpoint
CREATE INDEX "household_invitations_inviter_index" ON "household_invitations" USING btree ("inviter_id");--> statement-breakpoint
CREATE INDEX "contract_links_end_index" ON "contract_links" USING btree ("ends_at") WHERE "contract_links"."ends_at" is not null;