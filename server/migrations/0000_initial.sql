CREATE TYPE "public"."pass_limit_scope" AS ENUM('contract', 'complex');--> statement-breakpoint
CREATE TYPE "public"."autopay_status" AS ENUM('off', 'on', 'paused');--> statement-breakpoint
CREATE TYPE "public"."charge_type" AS ENUM('charge', 'payment', 'refund');--> statement-breakpoint
CREATE TYPE "public"."service_kind" AS ENUM('internet', 'tv', 'cctv', 'intercom', 'barrier');--> statement-breakpoint
CREATE TYPE "public"."service_status" AS ENUM('active', 'suspended', 'pending', 'terminated');--> statement-breakpoint
CREATE TYPE "public"."call_state" AS ENUM('ringing', 'answered', 'declined', 'missed', 'ended');--> statement-breakpoint
CREATE TYPE "public"."clip_status" AS ENUM('queued', 'ready', 'failed');--> statement-breakpoint
CREATE TYPE "public"."contract_role" AS ENUM('owner', 'member', 'access_only');--> statement-breakpoint
CREATE TYPE "public"."device_model" AS ENUM('hikvision', 'dahua', 'akuvox', 'beward', '2n', 'shelly');--> statement-breakpoint
CREATE TYPE "public"."door_command_source" AS ENUM('app', 'call', 'plate', 'guard');--> statement-breakpoint
CREATE TYPE "public"."door_kind" AS ENUM('intercom', 'barrier');--> statement-breakpoint
CREATE TYPE "public"."door_result" AS ENUM('opened', 'failed', 'unconfirmed');--> statement-breakpoint
CREATE TYPE "public"."membership_status" AS ENUM('pending', 'confirmed');--> statement-breakpoint
CREATE TYPE "public"."meter_kind" AS ENUM('cold_water', 'hot_water', 'electricity', 'gas', 'heating');--> statement-breakpoint
CREATE TYPE "public"."notification_kind" AS ENUM('request_status', 'ticket_reply', 'offer', 'important', 'intercom_call');--> statement-breakpoint
CREATE TYPE "public"."pass_kind" AS ENUM('temporary', 'permanent');--> statement-breakpoint
CREATE TYPE "public"."plate_event_outcome" AS ENUM('opened', 'failed', 'unconfirmed', 'no_plate', 'stale', 'no_pass', 'repeated');--> statement-breakpoint
CREATE TYPE "public"."credit_status" AS ENUM('queued', 'unconfirmed', 'credited', 'synchronized');--> statement-breakpoint
CREATE TYPE "public"."payment_failure_reason" AS ENUM('declined', 'expired', 'gateway_unavailable');--> statement-breakpoint
CREATE TYPE "public"."payment_source" AS ENUM('manual', 'autopay');--> statement-breakpoint
CREATE TYPE "public"."payment_status" AS ENUM('pending', 'succeeded', 'failed');--> statement-breakpoint
CREATE TYPE "public"."request_status" AS ENUM('new', 'in_progress', 'done', 'rejected', 'open', 'answered', 'closed');--> statement-breakpoint
CREATE TYPE "public"."request_type" AS ENUM('service', 'ticket', 'management', 'building_connection');--> statement-breakpoint
CREATE TYPE "public"."staff_role" AS ENUM('admin', 'agent', 'dispatcher', 'guard');--> statement-breakpoint
CREATE TABLE "job_leases" (
	"job_id" bigint PRIMARY KEY NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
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
	"pass_limit_scope" "pass_limit_scope" DEFAULT 'contract' NOT NULL,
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
CREATE TABLE "operator_settings" (
	"name" text PRIMARY KEY NOT NULL,
	"value" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "authorization_codes" (
	"code_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"code_challenge" text NOT NULL,
	"redirect_uri" text NOT NULL,
	"device_name" text,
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
CREATE TABLE "call_forwardings" (
	"contract_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "call_forwardings_contract_id_user_id_pk" PRIMARY KEY("contract_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "calls" (
	"id" uuid PRIMARY KEY NOT NULL,
	"intercom_id" uuid NOT NULL,
	"state" "call_state" DEFAULT 'ringing' NOT NULL,
	"door_opened" boolean DEFAULT false NOT NULL,
	"is_presented" boolean DEFAULT false NOT NULL,
	"is_forwarded" boolean DEFAULT false NOT NULL,
	"started_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"answered_at" timestamp (3) with time zone,
	"answer_user_id" uuid,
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
CREATE TABLE "sip_accounts" (
	"intercom_id" uuid PRIMARY KEY NOT NULL,
	"username" text NOT NULL,
	"ha1" text NOT NULL,
	"issued_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sip_accounts_username_key" UNIQUE("username")
);
--> statement-breakpoint
CREATE TABLE "camera_devices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"serial" text NOT NULL,
	"model" text NOT NULL,
	"retention_days" integer NOT NULL,
	"encrypted_source_url" text NOT NULL,
	"verification_code_hash" text,
	"former_contract_ids" uuid[] DEFAULT '{}' NOT NULL,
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
CREATE TABLE "charge_reminders" (
	"contract_id" uuid PRIMARY KEY NOT NULL,
	"charge_date" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "contract_links" (
	"user_id" uuid NOT NULL,
	"contract_id" uuid NOT NULL,
	"role" "contract_role" NOT NULL,
	"confirmed_phone" text,
	"member_name" text,
	"ends_at" timestamp (3) with time zone,
	"unread_notification_count" integer DEFAULT 0 NOT NULL,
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
	"flat_assigned_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"synchronized_at" timestamp (3) with time zone NOT NULL,
	"ledger_synchronized_at" timestamp (3) with time zone,
	"opening_balance" bigint,
	"balance_changed_at" timestamp (3) with time zone,
	CONSTRAINT "contracts_billing_account_key" UNIQUE("billing_account_id"),
	CONSTRAINT "contracts_flat_check" CHECK (num_nulls("contracts"."flat_id", "contracts"."entrance_id", "contracts"."building_id") in (0, 3))
);
--> statement-breakpoint
CREATE TABLE "call_snapshots" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"contract_id" uuid NOT NULL,
	"call_id" uuid NOT NULL,
	"is_stored" boolean DEFAULT false NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "call_snapshots_call_key" UNIQUE("contract_id","call_id")
);
--> statement-breakpoint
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
CREATE TABLE "faq_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"topic" text NOT NULL,
	"question" jsonb NOT NULL,
	"answer" jsonb NOT NULL,
	"position" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "support_contacts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" jsonb NOT NULL,
	"phone" text NOT NULL,
	"hours" jsonb NOT NULL,
	"position" integer NOT NULL
);
--> statement-breakpoint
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
CREATE TABLE "important_messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"audience_name" text,
	"broadcast_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "management_contacts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"complex_id" uuid NOT NULL,
	"name" text NOT NULL,
	"phone" text NOT NULL,
	CONSTRAINT "management_contacts_complex_key" UNIQUE("complex_id")
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"contract_id" uuid NOT NULL,
	"flat_id" uuid NOT NULL,
	"status" "membership_status" NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "memberships_contract_key" UNIQUE("contract_id")
);
--> statement-breakpoint
CREATE TABLE "meter_readings" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "meter_readings_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"meter_id" uuid NOT NULL,
	"contract_id" uuid,
	"value" bigint NOT NULL,
	"previous_value" bigint,
	"taken_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"corrected_at" timestamp (3) with time zone,
	CONSTRAINT "meter_readings_value_check" CHECK ("meter_readings"."value" >= coalesce("meter_readings"."previous_value", 0))
);
--> statement-breakpoint
CREATE TABLE "meters" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"flat_id" uuid NOT NULL,
	"kind" "meter_kind" NOT NULL,
	"serial" text NOT NULL,
	"is_active" boolean DEFAULT true NOT NULL,
	CONSTRAINT "meters_serial_key" UNIQUE("flat_id","serial")
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "notices_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"complex_id" uuid NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"published_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "broadcast_sms" (
	"broadcast_id" uuid NOT NULL,
	"phone" text NOT NULL,
	"user_id" uuid NOT NULL,
	"next_attempt_at" timestamp (3) with time zone DEFAULT now(),
	CONSTRAINT "broadcast_sms_broadcast_id_phone_pk" PRIMARY KEY("broadcast_id","phone")
);
--> statement-breakpoint
CREATE TABLE "broadcasts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"complex_id" uuid,
	"building_id" uuid,
	"permission" text,
	"kind" "notification_kind" NOT NULL,
	"ref_type" text NOT NULL,
	"ref_id" text NOT NULL,
	"title" jsonb NOT NULL,
	"sms_text" text,
	"last_user_id" uuid,
	"recipient_count" integer DEFAULT 0 NOT NULL,
	"sms_count" integer DEFAULT 0 NOT NULL,
	"sent_sms_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"notified_at" timestamp (3) with time zone,
	"completed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "device_tokens" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"token" text NOT NULL,
	CONSTRAINT "device_tokens_token_key" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "notifications_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"contract_id" uuid NOT NULL,
	"sequence" integer NOT NULL,
	"kind" "notification_kind" NOT NULL,
	"ref_type" text NOT NULL,
	"ref_id" text NOT NULL,
	"title" jsonb NOT NULL,
	"is_read" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT clock_timestamp() NOT NULL,
	CONSTRAINT "notifications_inbox_key" UNIQUE("user_id","sequence")
);
--> statement-breakpoint
CREATE TABLE "offer_participations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"offer_id" uuid NOT NULL,
	"contract_id" uuid NOT NULL,
	"joined_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "offer_participations_contract_key" UNIQUE("contract_id","offer_id")
);
--> statement-breakpoint
CREATE TABLE "offers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"service_kind" text,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"should_notify" boolean DEFAULT false NOT NULL,
	"announced_at" timestamp (3) with time zone,
	CONSTRAINT "offers_period_check" CHECK ("offers"."starts_at" < "offers"."ends_at")
);
--> statement-breakpoint
CREATE TABLE "outage_buildings" (
	"outage_id" uuid NOT NULL,
	"building_id" uuid NOT NULL,
	"notified_status" text,
	CONSTRAINT "outage_buildings_outage_id_building_id_pk" PRIMARY KEY("outage_id","building_id")
);
--> statement-breakpoint
CREATE TABLE "outages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"service_kinds" text[] NOT NULL,
	"note" text,
	"expected_end_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"ended_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "guard_entries" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "guard_entries_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"contract_id" uuid NOT NULL,
	"pass_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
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
	"is_archived" boolean DEFAULT false NOT NULL,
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
	"previous_tariff_name" text,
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
CREATE TABLE "auth_sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"device_name" text,
	"generation" integer DEFAULT 0 NOT NULL,
	"rotation_times" timestamp (3) with time zone[] DEFAULT '{}' NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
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
CREATE TABLE "channel_favourites" (
	"user_id" uuid NOT NULL,
	"channel_id" uuid NOT NULL,
	CONSTRAINT "channel_favourites_pkey" PRIMARY KEY("user_id","channel_id")
);
--> statement-breakpoint
CREATE TABLE "channels" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"number" integer NOT NULL,
	"name" text NOT NULL,
	"xmltv_id" text,
	"encrypted_source_url" text NOT NULL,
	"logo_id" uuid,
	"logo_content" text,
	CONSTRAINT "channels_number_key" UNIQUE("number"),
	CONSTRAINT "channels_logo_key" UNIQUE("logo_id")
);
--> statement-breakpoint
CREATE TABLE "epg_imports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"source" text NOT NULL,
	"failure_reason" text,
	"programme_count" integer DEFAULT 0 NOT NULL,
	"channel_count" integer DEFAULT 0 NOT NULL,
	"skipped_counts" jsonb NOT NULL,
	"unknown_xmltv_ids" text[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "programmes" (
	"channel_id" uuid NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"title" text NOT NULL,
	"description" text NOT NULL,
	"search_text" text NOT NULL,
	CONSTRAINT "programmes_pkey" PRIMARY KEY("channel_id","starts_at")
);
--> statement-breakpoint
CREATE TABLE "uploads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_subject" text NOT NULL,
	"phone" text,
	"language" text NOT NULL,
	"muted_notification_topics" text[] DEFAULT '{}' NOT NULL,
	"notification_sequence" integer DEFAULT 0 NOT NULL,
	"has_invitations" boolean DEFAULT false NOT NULL,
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
ALTER TABLE "call_forwardings" ADD CONSTRAINT "call_forwardings_link_fk" FOREIGN KEY ("user_id","contract_id") REFERENCES "public"."contract_links"("user_id","contract_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calls" ADD CONSTRAINT "calls_intercom_id_intercoms_id_fk" FOREIGN KEY ("intercom_id") REFERENCES "public"."intercoms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calls" ADD CONSTRAINT "calls_answer_user_id_users_id_fk" FOREIGN KEY ("answer_user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contract_calls" ADD CONSTRAINT "contract_calls_contract_id_contracts_id_fk" FOREIGN KEY ("contract_id") REFERENCES "public"."contracts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contract_calls" ADD CONSTRAINT "contract_calls_call_id_calls_id_fk" FOREIGN KEY ("call_id") REFERENCES "public"."calls"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sip_accounts" ADD CONSTRAINT "sip_accounts_intercom_id_intercoms_id_fk" FOREIGN KEY ("intercom_id") REFERENCES "public"."intercoms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "camera_favourites" ADD CONSTRAINT "camera_favourites_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "camera_favourites" ADD CONSTRAINT "camera_favourites_camera_id_cameras_id_fk" FOREIGN KEY ("camera_id") REFERENCES "public"."cameras"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cameras" ADD CONSTRAINT "cameras_contract_id_contracts_id_fk" FOREIGN KEY ("contract_id") REFERENCES "public"."contracts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cameras" ADD CONSTRAINT "cameras_building_id_buildings_id_fk" FOREIGN KEY ("building_id") REFERENCES "public"."buildings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cameras" ADD CONSTRAINT "cameras_device_fk" FOREIGN KEY ("device_id","serial","retention_days") REFERENCES "public"."camera_devices"("id","serial","retention_days") ON DELETE no action ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "clips" ADD CONSTRAINT "clips_camera_id_cameras_id_fk" FOREIGN KEY ("camera_id") REFERENCES "public"."cameras"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clips" ADD CONSTRAINT "clips_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "charge_reminders" ADD CONSTRAINT "charge_reminders_contract_id_contracts_id_fk" FOREIGN KEY ("contract_id") REFERENCES "public"."contracts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contract_links" ADD CONSTRAINT "contract_links_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contract_links" ADD CONSTRAINT "contract_links_contract_id_contracts_id_fk" FOREIGN KEY ("contract_id") REFERENCES "public"."contracts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contracts" ADD CONSTRAINT "contracts_flat_fk" FOREIGN KEY ("flat_id","entrance_id","building_id") REFERENCES "public"."flats"("id","entrance_id","building_id") ON DELETE no action ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "call_snapshots" ADD CONSTRAINT "call_snapshots_contract_id_contracts_id_fk" FOREIGN KEY ("contract_id") REFERENCES "public"."contracts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "barriers" ADD CONSTRAINT "barriers_complex_id_complexes_id_fk" FOREIGN KEY ("complex_id") REFERENCES "public"."complexes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "door_commands" ADD CONSTRAINT "door_commands_contract_id_contracts_id_fk" FOREIGN KEY ("contract_id") REFERENCES "public"."contracts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "door_commands" ADD CONSTRAINT "door_commands_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "intercoms" ADD CONSTRAINT "intercoms_entrance_fk" FOREIGN KEY ("entrance_id","building_id") REFERENCES "public"."entrances"("id","building_id") ON DELETE no action ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "household_invitations" ADD CONSTRAINT "household_invitations_contract_id_contracts_id_fk" FOREIGN KEY ("contract_id") REFERENCES "public"."contracts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "household_invitations" ADD CONSTRAINT "household_invitations_inviter_id_users_id_fk" FOREIGN KEY ("inviter_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "idempotency_keys" ADD CONSTRAINT "idempotency_keys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "important_messages" ADD CONSTRAINT "important_messages_broadcast_id_broadcasts_id_fk" FOREIGN KEY ("broadcast_id") REFERENCES "public"."broadcasts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "management_contacts" ADD CONSTRAINT "management_contacts_complex_id_complexes_id_fk" FOREIGN KEY ("complex_id") REFERENCES "public"."complexes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_contract_id_contracts_id_fk" FOREIGN KEY ("contract_id") REFERENCES "public"."contracts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_flat_id_flats_id_fk" FOREIGN KEY ("flat_id") REFERENCES "public"."flats"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meter_readings" ADD CONSTRAINT "meter_readings_meter_id_meters_id_fk" FOREIGN KEY ("meter_id") REFERENCES "public"."meters"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meter_readings" ADD CONSTRAINT "meter_readings_contract_id_contracts_id_fk" FOREIGN KEY ("contract_id") REFERENCES "public"."contracts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meters" ADD CONSTRAINT "meters_flat_id_flats_id_fk" FOREIGN KEY ("flat_id") REFERENCES "public"."flats"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_complex_id_complexes_id_fk" FOREIGN KEY ("complex_id") REFERENCES "public"."complexes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "broadcast_sms" ADD CONSTRAINT "broadcast_sms_broadcast_id_broadcasts_id_fk" FOREIGN KEY ("broadcast_id") REFERENCES "public"."broadcasts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "broadcast_sms" ADD CONSTRAINT "broadcast_sms_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_session_id_auth_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."auth_sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_link_fk" FOREIGN KEY ("user_id","contract_id") REFERENCES "public"."contract_links"("user_id","contract_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offer_participations" ADD CONSTRAINT "offer_participations_offer_id_offers_id_fk" FOREIGN KEY ("offer_id") REFERENCES "public"."offers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offer_participations" ADD CONSTRAINT "offer_participations_contract_id_contracts_id_fk" FOREIGN KEY ("contract_id") REFERENCES "public"."contracts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "outage_buildings" ADD CONSTRAINT "outage_buildings_outage_id_outages_id_fk" FOREIGN KEY ("outage_id") REFERENCES "public"."outages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "outage_buildings" ADD CONSTRAINT "outage_buildings_building_id_buildings_id_fk" FOREIGN KEY ("building_id") REFERENCES "public"."buildings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "guard_entries" ADD CONSTRAINT "guard_entries_contract_id_contracts_id_fk" FOREIGN KEY ("contract_id") REFERENCES "public"."contracts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "guard_entries" ADD CONSTRAINT "guard_entries_pass_id_passes_id_fk" FOREIGN KEY ("pass_id") REFERENCES "public"."passes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passes" ADD CONSTRAINT "passes_contract_id_contracts_id_fk" FOREIGN KEY ("contract_id") REFERENCES "public"."contracts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passes" ADD CONSTRAINT "passes_complex_id_complexes_id_fk" FOREIGN KEY ("complex_id") REFERENCES "public"."complexes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passes" ADD CONSTRAINT "passes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plate_cameras" ADD CONSTRAINT "plate_cameras_barrier_id_barriers_id_fk" FOREIGN KEY ("barrier_id") REFERENCES "public"."barriers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plate_captures" ADD CONSTRAINT "plate_captures_pass_id_passes_id_fk" FOREIGN KEY ("pass_id") REFERENCES "public"."passes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plate_captures" ADD CONSTRAINT "plate_captures_barrier_id_barriers_id_fk" FOREIGN KEY ("barrier_id") REFERENCES "public"."barriers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_contract_id_contracts_id_fk" FOREIGN KEY ("contract_id") REFERENCES "public"."contracts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "request_status_changes" ADD CONSTRAINT "request_status_changes_request_id_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."requests"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_contract_id_contracts_id_fk" FOREIGN KEY ("contract_id") REFERENCES "public"."contracts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_complex_id_complexes_id_fk" FOREIGN KEY ("complex_id") REFERENCES "public"."complexes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_service_id_services_id_fk" FOREIGN KEY ("service_id") REFERENCES "public"."services"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_tariff_id_tariffs_id_fk" FOREIGN KEY ("tariff_id") REFERENCES "public"."tariffs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ticket_messages" ADD CONSTRAINT "ticket_messages_request_id_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."requests"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ticket_messages" ADD CONSTRAINT "ticket_messages_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "auth_sessions" ADD CONSTRAINT "auth_sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_account_id_staff_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."staff_accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_accounts" ADD CONSTRAINT "staff_accounts_complex_id_complexes_id_fk" FOREIGN KEY ("complex_id") REFERENCES "public"."complexes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_sessions" ADD CONSTRAINT "staff_sessions_account_id_staff_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."staff_accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "channel_favourites" ADD CONSTRAINT "channel_favourites_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "channel_favourites" ADD CONSTRAINT "channel_favourites_channel_id_channels_id_fk" FOREIGN KEY ("channel_id") REFERENCES "public"."channels"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "programmes" ADD CONSTRAINT "programmes_channel_id_channels_id_fk" FOREIGN KEY ("channel_id") REFERENCES "public"."channels"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "uploads" ADD CONSTRAINT "uploads_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "autopays_card_token_index" ON "autopays" USING btree ("card_token");--> statement-breakpoint
CREATE INDEX "autopays_card_user_index" ON "autopays" USING btree ("card_user_id");--> statement-breakpoint
CREATE INDEX "charges_ledger_index" ON "charges" USING btree ("contract_id","posted_at","id");--> statement-breakpoint
CREATE INDEX "calls_intercom_index" ON "calls" USING btree ("intercom_id");--> statement-breakpoint
CREATE INDEX "calls_answer_user_index" ON "calls" USING btree ("answer_user_id");--> statement-breakpoint
CREATE INDEX "calls_active_index" ON "calls" USING btree ("started_at") WHERE "calls"."ended_at" is null;--> statement-breakpoint
CREATE INDEX "contract_calls_history_index" ON "contract_calls" USING btree ("contract_id","started_at","id");--> statement-breakpoint
CREATE INDEX "camera_favourites_camera_index" ON "camera_favourites" USING btree ("camera_id");--> statement-breakpoint
CREATE INDEX "cameras_contract_index" ON "cameras" USING btree ("contract_id");--> statement-breakpoint
CREATE INDEX "cameras_building_index" ON "cameras" USING btree ("building_id");--> statement-breakpoint
CREATE INDEX "clips_camera_index" ON "clips" USING btree ("camera_id");--> statement-breakpoint
CREATE INDEX "clips_user_index" ON "clips" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "clips_queue_index" ON "clips" USING btree ("created_at") WHERE "clips"."status" = 'queued';--> statement-breakpoint
CREATE INDEX "contract_links_contract_index" ON "contract_links" USING btree ("contract_id");--> statement-breakpoint
CREATE INDEX "contract_links_end_index" ON "contract_links" USING btree ("ends_at") WHERE "contract_links"."ends_at" is not null;--> statement-breakpoint
CREATE INDEX "contracts_number_index" ON "contracts" USING btree ("number");--> statement-breakpoint
CREATE INDEX "contracts_number_prefix_index" ON "contracts" USING btree ("number" text_pattern_ops);--> statement-breakpoint
CREATE INDEX "contracts_phone_index" ON "contracts" USING btree ("phone");--> statement-breakpoint
CREATE INDEX "contracts_search_index" ON "contracts" USING gin (to_tsvector('simple', regexp_replace(replace(lower("address" || ' ' || coalesce("holder_name", '')), 'ё', 'е'), '([0-9]+)|[[:punct:]]', ' \1 ', 'g')));--> statement-breakpoint
CREATE INDEX "contracts_flat_index" ON "contracts" USING btree ("flat_id");--> statement-breakpoint
CREATE INDEX "call_snapshots_expiry_index" ON "call_snapshots" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "barriers_complex_index" ON "barriers" USING btree ("complex_id");--> statement-breakpoint
CREATE INDEX "door_commands_contract_index" ON "door_commands" USING btree ("contract_id","created_at","id");--> statement-breakpoint
CREATE INDEX "door_commands_user_index" ON "door_commands" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "intercoms_building_index" ON "intercoms" USING btree ("building_id");--> statement-breakpoint
CREATE INDEX "household_invitations_contract_index" ON "household_invitations" USING btree ("contract_id");--> statement-breakpoint
CREATE INDEX "household_invitations_inviter_index" ON "household_invitations" USING btree ("inviter_id");--> statement-breakpoint
CREATE INDEX "memberships_flat_index" ON "memberships" USING btree ("flat_id");--> statement-breakpoint
CREATE INDEX "meter_readings_meter_index" ON "meter_readings" USING btree ("meter_id","id");--> statement-breakpoint
CREATE INDEX "notices_complex_index" ON "notices" USING btree ("complex_id","published_at","id");--> statement-breakpoint
CREATE INDEX "broadcast_sms_due_index" ON "broadcast_sms" USING btree ("broadcast_id","next_attempt_at") WHERE "broadcast_sms"."next_attempt_at" is not null;--> statement-breakpoint
CREATE INDEX "offer_participations_offer_index" ON "offer_participations" USING btree ("offer_id","joined_at");--> statement-breakpoint
CREATE INDEX "offers_end_index" ON "offers" USING btree ("ends_at");--> statement-breakpoint
CREATE INDEX "outage_buildings_building_index" ON "outage_buildings" USING btree ("building_id");--> statement-breakpoint
CREATE INDEX "guard_entries_contract_index" ON "guard_entries" USING btree ("contract_id","created_at","id");--> statement-breakpoint
CREATE INDEX "guard_entries_pass_index" ON "guard_entries" USING btree ("pass_id");--> statement-breakpoint
CREATE INDEX "passes_contract_index" ON "passes" USING btree ("contract_id","ends_at","sequence_number");--> statement-breakpoint
CREATE INDEX "passes_complex_index" ON "passes" USING btree ("complex_id","ends_at");--> statement-breakpoint
CREATE INDEX "passes_user_index" ON "passes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "payments_contract_index" ON "payments" USING btree ("contract_id","created_at");--> statement-breakpoint
CREATE INDEX "payments_user_index" ON "payments" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "payments_crediting_index" ON "payments" USING btree ("contract_id") WHERE "payments"."credit_status" <> 'synchronized';--> statement-breakpoint
CREATE INDEX "payments_next_check_index" ON "payments" USING btree ("next_check_at") WHERE "payments"."next_check_at" is not null;--> statement-breakpoint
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
CREATE INDEX "ticket_messages_user_index" ON "ticket_messages" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "auth_sessions_user_index" ON "auth_sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "audit_entries_account_index" ON "audit_entries" USING btree ("account_id","id");--> statement-breakpoint
CREATE INDEX "audit_entries_resource_index" ON "audit_entries" USING btree ("resource_name","id");--> statement-breakpoint
CREATE INDEX "audit_entries_record_index" ON "audit_entries" USING btree ("record_id","id");--> statement-breakpoint
CREATE INDEX "staff_sessions_account_index" ON "staff_sessions" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "programmes_search_index" ON "programmes" USING gin (array_to_tsvector(string_to_array("search_text", ' ')));--> statement-breakpoint
CREATE INDEX "uploads_user_index" ON "uploads" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "uploads_expiry_index" ON "uploads" USING btree ("expires_at") WHERE "uploads"."expires_at" is not null;