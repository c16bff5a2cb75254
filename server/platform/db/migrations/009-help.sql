-- Every text that opened or joined a request, with cards, PINs and codes already hidden.
create table support_texts (
	position bigint generated always as identity primary key,
	request_id uuid not null references support_requests,
	sender text not null,
	body text not null,
	received_at timestamptz not null
);
create index on support_texts (request_id, position);

-- Every payment that she asked about. `subject_id` is an operation's id, a movement's id, or the
-- idempotency key of an attempt, of which the bank may know only what her phone `reported`.
create table support_payments (
	position bigint generated always as identity primary key,
	request_id uuid not null references support_requests,
	kind text not null check (kind in ('operation', 'movement', 'attempt')),
	subject_id uuid not null,
	reported jsonb,
	attached_at timestamptz not null,
	unique (request_id, subject_id),
	constraint attempt_is_reported check ((kind = 'attempt') = (reported is not null))
);

-- A line of `message` had no time of its own, so it takes its request's.
insert into support_texts (request_id, sender, body, received_at)
select request.id, coalesce(request.unidentified_phone, customers.phone), line.body, request.created_at
from support_requests request
left join customers on customers.id = request.customer_id
cross join unnest(string_to_array(request.message, e'\n')) with ordinality as line (body, number)
order by request.created_at, request.id, line.number;

insert into support_payments (request_id, kind, subject_id, attached_at)
select id, 'operation', operation_id, created_at from support_requests where operation_id is not null;

alter table support_requests
	drop column message,
	-- Whether her signed-in app opened or joined it. A text alone proves no identity.
	add column from_app boolean not null default false,
	-- Set on a request that was closed because another of the same person's carries on for it.
	add column merged_into uuid references support_requests,
	add constraint merged_is_closed check (merged_into is null or status = 'closed');

update support_requests set from_app = true
where channel = 'app' or num_nonnulls(idempotency_key, topic, operation_id) > 0;

-- What a text was answered with, so that each kind of answer can be bounded by the day.
alter table incoming_texts add column answer text check (answer in ('request', 'hint', 'line'));
update incoming_texts set answer = 'request' where replied;
alter table incoming_texts drop column replied;
