export const notifications = /* sql */ `
  CREATE TYPE notice_event AS ENUM
    ('deposit', 'pickup', 'return', 'code_expired', 'failed_attempts');

  CREATE TABLE notifications (
    id       uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    key_id   uuid NOT NULL,
    event    notice_event NOT NULL,
    title    text NOT NULL,
    body     text NOT NULL,
    at       timestamptz NOT NULL
  );
  CREATE INDEX ON notifications (owner_id, at);
`;
