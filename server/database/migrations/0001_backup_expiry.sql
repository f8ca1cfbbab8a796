-- The last authenticated request. An existing backup counts from this migration.
ALTER TABLE backups ADD COLUMN last_seen_at timestamptz NOT NULL DEFAULT now();
