CREATE TYPE "public"."language" AS ENUM('en', 'es', 'fr');--> statement-breakpoint
CREATE TYPE "public"."offering_kind" AS ENUM('candle', 'gift1', 'gift2', 'gift3');--> statement-breakpoint
CREATE TYPE "public"."prayer_status" AS ENUM('visible', 'underReview', 'removed');--> statement-breakpoint
CREATE TYPE "public"."report_reason" AS ENUM('profanity', 'harmful', 'spam', 'other');--> statement-breakpoint
CREATE TABLE "identities" (
	"anon_id" uuid PRIMARY KEY NOT NULL,
	"sealed_hash" text,
	"banned" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "offerings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"prayer_id" uuid,
	"from_anon_id" uuid,
	"kind" "offering_kind" NOT NULL,
	"transaction_id" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "offerings_transaction_id_unique" UNIQUE("transaction_id")
);
--> statement-breakpoint
CREATE TABLE "pray_actions" (
	"id" text GENERATED ALWAYS AS (prayer_id::text || '_' || anon_id::text) STORED,
	"prayer_id" uuid NOT NULL,
	"anon_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "pray_actions_prayer_id_anon_id_pk" PRIMARY KEY("prayer_id","anon_id")
);
--> statement-breakpoint
CREATE TABLE "prayers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"author_id" uuid NOT NULL,
	"text" text NOT NULL,
	"lang" "language" NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"pray_count" integer DEFAULT 0 NOT NULL,
	"candle_count" integer DEFAULT 0 NOT NULL,
	"gift_count" integer DEFAULT 0 NOT NULL,
	"report_count" integer DEFAULT 0 NOT NULL,
	"status" "prayer_status" DEFAULT 'visible' NOT NULL,
	"notified_at" timestamp (3) with time zone,
	"tier" smallint GENERATED ALWAYS AS (width_bucket(pray_count, ARRAY[1, 2, 3, 4, 8, 16, 64])) STORED
);
--> statement-breakpoint
CREATE TABLE "push_tokens" (
	"anon_id" uuid PRIMARY KEY NOT NULL,
	"token" text NOT NULL,
	"lang" "language" NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"prayer_id" uuid NOT NULL,
	"reporter_id" uuid NOT NULL,
	"reason" "report_reason" NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"overruled" boolean DEFAULT false NOT NULL,
	CONSTRAINT "reports_once" UNIQUE("prayer_id","reporter_id")
);
--> statement-breakpoint
CREATE TABLE "used_prayer_ids" (
	"id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
ALTER TABLE "offerings" ADD CONSTRAINT "offerings_prayer_id_prayers_id_fk" FOREIGN KEY ("prayer_id") REFERENCES "public"."prayers"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offerings" ADD CONSTRAINT "offerings_from_anon_id_identities_anon_id_fk" FOREIGN KEY ("from_anon_id") REFERENCES "public"."identities"("anon_id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pray_actions" ADD CONSTRAINT "pray_actions_prayer_id_prayers_id_fk" FOREIGN KEY ("prayer_id") REFERENCES "public"."prayers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pray_actions" ADD CONSTRAINT "pray_actions_anon_id_identities_anon_id_fk" FOREIGN KEY ("anon_id") REFERENCES "public"."identities"("anon_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "prayers" ADD CONSTRAINT "prayers_author_id_identities_anon_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."identities"("anon_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_anon_id_identities_anon_id_fk" FOREIGN KEY ("anon_id") REFERENCES "public"."identities"("anon_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_prayer_id_prayers_id_fk" FOREIGN KEY ("prayer_id") REFERENCES "public"."prayers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_identities_anon_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."identities"("anon_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "offerings_prayer" ON "offerings" USING btree ("prayer_id");--> statement-breakpoint
CREATE INDEX "offerings_identity" ON "offerings" USING btree ("from_anon_id");--> statement-breakpoint
CREATE INDEX "pray_actions_identity" ON "pray_actions" USING btree ("anon_id");--> statement-breakpoint
CREATE INDEX "prayers_wall" ON "prayers" USING btree ("created_at","id") WHERE status = 'visible';--> statement-breakpoint
CREATE INDEX "prayers_quiet_time" ON "prayers" USING btree ("lang","tier","created_at") WHERE status = 'visible';--> statement-breakpoint
CREATE INDEX "prayers_author" ON "prayers" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "prayers_queue" ON "prayers" USING btree ("created_at") WHERE status = 'underReview' OR (status = 'visible' AND report_count > 0);--> statement-breakpoint
CREATE INDEX "reports_identity" ON "reports" USING btree ("reporter_id");