export const partners = /* sql */ `
  CREATE EXTENSION IF NOT EXISTS unaccent;
  CREATE EXTENSION IF NOT EXISTS cube;

  -- Bodies written with RETURN bind their names now, so they still work under
  -- the empty search_path of a restore.

  -- ICU knows every script's cases, whatever the database's locale. Upper case,
  -- because a lower-case sigma depends on where the typing stopped.
  CREATE FUNCTION searchable(words text) RETURNS text
    IMMUTABLE STRICT PARALLEL SAFE
    RETURN upper(
      translate(
        unaccent('unaccent',
          regexp_replace(normalize(words, NFKD), '[\\u0300-\\u036f]', '', 'g')),
        '-', ' ') COLLATE "und-x-icu");

  -- A place as a point in space, on a globe of radius 1. A box around such a
  -- point knows no date line and no pole.
  CREATE FUNCTION on_globe(lat double precision, lng double precision)
    RETURNS cube IMMUTABLE PARALLEL SAFE
    RETURN cube(ARRAY[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)]);

  CREATE TABLE partners (
    id        uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name      text NOT NULL,
    city      text NOT NULL,
    address   text NOT NULL,
    lat       double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lng       double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
    hours     text NOT NULL,
    time_zone text NOT NULL,
    capacity  integer NOT NULL CHECK (capacity >= 0),
    held      integer NOT NULL DEFAULT 0 CHECK (held >= 0),
    active    boolean NOT NULL DEFAULT true,
    name_key  text COLLATE "C" GENERATED ALWAYS AS (searchable(name)) STORED,
    city_key  text COLLATE "C" GENERATED ALWAYS AS (searchable(city)) STORED
  );
  CREATE INDEX partners_by_place ON partners USING gist (on_globe(lat, lng))
    WHERE active;
  CREATE INDEX partners_by_city ON partners (city_key) WHERE active;
  -- Lets a search that matches thousands stop at the first page of names.
  CREATE INDEX partners_by_name ON partners (name_key, id) WHERE active;

  CREATE TABLE partner_applications (
    id            uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    business_name text NOT NULL,
    city          text NOT NULL,
    contact_email text NOT NULL,
    contact_phone text NOT NULL,
    hours         text NOT NULL,
    status        text NOT NULL DEFAULT 'pending'
                  CHECK (status IN ('pending', 'approved', 'rejected')),
    created_at    timestamptz NOT NULL DEFAULT now()
  );
  CREATE UNIQUE INDEX one_pending_copy ON partner_applications
    (contact_email, business_name, city, contact_phone, hours)
    WHERE status = 'pending';
`;
