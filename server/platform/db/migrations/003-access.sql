-- One a customer: a new code replaces the old, and using it deletes it.
create table activation_codes (
	customer_id uuid primary key references customers,
	code_hash text not null,
	tries integer not null,
	expires_at timestamptz not null
);

-- A keyed hash of her last PIN change, by which a second copy of that request is known.
alter table customers add column last_pin_change text;
