export const plans = /* sql */ `
  CREATE TYPE plan_name AS ENUM ('free', 'flexible', 'host', 'pro');
  CREATE TYPE plan_status AS ENUM ('active', 'past_due', 'canceled');

  CREATE TABLE subscriptions (
    id                uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    owner_id          uuid NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
    plan              plan_name NOT NULL,
    status            plan_status NOT NULL,
    period_anchor     timestamptz NOT NULL,
    period_start      timestamptz NOT NULL,
    period_end        timestamptz NOT NULL CHECK (period_end > period_start),
    transactions_used integer NOT NULL CHECK (transactions_used >= 0),
    payment_ref       text
  );

  CREATE TABLE payments (
    reference text PRIMARY KEY,
    owner_id  uuid NOT NULL REFERENCES users ON DELETE CASCADE
  );
  CREATE INDEX ON payments (owner_id);
`;
