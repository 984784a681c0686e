-- Run this on a database restored from a backup, before any server starts on it.
BEGIN;

-- Devices hold revisions from after the backup, and would take a repeat of one for "no news".
UPDATE timetables SET revision = greatest(revision + 1, unseen_revision());

-- The backup may hold secrets that were used or withdrawn since, such as a lost phone's token.
DELETE FROM sessions;
DELETE FROM sign_in_codes;
DELETE FROM invites WHERE NOT used;

COMMIT;
