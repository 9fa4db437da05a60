-- The first 16 characters of each suffix of each word. The cost keeps PostgreSQL
-- from calling the function for each row instead of reading its index. It is not
-- PARALLEL SAFE, since that cost would then start workers for each lookup.
CREATE FUNCTION to_suffix_vector(source_text text) RETURNS tsvector
LANGUAGE plpgsql IMMUTABLE STRICT COST 10000 AS $$
DECLARE
	lower_text text := lower(source_text);
	suffixes text[] := '{}';
BEGIN
	FOR start_index IN 1..length(lower_text) LOOP
		suffixes[start_index] := split_part(substr(lower_text, start_index, 16), ' ', 1);
	END LOOP;
	RETURN array_to_tsvector(array_remove(suffixes, ''));
END
$$;--> statement-breakpoint
-- The text form of a vector quotes the word as a query needs it.
CREATE FUNCTION to_suffix_query(word text) RETURNS tsquery
LANGUAGE sql IMMUTABLE
RETURN (array_to_tsvector(ARRAY[left(lower(word), 16)])::text || ':*')::tsquery;--> statement-breakpoint
DROP INDEX "requests_queue_index";--> statement-breakpoint
DROP INDEX "offer_participations_offer_index";--> statement-breakpoint
DROP INDEX "passes_complex_index";--> statement-breakpoint
ALTER TABLE "offers" ADD COLUMN "participant_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
CREATE INDEX "buildings_address_index" ON "buildings" USING btree ("address");--> statement-breakpoint
CREATE INDEX "buildings_text_index" ON "buildings" USING gin (to_suffix_vector("address")) WITH (gin_pending_list_limit=64);--> statement-breakpoint
CREATE INDEX "complexes_text_index" ON "complexes" USING gin (to_suffix_vector("name")) WITH (gin_pending_list_limit=64);--> statement-breakpoint
CREATE INDEX "entrances_text_index" ON "entrances" USING gin (to_suffix_vector("name")) WITH (gin_pending_list_limit=64);--> statement-breakpoint
CREATE INDEX "flats_number_index" ON "flats" USING btree ("number");--> statement-breakpoint
CREATE INDEX "flats_text_index" ON "flats" USING gin (to_suffix_vector("number")) WITH (gin_pending_list_limit=64);--> statement-breakpoint
CREATE INDEX "sip_accounts_text_index" ON "sip_accounts" USING gin (to_suffix_vector("username")) WITH (gin_pending_list_limit=64);--> statement-breakpoint
CREATE INDEX "camera_devices_text_index" ON "camera_devices" USING gin (to_suffix_vector("serial"),to_suffix_vector("model")) WITH (gin_pending_list_limit=64);--> statement-breakpoint
CREATE UNIQUE INDEX "cameras_serial_key" ON "cameras" USING btree ("serial");--> statement-breakpoint
CREATE INDEX "cameras_common_index" ON "cameras" USING btree ("serial") WHERE "cameras"."building_id" is not null;--> statement-breakpoint
CREATE INDEX "contracts_text_index" ON "contracts" USING gin (to_suffix_vector("number"),to_suffix_vector("holder_name"),to_suffix_vector("address"),to_suffix_vector("phone")) WITH (gin_pending_list_limit=64);--> statement-breakpoint
CREATE INDEX "contracts_building_index" ON "contracts" USING btree ("building_id");--> statement-breakpoint
CREATE INDEX "barriers_text_index" ON "barriers" USING gin (to_suffix_vector("name")) WITH (gin_pending_list_limit=64);--> statement-breakpoint
CREATE INDEX "intercoms_text_index" ON "intercoms" USING gin (to_suffix_vector("name")) WITH (gin_pending_list_limit=64);--> statement-breakpoint
CREATE INDEX "important_messages_list_index" ON "important_messages" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "important_messages_broadcast_index" ON "important_messages" USING btree ("broadcast_id");--> statement-breakpoint
CREATE INDEX "memberships_list_index" ON "memberships" USING btree (("status" = 'pending'),"created_at","id");--> statement-breakpoint
CREATE INDEX "meters_text_index" ON "meters" USING gin (to_suffix_vector("serial")) WITH (gin_pending_list_limit=64);--> statement-breakpoint
CREATE INDEX "notices_list_index" ON "notices" USING btree ("published_at","id");--> statement-breakpoint
CREATE INDEX "broadcast_sms_user_index" ON "broadcast_sms" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "offer_participations_list_index" ON "offer_participations" USING btree ("joined_at","id");--> statement-breakpoint
CREATE INDEX "outages_list_index" ON "outages" USING btree (("ended_at" is null),"created_at","id");--> statement-breakpoint
CREATE INDEX "outages_text_index" ON "outages" USING gin (to_suffix_vector("note")) WITH (gin_pending_list_limit=64);--> statement-breakpoint
CREATE INDEX "passes_list_index" ON "passes" USING btree ("ends_at","id");--> statement-breakpoint
CREATE INDEX "passes_code_index" ON "passes" USING btree ("code","complex_id","ends_at");--> statement-breakpoint
CREATE INDEX "passes_plate_index" ON "passes" USING btree ("complex_id",translate("plate", 'O', '0'),"ends_at");--> statement-breakpoint
CREATE INDEX "passes_text_index" ON "passes" USING gin (to_suffix_vector(translate("plate", 'O', '0')),to_suffix_vector(translate("guest_name", 'Ёё’', 'Ее'''))) WITH (gin_pending_list_limit=64);--> statement-breakpoint
CREATE INDEX "plate_cameras_text_index" ON "plate_cameras" USING gin (to_suffix_vector("name")) WITH (gin_pending_list_limit=64);--> statement-breakpoint
CREATE INDEX "plate_cameras_barrier_index" ON "plate_cameras" USING btree ("barrier_id");--> statement-breakpoint
CREATE INDEX "plate_captures_barrier_index" ON "plate_captures" USING btree ("barrier_id");--> statement-breakpoint
CREATE INDEX "payments_list_index" ON "payments" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "requests_ticket_queue_index" ON "requests" USING btree ("id") WHERE type = 'ticket';--> statement-breakpoint
CREATE INDEX "requests_ticket_status_index" ON "requests" USING btree ("status","id") WHERE type = 'ticket';--> statement-breakpoint
CREATE INDEX "requests_service_queue_index" ON "requests" USING btree ("id") WHERE type in ('service', 'building_connection');--> statement-breakpoint
CREATE INDEX "requests_service_status_index" ON "requests" USING btree ("status","id") WHERE type in ('service', 'building_connection');--> statement-breakpoint
CREATE INDEX "requests_management_queue_index" ON "requests" USING btree ("id") WHERE type = 'management';--> statement-breakpoint
CREATE INDEX "requests_management_status_index" ON "requests" USING btree ("status","id") WHERE type = 'management';--> statement-breakpoint
CREATE INDEX "requests_deletion_queue_index" ON "requests" USING btree ("id") WHERE "requests"."is_private";--> statement-breakpoint
CREATE INDEX "requests_unfinished_index" ON "requests" USING btree ("contract_id") WHERE status in ('new', 'in_progress', 'open', 'answered');--> statement-breakpoint
CREATE INDEX "requests_tariff_index" ON "requests" USING btree ("tariff_id") WHERE "requests"."tariff_id" is not null;--> statement-breakpoint
CREATE INDEX "requests_complex_status_index" ON "requests" USING btree ("complex_id","status","id") WHERE "requests"."complex_id" is not null;--> statement-breakpoint
CREATE INDEX "staff_accounts_complex_index" ON "staff_accounts" USING btree ("complex_id");--> statement-breakpoint
CREATE INDEX "channel_favourites_channel_index" ON "channel_favourites" USING btree ("channel_id");--> statement-breakpoint
CREATE INDEX "offer_participations_offer_index" ON "offer_participations" USING btree ("offer_id","joined_at","id");--> statement-breakpoint
CREATE INDEX "passes_complex_index" ON "passes" USING btree ("complex_id","ends_at","id");--> statement-breakpoint
-- A synchronization updates all rows of a page at once. If the new versions fit in
-- the page, PostgreSQL writes no index entries for them.
ALTER TABLE "contracts" SET (fillfactor = 50);--> statement-breakpoint
UPDATE "offers" SET "participant_count" = (SELECT count(*) FROM "offer_participations" WHERE "offer_id" = "offers"."id");
