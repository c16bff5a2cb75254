alter table support_actions
	drop constraint support_actions_action_check,
	-- What an outcome overwrote on its request, which an undo puts back.
	add column replaced jsonb;

alter table support_requests
	-- When an advisor first called, answered or not. The promise is measured by this.
	add column first_called_at timestamptz,
	-- The customer whom an advisor takes an unknown number to be. The call still goes to that number.
	add column tied_customer_id uuid references customers;

update support_requests set first_called_at = calls.at
from (
	select request_id, min(at) as at from support_actions where action in ('no_answer', 'contacted') group by 1
) calls
where calls.request_id = id;

create index on support_requests (tied_customer_id) where tied_customer_id is not null;
create index on support_requests (unidentified_phone) where unidentified_phone is not null;
create index on support_requests (claimed_by) where claimed_by is not null;
create index on support_requests (reference);

-- An advisor's own words, on a request or on a customer. The reason for a freeze is one too.
create table advisor_notes (
	id uuid primary key,
	advisor_id uuid not null references staff,
	idempotency_key uuid,
	request_id uuid references support_requests,
	customer_id uuid references customers,
	kind text not null check (kind in ('note', 'freeze')),
	text text not null,
	created_at timestamptz not null,
	unique (advisor_id, idempotency_key),
	constraint one_subject check (num_nonnulls(request_id, customer_id) = 1)
);
create index on advisor_notes (request_id);
create index on advisor_notes (customer_id);

-- Every look, and every act that support_actions does not hold. It names records and keeps no
-- free text, so it can outlive a customer's anonymising.
create table desk_log (
	position bigint generated always as identity primary key,
	advisor_id uuid not null references staff,
	action text not null,
	request_id uuid references support_requests,
	customer_id uuid references customers,
	at timestamptz not null
);
create index on desk_log (request_id, at) where request_id is not null;
create index on desk_log (customer_id, at) where customer_id is not null;
create trigger append_only before update or delete or truncate on desk_log
	for each statement execute function refuse_change();

-- The words of a name, with no case or accents. It needs no extension and ignores the locale.
create function name_words(name text) returns text[] language sql immutable parallel safe
return array_remove(
	regexp_split_to_array(
		lower(translate(
			name,
			'ÁÀÂÄÃÉÈÊËÍÌÎÏÓÒÔÖÕÚÙÛÜÑÇáàâäãéèêëíìîïóòôöõúùûüñç',
			'aaaaaeeeeiiiiooooouuuuncaaaaaeeeeiiiiooooouuuunc'
		) collate "C"),
		'[^a-z0-9]+'
	),
	''
);
create index customers_by_name on customers using gin (array_to_tsvector(name_words(name)))
	with (fastupdate = off);

-- A caller reads these off her receipt.
create index on operations (reference);
create index on operations (tracking_key) where tracking_key is not null;
