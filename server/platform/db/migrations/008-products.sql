-- A group's figures read two rows a member, however long her schedule: the installment of her present
-- period, which carries the total scheduled up to its date, and what is unpaid up to there.
alter table installments add column scheduled_to_date_cents bigint not null default 0;

create function total_schedules(loan_ids uuid[]) returns void language plpgsql as $$
begin
	update installments i set scheduled_to_date_cents = totals.cents
	from (
		select id, sum(amount_cents) over (partition by loan_account_id order by due_date) as cents
		from installments where loan_account_id = any(loan_ids)
	) totals
	where i.loan_account_id = any(loan_ids) and i.id = totals.id;
end
$$;
select total_schedules(array(select account_id from loans));

-- A schedule is only ever written whole. Afterwards its dates and amounts do not change.
create function total_new_schedules() returns trigger language plpgsql as $$
begin
	perform total_schedules(array(select distinct loan_account_id from added));
	return null;
end
$$;
create trigger total_new_schedules after insert on installments referencing new table as added
	for each statement execute function total_new_schedules();

create index on installments (loan_account_id, due_date);
create index on installments (loan_account_id, due_date) where paid_cents < amount_cents;

-- Finds a payment for a bill that is pending, or that has only just settled.
create index on operations (destination, settled_at) where type = 'bill';

-- Finds her pending payments without reading her history.
create index operations_pending_by_recipient on operations (customer_id, destination) where status = 'pending';

-- `code` is the first three digits of a bank's interbank keys. `other_names` are former and everyday names.
create table banks (
	code text primary key check (code ~ '^[0-9]{3}$'),
	name text not null,
	other_names text[] not null default '{}'
);

-- Banxico's SPEI participants, less the central bank and the settlement systems, as github.com/cuenca-mx/clabe-python
-- listed them in March 2026.
insert into banks values
	('002', 'Banamex', '{Citibanamex}'),
	('006', 'Bancomext', '{}'),
	('009', 'Banobras', '{}'),
	('012', 'BBVA', '{"BBVA Bancomer","BBVA México",Bancomer}'),
	('014', 'Santander', '{}'),
	('019', 'Banjercito', '{}'),
	('021', 'HSBC', '{}'),
	('030', 'BanBajío', '{Bajio,"Banco del Bajío"}'),
	('036', 'Inbursa', '{}'),
	('042', 'Mifel', '{}'),
	('044', 'Scotiabank', '{}'),
	('058', 'Banregio', '{}'),
	('059', 'Invex', '{}'),
	('060', 'Bansí', '{}'),
	('062', 'Afirme', '{}'),
	('072', 'Banorte', '{}'),
	('106', 'Bank of America', '{}'),
	('108', 'MUFG', '{}'),
	('110', 'J.P. Morgan', '{"JP Morgan"}'),
	('112', 'Banco Monex', '{Bmonex}'),
	('113', 'Ve por Más', '{BX+}'),
	('124', 'Citi México', '{}'),
	('127', 'Banco Azteca', '{Azteca}'),
	('128', 'Autofin', '{}'),
	('129', 'Barclays', '{}'),
	('130', 'Compartamos Banco', '{Compartamos}'),
	('132', 'Multiva', '{}'),
	('133', 'Actinver', '{}'),
	('135', 'Nafin', '{}'),
	('136', 'Intercam Banco', '{}'),
	('137', 'BanCoppel', '{}'),
	('138', 'Ualá', '{"ABC Capital"}'),
	('140', 'Consubanco', '{}'),
	('141', 'Volkswagen Bank', '{}'),
	('143', 'CIBanco', '{}'),
	('145', 'Banco Base', '{BBase}'),
	('147', 'Bankaool', '{}'),
	('148', 'PagaTodo', '{}'),
	('150', 'Banco Inmobiliario Mexicano', '{}'),
	('151', 'Dondé Banco', '{}'),
	('152', 'Bancrea', '{}'),
	('154', 'Covalto', '{}'),
	('155', 'ICBC', '{}'),
	('156', 'Sabadell', '{}'),
	('157', 'Shinhan', '{}'),
	('158', 'Mizuho', '{}'),
	('159', 'Bank of China', '{}'),
	('160', 'Banco S3', '{}'),
	('166', 'Banco del Bienestar', '{Bansefi,BaBien,Bienestar}'),
	('167', 'Hey Banco', '{Hey}'),
	('168', 'Sociedad Hipotecaria Federal', '{}'),
	('600', 'Monex Casa de Bolsa', '{}'),
	('601', 'GBM', '{}'),
	('602', 'Masari', '{}'),
	('605', 'Value', '{}'),
	('616', 'Finamex', '{}'),
	('617', 'Valmex', '{}'),
	('620', 'Profuturo', '{}'),
	('630', 'Intercam Casa de Bolsa', '{}'),
	('631', 'CI Casa de Bolsa', '{}'),
	('634', 'Fincomún', '{}'),
	('638', 'Nu', '{"Nu Mexico",Nubank}'),
	('646', 'STP', '{}'),
	('652', 'Credicapital', '{}'),
	('653', 'Kuspit', '{}'),
	('656', 'Unagra', '{}'),
	('659', 'ASP Integra Opciones', '{}'),
	('661', 'Klar', '{Alternativos}'),
	('670', 'Libertad', '{}'),
	('677', 'Caja Popular Mexicana', '{}'),
	('680', 'Caja Cristóbal Colón', '{}'),
	('683', 'Caja de los Telefonistas', '{}'),
	('684', 'Transfer', '{}'),
	('685', 'FIRA', '{}'),
	('688', 'Crediclub', '{}'),
	('689', 'Fomped', '{}'),
	('699', 'Fondeadora', '{}'),
	('703', 'Tesored', '{}'),
	('706', 'Arcus', '{}'),
	('710', 'Nvio', '{}'),
	('714', 'PPBalanceMX', '{}'),
	('715', 'Cashi', '{}'),
	('720', 'MexPago', '{}'),
	('721', 'Albo', '{}'),
	('722', 'Mercado Pago', '{"Mercado Pago W"}'),
	('723', 'Cuenca', '{}'),
	('725', 'Coopdesarrollo', '{}'),
	('727', 'Transfer Directo', '{}'),
	('728', 'Spin by OXXO', '{Spin}'),
	('729', 'Depósitos y Pagos Digitales', '{}'),
	('730', 'Swap', '{}'),
	('732', 'Peibo', '{}'),
	('734', 'Finco Pay', '{}'),
	('738', 'Fintoc', '{}');

-- No foreign key: an interbank key is good even if its bank is new to the catalogue.
alter table payees add column bank_code text, drop column holder_name;

-- Cards were stored with a bank's name alone. One that names no bank here waits for her to choose.
create function bank_code_of(destination text, bank_name text) returns text language sql as $$
	select case when length(destination) = 18 then left(destination, 3) else (
		select code from banks, unnest(other_names || name) known
		where upper(translate(known, 'áéíóú', 'aeiou')) = upper(translate(bank_name, 'áéíóúÁÉÍÓÚ', 'aeiouAEIOU'))
	) end
$$;
update payees set bank_code = bank_code_of(destination, bank_name) where kind = 'transfer' and account_id is null;
update operations
set recipient = recipient || jsonb_build_object('bankCode', bank_code_of(destination, recipient ->> 'bankName'))
where type = 'transfer_interbank' and status = 'pending';
drop function bank_code_of;

-- A payee with the present names of its bank and, at this bank, of its holder.
create view named_payees as
select id, customer_id, kind, alias, destination, identity, revision, account_id, bank_code, biller_id, carrier, created_at,
	coalesce((select name from banks where code = p.bank_code), bank_name) as bank_name,
	(select c.name from accounts a join customers c on c.id = a.customer_id where a.id = p.account_id) as holder_full_name
from payees p;
