-- An operation that ended badly stays on Home until she has seen it.
alter table operations add column unseen boolean not null default false;

-- Nothing recorded what she saw of earlier endings. Home shows those of the bank's last 30 days, without a
-- text, except a rejection that came within the 2 s that her payment waited for it.
update operations set unseen = true
where (status = 'returned' or (status = 'rejected' and settled_at > created_at + interval '2 seconds'))
	and settled_at > (select max(created_at) from operations) - interval '30 days';

create index needs_attention on operations (customer_id) where status = 'pending' or unseen;
