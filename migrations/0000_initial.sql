CREATE TABLE "photos" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"jpeg" "bytea" NOT NULL,
	CONSTRAINT "photos_userId_unique" UNIQUE("user_id")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"phone_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text,
	"expires_at" timestamp (3) with time zone,
	"resend_at" timestamp (3) with time zone,
	"failures" integer DEFAULT 0 NOT NULL,
	"locked_until" timestamp (3) with time zone,
	"touched_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sms_counts" (
	"key" text PRIMARY KEY NOT NULL,
	"sent" integer NOT NULL,
	"reset_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"phone" text,
	"facebook_id" text,
	"name" text DEFAULT '' NOT NULL,
	"suggested_name" text,
	"email" text,
	"photo_id" text,
	"default_payment" text DEFAULT 'cash' NOT NULL,
	"push_token" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "users_phone_unique" UNIQUE("phone"),
	CONSTRAINT "users_facebookId_unique" UNIQUE("facebook_id")
);
--> statement-breakpoint
CREATE TABLE "ratings" (
	"trip_id" uuid PRIMARY KEY NOT NULL,
	"passenger_id" uuid NOT NULL,
	"driver_id" uuid NOT NULL,
	"stars" integer NOT NULL,
	"tags" jsonb NOT NULL,
	"comment" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tickets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"passenger_id" uuid NOT NULL,
	"subject" text NOT NULL,
	"message" text NOT NULL,
	"trip_id" uuid,
	"status" text DEFAULT 'open' NOT NULL,
	"replies" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "driver_positions" (
	"driver_id" uuid PRIMARY KEY NOT NULL,
	"online" boolean NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"heading" double precision NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "drivers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token_hash" text,
	"name" text NOT NULL,
	"photo_url" text NOT NULL,
	"plate" text NOT NULL,
	"vehicle_model" text NOT NULL,
	"taxi_type_id" text NOT NULL,
	"rating_sum" integer DEFAULT 0 NOT NULL,
	"rating_count" integer DEFAULT 0 NOT NULL,
	"retired_at" timestamp (3) with time zone,
	CONSTRAINT "drivers_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "taxi_types" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"seats" integer NOT NULL,
	"base_fare" numeric(16, 2) NOT NULL,
	"per_km" numeric(16, 2) NOT NULL,
	"min_fare" numeric(16, 2) NOT NULL,
	"wait_per_min" numeric(16, 2) NOT NULL,
	"currency" text NOT NULL,
	"active" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "installation" (
	"only_row" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"purpose" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "request_counts" (
	"minute_ends_at" timestamp (3) with time zone NOT NULL,
	"key_hash" text NOT NULL,
	"total" integer NOT NULL,
	CONSTRAINT "request_counts_minute_ends_at_key_hash_pk" PRIMARY KEY("minute_ends_at","key_hash")
);
--> statement-breakpoint
CREATE TABLE "checkouts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"trip_id" uuid NOT NULL,
	"amount" numeric(16, 2) NOT NULL,
	"currency" text NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"charge_id" text,
	"active_at" timestamp (3) with time zone NOT NULL,
	"follow_up_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "offers" (
	"trip_id" uuid NOT NULL,
	"driver_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"closed_at" timestamp (3) with time zone,
	CONSTRAINT "offers_trip_id_driver_id_pk" PRIMARY KEY("trip_id","driver_id")
);
--> statement-breakpoint
CREATE TABLE "share_links" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"trip_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "trips" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"passenger_id" uuid NOT NULL,
	"driver_id" uuid,
	"taxi_type_id" text NOT NULL,
	"taxi_type_name" text NOT NULL,
	"pickup" jsonb NOT NULL,
	"drop" jsonb NOT NULL,
	"round_trip" boolean NOT NULL,
	"wait_minutes" integer NOT NULL,
	"route" text NOT NULL,
	"return_route" text,
	"approach_route" text,
	"route_min" double precision,
	"return_min" double precision,
	"approach_min" double precision,
	"approach_from" jsonb,
	"idempotency_key" text,
	"booking_hash" text,
	"currency" text NOT NULL,
	"rates" jsonb NOT NULL,
	"est_distance_km" double precision NOT NULL,
	"est_duration_min" double precision NOT NULL,
	"est_fare" numeric(16, 2) NOT NULL,
	"final_distance_km" double precision,
	"final_wait_minutes" double precision,
	"final_fare" numeric(16, 2),
	"fare_lines" jsonb NOT NULL,
	"payment_method" text NOT NULL,
	"payment_status" text DEFAULT 'pending' NOT NULL,
	"payment_ref" text,
	"amount_due" numeric(16, 2) DEFAULT '0.00' NOT NULL,
	"status" text DEFAULT 'requested' NOT NULL,
	"leg" text,
	"cancelled_by" text,
	"cancel_reason" text,
	"cancel_fee" numeric(16, 2) DEFAULT '0.00' NOT NULL,
	"requested_at" timestamp (3) with time zone NOT NULL,
	"accepted_at" timestamp (3) with time zone,
	"arrived_at" timestamp (3) with time zone,
	"started_at" timestamp (3) with time zone,
	"wait_started_at" timestamp (3) with time zone,
	"return_started_at" timestamp (3) with time zone,
	"completed_at" timestamp (3) with time zone,
	"ended_at" timestamp (3) with time zone
);
--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_passenger_id_users_id_fk" FOREIGN KEY ("passenger_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_driver_id_drivers_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."drivers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_passenger_id_users_id_fk" FOREIGN KEY ("passenger_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "driver_positions" ADD CONSTRAINT "driver_positions_driver_id_drivers_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."drivers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drivers" ADD CONSTRAINT "drivers_taxi_type_id_taxi_types_id_fk" FOREIGN KEY ("taxi_type_id") REFERENCES "public"."taxi_types"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checkouts" ADD CONSTRAINT "checkouts_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_driver_id_drivers_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."drivers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "share_links" ADD CONSTRAINT "share_links_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_passenger_id_users_id_fk" FOREIGN KEY ("passenger_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_driver_id_drivers_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."drivers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_taxi_type_id_taxi_types_id_fk" FOREIGN KEY ("taxi_type_id") REFERENCES "public"."taxi_types"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_in_codes_touched_at_index" ON "sign_in_codes" USING btree ("touched_at");--> statement-breakpoint
CREATE INDEX "ratings_passenger_id_index" ON "ratings" USING btree ("passenger_id");--> statement-breakpoint
CREATE INDEX "tickets_by_passenger" ON "tickets" USING btree ("passenger_id","created_at" DESC NULLS FIRST,"id" DESC NULLS FIRST);--> statement-breakpoint
CREATE INDEX "tickets_newest_first" ON "tickets" USING btree ("created_at" DESC NULLS FIRST,"id" DESC NULLS FIRST);--> statement-breakpoint
CREATE UNIQUE INDEX "one_open_checkout_per_trip" ON "checkouts" USING btree ("trip_id") WHERE "checkouts"."status" = 'open';--> statement-breakpoint
CREATE INDEX "checkouts_to_follow_up" ON "checkouts" USING btree ("follow_up_at") WHERE "checkouts"."follow_up_at" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "one_open_offer_per_trip" ON "offers" USING btree ("trip_id") WHERE "offers"."closed_at" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "one_open_offer_per_driver" ON "offers" USING btree ("driver_id") WHERE "offers"."closed_at" is null;--> statement-breakpoint
CREATE INDEX "share_links_trip_id_index" ON "share_links" USING btree ("trip_id");--> statement-breakpoint
CREATE UNIQUE INDEX "one_live_trip_per_passenger" ON "trips" USING btree ("passenger_id") WHERE "trips"."status" in ('requested', 'accepted', 'arriving', 'in_progress');--> statement-breakpoint
CREATE UNIQUE INDEX "one_live_trip_per_driver" ON "trips" USING btree ("driver_id") WHERE "trips"."status" in ('requested', 'accepted', 'arriving', 'in_progress');--> statement-breakpoint
CREATE UNIQUE INDEX "one_trip_per_idempotency_key" ON "trips" USING btree ("passenger_id","idempotency_key");--> statement-breakpoint
CREATE INDEX "trip_history" ON "trips" USING btree ("passenger_id","requested_at" DESC NULLS FIRST,"id" DESC NULLS FIRST);--> statement-breakpoint
CREATE INDEX "trips_newest_first" ON "trips" USING btree ("requested_at" DESC NULLS FIRST,"id" DESC NULLS FIRST);--> statement-breakpoint
CREATE INDEX "trips_owed_by_passenger" ON "trips" USING btree ("passenger_id") WHERE "trips"."amount_due" > 0;--> statement-breakpoint
CREATE INDEX "trips_owed_to_driver" ON "trips" USING btree ("driver_id") WHERE "trips"."amount_due" > 0;