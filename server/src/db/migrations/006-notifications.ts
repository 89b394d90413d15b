export const notifications = /* sql */ `
  CREATE TYPE notice_event AS ENUM
    ('deposit', 'pickup', 'return', 'code_expired', 'failed_attempts');

  CREATE TABLE notifications (
    id           uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    owner_id     uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    key_id       uuid NOT NULL,
    event        notice_event NOT NULL,
    title        text NOT NULL,
    body         text NOT NULL,
    at           timestamptz NOT NULL,
    written_by   xid8 NOT NULL DEFAULT pg_current_xact_id(),
    acknowledged boolean NOT NULL DEFAULT false,
    mailed       boolean NOT NULL DEFAULT false,
    mail_at      timestamptz DEFAULT clock_timestamp() + interval '10.5 seconds'
  );
  CREATE INDEX ON notifications (owner_id, at);
  CREATE INDEX ON notifications (written_by);
  CREATE INDEX ON notifications (mail_at) WHERE mail_at IS NOT NULL;
`;
