export const keys = /* sql */ `
  CREATE TYPE fob_status AS ENUM ('unlinked', 'linked', 'retired');
  CREATE TYPE key_state AS ENUM
    ('with_owner', 'at_partner', 'with_recipient', 'archived');

  CREATE TABLE fobs (
    code       text PRIMARY KEY CHECK (code ~ '^KG(-[2-9A-HJKMNP-Z]{4}){2}$'),
    status     fob_status NOT NULL DEFAULT 'unlinked',
    key_id     uuid UNIQUE,
    left_at    uuid REFERENCES partners,
    left_since timestamptz,
    CONSTRAINT only_linked_fobs_have_a_key
      CHECK ((status = 'linked') = (key_id IS NOT NULL)),
    CONSTRAINT only_retired_fobs_are_left_behind
      CHECK (left_at IS NULL OR (status = 'retired' AND left_since IS NOT NULL))
  );
  CREATE INDEX ON fobs (left_at) WHERE left_at IS NOT NULL;

  CREATE TABLE keys (
    id                 uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    owner_id           uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    label              text NOT NULL CHECK (length(label) BETWEEN 1 AND 40),
    fob_code           text NOT NULL REFERENCES fobs,
    state              key_state NOT NULL DEFAULT 'with_owner',
    state_since        timestamptz NOT NULL DEFAULT now(),
    due_back_at        timestamptz,
    home_partner_id    uuid REFERENCES partners,
    current_partner_id uuid REFERENCES partners,
    last_partner_id    uuid REFERENCES partners,
    created_at         timestamptz NOT NULL DEFAULT now(),
    CONSTRAINT only_deposited_keys_have_a_partner
      CHECK ((state = 'at_partner') = (current_partner_id IS NOT NULL))
  );
  CREATE UNIQUE INDEX one_live_key_per_fob ON keys (fob_code)
    WHERE state <> 'archived';
  CREATE INDEX ON keys (owner_id);
  CREATE INDEX ON keys (current_partner_id) WHERE current_partner_id IS NOT NULL;

  ALTER TABLE fobs ADD FOREIGN KEY (key_id) REFERENCES keys;
`;
