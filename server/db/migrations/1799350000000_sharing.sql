-- Up Migration

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  name text NOT NULL
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  token_hash text NOT NULL UNIQUE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE sign_in_codes (
  email text NOT NULL,
  code_hash text NOT NULL,
  wrong_tries integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (email, code_hash)
);

-- One row for each counted try, so that a limit's window slides.
CREATE TABLE quota_uses (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  key text NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON quota_uses (key, expires_at);

-- Revisions start from the clock, which ticks faster than members can edit. So a timetable that is
-- shared again after a deletion, or restored from a backup, never repeats one that a device holds.
CREATE FUNCTION unseen_revision() RETURNS bigint LANGUAGE sql
  RETURN (extract(epoch FROM clock_timestamp()) * 1000)::bigint;

-- The members are on the row, so the statement that locks it also sees who is in it by then.
CREATE TABLE timetables (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  owner_id uuid NOT NULL REFERENCES users,
  member_ids uuid[] NOT NULL CHECK (cardinality(member_ids) <= 4 AND owner_id = ANY (member_ids)),
  revision bigint NOT NULL DEFAULT unseen_revision(),
  updated_at timestamptz NOT NULL DEFAULT now()
) WITH (fillfactor = 80);
CREATE INDEX ON timetables (owner_id);
CREATE INDEX ON timetables USING gin (member_ids) WITH (fastupdate = off);

-- A slot is stored as the API shows it. Its id means nothing outside its timetable.
CREATE TABLE slots (
  timetable_id uuid NOT NULL REFERENCES timetables ON DELETE CASCADE,
  id uuid NOT NULL,
  slot jsonb NOT NULL,
  deleted boolean NOT NULL GENERATED ALWAYS AS ((slot -> 'deleted')::boolean) STORED,
  PRIMARY KEY (timetable_id, id)
) WITH (fillfactor = 80);

CREATE TABLE verdicts (
  timetable_id uuid NOT NULL REFERENCES timetables ON DELETE CASCADE,
  edit_id uuid NOT NULL,
  applied boolean NOT NULL,
  at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (timetable_id, edit_id)
);
CREATE INDEX ON verdicts (at);

-- edited_by has no foreign key, because a change outlives its editor's account.
CREATE TABLE changes (
  timetable_id uuid NOT NULL REFERENCES timetables ON DELETE CASCADE,
  revision bigint NOT NULL,
  at timestamptz NOT NULL DEFAULT now(),
  edited_by uuid NOT NULL,
  before jsonb,
  after jsonb NOT NULL,
  PRIMARY KEY (timetable_id, revision)
);
CREATE INDEX ON changes (at);

CREATE TABLE invites (
  code text PRIMARY KEY,
  timetable_id uuid NOT NULL REFERENCES timetables ON DELETE CASCADE,
  used boolean NOT NULL DEFAULT false,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON invites (timetable_id);
CREATE UNIQUE INDEX one_open_invite ON invites (timetable_id) WHERE NOT used;
