DROP INDEX "requests_deletion_queue_index";--> statement-breakpoint
CREATE INDEX "requests_deletion_queue_index" ON "requests" USING btree ("id") WHERE is_private and type = 'ticket';