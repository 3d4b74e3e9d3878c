-- A database written by version 1.0.0. Later versions must migrate it: never edit this file.
CREATE SCHEMA drizzle;
CREATE TABLE drizzle.__drizzle_migrations (
    id integer NOT NULL,
    hash text NOT NULL,
    created_at bigint
);
CREATE SEQUENCE drizzle.__drizzle_migrations_id_seq
    AS integer
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE drizzle.__drizzle_migrations_id_seq OWNED BY drizzle.__drizzle_migrations.id;
CREATE TABLE public.categories (
    id text NOT NULL,
    name text NOT NULL,
    icon text NOT NULL,
    parent_id text,
    sort_order integer NOT NULL
);
CREATE TABLE public.content_revisions (
    version integer NOT NULL,
    revision_id uuid DEFAULT gen_random_uuid() NOT NULL,
    created_at timestamp with time zone DEFAULT now() NOT NULL
);
CREATE TABLE public.feedback_messages (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    idempotency_key text NOT NULL,
    topic text NOT NULL,
    body text NOT NULL,
    reply_email text,
    created_at timestamp with time zone DEFAULT now() NOT NULL,
    delivery_state text DEFAULT 'queued'::text NOT NULL,
    attempt_count integer DEFAULT 0 NOT NULL,
    last_error text,
    sent_at timestamp with time zone
);
CREATE TABLE public.map_imports (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    file_name text NOT NULL,
    content bytea,
    bounds jsonb,
    status jsonb NOT NULL,
    updated_at timestamp with time zone DEFAULT now() NOT NULL
);
CREATE TABLE public.opening_hours (
    place_id text NOT NULL,
    weekday smallint NOT NULL,
    opens text NOT NULL,
    closes text NOT NULL,
    note text
);
CREATE TABLE public.operator_sessions (
    token_hash text NOT NULL,
    operator_id uuid NOT NULL,
    csrf_token text NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.operators (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    email text NOT NULL,
    password_hash text NOT NULL
);
CREATE TABLE public.package_archives (
    kind text NOT NULL,
    sort_order integer NOT NULL,
    theme text,
    file_name text NOT NULL
);
CREATE TABLE public.password_attempts (
    key_hash text NOT NULL,
    attempt_count integer NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.place_images (
    id text NOT NULL,
    place_id text NOT NULL,
    sort_order integer NOT NULL,
    file_name text NOT NULL,
    thumbnail_file_name text NOT NULL,
    width integer NOT NULL,
    height integer NOT NULL,
    caption text,
    credit text
);
CREATE TABLE public.places (
    id text NOT NULL,
    category_id text NOT NULL,
    name text NOT NULL,
    description text NOT NULL,
    description_credit text,
    lat double precision NOT NULL,
    lon double precision NOT NULL,
    street text NOT NULL,
    postcode text NOT NULL,
    city text NOT NULL,
    phone text,
    email text,
    website text,
    is_business boolean NOT NULL,
    wheelchair text,
    keywords text[] NOT NULL,
    hours_text text,
    deleted boolean NOT NULL,
    osm_id text,
    hours_expression text,
    edited_fields text[] NOT NULL,
    is_missing_from_extract boolean NOT NULL,
    content_version integer NOT NULL,
    updated_at timestamp with time zone NOT NULL
);
CREATE TABLE public.special_hours (
    place_id text NOT NULL,
    start_date date NOT NULL,
    end_date date NOT NULL,
    opens text,
    closes text,
    note text
);
CREATE TABLE public.stored_files (
    name text NOT NULL,
    content_type text NOT NULL,
    byte_size integer NOT NULL,
    content bytea NOT NULL
);
CREATE TABLE public.tile_sets (
    hash text NOT NULL,
    theme text NOT NULL
);
CREATE TABLE public.tiles (
    tile_set_hash text NOT NULL,
    zoom integer NOT NULL,
    x integer NOT NULL,
    y integer NOT NULL,
    png bytea NOT NULL
);
CREATE TABLE public.towns (
    id integer DEFAULT 1 NOT NULL,
    name text NOT NULL,
    time_zone text NOT NULL,
    country_code text NOT NULL,
    region text,
    bounds jsonb,
    center jsonb,
    operator_name text DEFAULT ''::text NOT NULL,
    operator_address text DEFAULT ''::text NOT NULL,
    operator_phone text,
    operator_email text,
    operator_website text,
    privacy_policy text DEFAULT ''::text NOT NULL,
    legal_notice text DEFAULT ''::text NOT NULL,
    CONSTRAINT towns_single_row CHECK ((id = 1))
);
ALTER TABLE ONLY drizzle.__drizzle_migrations ALTER COLUMN id SET DEFAULT nextval('drizzle.__drizzle_migrations_id_seq'::regclass);
INSERT INTO drizzle.__drizzle_migrations VALUES (1, 'f230ccae9a6b56a19a1122216df171b58ea62798c4ab04a8071b7909fee3f5a9', 1799389179233);
INSERT INTO drizzle.__drizzle_migrations VALUES (2, '5d3cc5d425972978d1480bd5cff4071319035a4d4f4cea63aa08428c93722e86', 1799389414138);
INSERT INTO drizzle.__drizzle_migrations VALUES (3, 'ecc67d2b31e5556c5ff79afb73d933c493d72d59bce245158c6f9dcaa4b64478', 1799389472978);
INSERT INTO drizzle.__drizzle_migrations VALUES (4, '08f9c8da1f9468a02ec158428d9fc6e36b2a6b3912947231718e6beea9be4508', 1799390640206);
INSERT INTO public.categories VALUES ('sights', 'Sights', 'castle', NULL, 1);
INSERT INTO public.categories VALUES ('food', 'Food and drink', 'silverware-fork-knife', NULL, 2);
INSERT INTO public.categories VALUES ('retail', 'Retail', 'shopping', NULL, 3);
INSERT INTO public.categories VALUES ('facilities', 'Facilities', 'information', NULL, 4);
INSERT INTO public.categories VALUES ('infrastructure', 'Infrastructure', 'bus', NULL, 5);
INSERT INTO public.categories VALUES ('trade', 'Trade and business', 'briefcase', NULL, 6);
INSERT INTO public.categories VALUES ('museum', 'Museum', 'bank', 'sights', 1);
INSERT INTO public.content_revisions VALUES (1, '85cd2e12-e147-4ba0-906e-1abb615ee4fe', '2027-01-08 06:32:34.010097+00');
INSERT INTO public.content_revisions VALUES (2, '44fda164-f930-41ed-91f7-912983129d2c', '2027-01-08 06:32:34.032621+00');
INSERT INTO public.content_revisions VALUES (3, '669bf395-1de7-44b5-ae2a-33c3ef008f32', '2027-01-08 06:32:34.055511+00');
INSERT INTO public.feedback_messages VALUES ('f2a9a847-bf50-4c7c-a5e6-fc941a3de018', '91f67325-e074-46c7-88ae-99d159a6a13d', 'question', 'When does the castle open?', NULL, '2027-01-08 06:32:34.081032+00', 'sent', 1, NULL, '2027-01-08 06:32:34.098683+00');
INSERT INTO public.opening_hours VALUES ('place-1', 1, '09:00', '18:00', NULL);
INSERT INTO public.operators VALUES ('6dfae31a-58c6-431e-96ab-e7f3b9d969af', 'ada@town.example', '$argon2id$v=19$m=19456,t=2,p=1$gsMKjCOp2cYGDcHny4f95Q$QW00+wNFc770LtTbhzjlLlZnzBOkgpGM6VtM4CoAMeE');
INSERT INTO public.place_images VALUES ('image-1', 'place-1', 0, 'd824c88ff812abcb7e682c6f3d52879916ee78594ad67354b6ac40235f8cc854.jpg', 'fb599e5331239501741c78d86085a913a4453b6df274207f7dbc0c0fd072d7f3.jpg', 1024, 768, NULL, NULL);
INSERT INTO public.places VALUES ('place-2', 'museum', 'Toy Museum', '', NULL, 49.41, 8.71, '', '', '', NULL, NULL, NULL, false, NULL, '{}', NULL, true, NULL, NULL, '{}', false, 2, '2027-01-08 06:32:34.046+00');
INSERT INTO public.places VALUES ('place-1', 'museum', 'Town Museum', '', NULL, 49.41, 8.71, '', '', '', NULL, NULL, NULL, false, NULL, '{history}', NULL, false, NULL, NULL, '{name}', false, 3, '2027-01-08 06:32:34.064+00');
INSERT INTO public.special_hours VALUES ('place-1', '2027-01-11', '2027-01-11', NULL, NULL, NULL);
INSERT INTO public.stored_files VALUES ('d824c88ff812abcb7e682c6f3d52879916ee78594ad67354b6ac40235f8cc854.jpg', 'image/jpeg', 13, '\x70686f746f20696d6167652d31');
INSERT INTO public.stored_files VALUES ('fb599e5331239501741c78d86085a913a4453b6df274207f7dbc0c0fd072d7f3.jpg', 'image/jpeg', 17, '\x7468756d626e61696c20696d6167652d31');
INSERT INTO public.towns VALUES (1, 'Testford', 'Europe/Berlin', 'DE', NULL, NULL, NULL, '', '', NULL, NULL, NULL, '', '');
SELECT pg_catalog.setval('drizzle.__drizzle_migrations_id_seq', 4, true);
ALTER TABLE ONLY drizzle.__drizzle_migrations
    ADD CONSTRAINT __drizzle_migrations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.categories
    ADD CONSTRAINT categories_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.content_revisions
    ADD CONSTRAINT content_revisions_pkey PRIMARY KEY (version);
ALTER TABLE ONLY public.feedback_messages
    ADD CONSTRAINT "feedback_messages_idempotencyKey_unique" UNIQUE (idempotency_key);
ALTER TABLE ONLY public.feedback_messages
    ADD CONSTRAINT feedback_messages_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.map_imports
    ADD CONSTRAINT map_imports_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.operator_sessions
    ADD CONSTRAINT operator_sessions_pkey PRIMARY KEY (token_hash);
ALTER TABLE ONLY public.operators
    ADD CONSTRAINT operators_email_unique UNIQUE (email);
ALTER TABLE ONLY public.operators
    ADD CONSTRAINT operators_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.package_archives
    ADD CONSTRAINT package_archives_kind_sort_order_pk PRIMARY KEY (kind, sort_order);
ALTER TABLE ONLY public.password_attempts
    ADD CONSTRAINT password_attempts_pkey PRIMARY KEY (key_hash);
ALTER TABLE ONLY public.place_images
    ADD CONSTRAINT place_images_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.places
    ADD CONSTRAINT "places_osmId_unique" UNIQUE (osm_id);
ALTER TABLE ONLY public.places
    ADD CONSTRAINT places_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.stored_files
    ADD CONSTRAINT stored_files_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.tile_sets
    ADD CONSTRAINT tile_sets_pkey PRIMARY KEY (hash);
ALTER TABLE ONLY public.tile_sets
    ADD CONSTRAINT tile_sets_theme_unique UNIQUE (theme);
ALTER TABLE ONLY public.tiles
    ADD CONSTRAINT tiles_tile_set_hash_zoom_x_y_pk PRIMARY KEY (tile_set_hash, zoom, x, y);
ALTER TABLE ONLY public.towns
    ADD CONSTRAINT towns_pkey PRIMARY KEY (id);
CREATE INDEX feedback_messages_created_at_index ON public.feedback_messages USING btree (created_at);
CREATE INDEX opening_hours_place_id_index ON public.opening_hours USING btree (place_id);
CREATE INDEX place_images_place_id_index ON public.place_images USING btree (place_id);
CREATE INDEX places_category_id_index ON public.places USING btree (category_id);
CREATE INDEX places_content_version_index ON public.places USING btree (content_version);
CREATE INDEX special_hours_place_id_index ON public.special_hours USING btree (place_id);
ALTER TABLE ONLY public.categories
    ADD CONSTRAINT categories_parent_id_categories_id_fk FOREIGN KEY (parent_id) REFERENCES public.categories(id);
ALTER TABLE ONLY public.opening_hours
    ADD CONSTRAINT opening_hours_place_id_places_id_fk FOREIGN KEY (place_id) REFERENCES public.places(id);
ALTER TABLE ONLY public.operator_sessions
    ADD CONSTRAINT operator_sessions_operator_id_operators_id_fk FOREIGN KEY (operator_id) REFERENCES public.operators(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.package_archives
    ADD CONSTRAINT package_archives_file_name_stored_files_name_fk FOREIGN KEY (file_name) REFERENCES public.stored_files(name);
ALTER TABLE ONLY public.place_images
    ADD CONSTRAINT place_images_file_name_stored_files_name_fk FOREIGN KEY (file_name) REFERENCES public.stored_files(name);
ALTER TABLE ONLY public.place_images
    ADD CONSTRAINT place_images_place_id_places_id_fk FOREIGN KEY (place_id) REFERENCES public.places(id);
ALTER TABLE ONLY public.place_images
    ADD CONSTRAINT place_images_thumbnail_file_name_stored_files_name_fk FOREIGN KEY (thumbnail_file_name) REFERENCES public.stored_files(name);
ALTER TABLE ONLY public.places
    ADD CONSTRAINT places_category_id_categories_id_fk FOREIGN KEY (category_id) REFERENCES public.categories(id);
ALTER TABLE ONLY public.special_hours
    ADD CONSTRAINT special_hours_place_id_places_id_fk FOREIGN KEY (place_id) REFERENCES public.places(id);
ALTER TABLE ONLY public.tiles
    ADD CONSTRAINT tiles_tile_set_hash_tile_sets_hash_fk FOREIGN KEY (tile_set_hash) REFERENCES public.tile_sets(hash) ON DELETE CASCADE;
