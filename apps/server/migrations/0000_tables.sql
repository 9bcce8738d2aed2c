CREATE TABLE "bank_accounts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"partner_id" uuid NOT NULL,
	"holder_name" text NOT NULL,
	"account_last4" text NOT NULL,
	"account_encrypted" "bytea" NOT NULL,
	"ifsc" text NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"is_primary" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "handover_messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"order_id" uuid NOT NULL,
	"tries" integer DEFAULT 0 NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "offers" (
	"partner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"order_id" uuid NOT NULL,
	"round" integer NOT NULL,
	"status" text NOT NULL,
	"reason" text,
	"offered_at" timestamp (3) with time zone NOT NULL,
	"offer_expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "offers_partner_id_id_pk" PRIMARY KEY("partner_id","id")
);
--> statement-breakpoint
CREATE TABLE "document_files" (
	"id" uuid PRIMARY KEY NOT NULL,
	"document_id" uuid NOT NULL,
	"content_type" text NOT NULL,
	"content" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "documents" (
	"id" uuid PRIMARY KEY NOT NULL,
	"partner_id" uuid NOT NULL,
	"type" text NOT NULL,
	"front_file_id" uuid,
	"back_file_id" uuid,
	"number_masked" text,
	"status" text DEFAULT 'not_uploaded' NOT NULL,
	"rejection_reason" text,
	"submitted_at" timestamp (3) with time zone,
	"reviewed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "cash_deposits" (
	"partner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"amount_paise" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "cash_deposits_partner_id_id_pk" PRIMARY KEY("partner_id","id")
);
--> statement-breakpoint
CREATE TABLE "transactions" (
	"partner_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"type" text NOT NULL,
	"order_id" uuid,
	"order_code" text,
	"payout_id" uuid,
	"base_paise" bigint DEFAULT 0 NOT NULL,
	"bonus_paise" bigint DEFAULT 0 NOT NULL,
	"tip_paise" bigint DEFAULT 0 NOT NULL,
	"total_paise" bigint DEFAULT 0 NOT NULL,
	"reason" text,
	CONSTRAINT "transactions_partner_id_id_pk" PRIMARY KEY("partner_id","id"),
	CONSTRAINT "total_is_the_sum" CHECK ("transactions"."total_paise" = "transactions"."base_paise" + "transactions"."bonus_paise" + "transactions"."tip_paise")
);
--> statement-breakpoint
CREATE TABLE "pings" (
	"partner_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"accuracy_m" double precision,
	"mocked" boolean DEFAULT false NOT NULL,
	CONSTRAINT "pings_partner_id_at_pk" PRIMARY KEY("partner_id","at")
);
--> statement-breakpoint
CREATE TABLE "presence" (
	"partner_id" uuid PRIMARY KEY NOT NULL,
	"heard_at" timestamp (3) with time zone NOT NULL,
	"ping_at" timestamp (3) with time zone,
	"lat" double precision,
	"lng" double precision,
	"accuracy_m" double precision,
	"mocked" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY NOT NULL,
	"partner_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"ref_id" uuid,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"message_key" text NOT NULL,
	"params" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"read_at" timestamp (3) with time zone,
	"to_announce" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "order_events" (
	"order_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"partner_id" uuid,
	"status" text NOT NULL,
	"reason" text,
	"text" text,
	"lat" double precision,
	"lng" double precision,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "order_events_order_id_id_pk" PRIMARY KEY("order_id","id")
);
--> statement-breakpoint
CREATE TABLE "order_items" (
	"order_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"weight_grams" integer NOT NULL,
	"quantity" integer NOT NULL,
	CONSTRAINT "order_items_order_id_id_pk" PRIMARY KEY("order_id","id")
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"id" uuid PRIMARY KEY NOT NULL,
	"code" text NOT NULL,
	"code_key" text NOT NULL,
	"version" integer NOT NULL,
	"status" text NOT NULL,
	"partner_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"slot_start" timestamp (3) with time zone NOT NULL,
	"slot_end" timestamp (3) with time zone NOT NULL,
	"pickup_address" text NOT NULL,
	"pickup_lat" double precision NOT NULL,
	"pickup_lng" double precision NOT NULL,
	"drop_address" text NOT NULL,
	"drop_lat" double precision NOT NULL,
	"drop_lng" double precision NOT NULL,
	"customer_name" text NOT NULL,
	"customer_phone" text NOT NULL,
	"item_count" integer NOT NULL,
	"total_weight_grams" integer NOT NULL,
	"payment_method" text NOT NULL,
	"cod_amount_paise" bigint DEFAULT 0 NOT NULL,
	"base_paise" bigint DEFAULT 0 NOT NULL,
	"bonus_paise" bigint DEFAULT 0 NOT NULL,
	"tip_paise" bigint DEFAULT 0 NOT NULL,
	"partner_ids" uuid[],
	"skipped_partner_id" uuid,
	"round" integer NOT NULL,
	"offer_at" timestamp (3) with time zone,
	"offered_at" timestamp (3) with time zone,
	"offer_expires_at" timestamp (3) with time zone,
	"wake_at" timestamp (3) with time zone,
	"handover_code" "bytea" NOT NULL,
	"otp_attempts" integer DEFAULT 0 NOT NULL,
	"otp_resends" integer DEFAULT 0 NOT NULL,
	"delivered_at" timestamp (3) with time zone,
	"stars" integer,
	"problem" text,
	"override_reason" text,
	"overridden_at" timestamp (3) with time zone,
	"cancelled_at" timestamp (3) with time zone,
	"cancel_reason" text,
	"compensation_paise" bigint DEFAULT 0 NOT NULL,
	"redispatched_as" uuid
);
--> statement-breakpoint
CREATE TABLE "partners" (
	"id" uuid PRIMARY KEY NOT NULL,
	"phone" text,
	"name" text,
	"dob" date,
	"vehicle_type" text,
	"vehicle_number" text,
	"licence_number" text,
	"licence_expiry" date,
	"emergency_name" text,
	"emergency_phone" text,
	"emergency_relation" text,
	"is_online" boolean DEFAULT false NOT NULL,
	"kyc_status" text DEFAULT 'incomplete' NOT NULL,
	"has_verified_account" boolean DEFAULT false NOT NULL,
	"stars_total" integer DEFAULT 0 NOT NULL,
	"rating_count" integer DEFAULT 0 NOT NULL,
	"total_deliveries" integer DEFAULT 0 NOT NULL,
	"earned_paise" bigint DEFAULT 0 NOT NULL,
	"adjusted_paise" bigint DEFAULT 0 NOT NULL,
	"paid_out_paise" bigint DEFAULT 0 NOT NULL,
	"on_its_way_paise" bigint DEFAULT 0 NOT NULL,
	"cash_to_hand_in_paise" bigint DEFAULT 0 NOT NULL,
	"last_change" jsonb,
	"balance_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deletion_requested_at" timestamp (3) with time zone,
	"erased_at" timestamp (3) with time zone,
	CONSTRAINT "partners_phone_unique" UNIQUE("phone"),
	CONSTRAINT "online_only_when_cleared" CHECK (not "partners"."is_online" or ("partners"."kyc_status" = 'approved' and "partners"."has_verified_account" and "partners"."deletion_requested_at" is null))
);
--> statement-breakpoint
CREATE TABLE "payouts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"partner_id" uuid NOT NULL,
	"bank_account_id" uuid NOT NULL,
	"account" "bytea",
	"account_last4" text,
	"amount_paise" bigint DEFAULT 0 NOT NULL,
	"status" text DEFAULT 'requested' NOT NULL,
	"failure_reason" text,
	"requested_at" timestamp (3) with time zone NOT NULL,
	"completed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "idempotency_records" (
	"caller" text NOT NULL,
	"key_digest" text NOT NULL,
	"request_digest" text NOT NULL,
	"outcome" "bytea",
	"about_partner_ids" uuid[],
	"expires_at" timestamp (3) with time zone,
	CONSTRAINT "idempotency_records_caller_key_digest_pk" PRIMARY KEY("caller","key_digest")
);
--> statement-breakpoint
CREATE TABLE "server_facts" (
	"name" text PRIMARY KEY NOT NULL,
	"value" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"partner_id" uuid PRIMARY KEY NOT NULL,
	"id" uuid NOT NULL,
	"generation" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"phone_digest" text NOT NULL,
	"address_digest" text NOT NULL,
	"code_digest" text,
	"wrong_tries" integer DEFAULT 0 NOT NULL,
	"counts_to_limit" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "bank_accounts" ADD CONSTRAINT "bank_accounts_partner_id_partners_id_fk" FOREIGN KEY ("partner_id") REFERENCES "public"."partners"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "handover_messages" ADD CONSTRAINT "handover_messages_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_partner_id_partners_id_fk" FOREIGN KEY ("partner_id") REFERENCES "public"."partners"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_files" ADD CONSTRAINT "document_files_document_id_documents_id_fk" FOREIGN KEY ("document_id") REFERENCES "public"."documents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_partner_id_partners_id_fk" FOREIGN KEY ("partner_id") REFERENCES "public"."partners"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cash_deposits" ADD CONSTRAINT "cash_deposits_partner_id_partners_id_fk" FOREIGN KEY ("partner_id") REFERENCES "public"."partners"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transactions" ADD CONSTRAINT "transactions_partner_id_partners_id_fk" FOREIGN KEY ("partner_id") REFERENCES "public"."partners"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transactions" ADD CONSTRAINT "transactions_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transactions" ADD CONSTRAINT "transactions_payout_id_payouts_id_fk" FOREIGN KEY ("payout_id") REFERENCES "public"."payouts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_events" ADD CONSTRAINT "order_events_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_items" ADD CONSTRAINT "order_items_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_partner_id_partners_id_fk" FOREIGN KEY ("partner_id") REFERENCES "public"."partners"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payouts" ADD CONSTRAINT "payouts_partner_id_partners_id_fk" FOREIGN KEY ("partner_id") REFERENCES "public"."partners"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_partner_id_partners_id_fk" FOREIGN KEY ("partner_id") REFERENCES "public"."partners"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "bank_accounts_by_partner" ON "bank_accounts" USING btree ("partner_id");--> statement-breakpoint
CREATE INDEX "bank_accounts_by_status" ON "bank_accounts" USING btree ("status","id");--> statement-breakpoint
CREATE UNIQUE INDEX "one_primary_account" ON "bank_accounts" USING btree ("partner_id") WHERE "bank_accounts"."is_primary";--> statement-breakpoint
CREATE UNIQUE INDEX "one_engagement" ON "offers" USING btree ("partner_id") WHERE "offers"."status" in ('open', 'accepted');--> statement-breakpoint
CREATE INDEX "offers_by_order" ON "offers" USING btree ("order_id","partner_id");--> statement-breakpoint
CREATE INDEX "offers_by_day" ON "offers" USING btree ("partner_id","offered_at");--> statement-breakpoint
CREATE INDEX "offers_by_ending" ON "offers" USING btree ("partner_id","status","id") WHERE "offers"."status" in ('taken', 'expired', 'rejected', 'cancelled');--> statement-breakpoint
CREATE INDEX "files_by_document" ON "document_files" USING btree ("document_id");--> statement-breakpoint
CREATE UNIQUE INDEX "one_document_of_each_type" ON "documents" USING btree ("partner_id","type");--> statement-breakpoint
CREATE INDEX "documents_by_status" ON "documents" USING btree ("status","id");--> statement-breakpoint
CREATE UNIQUE INDEX "one_credit_for_a_delivery" ON "transactions" USING btree ("order_id") WHERE "transactions"."type" = 'delivery';--> statement-breakpoint
CREATE INDEX "transactions_by_time" ON "transactions" USING btree ("partner_id","at","type","total_paise");--> statement-breakpoint
CREATE INDEX "notifications_by_partner" ON "notifications" USING btree ("partner_id","id");--> statement-breakpoint
CREATE INDEX "notifications_unread" ON "notifications" USING btree ("partner_id") WHERE "notifications"."read_at" is null;--> statement-breakpoint
CREATE INDEX "notifications_to_announce" ON "notifications" USING btree ("partner_id","created_at") WHERE "notifications"."to_announce";--> statement-breakpoint
CREATE UNIQUE INDEX "one_order_for_a_code" ON "orders" USING btree ("code_key","code");--> statement-breakpoint
CREATE UNIQUE INDEX "one_active_order" ON "orders" USING btree ("partner_id") WHERE "orders"."status" in ('accepted', 'packing', 'ready_for_pickup', 'picked_up', 'out_for_delivery');--> statement-breakpoint
CREATE INDEX "orders_by_status" ON "orders" USING btree ("status","id");--> statement-breakpoint
CREATE INDEX "orders_unassigned" ON "orders" USING btree ("slot_end") WHERE "orders"."status" in ('waiting', 'rejected', 'expired');--> statement-breakpoint
CREATE INDEX "orders_to_wake" ON "orders" USING btree ("wake_at") WHERE "orders"."wake_at" is not null;--> statement-breakpoint
CREATE INDEX "orders_overridden" ON "orders" USING btree ("overridden_at") WHERE "orders"."overridden_at" is not null;--> statement-breakpoint
CREATE INDEX "partners_by_licence_expiry" ON "partners" USING btree ("licence_expiry");--> statement-breakpoint
CREATE INDEX "partners_leaving" ON "partners" USING btree ("erased_at") WHERE "partners"."deletion_requested_at" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "one_open_payout" ON "payouts" USING btree ("partner_id") WHERE "payouts"."status" in ('requested', 'processing');--> statement-breakpoint
CREATE INDEX "payouts_by_partner" ON "payouts" USING btree ("partner_id","id");--> statement-breakpoint
CREATE INDEX "payouts_by_status" ON "payouts" USING btree ("status","id");--> statement-breakpoint
CREATE INDEX "idempotency_by_partner" ON "idempotency_records" USING gin ("about_partner_ids") WHERE "idempotency_records"."about_partner_ids" is not null;--> statement-breakpoint
CREATE INDEX "idempotency_by_expiry" ON "idempotency_records" USING btree ("expires_at") WHERE "idempotency_records"."expires_at" is not null;--> statement-breakpoint
CREATE INDEX "sign_in_codes_by_phone" ON "sign_in_codes" USING btree ("phone_digest");--> statement-breakpoint
CREATE INDEX "sign_in_codes_by_address" ON "sign_in_codes" USING btree ("address_digest","counts_to_limit");