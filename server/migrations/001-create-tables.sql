-- One sequence for all codes, so that a cursor stays valid after a code's records are deleted.
CREATE SEQUENCE record_revisions;

CREATE TABLE records (
  token_hash bytea NOT NULL,
  id uuid NOT NULL,
  kind text NOT NULL,
  updated_at bigint NOT NULL,
  is_deleted boolean NOT NULL,
  payload text NOT NULL,
  revision bigint NOT NULL DEFAULT nextval('record_revisions'),
  PRIMARY KEY (token_hash, id)
);

CREATE INDEX records_by_revision ON records (token_hash, revision);

-- Unlogged: losing the counters in a crash only restarts the current minute.
CREATE UNLOGGED TABLE request_counts (
  client_hash bytea PRIMARY KEY,
  minute timestamptz NOT NULL,
  request_count integer NOT NULL
);
