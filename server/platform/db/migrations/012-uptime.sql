-- One-time codes have a sweep of their own, so that no backlog of other texts delays them.
alter table outgoing_texts add column urgent boolean not null default false;
drop index outgoing_texts_next_attempt_at_idx;
create index on outgoing_texts (urgent, next_attempt_at);
-- Texts that were waiting before this column count as queued now.
alter table outgoing_texts add column queued_at timestamptz not null default now();

-- The phone that asked, if it has signed in before. Its texts and guesses are counted apart.
alter table one_time_codes add column device_id uuid;
create index on one_time_codes (customer_id, created_at) where phone is not null;
create index on one_time_codes (identifier, created_at) where tries > 0;
