-- Money is integer cents. Instants come from the bank's clock, so no column defaults to now().

create table bank (
	only_row boolean primary key default true check (only_row),
	mode text not null check (mode in ('sandbox', 'live'))
);

create table customers (
	id uuid primary key,
	customer_number text not null unique,
	name text not null,
	phone text not null unique check (phone ~ '^[2-9][0-9]{9}$'),
	email text,
	address text,
	pin_hash text,
	biometric_enabled boolean not null default false,
	failed_pin_count integer not null default 0,
	locked_until timestamptz,
	frozen boolean not null default false,
	-- A new sign-in ends the one before, so her only sign-in lives on her row and under its lock.
	token_hash text unique,
	token_pin_check text,
	token_expires_at timestamptz,
	outgoing_date date not null default '1970-01-01',
	outgoing_cents bigint not null default 0 constraint within_daily_limit check (outgoing_cents between 0 and 5000000),
	created_at timestamptz not null
) with (fillfactor = 70);

create table one_time_codes (
	id uuid primary key,
	purpose text not null,
	-- What was typed, and the phone that the code went to. The phone is null if none was sent.
	identifier text not null,
	phone text,
	customer_id uuid references customers,
	code_hash text not null,
	tries integer not null default 0,
	spent boolean not null default false,
	created_at timestamptz not null
);
create index on one_time_codes (identifier, created_at);
create index on one_time_codes (phone, created_at);

create table accounts (
	id uuid primary key,
	customer_id uuid not null references customers,
	type text not null check (type in ('savings', 'credit', 'insurance')),
	product_name text not null,
	account_number text not null unique,
	interbank_key text,
	status text not null check (status in ('active', 'blocked', 'closed')),
	-- On a credit account the balance is the principal owed, as a negative number.
	balance_cents bigint not null default 0,
	pocketed_cents bigint not null default 0 check (pocketed_cents >= 0),
	held_cents bigint not null default 0 check (held_cents >= 0),
	insurance jsonb,
	opened_at timestamptz not null,
	unique (customer_id, id),
	constraint available_not_negative check (type = 'credit' or balance_cents - pocketed_cents - held_cents >= 0)
) with (fillfactor = 70);

create table loans (
	account_id uuid primary key references accounts,
	kind text not null check (kind in ('group', 'individual')),
	group_id text,
	group_name text,
	check ((kind = 'group') = (group_id is not null))
);
create index on loans (group_id);

create table installments (
	id uuid primary key,
	loan_account_id uuid not null references loans,
	number integer not null,
	due_date date not null,
	amount_cents bigint not null check (amount_cents > 0),
	interest_cents bigint not null check (interest_cents between 0 and amount_cents),
	paid_cents bigint not null check (paid_cents between 0 and amount_cents),
	unique (loan_account_id, number)
);

create table pockets (
	id uuid primary key,
	customer_id uuid not null,
	account_id uuid not null,
	idempotency_key uuid,
	name text not null,
	name_key text not null,
	goal_cents bigint check (goal_cents > 0),
	target_date date,
	balance_cents bigint not null default 0 check (balance_cents >= 0),
	status text not null check (status in ('open', 'closed')),
	created_at timestamptz not null,
	foreign key (customer_id, account_id) references accounts (customer_id, id),
	unique (customer_id, idempotency_key),
	constraint closed_pocket_is_empty check (status = 'open' or balance_cents = 0)
);
create unique index on pockets (account_id, name_key) where status = 'open';

create table billers (
	id text primary key,
	name text not null,
	category text not null,
	reference_regex text not null,
	amount_mode text not null check (amount_mode in ('fixed_from_biller', 'user_entered'))
);

create table carriers (
	id text primary key,
	name text not null,
	amounts_cents integer[] not null
);

create table payees (
	id uuid primary key,
	customer_id uuid not null references customers,
	idempotency_key uuid,
	kind text not null check (kind in ('transfer', 'biller', 'airtime')),
	alias text not null,
	destination text not null,
	-- The same for every way of writing one destination.
	identity text not null,
	-- Rises when the destination changes, so that a payment can name the one that she reviewed.
	revision integer not null default 1,
	bank_name text,
	account_id uuid references accounts,
	holder_name text,
	biller_id text references billers,
	carrier text references carriers,
	created_at timestamptz not null,
	unique (customer_id, kind, identity),
	unique (customer_id, idempotency_key)
);

create table holder_lookups (
	customer_id uuid references customers,
	date date,
	account_number text,
	primary key (customer_id, date, account_number)
);

create table operations (
	id uuid primary key,
	customer_id uuid not null,
	idempotency_key uuid not null,
	fingerprint text not null,
	type text not null check (
		type in ('transfer_internal', 'transfer_interbank', 'credit_payment', 'bill', 'airtime', 'donation', 'pocket_move')
	),
	source_account_id uuid not null,
	-- No foreign key: an operation keeps its own copy of the recipient, and outlives the payee.
	payee_id uuid,
	recipient jsonb not null,
	destination text not null,
	details jsonb,
	amount_cents bigint not null check (amount_cents > 0),
	fee_cents bigint not null constraint fee_is_zero check (fee_cents = 0),
	concept text,
	reference text not null,
	tracking_key text,
	status text not null check (status in ('pending', 'completed', 'rejected', 'returned')),
	reason text,
	-- The bank day whose limit this counts toward, if any.
	limit_date date,
	latitude double precision,
	longitude double precision,
	created_at timestamptz not null,
	settled_at timestamptz,
	next_attempt_at timestamptz,
	foreign key (customer_id, source_account_id) references accounts (customer_id, id),
	constraint one_operation_per_key unique (idempotency_key, customer_id),
	constraint pending_is_pursued check ((status = 'pending') = (next_attempt_at is not null))
);
create index on operations (customer_id, created_at, id);
create index on operations (next_attempt_at) where next_attempt_at is not null;

-- Keys that ended without an operation: refused, or voided (which has no fingerprint).
create table closed_keys (
	customer_id uuid references customers,
	idempotency_key uuid,
	fingerprint text,
	refusal jsonb not null,
	closed_at timestamptz not null,
	primary key (customer_id, idempotency_key)
);

-- The ledger. One row is one debit and the equal credit, so the books cannot be out of balance.
-- A side is a customer's account or, where that is null, one of the bank's own.
create table entries (
	id uuid not null,
	kind text not null,
	debit_account_id uuid references accounts,
	credit_account_id uuid references accounts,
	bank_account text,
	amount_cents bigint not null check (amount_cents > 0),
	debit_label text,
	credit_label text,
	concept text,
	reference text,
	operation_id uuid,
	posted_at timestamptz not null,
	primary key (id),
	constraint two_sides check (
		num_nonnulls(debit_account_id, credit_account_id, bank_account) = 2 and debit_account_id <> credit_account_id
	)
);
create index on entries (debit_account_id, posted_at, id) where debit_account_id is not null;
create index on entries (credit_account_id, posted_at, id) where credit_account_id is not null;
create unique index one_return_per_operation on entries (operation_id) where kind = 'return';

create function refuse_change() returns trigger language plpgsql as $$
begin
	raise exception '% is append-only', tg_table_name;
end
$$;
create trigger append_only before update or delete or truncate on entries
	for each statement execute function refuse_change();

-- Texts that wait for the gateway. A row is deleted once it is sent, since it may hold a code.
create table outgoing_texts (
	id uuid primary key,
	phone text not null,
	body text not null,
	next_attempt_at timestamptz not null,
	expires_at timestamptz not null
);
create index on outgoing_texts (next_attempt_at);

create table staff (
	id uuid primary key,
	username text not null unique,
	name text not null,
	role text not null check (role in ('advisor', 'core')),
	secret_hash text not null unique,
	created_at timestamptz not null
);
