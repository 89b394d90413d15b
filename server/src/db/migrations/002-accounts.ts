export const accounts = /* sql */ `
  CREATE TYPE user_role AS ENUM ('owner', 'partner_staff', 'admin');

  CREATE TABLE users (
    id                   uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email                text NOT NULL UNIQUE CHECK (email = lower(email)),
    email_proven         boolean NOT NULL DEFAULT false,
    password_hash        text,
    role                 user_role NOT NULL DEFAULT 'owner',
    partner_id           uuid REFERENCES partners,
    notify               jsonb NOT NULL,
    counter_paused_until timestamptz,
    created_at           timestamptz NOT NULL DEFAULT now(),
    CONSTRAINT only_staff_have_a_partner
      CHECK ((role = 'partner_staff') = (partner_id IS NOT NULL))
  );

  CREATE TABLE sessions (
    id           uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    token_hash   text NOT NULL UNIQUE,
    user_id      uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    by_link      boolean NOT NULL DEFAULT false,
    created_at   timestamptz NOT NULL DEFAULT now(),
    last_used_at timestamptz NOT NULL DEFAULT now()
  );
  CREATE INDEX ON sessions (user_id);

  CREATE TABLE sign_in_links (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    token_hash text NOT NULL UNIQUE,
    email      text NOT NULL,
    expires_at timestamptz NOT NULL,
    resend_at  timestamptz
  );
  CREATE INDEX ON sign_in_links (email);

  -- The columns are those that rate-limiter-flexible expects.
  CREATE TABLE rate_limits (
    key    varchar(255) PRIMARY KEY,
    points integer NOT NULL DEFAULT 0,
    expire bigint
  );
`;
