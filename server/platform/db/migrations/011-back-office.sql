-- A borrower may have no phone of her own, and one who is anonymised has none left.
alter table customers alter column phone drop not null, add column anonymised_at timestamptz;

-- A disabled credential keeps its row, which past actions name, and has no secret.
alter table staff alter column secret_hash drop not null;

alter table core_calls add column staff_id uuid references staff;

alter table accounts add constraint closed_account_is_empty check (status <> 'closed' or balance_cents = 0) not valid;

alter table operations drop constraint operations_status_check,
	add constraint operations_status_check check (status in ('pending', 'completed', 'rejected', 'returned', 'reversed'));

-- The core system reads every customer's operations, by day and by status.
create index on operations (created_at, id);
create index on operations (status, created_at, id) where status <> 'completed';

alter table installments drop constraint installments_amount_cents_check,
	add constraint installments_amount_cents_check check (amount_cents >= 0),
	add column written_off boolean not null default false,
	-- What was paid before the loan came to this bank, which no reversal can take back.
	add column opening_paid_cents bigint not null default 0;

-- On loans that are here already, that is whatever no entry paid, oldest installment first.
update installments i set opening_paid_cents = least(i.paid_cents, o.cents)
from (
	select i.id, sum(i.paid_cents) over loan - coalesce(repaid.cents, 0) - (sum(i.paid_cents) over so_far - i.paid_cents) as cents
	from installments i
	left join (select credit_account_id, sum(amount_cents) cents from entries where kind = 'credit_payment' group by 1) repaid
		on repaid.credit_account_id = i.loan_account_id
	window loan as (partition by i.loan_account_id), so_far as (loan order by i.number)
) o
where o.id = i.id and o.cents > 0 and i.paid_cents > 0;

-- A new schedule or a write-off, with the installments as they stood before it.
create table loan_changes (
	id uuid primary key,
	account_id uuid not null references loans,
	kind text not null check (kind in ('reschedule', 'write_off')),
	reason text not null,
	staff_id uuid not null references staff,
	installments_before jsonb not null,
	created_at timestamptz not null
);
create index on loan_changes (account_id, created_at, id);
create trigger append_only before update or delete or truncate on loan_changes
	for each statement execute function refuse_change();

-- The primary key is what allows one reversal of an entry.
create table reversals (
	reversed_id uuid constraint one_reversal_per_entry primary key references entries,
	reversal_id uuid not null unique references entries deferrable initially deferred,
	reason text not null,
	staff_id uuid not null references staff
);
create trigger append_only before update or delete or truncate on reversals
	for each statement execute function refuse_change();

-- An entry still cannot change, except that anonymising may erase the words on it.
drop trigger append_only on entries;
create trigger append_only
	before update of id, kind, debit_account_id, credit_account_id, bank_account, amount_cents, operation_id, posted_at
		or delete or truncate on entries
	for each statement execute function refuse_change();
create trigger words_are_only_erased before update on entries for each row
	when (num_nonnulls(
		nullif(new.debit_label, old.debit_label), nullif(new.credit_label, old.credit_label),
		nullif(new.concept, old.concept), nullif(new.reference, old.reference)
	) > 0)
	execute function refuse_change();

-- The journal gives each entry its place after it has committed; see server/ledger/journal.js. Until
-- then it waits here, in one row for all the entries of a statement, so that a payment pays almost nothing.
create table journal_queue (
	id bigint generated always as identity primary key,
	entry_ids uuid[] not null
);

create table journal (
	position bigint primary key,
	entry_id uuid not null
);
create trigger append_only before update or delete or truncate on journal
	for each statement execute function refuse_change();

create function queue_for_journal() returns trigger language plpgsql as $$
begin
	insert into journal_queue (entry_ids)
	select array_agg(id order by place)
	from (select id, row_number() over (order by posted_at, id) - 1 as place from posted) numbered
	group by place / 100 order by place / 100;
	return null;
end
$$;
create trigger queue_for_journal after insert on entries referencing new table as posted
	for each statement execute function queue_for_journal();

insert into journal select row_number() over (order by posted_at, id), id from entries;
