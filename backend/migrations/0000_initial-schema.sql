CREATE TABLE "categories" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"icon" text NOT NULL,
	"parent_id" text,
	"sort_order" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "content_revisions" (
	"version" integer PRIMARY KEY NOT NULL,
	"revision_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "package_archives" (
	"kind" text NOT NULL,
	"sort_order" integer NOT NULL,
	"theme" text,
	"file_name" text NOT NULL,
	CONSTRAINT "package_archives_kind_sort_order_pk" PRIMARY KEY("kind","sort_order")
);
--> statement-breakpoint
CREATE TABLE "place_images" (
	"id" text PRIMARY KEY NOT NULL,
	"place_id" text NOT NULL,
	"sort_order" integer NOT NULL,
	"file_name" text NOT NULL,
	"thumbnail_file_name" text NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"caption" text,
	"credit" text
);
--> statement-breakpoint
CREATE TABLE "opening_hours" (
	"place_id" text NOT NULL,
	"weekday" smallint NOT NULL,
	"opens" text NOT NULL,
	"closes" text NOT NULL,
	"note" text
);
--> statement-breakpoint
CREATE TABLE "places" (
	"id" text PRIMARY KEY NOT NULL,
	"category_id" text NOT NULL,
	"name" text NOT NULL,
	"description" text NOT NULL,
	"description_credit" text,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"street" text NOT NULL,
	"postcode" text NOT NULL,
	"city" text NOT NULL,
	"phone" text,
	"email" text,
	"website" text,
	"is_business" boolean NOT NULL,
	"wheelchair" text,
	"keywords" text[] NOT NULL,
	"hours_text" text,
	"deleted" boolean NOT NULL,
	"osm_id" text,
	"hours_expression" text,
	"edited_fields" text[] NOT NULL,
	"is_missing_from_extract" boolean NOT NULL,
	"content_version" integer NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "places_osmId_unique" UNIQUE("osm_id")
);
--> statement-breakpoint
CREATE TABLE "special_hours" (
	"place_id" text NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"opens" text,
	"closes" text,
	"note" text
);
--> statement-breakpoint
CREATE TABLE "stored_files" (
	"name" text PRIMARY KEY NOT NULL,
	"content_type" text NOT NULL,
	"byte_size" integer NOT NULL,
	"content" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "towns" (
	"id" integer PRIMARY KEY DEFAULT 1 NOT NULL,
	"name" text NOT NULL,
	"time_zone" text NOT NULL,
	"country_code" text NOT NULL,
	"region" text,
	"bounds" jsonb,
	"center" jsonb,
	"operator_name" text DEFAULT '' NOT NULL,
	"operator_address" text DEFAULT '' NOT NULL,
	"operator_phone" text,
	"operator_email" text,
	"operator_website" text,
	"privacy_policy" text DEFAULT '' NOT NULL,
	"legal_notice" text DEFAULT '' NOT NULL,
	CONSTRAINT "towns_single_row" CHECK ("towns"."id" = 1)
);
--> statement-breakpoint
ALTER TABLE "categories" ADD CONSTRAINT "categories_parent_id_categories_id_fk" FOREIGN KEY ("parent_id") REFERENCES "public"."categories"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "package_archives" ADD CONSTRAINT "package_archives_file_name_stored_files_name_fk" FOREIGN KEY ("file_name") REFERENCES "public"."stored_files"("name") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "place_images" ADD CONSTRAINT "place_images_place_id_places_id_fk" FOREIGN KEY ("place_id") REFERENCES "public"."places"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "place_images" ADD CONSTRAINT "place_images_file_name_stored_files_name_fk" FOREIGN KEY ("file_name") REFERENCES "public"."stored_files"("name") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "place_images" ADD CONSTRAINT "place_images_thumbnail_file_name_stored_files_name_fk" FOREIGN KEY ("thumbnail_file_name") REFERENCES "public"."stored_files"("name") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "opening_hours" ADD CONSTRAINT "opening_hours_place_id_places_id_fk" FOREIGN KEY ("place_id") REFERENCES "public"."places"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "places" ADD CONSTRAINT "places_category_id_categories_id_fk" FOREIGN KEY ("category_id") REFERENCES "public"."categories"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "special_hours" ADD CONSTRAINT "special_hours_place_id_places_id_fk" FOREIGN KEY ("place_id") REFERENCES "public"."places"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "place_images_place_id_index" ON "place_images" USING btree ("place_id");--> statement-breakpoint
CREATE INDEX "opening_hours_place_id_index" ON "opening_hours" USING btree ("place_id");--> statement-breakpoint
CREATE INDEX "places_content_version_index" ON "places" USING btree ("content_version");--> statement-breakpoint
CREATE INDEX "places_category_id_index" ON "places" USING btree ("category_id");--> statement-breakpoint
CREATE INDEX "special_hours_place_id_index" ON "special_hours" USING btree ("place_id");