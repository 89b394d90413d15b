export const handOvers = /* sql */ `
  CREATE TYPE counter_action AS ENUM ('deposit', 'pickup', 'return');
  CREATE TYPE code_status AS ENUM
    ('dormant', 'active', 'used', 'expired', 'revoked');

  CREATE TABLE access_codes (
    id                 uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    key_id             uuid NOT NULL REFERENCES keys ON DELETE CASCADE,
    code_hash          text COLLATE "C" NOT NULL UNIQUE,
    secret_id          text NOT NULL,
    type               counter_action NOT NULL,
    parent_code_id     uuid REFERENCES access_codes ON DELETE CASCADE,
    allow_return       boolean NOT NULL DEFAULT false,
    valid_from         timestamptz NOT NULL,
    expires_at         timestamptz NOT NULL CHECK (expires_at > valid_from),
    status             code_status NOT NULL,
    recipient_nickname text,
    failed_attempts    integer NOT NULL DEFAULT 0 CHECK (failed_attempts <= 5),
    guess_hashes       text[] NOT NULL DEFAULT '{}',
    locked_out         boolean NOT NULL DEFAULT false,
    listed             boolean NOT NULL DEFAULT true,
    used_at            timestamptz,
    created_at         timestamptz NOT NULL DEFAULT now(),
    CONSTRAINT only_return_codes_have_a_parent
      CHECK ((type = 'return') = (parent_code_id IS NOT NULL)),
    CONSTRAINT only_used_codes_have_a_time_of_use
      CHECK ((status = 'used') = (used_at IS NOT NULL))
  );
  CREATE INDEX ON access_codes (key_id, created_at);
  CREATE INDEX ON access_codes (key_id)
    WHERE status IN ('active', 'dormant') OR locked_out;
  CREATE INDEX ON access_codes (expires_at) WHERE status = 'active';
  CREATE INDEX ON access_codes (parent_code_id) WHERE parent_code_id IS NOT NULL;

  -- A movement outlives its people, with only its partner, type and time.
  CREATE TABLE movements (
    id            uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    owner_id      uuid REFERENCES users,
    key_id        uuid REFERENCES keys,
    code_id       uuid REFERENCES access_codes,
    staff_user_id uuid REFERENCES users ON DELETE SET NULL,
    partner_id    uuid NOT NULL REFERENCES partners,
    type          counter_action NOT NULL,
    at            timestamptz(3) NOT NULL,
    CONSTRAINT one_movement_per_code UNIQUE (code_id)
  );
  CREATE INDEX ON movements (owner_id, at, id);
  CREATE INDEX ON movements (key_id, at, id);
  CREATE INDEX ON movements (staff_user_id);

  CREATE TABLE counter_presses (
    press_hash    text COLLATE "C" PRIMARY KEY,
    staff_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    outcome       text NOT NULL,
    at            timestamptz NOT NULL
  );
  CREATE INDEX ON counter_presses (staff_user_id, at);
`;
