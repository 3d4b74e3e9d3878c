CREATE TABLE "tile_sets" (
	"hash" text PRIMARY KEY NOT NULL,
	"theme" text NOT NULL,
	CONSTRAINT "tile_sets_theme_unique" UNIQUE("theme")
);
--> statement-breakpoint
CREATE TABLE "tiles" (
	"tile_set_hash" text NOT NULL,
	"zoom" integer NOT NULL,
	"x" integer NOT NULL,
	"y" integer NOT NULL,
	"png" "bytea" NOT NULL,
	CONSTRAINT "tiles_tile_set_hash_zoom_x_y_pk" PRIMARY KEY("tile_set_hash","zoom","x","y")
);
--> statement-breakpoint
ALTER TABLE "tiles" ADD CONSTRAINT "tiles_tile_set_hash_tile_sets_hash_fk" FOREIGN KEY ("tile_set_hash") REFERENCES "public"."tile_sets"("hash") ON DELETE cascade ON UPDATE no action;