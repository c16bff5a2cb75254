create table support_requests (
	id uuid primary key,
	-- A request is a customer's, and goes to the number that she has now, or it is an unknown number's.
	customer_id uuid references customers,
	unidentified_phone text,
	idempotency_key uuid,
	reference text not null,
	kind text not null check (kind in ('callback', 'data_deletion')),
	channel text not null check (channel in ('sms', 'app')),
	status text not null check (status in ('open', 'contacted', 'closed')),
	topic text,
	operation_id uuid references operations,
	message text,
	replied boolean not null default false,
	cancelled boolean not null default false,
	created_at timestamptz not null,
	due_by timestamptz not null,
	last_tried_at timestamptz,
	-- When she last asked again after the due time.
	chased_at timestamptz,
	ended_at timestamptz,
	claimed_by uuid references staff,
	claimed_until timestamptz,
	unique (customer_id, idempotency_key),
	constraint one_requester check (num_nonnulls(customer_id, unidentified_phone) = 1),
	constraint due_in_30_minutes check (kind <> 'callback' or due_by = created_at + interval '30 minutes'),
	constraint open_until_ended check ((status = 'open') = (ended_at is null))
);
create unique index one_open_per_customer on support_requests (customer_id, kind) where status = 'open';
create unique index one_open_per_number on support_requests (unidentified_phone) where status = 'open';
create unique index one_open_per_reference on support_requests (reference) where status = 'open';
create index on support_requests (kind, due_by) where status = 'open';
create index on support_requests (customer_id, created_at, id);
create index on support_requests (created_at);
create index on support_requests (ended_at);

-- Who did what to a request, and when. The advisor is null where the customer did it.
create table support_actions (
	position bigint generated always as identity primary key,
	request_id uuid not null references support_requests,
	action text not null check (action in ('claimed', 'released', 'no_answer', 'contacted', 'closed', 'cancelled')),
	advisor_id uuid references staff,
	at timestamptz not null
);
create index on support_actions (request_id, position);
create trigger append_only before update or delete or truncate on support_actions
	for each statement execute function refuse_change();

-- Help texts that were taken in, so that one delivered again does nothing and replies can be counted.
create table incoming_texts (
	sender text,
	gateway_id text,
	replied boolean not null default false,
	received_at timestamptz not null,
	primary key (sender, gateway_id)
);
create index on incoming_texts (received_at);

create table desk_sessions (
	token_hash text primary key,
	advisor_id uuid not null references staff on delete cascade,
	expires_at timestamptz not null
);
