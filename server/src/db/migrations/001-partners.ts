export const partners = /* sql */ `
  CREATE EXTENSION IF NOT EXISTS unaccent;

  CREATE FUNCTION searchable(words text) RETURNS text
    IMMUTABLE STRICT PARALLEL SAFE
    RETURN lower(unaccent('unaccent', words));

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
    active    boolean NOT NULL DEFAULT true
  );
  CREATE INDEX ON partners (lat, lng) WHERE active;
  CREATE INDEX ON partners (searchable(city) text_pattern_ops) WHERE active;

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
`;
