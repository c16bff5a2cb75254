-- Calls of the core system that were carried out, and the record that each one made.
create table core_calls (
	idempotency_key uuid primary key,
	fingerprint text not null,
	record_id uuid,
	created_at timestamptz not null
);

-- The core system reads these newest first.
create index on customers (created_at, id);
create index on accounts (opened_at, id);

-- Accounts opened in the app, with the terms that she accepted.
create table account_openings (
	id uuid primary key,
	customer_id uuid not null,
	account_id uuid not null unique,
	idempotency_key uuid,
	terms_version text not null,
	created_at timestamptz not null,
	foreign key (customer_id, account_id) references accounts (customer_id, id),
	unique (customer_id, idempotency_key)
);

create table direct_debits (
	id uuid primary key,
	customer_id uuid not null,
	account_id uuid not null,
	idempotency_key uuid,
	creditor_name text not null,
	reference text not null,
	-- Each is the same for every way of writing one creditor, or one reference.
	creditor_key text not null,
	reference_key text not null,
	max_cents bigint not null check (max_cents > 0),
	start_date date not null,
	status text not null check (status in ('active', 'suspended', 'cancelled')),
	created_at timestamptz not null,
	foreign key (customer_id, account_id) references accounts (customer_id, id),
	unique (customer_id, idempotency_key)
);
create unique index one_active_direct_debit on direct_debits (customer_id, creditor_key, reference_key)
	where status = 'active';
create index on direct_debits (created_at, id);
create index on direct_debits (status, created_at, id);

create table direct_debit_charges (
	id uuid primary key,
	direct_debit_id uuid not null references direct_debits,
	amount_cents bigint not null check (amount_cents > 0),
	status text not null check (status in ('completed', 'rejected')),
	reason text,
	movement_id uuid unique references entries deferrable initially deferred,
	created_at timestamptz not null,
	check ((status = 'completed') = (movement_id is not null)),
	check ((status = 'rejected') = (reason is not null))
);
create index on direct_debit_charges (direct_debit_id, created_at, id);

create table payroll_requests (
	id uuid primary key,
	customer_id uuid not null,
	account_id uuid not null,
	idempotency_key uuid,
	employer_name text not null,
	origin_bank text not null,
	origin_interbank_key text not null,
	status text not null check (status in ('submitted', 'in_review', 'approved', 'rejected')),
	reason text,
	-- No request is made without her consent, so this is also when she gave it.
	created_at timestamptz not null,
	updated_at timestamptz not null,
	foreign key (customer_id, account_id) references accounts (customer_id, id),
	unique (customer_id, idempotency_key)
);
create unique index one_open_payroll_request on payroll_requests (customer_id)
	where status in ('submitted', 'in_review');
create index on payroll_requests (created_at, id);
create index on payroll_requests (status, created_at, id);

create table points (
	id text primary key,
	kind text not null check (kind in ('branch', 'atm')),
	name text not null,
	address text not null,
	city text not null,
	city_key text not null,
	hours text,
	latitude double precision not null,
	longitude double precision not null
);
