CREATE TABLE "job_leases" (
	"job_id" bigint PRIMARY KEY NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
