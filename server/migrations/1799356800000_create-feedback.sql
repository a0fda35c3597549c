-- Up Migration

-- Any other encoding would reject messages in some scripts. SQL_ASCII stores UTF-8 bytes unchanged.
DO $$
BEGIN
  IF current_setting('server_encoding') NOT IN ('UTF8', 'SQL_ASCII') THEN
    RAISE 'server_encoding must be UTF8' USING ERRCODE = 'untranslatable_character';
  END IF;
END $$;

CREATE TABLE feedback (
  id uuid PRIMARY KEY,
  category text NOT NULL,
  message text NOT NULL,
  chapter_id text,
  question_id text,
  app_version text NOT NULL,
  -- ISO 8601, as the device reported it. A wrong clock can be outside the range of timestamptz.
  created_at text NOT NULL,
  received_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX feedback_received_at_index ON feedback (received_at);

-- Down Migration

DROP TABLE feedback;
