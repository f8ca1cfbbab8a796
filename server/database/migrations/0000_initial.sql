-- The newest revision of each backup. Its row lock serializes concurrent uploads.
CREATE TABLE backups (
  device_id uuid PRIMARY KEY,
  revision_id uuid NOT NULL,
  revision_number integer NOT NULL
);

CREATE TABLE backup_revisions (
  device_id uuid NOT NULL REFERENCES backups ON DELETE CASCADE,
  revision_number integer NOT NULL,
  revision_id uuid NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  size_bytes integer NOT NULL,
  snapshot bytea NOT NULL,
  PRIMARY KEY (device_id, revision_number)
);
-- Ciphertext does not compress.
ALTER TABLE backup_revisions ALTER COLUMN snapshot SET STORAGE EXTERNAL;

CREATE TABLE suggestions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  created_at timestamptz NOT NULL DEFAULT now(),
  screen text NOT NULL,
  text text NOT NULL
);
CREATE INDEX suggestions_by_time ON suggestions (created_at DESC, id);

CREATE TABLE desktop_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  created_at timestamptz NOT NULL DEFAULT now(),
  name text NOT NULL,
  email text NOT NULL,
  company text NOT NULL,
  operating_system text NOT NULL,
  note text NOT NULL,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'approved', 'declined'))
);
CREATE INDEX desktop_requests_pending_first ON desktop_requests ((status <> 'pending'), created_at DESC, id);

CREATE TABLE mail_outbox (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  created_at timestamptz NOT NULL DEFAULT now(),
  recipient text NOT NULL,
  subject text NOT NULL,
  body text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  next_attempt_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX mail_outbox_by_next_attempt ON mail_outbox (next_attempt_at);
