-- What format 1 stores, as pg_dump wrote it from a sandbox. Everyone in it is fictional. Never edit it.
CREATE SCHEMA sandbox;
CREATE FUNCTION public.refuse_change() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
begin
	raise exception '% is append-only', tg_table_name;
end
$$;
CREATE TABLE public.account_openings (
    id uuid NOT NULL,
    customer_id uuid NOT NULL,
    account_id uuid NOT NULL,
    idempotency_key uuid,
    terms_version text NOT NULL,
    created_at timestamp with time zone NOT NULL
);
CREATE TABLE public.accounts (
    id uuid NOT NULL,
    customer_id uuid NOT NULL,
    type text NOT NULL,
    product_name text NOT NULL,
    account_number text NOT NULL,
    interbank_key text,
    status text NOT NULL,
    balance_cents bigint DEFAULT 0 NOT NULL,
    pocketed_cents bigint DEFAULT 0 NOT NULL,
    held_cents bigint DEFAULT 0 NOT NULL,
    insurance jsonb,
    opened_at timestamp with time zone NOT NULL,
    CONSTRAINT accounts_held_cents_check CHECK ((held_cents >= 0)),
    CONSTRAINT accounts_pocketed_cents_check CHECK ((pocketed_cents >= 0)),
    CONSTRAINT accounts_status_check CHECK ((status = ANY (ARRAY['active'::text, 'blocked'::text, 'closed'::text]))),
    CONSTRAINT accounts_type_check CHECK ((type = ANY (ARRAY['savings'::text, 'credit'::text, 'insurance'::text]))),
    CONSTRAINT available_not_negative CHECK (((type = 'credit'::text) OR (((balance_cents - pocketed_cents) - held_cents) >= 0)))
)
WITH (fillfactor='70');
CREATE TABLE public.activation_codes (
    customer_id uuid NOT NULL,
    code_hash text NOT NULL,
    tries integer NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.bank (
    only_row boolean DEFAULT true NOT NULL,
    mode text NOT NULL,
    CONSTRAINT bank_mode_check CHECK ((mode = ANY (ARRAY['sandbox'::text, 'live'::text]))),
    CONSTRAINT bank_only_row_check CHECK (only_row)
);
CREATE TABLE public.billers (
    id text NOT NULL,
    name text NOT NULL,
    category text NOT NULL,
    reference_regex text NOT NULL,
    amount_mode text NOT NULL,
    CONSTRAINT billers_amount_mode_check CHECK ((amount_mode = ANY (ARRAY['fixed_from_biller'::text, 'user_entered'::text])))
);
CREATE TABLE public.carriers (
    id text NOT NULL,
    name text NOT NULL,
    amounts_cents integer[] NOT NULL
);
CREATE TABLE public.closed_keys (
    customer_id uuid NOT NULL,
    idempotency_key uuid NOT NULL,
    fingerprint text,
    refusal jsonb NOT NULL,
    closed_at timestamp with time zone NOT NULL
);
CREATE TABLE public.core_calls (
    idempotency_key uuid NOT NULL,
    fingerprint text NOT NULL,
    record_id uuid,
    created_at timestamp with time zone NOT NULL
);
CREATE TABLE public.customers (
    id uuid NOT NULL,
    customer_number text NOT NULL,
    name text NOT NULL,
    phone text NOT NULL,
    email text,
    address text,
    pin_hash text,
    biometric_enabled boolean DEFAULT false NOT NULL,
    failed_pin_count integer DEFAULT 0 NOT NULL,
    locked_until timestamp with time zone,
    frozen boolean DEFAULT false NOT NULL,
    token_hash text,
    token_pin_check text,
    token_expires_at timestamp with time zone,
    outgoing_date date DEFAULT '1970-01-01'::date NOT NULL,
    outgoing_cents bigint DEFAULT 0 NOT NULL,
    created_at timestamp with time zone NOT NULL,
    last_pin_change text,
    CONSTRAINT customers_phone_check CHECK ((phone ~ '^[2-9][0-9]{9}$'::text)),
    CONSTRAINT within_daily_limit CHECK (((outgoing_cents >= 0) AND (outgoing_cents <= 5000000)))
)
WITH (fillfactor='70');
CREATE TABLE public.desk_sessions (
    token_hash text NOT NULL,
    advisor_id uuid NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.direct_debit_charges (
    id uuid NOT NULL,
    direct_debit_id uuid NOT NULL,
    amount_cents bigint NOT NULL,
    status text NOT NULL,
    reason text,
    movement_id uuid,
    created_at timestamp with time zone NOT NULL,
    CONSTRAINT direct_debit_charges_amount_cents_check CHECK ((amount_cents > 0)),
    CONSTRAINT direct_debit_charges_check CHECK (((status = 'completed'::text) = (movement_id IS NOT NULL))),
    CONSTRAINT direct_debit_charges_check1 CHECK (((status = 'rejected'::text) = (reason IS NOT NULL))),
    CONSTRAINT direct_debit_charges_status_check CHECK ((status = ANY (ARRAY['completed'::text, 'rejected'::text])))
);
CREATE TABLE public.direct_debits (
    id uuid NOT NULL,
    customer_id uuid NOT NULL,
    account_id uuid NOT NULL,
    idempotency_key uuid,
    creditor_name text NOT NULL,
    reference text NOT NULL,
    creditor_key text NOT NULL,
    reference_key text NOT NULL,
    max_cents bigint NOT NULL,
    start_date date NOT NULL,
    status text NOT NULL,
    created_at timestamp with time zone NOT NULL,
    CONSTRAINT direct_debits_max_cents_check CHECK ((max_cents > 0)),
    CONSTRAINT direct_debits_status_check CHECK ((status = ANY (ARRAY['active'::text, 'suspended'::text, 'cancelled'::text])))
);
CREATE TABLE public.entries (
    id uuid NOT NULL,
    kind text NOT NULL,
    debit_account_id uuid,
    credit_account_id uuid,
    bank_account text,
    amount_cents bigint NOT NULL,
    debit_label text,
    credit_label text,
    concept text,
    reference text,
    operation_id uuid,
    posted_at timestamp with time zone NOT NULL,
    CONSTRAINT entries_amount_cents_check CHECK ((amount_cents > 0)),
    CONSTRAINT two_sides CHECK (((num_nonnulls(debit_account_id, credit_account_id, bank_account) = 2) AND (debit_account_id <> credit_account_id)))
);
CREATE TABLE public.holder_lookups (
    customer_id uuid NOT NULL,
    date date NOT NULL,
    account_number text NOT NULL
);
CREATE TABLE public.incoming_texts (
    sender text NOT NULL,
    gateway_id text NOT NULL,
    replied boolean DEFAULT false NOT NULL,
    received_at timestamp with time zone NOT NULL
);
CREATE TABLE public.installments (
    id uuid NOT NULL,
    loan_account_id uuid NOT NULL,
    number integer NOT NULL,
    due_date date NOT NULL,
    amount_cents bigint NOT NULL,
    interest_cents bigint NOT NULL,
    paid_cents bigint NOT NULL,
    CONSTRAINT installments_amount_cents_check CHECK ((amount_cents > 0)),
    CONSTRAINT installments_check CHECK (((interest_cents >= 0) AND (interest_cents <= amount_cents))),
    CONSTRAINT installments_check1 CHECK (((paid_cents >= 0) AND (paid_cents <= amount_cents)))
);
CREATE TABLE public.kysely_migration (
    name character varying(255) NOT NULL,
    "timestamp" character varying(255) NOT NULL
);
CREATE TABLE public.kysely_migration_lock (
    id character varying(255) NOT NULL,
    is_locked integer DEFAULT 0 NOT NULL
);
CREATE TABLE public.lasting_settings (
    name text NOT NULL,
    fingerprint text NOT NULL
);
CREATE TABLE public.loans (
    account_id uuid NOT NULL,
    kind text NOT NULL,
    group_id text,
    group_name text,
    CONSTRAINT loans_check CHECK (((kind = 'group'::text) = (group_id IS NOT NULL))),
    CONSTRAINT loans_kind_check CHECK ((kind = ANY (ARRAY['group'::text, 'individual'::text])))
);
CREATE TABLE public.one_time_codes (
    id uuid NOT NULL,
    purpose text NOT NULL,
    identifier text NOT NULL,
    phone text,
    customer_id uuid,
    code_hash text NOT NULL,
    tries integer DEFAULT 0 NOT NULL,
    spent boolean DEFAULT false NOT NULL,
    created_at timestamp with time zone NOT NULL
);
CREATE TABLE public.operations (
    id uuid NOT NULL,
    customer_id uuid NOT NULL,
    idempotency_key uuid NOT NULL,
    fingerprint text NOT NULL,
    type text NOT NULL,
    source_account_id uuid NOT NULL,
    payee_id uuid,
    recipient jsonb NOT NULL,
    destination text NOT NULL,
    details jsonb,
    amount_cents bigint NOT NULL,
    fee_cents bigint NOT NULL,
    concept text,
    reference text NOT NULL,
    tracking_key text,
    status text NOT NULL,
    reason text,
    limit_date date,
    latitude double precision,
    longitude double precision,
    created_at timestamp with time zone NOT NULL,
    settled_at timestamp with time zone,
    next_attempt_at timestamp with time zone,
    CONSTRAINT fee_is_zero CHECK ((fee_cents = 0)),
    CONSTRAINT operations_amount_cents_check CHECK ((amount_cents > 0)),
    CONSTRAINT operations_status_check CHECK ((status = ANY (ARRAY['pending'::text, 'completed'::text, 'rejected'::text, 'returned'::text]))),
    CONSTRAINT operations_type_check CHECK ((type = ANY (ARRAY['transfer_internal'::text, 'transfer_interbank'::text, 'credit_payment'::text, 'bill'::text, 'airtime'::text, 'donation'::text, 'pocket_move'::text]))),
    CONSTRAINT pending_is_pursued CHECK (((status = 'pending'::text) = (next_attempt_at IS NOT NULL)))
);
CREATE TABLE public.outgoing_texts (
    id uuid NOT NULL,
    phone text NOT NULL,
    body text NOT NULL,
    next_attempt_at timestamp with time zone NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.payees (
    id uuid NOT NULL,
    customer_id uuid NOT NULL,
    idempotency_key uuid,
    kind text NOT NULL,
    alias text NOT NULL,
    destination text NOT NULL,
    identity text NOT NULL,
    revision integer DEFAULT 1 NOT NULL,
    bank_name text,
    account_id uuid,
    holder_name text,
    biller_id text,
    carrier text,
    created_at timestamp with time zone NOT NULL,
    CONSTRAINT payees_kind_check CHECK ((kind = ANY (ARRAY['transfer'::text, 'biller'::text, 'airtime'::text])))
);
CREATE TABLE public.payroll_requests (
    id uuid NOT NULL,
    customer_id uuid NOT NULL,
    account_id uuid NOT NULL,
    idempotency_key uuid,
    employer_name text NOT NULL,
    origin_bank text NOT NULL,
    origin_interbank_key text NOT NULL,
    status text NOT NULL,
    reason text,
    created_at timestamp with time zone NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    CONSTRAINT payroll_requests_status_check CHECK ((status = ANY (ARRAY['submitted'::text, 'in_review'::text, 'approved'::text, 'rejected'::text])))
);
CREATE TABLE public.pockets (
    id uuid NOT NULL,
    customer_id uuid NOT NULL,
    account_id uuid NOT NULL,
    idempotency_key uuid,
    name text NOT NULL,
    name_key text NOT NULL,
    goal_cents bigint,
    target_date date,
    balance_cents bigint DEFAULT 0 NOT NULL,
    status text NOT NULL,
    created_at timestamp with time zone NOT NULL,
    CONSTRAINT closed_pocket_is_empty CHECK (((status = 'open'::text) OR (balance_cents = 0))),
    CONSTRAINT pockets_balance_cents_check CHECK ((balance_cents >= 0)),
    CONSTRAINT pockets_goal_cents_check CHECK ((goal_cents > 0)),
    CONSTRAINT pockets_status_check CHECK ((status = ANY (ARRAY['open'::text, 'closed'::text])))
);
CREATE TABLE public.points (
    id text NOT NULL,
    kind text NOT NULL,
    name text NOT NULL,
    address text NOT NULL,
    city text NOT NULL,
    city_key text NOT NULL,
    hours text,
    latitude double precision NOT NULL,
    longitude double precision NOT NULL,
    CONSTRAINT points_kind_check CHECK ((kind = ANY (ARRAY['branch'::text, 'atm'::text])))
);
CREATE TABLE public.staff (
    id uuid NOT NULL,
    username text NOT NULL,
    name text NOT NULL,
    role text NOT NULL,
    secret_hash text NOT NULL,
    created_at timestamp with time zone NOT NULL,
    CONSTRAINT staff_role_check CHECK ((role = ANY (ARRAY['advisor'::text, 'core'::text])))
);
CREATE TABLE public.support_actions (
    "position" bigint NOT NULL,
    request_id uuid NOT NULL,
    action text NOT NULL,
    advisor_id uuid,
    at timestamp with time zone NOT NULL,
    CONSTRAINT support_actions_action_check CHECK ((action = ANY (ARRAY['claimed'::text, 'released'::text, 'no_answer'::text, 'contacted'::text, 'closed'::text, 'cancelled'::text])))
);
ALTER TABLE public.support_actions ALTER COLUMN "position" ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.support_actions_position_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.support_requests (
    id uuid NOT NULL,
    customer_id uuid,
    unidentified_phone text,
    idempotency_key uuid,
    reference text NOT NULL,
    kind text NOT NULL,
    channel text NOT NULL,
    status text NOT NULL,
    topic text,
    operation_id uuid,
    message text,
    replied boolean DEFAULT false NOT NULL,
    cancelled boolean DEFAULT false NOT NULL,
    created_at timestamp with time zone NOT NULL,
    due_by timestamp with time zone NOT NULL,
    last_tried_at timestamp with time zone,
    chased_at timestamp with time zone,
    ended_at timestamp with time zone,
    claimed_by uuid,
    claimed_until timestamp with time zone,
    CONSTRAINT due_in_30_minutes CHECK (((kind <> 'callback'::text) OR (due_by = (created_at + '00:30:00'::interval)))),
    CONSTRAINT one_requester CHECK ((num_nonnulls(customer_id, unidentified_phone) = 1)),
    CONSTRAINT open_until_ended CHECK (((status = 'open'::text) = (ended_at IS NULL))),
    CONSTRAINT support_requests_channel_check CHECK ((channel = ANY (ARRAY['sms'::text, 'app'::text]))),
    CONSTRAINT support_requests_kind_check CHECK ((kind = ANY (ARRAY['callback'::text, 'data_deletion'::text]))),
    CONSTRAINT support_requests_status_check CHECK ((status = ANY (ARRAY['open'::text, 'contacted'::text, 'closed'::text])))
);
CREATE TABLE sandbox.orders (
    id uuid NOT NULL,
    status text NOT NULL,
    reason text,
    bill text
);
CREATE TABLE sandbox.state (
    only_row boolean DEFAULT true NOT NULL,
    clock_offset_ms bigint DEFAULT 0 NOT NULL,
    network_answer text DEFAULT 'complete'::text NOT NULL,
    has_examples boolean DEFAULT false NOT NULL,
    CONSTRAINT state_only_row_check CHECK (only_row)
);
CREATE TABLE sandbox.texts (
    "position" bigint NOT NULL,
    id uuid NOT NULL,
    phone text NOT NULL,
    body text NOT NULL
);
ALTER TABLE sandbox.texts ALTER COLUMN "position" ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME sandbox.texts_position_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
INSERT INTO public.account_openings VALUES
	('b2ca293d-fa34-406d-865b-b532a47d317a', '20576c85-37bb-45e5-90b6-dbc29da54631', '6cd49300-e652-4185-8a12-c1660ef9bfe5', '44875276-a109-4a36-a40c-2378220f23c1', '1', '2027-01-06 10:52:11.13+00');
INSERT INTO public.accounts VALUES
	('7832c96e-0517-4b91-a740-e92bd8125657', 'a0eb1dd8-7ef4-464d-b24f-c032b7ce2911', 'savings', 'Cuenta de ahorro', '29623000632', '999180296230006321', 'active', 438050, 0, 0, NULL, '2026-08-26 15:12:00+00'),
	('2a36e7e1-7994-461b-8cab-beb9a8a52120', 'a0eb1dd8-7ef4-464d-b24f-c032b7ce2911', 'credit', 'Crédito individual', '98452564978', NULL, 'active', -1000000, 0, 0, NULL, '2026-08-26 15:12:00+00'),
	('e58e7de7-5512-4f6f-8878-b622f2098075', 'eaffbe31-97b8-4b0b-9b16-3806d2c0f476', 'credit', 'Crédito grupal', '54686605750', NULL, 'active', -225000, 0, 0, NULL, '2026-08-26 15:12:00+00'),
	('5398aab9-27e5-431b-8272-91f2e6c8e7c1', '932a5c9b-02e0-4e9a-aac0-9561487ed5fd', 'credit', 'Crédito grupal', '62346231423', NULL, 'active', -225000, 0, 0, NULL, '2026-08-26 15:12:00+00'),
	('2a0f14ab-a6a2-4824-9af2-fa3c8633cf39', '2e01a476-71ab-4100-b145-02c8eac8acde', 'credit', 'Crédito grupal', '25313524248', NULL, 'active', -225000, 0, 0, NULL, '2026-08-26 15:12:00+00'),
	('08b9bdc1-6d71-4e1d-b8b7-58ca70de24c0', '9646a3aa-ee97-442a-a4c5-53e7a68222e9', 'credit', 'Crédito grupal', '77487810900', NULL, 'active', -225000, 0, 0, NULL, '2026-08-26 15:12:00+00'),
	('e1cac8e8-5304-477c-8dd6-211b57b803ae', 'af8013d6-f43f-4773-b11f-a97670e52bb1', 'credit', 'Crédito grupal', '86425988414', NULL, 'active', -225000, 0, 0, NULL, '2026-08-26 15:12:00+00'),
	('b3b9f184-5dab-4b22-9ca9-56c3257a6a96', '189daea7-6372-4fa4-be20-0ea7e5a906b5', 'credit', 'Crédito grupal', '21351815845', NULL, 'active', -225000, 0, 0, NULL, '2026-08-26 15:12:00+00'),
	('77aba3b7-ef5a-46c2-96b8-0407fa991c3d', 'e57d2a5f-f641-4d34-8579-81949ad87563', 'credit', 'Crédito grupal', '55537819669', NULL, 'active', -225000, 0, 0, NULL, '2026-08-26 15:12:00+00'),
	('ce87f88f-6af4-4125-9edb-b6042676cdf9', '9a8f8401-2b35-4434-98a7-7a948fd75c8c', 'credit', 'Crédito grupal', '33160754931', NULL, 'active', -225000, 0, 0, NULL, '2026-08-26 15:12:00+00'),
	('eb2aaf2e-17af-4a3a-abbb-498eac76fd40', 'd7526709-827d-4fdf-b1ed-17293682bbef', 'credit', 'Crédito grupal', '43383694884', NULL, 'active', -250000, 0, 0, NULL, '2026-08-26 15:12:00+00'),
	('8225ba33-a337-40f5-b9b2-d83ca029db41', '3409fd75-9677-4e02-8918-ad33392b43c4', 'credit', 'Crédito grupal', '01395250751', NULL, 'active', -250000, 0, 0, NULL, '2026-08-26 15:12:00+00'),
	('2eb5b40d-7621-42f7-9b0f-7f1dc7c43518', '4dd73be9-4b73-4e5f-9a00-80ea82e81a0a', 'credit', 'Crédito grupal', '74543199659', NULL, 'active', -250000, 0, 0, NULL, '2026-08-26 15:12:00+00'),
	('5e4f41e1-8813-440b-a57a-e70144c4f1fe', '8fb9306a-2b69-4df8-9179-96ad5fff9115', 'insurance', 'Seguro de vida', '95544344270', NULL, 'active', 0, 0, 0, '{"validUntil": "2027-03-12", "coverageCents": 2000000}', '2026-08-26 15:12:00+00'),
	('ba92eb32-48f7-4a33-9f3c-45aca95bf784', '8fb9306a-2b69-4df8-9179-96ad5fff9115', 'savings', 'Cuenta de ahorro', '85552958674', '999180855529586744', 'active', 316600, 0, 0, NULL, '2026-08-26 15:12:00+00'),
	('ec2d6121-456b-4461-99cb-0f2ff6c403b9', '8fb9306a-2b69-4df8-9179-96ad5fff9115', 'credit', 'Crédito grupal', '75609124352', NULL, 'active', -260000, 0, 0, NULL, '2026-08-26 15:12:00+00'),
	('4be5af9d-112b-415e-86b9-77127e799ad7', 'f6af7043-31d5-45de-81d1-06a21b97e661', 'savings', 'Cuenta de ahorro', '53287877276', '999180532878772768', 'active', 715300, 120000, 0, NULL, '2026-08-26 15:12:00+00'),
	('6cd49300-e652-4185-8a12-c1660ef9bfe5', '20576c85-37bb-45e5-90b6-dbc29da54631', 'savings', 'Ahorro Digital', '31314846588', '999180313148465885', 'active', 0, 0, 0, NULL, '2027-01-06 10:52:11.13+00'),
	('450f8941-0a74-4210-8ea1-bc7353272eb8', '20576c85-37bb-45e5-90b6-dbc29da54631', 'savings', 'Cuenta de ahorro', '51276036412', '999180512760364123', 'active', 483800, 15000, 8200, NULL, '2027-01-06 10:52:10.592+00'),
	('55cf267e-7c6f-419a-90bc-9c0d2763f288', '20576c85-37bb-45e5-90b6-dbc29da54631', 'insurance', 'Seguro de vida', '56691597110', NULL, 'active', 0, 0, 0, '{"validUntil": "2027-04-06", "coverageCents": 2000000}', '2027-01-06 10:52:11.149+00'),
	('8c58559a-d672-4ad4-9cd7-7f99a5f2ac3c', '20576c85-37bb-45e5-90b6-dbc29da54631', 'credit', 'Crédito individual', '91190531482', NULL, 'active', -45000, 0, 0, NULL, '2027-01-06 10:52:11.158+00'),
	('0937ffa6-623b-4f8e-8347-fb5296a93694', 'c1cc9576-af29-43d1-b7c7-ea977da98998', 'savings', 'Cuenta de ahorro', '47942391302', '999180479423913022', 'active', 2500, 0, 0, NULL, '2027-01-06 10:52:11.169+00'),
	('3bcfb3e4-daf0-4870-a81e-45d1b328c093', 'dd43fc2a-68b5-4340-857f-597d83bbf738', 'savings', 'Cuenta de ahorro', '03065408005', '999180030654080053', 'active', 107000, 0, 0, NULL, '2027-01-06 10:52:10.786+00'),
	('6582f169-7ce0-4e13-bda6-5f6d903c6e5f', 'e4f995f3-1d7f-4200-b8d6-fc40c9b1323d', 'savings', 'Cuenta de ahorro', '87050311689', '999180870503116898', 'active', 100000, 0, 0, NULL, '2027-01-06 10:52:11.292+00'),
	('a4237660-cecc-4b73-998b-77991abc6748', '0d75bc4e-45f4-49d5-8d42-0db4a6cbcde6', 'savings', 'Cuenta de ahorro', '02355461802', '999180023554618024', 'active', 100000, 0, 0, NULL, '2027-01-06 10:52:11.348+00'),
	('c135aea3-749b-4b41-8f1e-6ced1ac7aea3', '20576c85-37bb-45e5-90b6-dbc29da54631', 'credit', 'Crédito grupal', '28787673517', NULL, 'active', -55000, 0, 0, NULL, '2027-01-06 10:52:10.592+00');
INSERT INTO public.activation_codes VALUES
	('c1cc9576-af29-43d1-b7c7-ea977da98998', 'BXUHQ8OLoau6Po10dWjR91KPYFSkqVcDCPw2hJz_OyU', 0, '2027-01-09 10:52:11.183+00');
INSERT INTO public.bank VALUES
	(true, 'sandbox');
INSERT INTO public.billers VALUES
	('agua', 'Agua Municipal', 'water', '^\d{12}$', 'user_entered'),
	('cable', 'Cable Estrella', 'cable_tv', '^\d{10}$', 'user_entered'),
	('catalogo', 'Catálogo Bella', 'others', '^\d{12}$', 'user_entered'),
	('gas', 'Gas Anáhuac', 'gas', '^\d{8}$', 'fixed_from_biller'),
	('luz', 'Luz del Centro', 'electricity', '^(?:(\d{12})|\d{2}(\d{12})\d{16})$', 'fixed_from_biller'),
	('satelite', 'TV Satélite Águila', 'cable_tv', '^\d{12}$', 'fixed_from_biller'),
	('telefono', 'Telefónica del Valle', 'phone', '^(\d{10})(?:\d{10})?$', 'fixed_from_biller');
INSERT INTO public.carriers VALUES
	('azul', 'Móvil Azul', '{1000,2000,3000,5000,10000,15000,20000,30000,50000}'),
	('nopal', 'Nopal Celular', '{2000,5000,10000,20000,50000}'),
	('sol', 'Red Sol', '{3000,5000,10000,15000,30000,50000}');
INSERT INTO public.closed_keys VALUES
	('20576c85-37bb-45e5-90b6-dbc29da54631', 'b478ed1b-8736-4a1f-a3d6-81bc00c12f81', 'lV9yag0fz2Y_VASm5mrTg9kVmk6VmBAgbUIxswBZ_oQ', '{"body": {"code": "insufficient_funds", "field": "amountCents", "message": "Insufficient funds"}, "status": 422}', '2027-01-06 10:52:11.035+00'),
	('20576c85-37bb-45e5-90b6-dbc29da54631', 'f07cee9f-0f2c-4872-b35b-fde594566ebe', NULL, '{"body": {"code": "key_voided", "message": "This payment was cancelled, and nothing was charged"}, "status": 409}', '2027-01-06 10:52:11.074+00');
INSERT INTO public.core_calls VALUES
	('0ab518cb-3844-44cd-a999-e341404cf4df', 'fLVaC3GqtdqDaRgZoRHDGrSLvuZkwjpOpgn6cs-bSX4', '01a2eaa0-b7df-71e8-8cb3-02bd4c251eac', '2027-01-06 10:52:11.099+00'),
	('995c4d55-98e0-4bf3-ba04-51dc4a503423', 'GDbzc68ridqONcqOeET6kMFVn2Jt0Y-8kOdJHyp4Lxk', '01a2eaa0-b7ea-724b-ba9c-d7d4d60f7383', '2027-01-06 10:52:11.111+00'),
	('508ab050-b347-49e4-88f3-417e989d2dbb', '6JQQqCXwCJSt1_U8zXunJJj0JwREPiov8kDkX7-dPIg', '01a2eaa0-b805-7614-8828-ea4696d15115', '2027-01-06 10:52:11.139+00'),
	('d5738608-665a-468c-a191-6ae081a64ed8', 'S1FVEtna0Afz93CCRjgfxeR7Jr2t30in28uuGnM_pIE', '55cf267e-7c6f-419a-90bc-9c0d2763f288', '2027-01-06 10:52:11.148+00'),
	('bb27eb08-6eee-4cf6-a69a-307d0adadd63', 'etmnR8R0XtZ5b7f5-j02O5Jg1JCySI3yMY8ehraedJM', '8c58559a-d672-4ad4-9cd7-7f99a5f2ac3c', '2027-01-06 10:52:11.156+00'),
	('4d51a781-a897-4746-b3be-50835379156d', '4D6duMKLq5FiTb1_GY69pFCC9-V0SQv-w-NLcHWbQr0', 'c1cc9576-af29-43d1-b7c7-ea977da98998', '2027-01-06 10:52:11.169+00'),
	('9def3161-8fb7-46a3-ad0a-efd1f650fc40', 'R9vkY8UIEKWN_E5s0PkMD0wQ5Qm4ecmCIO7tdb72V0U', 'c1cc9576-af29-43d1-b7c7-ea977da98998', '2027-01-06 10:52:11.181+00');
INSERT INTO public.customers VALUES
	('c090447c-5945-47fa-bcf5-05d8e5ae47d5', '57154241', 'Lucía Méndez Ruiz', '5550100004', NULL, NULL, 'YWLo5JCkC80Q59ohcpjPrQ.GBdhM4WpiImXyXha7oMzklQkqb3nqjfwNpZnY__kFkc', false, 0, NULL, false, NULL, NULL, NULL, '1970-01-01', 0, '2026-08-26 15:12:00+00', NULL),
	('a0eb1dd8-7ef4-464d-b24f-c032b7ce2911', '12087373', 'José Ramírez Cruz', '5550100002', NULL, NULL, 'R7Cd9DrLZuMU41Wjh1Re9w.jnLzYwUX5R9eH6yJFEDYyfSdJiMQAOEIzMnvE_-zQT0', false, 0, NULL, false, NULL, NULL, NULL, '1970-01-01', 0, '2026-08-26 15:12:00+00', NULL),
	('eaffbe31-97b8-4b0b-9b16-3806d2c0f476', '11123727', 'Rosa Aguilar', '5550100101', NULL, NULL, NULL, false, 0, NULL, false, NULL, NULL, NULL, '1970-01-01', 0, '2026-08-26 15:12:00+00', NULL),
	('932a5c9b-02e0-4e9a-aac0-9561487ed5fd', '99794169', 'Carmen Díaz', '5550100102', NULL, NULL, NULL, false, 0, NULL, false, NULL, NULL, NULL, '1970-01-01', 0, '2026-08-26 15:12:00+00', NULL),
	('2e01a476-71ab-4100-b145-02c8eac8acde', '72156303', 'Juana Flores', '5550100103', NULL, NULL, NULL, false, 0, NULL, false, NULL, NULL, NULL, '1970-01-01', 0, '2026-08-26 15:12:00+00', NULL),
	('9646a3aa-ee97-442a-a4c5-53e7a68222e9', '38277577', 'Teresa Gómez', '5550100104', NULL, NULL, NULL, false, 0, NULL, false, NULL, NULL, NULL, '1970-01-01', 0, '2026-08-26 15:12:00+00', NULL),
	('af8013d6-f43f-4773-b11f-a97670e52bb1', '48329496', 'Patricia Juárez', '5550100105', NULL, NULL, NULL, false, 0, NULL, false, NULL, NULL, NULL, '1970-01-01', 0, '2026-08-26 15:12:00+00', NULL),
	('189daea7-6372-4fa4-be20-0ea7e5a906b5', '25225805', 'Leticia Morales', '5550100106', NULL, NULL, NULL, false, 0, NULL, false, NULL, NULL, NULL, '1970-01-01', 0, '2026-08-26 15:12:00+00', NULL),
	('e57d2a5f-f641-4d34-8579-81949ad87563', '95677028', 'Verónica Núñez', '5550100107', NULL, NULL, NULL, false, 0, NULL, false, NULL, NULL, NULL, '1970-01-01', 0, '2026-08-26 15:12:00+00', NULL),
	('9a8f8401-2b35-4434-98a7-7a948fd75c8c', '64631366', 'Silvia Ortiz', '5550100108', NULL, NULL, NULL, false, 0, NULL, false, NULL, NULL, NULL, '1970-01-01', 0, '2026-08-26 15:12:00+00', NULL),
	('d7526709-827d-4fdf-b1ed-17293682bbef', '86776020', 'Elena Peña', '5550100109', NULL, NULL, NULL, false, 0, NULL, false, NULL, NULL, NULL, '1970-01-01', 0, '2026-08-26 15:12:00+00', NULL),
	('3409fd75-9677-4e02-8918-ad33392b43c4', '23402525', 'Martha Reyes', '5550100110', NULL, NULL, NULL, false, 0, NULL, false, NULL, NULL, NULL, '1970-01-01', 0, '2026-08-26 15:12:00+00', NULL),
	('4dd73be9-4b73-4e5f-9a00-80ea82e81a0a', '43999288', 'Irma Santos', '5550100111', NULL, NULL, NULL, false, 0, NULL, false, NULL, NULL, NULL, '1970-01-01', 0, '2026-08-26 15:12:00+00', NULL),
	('8fb9306a-2b69-4df8-9179-96ad5fff9115', '11098314', 'María Hernández López', '5550100001', NULL, NULL, 'thVa0tnno05coUVek9zyDA.6gVZ-zpZlxjLetA9B7DxyjCv0CF2fH2ktxG67VVczDI', false, 0, NULL, false, 'Cd3wo1_pe-uLsNpdC_8fX_NPGoik0aKjPfprgehCHRI', 'QRtkBxlG9_YAGrRdcMnvx9oZtpLIQrJ-cGWjpBgKacM', '2027-01-31 15:59:00+00', '2027-01-01', 20000, '2026-08-26 15:12:00+00', NULL),
	('f6af7043-31d5-45de-81d1-06a21b97e661', '19975850', 'Ana Torres Vega', '5550100003', NULL, NULL, 'NBuBsd6kfUu2oFcDCeMVCA.f6Sb5UvotWwWOG0EBbWwU-ahAS4eVMvZLK41HZ7eL5Y', false, 0, NULL, false, 'Do_r77S9sOAy0htmIkMN6TG9xAf21WRY_QCN5p_pNVc', 'IoDNADKoWFeja95TX0lgkNR8Q39uOlnRc0KJRjTN_H4', '2026-11-22 15:59:00+00', '1970-01-01', 0, '2026-08-26 15:12:00+00', NULL),
	('dd43fc2a-68b5-4340-857f-597d83bbf738', '04472775', 'Ma. Guadalupe Ejemplo', '5550109002', NULL, NULL, 'wGC93AZAaqjFCZD2n88ouw.og064VvuWB-hb8MT4BiTOUtJnrgdrRA3GfeR9LCoC5w', false, 0, NULL, false, NULL, NULL, NULL, '1970-01-01', 0, '2027-01-06 10:52:10.786+00', NULL),
	('e4f995f3-1d7f-4200-b8d6-fc40c9b1323d', '64723055', 'Eva Ficticia', '5550109004', NULL, NULL, 'Dj5KdP0qy6s8AJr6d45X-A.Rp5lcYTvCUy7gTti5_XPR8SotZ29WF_1nvUQSYdG7N4', false, 0, NULL, false, NULL, NULL, NULL, '1970-01-01', 0, '2027-01-06 10:52:11.292+00', NULL),
	('0d75bc4e-45f4-49d5-8d42-0db4a6cbcde6', '29787771', 'Ana Ficticia', '5550109005', NULL, NULL, 'kWqmh1J9IwJbNjxlfLaNDw.M2AOaTRVPCbv0cdS7dcY37qLE73UDPpJPi0sYS0DDKg', false, 0, NULL, true, NULL, NULL, NULL, '1970-01-01', 0, '2027-01-06 10:52:11.348+00', NULL),
	('c1cc9576-af29-43d1-b7c7-ea977da98998', '07792671', 'Luz Ficticia', '5550109003', NULL, NULL, NULL, false, 0, NULL, false, NULL, NULL, NULL, '1970-01-01', 0, '2027-01-06 10:52:11.169+00', NULL),
	('20576c85-37bb-45e5-90b6-dbc29da54631', '73346342', 'Rosa Prueba', '5550109001', 'rosa@example.com', 'Calle Ficticia 1', 'deR7ID_DUG1IEJS9_aolpw.hged4t1AOF7Vp16YhYluQsu3SxijWq93zfgdFRX59pw', false, 0, NULL, false, 'sTQ7iLV3m1vJlVTYXFwWtGbRGIlYpgBmpXXtPgfMFL8', 'ULgfYSF9HT9bjzOMBtxQIw1IBEK72PONj3i2ijpi4CQ', '2027-02-05 10:52:10.781+00', '2027-01-06', 62400, '2027-01-06 10:52:10.592+00', NULL);
INSERT INTO public.desk_sessions VALUES
	('_Lx3yO6JKfZRPRRHkr16GOwaRO_wsS1WkbT5HlSX11k', '7a3fe4b5-3865-466c-993b-2402edfd2e21', '2027-01-06 22:52:11.199+00');
INSERT INTO public.direct_debit_charges VALUES
	('01a2eaa0-b515-72ec-a985-80e5da8b0bcd', '7bf58625-5d40-426a-97eb-49bcb352812e', 29900, 'completed', NULL, '01a2eaa0-b515-72ec-a985-7d323be5a282', '2026-10-30 15:12:00+00'),
	('01a2eaa0-b51a-7584-bd50-024335becebc', '7bf58625-5d40-426a-97eb-49bcb352812e', 29900, 'completed', NULL, '01a2eaa0-b51a-7584-bd4f-fe50ee6369bb', '2026-11-29 15:12:00+00'),
	('01a2eaa0-b51d-70cc-b096-96d28c751b65', '7bf58625-5d40-426a-97eb-49bcb352812e', 29900, 'completed', NULL, '01a2eaa0-b51d-70cc-b096-92760812597f', '2026-12-29 15:12:00+00'),
	('01a2eaa0-b7df-71e8-8cb3-02bd4c251eac', 'dd5ca589-d952-487c-8fc8-41134c8d1b9e', 12000, 'completed', NULL, '01a2eaa0-b7df-71e8-8cb2-fe838082963d', '2027-01-06 10:52:11.103+00'),
	('01a2eaa0-b7ea-724b-ba9c-d7d4d60f7383', 'dd5ca589-d952-487c-8fc8-41134c8d1b9e', 40000, 'rejected', 'above_maximum', NULL, '2027-01-06 10:52:11.114+00');
INSERT INTO public.direct_debits VALUES
	('7bf58625-5d40-426a-97eb-49bcb352812e', 'f6af7043-31d5-45de-81d1-06a21b97e661', '4be5af9d-112b-415e-86b9-77127e799ad7', NULL, 'Cable Estrella', '7301946258', 'cable estrella', '7301946258', 35000, '2026-10-23', 'active', '2026-10-23 15:59:00+00'),
	('dd5ca589-d952-487c-8fc8-41134c8d1b9e', '20576c85-37bb-45e5-90b6-dbc29da54631', '450f8941-0a74-4210-8ea1-bc7353272eb8', 'f59bce32-ecf1-462b-aa73-4d8ba0ad2877', 'Gas', 'abc', 'gas', 'ABC', 30000, '2027-01-06', 'active', '2027-01-06 10:52:11.09+00');
INSERT INTO public.entries VALUES
	('01a2eaa0-b3cc-726d-bdf4-f29e5958bbed', 'deposit', NULL, '7832c96e-0517-4b91-a740-e92bd8125657', 'cash', 438050, NULL, 'Saldo inicial', NULL, NULL, NULL, '2026-08-26 15:12:00+00'),
	('01a2eaa0-b3d0-7562-a955-77dd38ad94d1', 'disbursement', '2a36e7e1-7994-461b-8cab-beb9a8a52120', NULL, 'lending', 1000000, NULL, NULL, NULL, NULL, NULL, '2026-08-26 15:12:00+00'),
	('01a2eaa0-b3d6-71be-b50e-ca89f64c3bc2', 'disbursement', 'e58e7de7-5512-4f6f-8878-b622f2098075', NULL, 'lending', 225000, NULL, NULL, NULL, NULL, NULL, '2026-08-26 15:12:00+00'),
	('01a2eaa0-b3da-7428-a0b2-d78c0d84a6c7', 'disbursement', '5398aab9-27e5-431b-8272-91f2e6c8e7c1', NULL, 'lending', 225000, NULL, NULL, NULL, NULL, NULL, '2026-08-26 15:12:00+00'),
	('01a2eaa0-b3de-73cb-80e8-0fec54aa2482', 'disbursement', '2a0f14ab-a6a2-4824-9af2-fa3c8633cf39', NULL, 'lending', 225000, NULL, NULL, NULL, NULL, NULL, '2026-08-26 15:12:00+00'),
	('01a2eaa0-b3e2-719e-85fb-74909fb17828', 'disbursement', '08b9bdc1-6d71-4e1d-b8b7-58ca70de24c0', NULL, 'lending', 225000, NULL, NULL, NULL, NULL, NULL, '2026-08-26 15:12:00+00'),
	('01a2eaa0-b3e6-77d4-85d6-8c4b4b434f74', 'disbursement', 'e1cac8e8-5304-477c-8dd6-211b57b803ae', NULL, 'lending', 225000, NULL, NULL, NULL, NULL, NULL, '2026-08-26 15:12:00+00'),
	('01a2eaa0-b3ea-7450-a1ef-db1784e91a0d', 'disbursement', 'b3b9f184-5dab-4b22-9ca9-56c3257a6a96', NULL, 'lending', 225000, NULL, NULL, NULL, NULL, NULL, '2026-08-26 15:12:00+00'),
	('01a2eaa0-b3ef-7522-90c5-1b52f0f75e91', 'disbursement', '77aba3b7-ef5a-46c2-96b8-0407fa991c3d', NULL, 'lending', 225000, NULL, NULL, NULL, NULL, NULL, '2026-08-26 15:12:00+00'),
	('01a2eaa0-b3f2-74b0-9a18-4647cbe69ecf', 'disbursement', 'ce87f88f-6af4-4125-9edb-b6042676cdf9', NULL, 'lending', 225000, NULL, NULL, NULL, NULL, NULL, '2026-08-26 15:12:00+00'),
	('01a2eaa0-b3f6-717c-b208-a65d27cd0ca4', 'disbursement', 'eb2aaf2e-17af-4a3a-abbb-498eac76fd40', NULL, 'lending', 250000, NULL, NULL, NULL, NULL, NULL, '2026-08-26 15:12:00+00'),
	('01a2eaa0-b3f9-7387-8b9e-74212c09e089', 'disbursement', '8225ba33-a337-40f5-b9b2-d83ca029db41', NULL, 'lending', 250000, NULL, NULL, NULL, NULL, NULL, '2026-08-26 15:12:00+00'),
	('01a2eaa0-b3fc-73ee-8d1a-1742076d4ce5', 'disbursement', '2eb5b40d-7621-42f7-9b0f-7f1dc7c43518', NULL, 'lending', 250000, NULL, NULL, NULL, NULL, NULL, '2026-08-26 15:12:00+00'),
	('01a2eaa0-b40f-7172-91c0-04336b45dbc9', 'deposit', NULL, '4be5af9d-112b-415e-86b9-77127e799ad7', 'cash', 725000, NULL, 'Saldo inicial', NULL, NULL, NULL, '2026-08-26 15:12:00+00'),
	('01a2eaa0-b41e-7396-a24e-52253c32cf6b', 'deposit', NULL, 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', 'cash', 35000, NULL, 'Saldo inicial', NULL, NULL, NULL, '2026-08-26 15:12:00+00'),
	('01a2eaa0-b422-7341-bd24-07e1e4dc04c2', 'disbursement', 'ec2d6121-456b-4461-99cb-0f2ff6c403b9', NULL, 'lending', 400000, NULL, NULL, NULL, NULL, NULL, '2026-08-26 15:12:00+00'),
	('01a2eaa0-b43e-732b-9271-83cbc1a3ff21', 'deposit', NULL, 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', 'cash', 56000, NULL, 'Depósito en tienda', NULL, NULL, NULL, '2026-09-01 15:12:00+00'),
	('01a2eaa0-b447-769c-872c-e0c6c9845f3e', 'transfer_interbank', 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', NULL, 'settlement', 45000, 'Don Beto, central de abasto', NULL, 'Fruta y verdura', '3981937', '01a2eaa0-b443-70ab-8a20-92758dfa538a', '2026-09-01 15:59:00+00'),
	('01a2eaa0-b448-72e9-866b-74342706fcf6', 'deposit', NULL, 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', 'cash', 54000, NULL, 'Depósito en tienda', NULL, NULL, NULL, '2026-09-08 15:12:00+00'),
	('01a2eaa0-b44d-74cc-bad9-7bb9386129d5', 'airtime', 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', NULL, 'settlement', 5000, 'Móvil Azul', NULL, NULL, '6745641', '01a2eaa0-b44b-755e-b738-1e4e1ae65366', '2026-09-08 15:59:00+00'),
	('01a2eaa0-b451-747d-b89c-4935a377c6f5', 'transfer_internal', 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', '4be5af9d-112b-415e-86b9-77127e799ad7', NULL, 20000, 'Ana (tanda)', 'María H.', 'Tanda', '0888557', '01a2eaa0-b451-747d-b89c-44aa4b1e980f', '2026-09-08 16:46:00+00'),
	('01a2eaa0-b455-7131-919d-9299bc821097', 'deposit', NULL, 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', 'cash', 52000, NULL, 'Depósito en tienda', NULL, NULL, NULL, '2026-09-15 15:12:00+00'),
	('01a2eaa0-b459-74b9-a505-60a91f137faf', 'transfer_interbank', 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', NULL, 'settlement', 45000, 'Don Beto, central de abasto', NULL, 'Fruta y verdura', '1668336', '01a2eaa0-b457-7211-9ed2-061959538796', '2026-09-15 15:59:00+00'),
	('01a2eaa0-b45b-7673-814d-b301a5fb9f42', 'deposit', NULL, 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', 'cash', 68000, NULL, 'Depósito en tienda', NULL, NULL, NULL, '2026-09-22 15:12:00+00'),
	('01a2eaa0-b45f-7263-8e16-eac487a8652b', 'airtime', 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', NULL, 'settlement', 5000, 'Móvil Azul', NULL, NULL, '6195194', '01a2eaa0-b45d-710a-b1d4-aee6cf9d9848', '2026-09-22 15:59:00+00'),
	('01a2eaa0-b465-750b-ab7c-3898b2363a44', 'bill', 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', NULL, 'settlement', 18600, 'Agua Municipal', NULL, NULL, '204817365902', '01a2eaa0-b463-73f2-ba71-823614ba0fca', '2026-09-22 16:46:00+00'),
	('01a2eaa0-b467-70eb-8cd5-c7a9373e6085', 'deposit', NULL, 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', 'cash', 66000, NULL, 'Depósito en tienda', NULL, NULL, NULL, '2026-09-29 15:12:00+00'),
	('01a2eaa0-b46c-7653-bb36-71d4518939b5', 'transfer_interbank', 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', NULL, 'settlement', 45000, 'Don Beto, central de abasto', NULL, 'Fruta y verdura', '1407843', '01a2eaa0-b469-743a-a78f-2cbd3b934c59', '2026-09-29 15:59:00+00'),
	('01a2eaa0-b46d-7600-9562-9af81f5b3ff2', 'deposit', NULL, 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', 'cash', 64000, NULL, 'Depósito en tienda', NULL, NULL, NULL, '2026-10-06 15:12:00+00'),
	('01a2eaa0-b473-75af-8a9b-2000e67885f8', 'airtime', 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', NULL, 'settlement', 5000, 'Móvil Azul', NULL, NULL, '3662968', '01a2eaa0-b470-71ac-b45a-db6e768bd4ff', '2026-10-06 15:59:00+00'),
	('01a2eaa0-b474-757d-9c00-a3fd13c0111e', 'deposit', NULL, 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', 'cash', 62000, NULL, 'Depósito en tienda', NULL, NULL, NULL, '2026-10-13 15:12:00+00'),
	('01a2eaa0-b479-770d-b738-4656cb47980a', 'transfer_interbank', 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', NULL, 'settlement', 45000, 'Don Beto, central de abasto', NULL, 'Fruta y verdura', '4924315', '01a2eaa0-b476-7256-8ced-9a8367bdc72e', '2026-10-13 15:59:00+00'),
	('01a2eaa0-b47c-722b-9855-ad22ea35bd81', 'transfer_internal', 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', '4be5af9d-112b-415e-86b9-77127e799ad7', NULL, 20000, 'Ana (tanda)', 'María H.', 'Tanda', '0081664', '01a2eaa0-b47c-722b-9855-a81769c58c0b', '2026-10-13 16:46:00+00'),
	('01a2eaa0-b47f-74ca-b7ae-663f6df044ac', 'deposit', NULL, 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', 'cash', 60000, NULL, 'Depósito en tienda', NULL, NULL, NULL, '2026-10-20 15:12:00+00'),
	('01a2eaa0-b484-75e8-89e3-cf911a92e20e', 'airtime', 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', NULL, 'settlement', 5000, 'Móvil Azul', NULL, NULL, '5961208', '01a2eaa0-b482-712c-82a1-dd9469987164', '2026-10-20 15:59:00+00'),
	('01a2eaa0-b48a-74c3-bac4-8e7089f7d8d7', 'bill', 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', NULL, 'settlement', 18600, 'Agua Municipal', NULL, NULL, '204817365902', '01a2eaa0-b487-713c-ad85-adfaadd02a34', '2026-10-20 16:46:00+00'),
	('01a2eaa0-b48b-75c0-b5aa-32f31b0d1b5f', 'deposit', NULL, 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', 'cash', 58000, NULL, 'Depósito en tienda', NULL, NULL, NULL, '2026-10-27 15:12:00+00'),
	('01a2eaa0-b490-7021-abd3-7f7f9cce3ef5', 'transfer_interbank', 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', NULL, 'settlement', 45000, 'Don Beto, central de abasto', NULL, 'Fruta y verdura', '0639074', '01a2eaa0-b48e-7072-9376-d9353a557c6c', '2026-10-27 15:59:00+00'),
	('01a2eaa0-b491-732a-9639-5aba69f3f71f', 'deposit', NULL, 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', 'cash', 56000, NULL, 'Depósito en tienda', NULL, NULL, NULL, '2026-11-03 15:12:00+00'),
	('01a2eaa0-b496-77d7-9e9b-fd439e86b1a8', 'airtime', 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', NULL, 'settlement', 5000, 'Móvil Azul', NULL, NULL, '8251550', '01a2eaa0-b494-7442-a051-3a2fa510dfcb', '2026-11-03 15:59:00+00'),
	('01a2eaa0-b498-770e-8a32-93ff5a1352b1', 'deposit', NULL, 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', 'cash', 54000, NULL, 'Depósito en tienda', NULL, NULL, NULL, '2026-11-10 15:12:00+00'),
	('01a2eaa0-b49e-77b6-a4ce-456779ce28ba', 'transfer_interbank', 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', NULL, 'settlement', 45000, 'Don Beto, central de abasto', NULL, 'Fruta y verdura', '5354831', '01a2eaa0-b49b-77fe-8b26-a3923f7a7df9', '2026-11-10 15:59:00+00'),
	('01a2eaa0-b49f-7431-ab27-4d3b051c8678', 'deposit', NULL, 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', 'cash', 52000, NULL, 'Depósito en tienda', NULL, NULL, NULL, '2026-11-17 15:12:00+00'),
	('01a2eaa0-b4a5-776e-ade8-6c7fd3e097c4', 'airtime', 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', NULL, 'settlement', 5000, 'Móvil Azul', NULL, NULL, '9076433', '01a2eaa0-b4a2-775a-8bdc-b1883de3453c', '2026-11-17 15:59:00+00'),
	('01a2eaa0-b4ab-755e-a6a5-da377c7754ed', 'bill', 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', NULL, 'settlement', 18600, 'Agua Municipal', NULL, NULL, '204817365902', '01a2eaa0-b4a8-73b0-91dd-0d4a299aeafe', '2026-11-17 16:46:00+00'),
	('01a2eaa0-b4ad-7408-8cda-261c0572fba9', 'transfer_internal', 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', '4be5af9d-112b-415e-86b9-77127e799ad7', NULL, 20000, 'Ana (tanda)', 'María H.', 'Tanda', '7355950', '01a2eaa0-b4ad-7408-8cda-20ab24b630f2', '2026-11-17 17:33:00+00'),
	('01a2eaa0-b4b1-74fa-b1a1-dfec8b4f7dd9', 'deposit', NULL, 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', 'cash', 54000, NULL, 'Depósito en tienda', NULL, NULL, NULL, '2026-11-24 15:12:00+00'),
	('01a2eaa0-b4b6-71ee-bf58-a069e7ad2574', 'transfer_interbank', 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', NULL, 'settlement', 45000, 'Don Beto, central de abasto', NULL, 'Fruta y verdura', '1331033', '01a2eaa0-b4b3-762b-9921-9c392f89ad67', '2026-11-24 15:59:00+00'),
	('01a2eaa0-b4b9-77a9-8e69-fe999a37aaed', 'credit_payment', 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', 'ec2d6121-456b-4461-99cb-0f2ff6c403b9', NULL, 30000, 'Crédito grupal', 'Cuenta de ahorro', NULL, '9179292', '01a2eaa0-b4b9-77a9-8e69-f994b4537ac4', '2026-11-27 15:59:00+00'),
	('01a2eaa0-b4b9-77a9-8e6a-025699ff4c7c', 'interest', 'ec2d6121-456b-4461-99cb-0f2ff6c403b9', NULL, 'interest', 5000, NULL, NULL, NULL, NULL, NULL, '2026-11-27 15:59:00+00'),
	('01a2eaa0-b4be-7744-a7fc-78d319329e9e', 'deposit', NULL, 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', 'cash', 56000, NULL, 'Depósito en tienda', NULL, NULL, NULL, '2026-12-01 15:12:00+00'),
	('01a2eaa0-b4c3-72c9-baf4-5a525ef0e27a', 'airtime', 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', NULL, 'settlement', 5000, 'Móvil Azul', NULL, NULL, '8437387', '01a2eaa0-b4c1-7002-922b-c6fa11e1026c', '2026-12-01 15:59:00+00'),
	('01a2eaa0-b4c7-76af-8828-bdeca62c9b44', 'credit_payment', 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', 'ec2d6121-456b-4461-99cb-0f2ff6c403b9', NULL, 30000, 'Crédito grupal', 'Cuenta de ahorro', NULL, '2794388', '01a2eaa0-b4c7-76af-8828-b8d5bebb7c0b', '2026-12-04 15:59:00+00'),
	('01a2eaa0-b4c8-773b-9f80-62c91dc89a0a', 'interest', 'ec2d6121-456b-4461-99cb-0f2ff6c403b9', NULL, 'interest', 5000, NULL, NULL, NULL, NULL, NULL, '2026-12-04 15:59:00+00'),
	('01a2eaa0-b4cb-768f-b1f1-47fb93c4aea4', 'deposit', NULL, 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', 'cash', 58000, NULL, 'Depósito en tienda', NULL, NULL, NULL, '2026-12-08 15:12:00+00'),
	('01a2eaa0-b4d0-71bf-b8cf-b421786b3bea', 'transfer_interbank', 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', NULL, 'settlement', 45000, 'Don Beto, central de abasto', NULL, 'Fruta y verdura', '1245793', '01a2eaa0-b4cd-7687-a2cd-b9d8df5111a3', '2026-12-08 15:59:00+00'),
	('01a2eaa0-b4d3-7086-9600-b6789eee96c9', 'credit_payment', 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', 'ec2d6121-456b-4461-99cb-0f2ff6c403b9', NULL, 30000, 'Crédito grupal', 'Cuenta de ahorro', NULL, '5865330', '01a2eaa0-b4d3-7086-9600-b279c568c738', '2026-12-11 15:59:00+00'),
	('01a2eaa0-b4d3-7086-9600-b91db7a9a2a6', 'interest', 'ec2d6121-456b-4461-99cb-0f2ff6c403b9', NULL, 'interest', 5000, NULL, NULL, NULL, NULL, NULL, '2026-12-11 15:59:00+00'),
	('01a2eaa0-b4d7-72f9-aac0-5ce9d4f1fa94', 'deposit', NULL, 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', 'cash', 60000, NULL, 'Depósito en tienda', NULL, NULL, NULL, '2026-12-15 15:12:00+00'),
	('01a2eaa0-b4dd-777c-a7e5-50dc302db5c6', 'airtime', 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', NULL, 'settlement', 5000, 'Móvil Azul', NULL, NULL, '4402065', '01a2eaa0-b4da-7001-8692-285ada7aef62', '2026-12-15 15:59:00+00'),
	('01a2eaa0-b4e2-74ce-a702-41ee4226db89', 'bill', 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', NULL, 'settlement', 18600, 'Agua Municipal', NULL, NULL, '204817365902', '01a2eaa0-b4e0-77cf-8a79-f5b056545c6f', '2026-12-15 16:46:00+00'),
	('01a2eaa0-b4e6-72bd-a1bf-e7740d9b9a48', 'credit_payment', 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', 'ec2d6121-456b-4461-99cb-0f2ff6c403b9', NULL, 30000, 'Crédito grupal', 'Cuenta de ahorro', NULL, '0852737', '01a2eaa0-b4e6-72bd-a1bf-e111ad9d6b93', '2026-12-18 15:59:00+00'),
	('01a2eaa0-b4e6-72bd-a1bf-ea0772a65e36', 'interest', 'ec2d6121-456b-4461-99cb-0f2ff6c403b9', NULL, 'interest', 5000, NULL, NULL, NULL, NULL, NULL, '2026-12-18 15:59:00+00'),
	('01a2eaa0-b4e9-74ff-acca-4184d679e04d', 'deposit', NULL, 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', 'cash', 62000, NULL, 'Depósito en tienda', NULL, NULL, NULL, '2026-12-22 15:12:00+00'),
	('01a2eaa0-b4ee-716b-b36b-0b54826c999b', 'transfer_interbank', 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', NULL, 'settlement', 45000, 'Don Beto, central de abasto', NULL, 'Fruta y verdura', '9104457', '01a2eaa0-b4eb-70b4-a9dc-5680329df74b', '2026-12-22 15:59:00+00'),
	('01a2eaa0-b4f1-754b-a276-3d2b7715fa8a', 'transfer_internal', 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', '4be5af9d-112b-415e-86b9-77127e799ad7', NULL, 20000, 'Ana (tanda)', 'María H.', 'Tanda', '2804926', '01a2eaa0-b4f1-754b-a276-39c262501c5a', '2026-12-22 16:46:00+00'),
	('01a2eaa0-b4f6-74bc-9b50-fa0b43e313df', 'credit_payment', 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', 'ec2d6121-456b-4461-99cb-0f2ff6c403b9', NULL, 30000, 'Crédito grupal', 'Cuenta de ahorro', NULL, '6340237', '01a2eaa0-b4f6-74bc-9b50-f4630c35f998', '2026-12-25 15:59:00+00'),
	('01a2eaa0-b4f6-74bc-9b50-fe955b9c5af8', 'interest', 'ec2d6121-456b-4461-99cb-0f2ff6c403b9', NULL, 'interest', 5000, NULL, NULL, NULL, NULL, NULL, '2026-12-25 15:59:00+00'),
	('01a2eaa0-b4f8-75bd-b92a-085eddb3fb0e', 'deposit', NULL, 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', 'cash', 64000, NULL, 'Depósito en tienda', NULL, NULL, NULL, '2026-12-29 15:12:00+00'),
	('01a2eaa0-b4fd-7353-b035-73352490b2b8', 'airtime', 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', NULL, 'settlement', 5000, 'Móvil Azul', NULL, NULL, '5949467', '01a2eaa0-b4fb-70d1-9379-cd9b1b97fc57', '2026-12-29 15:59:00+00'),
	('01a2eaa0-b501-7579-9a96-61295028c06b', 'credit_payment', 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', 'ec2d6121-456b-4461-99cb-0f2ff6c403b9', NULL, 20000, 'Crédito grupal', 'Cuenta de ahorro', NULL, '1117211', '01a2eaa0-b501-7579-9a96-5e56f5ae3447', '2027-01-01 15:59:00+00'),
	('01a2eaa0-b501-7579-9a96-6776bd3e1e36', 'interest', 'ec2d6121-456b-4461-99cb-0f2ff6c403b9', NULL, 'interest', 5000, NULL, NULL, NULL, NULL, NULL, '2027-01-01 15:59:00+00'),
	('01a2eaa0-b515-72ec-a985-7d323be5a282', 'direct_debit', '4be5af9d-112b-415e-86b9-77127e799ad7', NULL, 'settlement', 29900, 'Cable Estrella', NULL, NULL, '7301946258', NULL, '2026-10-30 15:12:00+00'),
	('01a2eaa0-b51a-7584-bd4f-fe50ee6369bb', 'direct_debit', '4be5af9d-112b-415e-86b9-77127e799ad7', NULL, 'settlement', 29900, 'Cable Estrella', NULL, NULL, '7301946258', NULL, '2026-11-29 15:12:00+00'),
	('01a2eaa0-b51d-70cc-b096-92760812597f', 'direct_debit', '4be5af9d-112b-415e-86b9-77127e799ad7', NULL, 'settlement', 29900, 'Cable Estrella', NULL, NULL, '7301946258', NULL, '2026-12-29 15:12:00+00'),
	('01a2eaa0-b628-73d0-be26-b3a91fda3743', 'deposit', NULL, '450f8941-0a74-4210-8ea1-bc7353272eb8', 'cash', 500000, NULL, 'Saldo inicial', NULL, NULL, NULL, '2027-01-06 10:52:10.592+00'),
	('01a2eaa0-b62c-74ef-9188-86ffaa98a7f6', 'disbursement', 'c135aea3-749b-4b41-8f1e-6ced1ac7aea3', NULL, 'lending', 70000, NULL, NULL, NULL, NULL, NULL, '2027-01-06 10:52:10.592+00'),
	('01a2eaa0-b6b1-755d-a48d-d53368139aa3', 'deposit', NULL, '3bcfb3e4-daf0-4870-a81e-45d1b328c093', 'cash', 100000, NULL, 'Saldo inicial', NULL, NULL, NULL, '2027-01-06 10:52:10.786+00'),
	('01a2eaa0-b730-7537-9890-731238a7b1cd', 'transfer_internal', '450f8941-0a74-4210-8ea1-bc7353272eb8', '3bcfb3e4-daf0-4870-a81e-45d1b328c093', NULL, 7000, 'Lupe', 'Rosa P.', 'Tanda ñ 🌱', '9098828', '01a2eaa0-b730-7537-9890-6ece1b5fc197', '2027-01-06 10:52:10.927+00'),
	('01a2eaa0-b73e-76e8-a6da-9c6bead7ef4e', 'transfer_interbank', '450f8941-0a74-4210-8ea1-bc7353272eb8', NULL, 'settlement', 8000, 'Beto', NULL, NULL, '5233255', '01a2eaa0-b737-70e0-a1fa-1ea3563cc864', '2027-01-06 10:52:10.942+00'),
	('01a2eaa0-b747-764c-b383-c287d8f001cb', 'return', NULL, '450f8941-0a74-4210-8ea1-bc7353272eb8', 'settlement', 8000, 'Beto', 'Beto', NULL, '5233255', '01a2eaa0-b737-70e0-a1fa-1ea3563cc864', '2027-01-06 10:52:10.95+00'),
	('01a2eaa0-b757-7538-b2dd-c7c43400ad31', 'transfer_interbank', '450f8941-0a74-4210-8ea1-bc7353272eb8', NULL, 'settlement', 8100, 'Tía', NULL, NULL, '7771636', '01a2eaa0-b752-7679-bde0-62bf679c7f04', '2027-01-06 10:52:10.967+00'),
	('01a2eaa0-b75f-77cb-b839-9be5a4bdc9d5', 'credit_payment', '450f8941-0a74-4210-8ea1-bc7353272eb8', 'c135aea3-749b-4b41-8f1e-6ced1ac7aea3', NULL, 15000, 'Crédito grupal', 'Cuenta de ahorro', NULL, '3734190', '01a2eaa0-b75f-77cb-b839-964e0d40df15', '2027-01-06 10:52:10.974+00'),
	('01a2eaa0-b770-7613-8d4b-672dd5cbc05e', 'bill', '450f8941-0a74-4210-8ea1-bc7353272eb8', NULL, 'settlement', 9000, 'Agua Municipal', NULL, NULL, '204817365902', '01a2eaa0-b76a-72bf-8805-cca7dc3ade51', '2027-01-06 10:52:10.992+00'),
	('01a2eaa0-b780-7108-b2e2-44627dc4e646', 'bill', '450f8941-0a74-4210-8ea1-bc7353272eb8', NULL, 'settlement', 9100, 'Agua Municipal', NULL, NULL, '204817365911', '01a2eaa0-b77a-70bc-a0c1-4505993681bf', '2027-01-06 10:52:11.008+00'),
	('01a2eaa0-b78d-75c9-b31b-9f47ed926b35', 'airtime', '450f8941-0a74-4210-8ea1-bc7353272eb8', NULL, 'settlement', 5000, 'Móvil Azul', NULL, NULL, '6366848', '01a2eaa0-b788-7751-a226-324a6b7dca96', '2027-01-06 10:52:11.021+00'),
	('01a2eaa0-b794-71eb-b550-e2113315c673', 'donation', '450f8941-0a74-4210-8ea1-bc7353272eb8', NULL, 'foundation', 1000, 'Fundación Microcrédito', NULL, NULL, '6141611', '01a2eaa0-b794-71eb-b550-ddc904a6b3ee', '2027-01-06 10:52:11.028+00'),
	('01a2eaa0-b7df-71e8-8cb2-fe838082963d', 'direct_debit', '450f8941-0a74-4210-8ea1-bc7353272eb8', NULL, 'settlement', 12000, 'Gas', NULL, NULL, 'abc', NULL, '2027-01-06 10:52:11.103+00'),
	('01a2eaa0-b805-7614-8828-ea4696d15115', 'deposit', NULL, '450f8941-0a74-4210-8ea1-bc7353272eb8', 'cash', 50000, NULL, 'Depósito en tienda', NULL, 'A1', NULL, '2027-01-06 10:52:11.141+00'),
	('01a2eaa0-b818-718c-b650-5c99b4ebbef9', 'disbursement', '8c58559a-d672-4ad4-9cd7-7f99a5f2ac3c', NULL, 'lending', 45000, NULL, NULL, NULL, NULL, NULL, '2027-01-06 10:52:11.158+00'),
	('01a2eaa0-b824-743e-a240-0c878c9b7516', 'deposit', NULL, '0937ffa6-623b-4f8e-8347-fb5296a93694', 'cash', 2500, NULL, 'Saldo inicial', NULL, NULL, NULL, '2027-01-06 10:52:11.169+00'),
	('01a2eaa0-b8a8-7573-b763-fccaa86cf723', 'deposit', NULL, '6582f169-7ce0-4e13-bda6-5f6d903c6e5f', 'cash', 100000, NULL, 'Saldo inicial', NULL, NULL, NULL, '2027-01-06 10:52:11.292+00'),
	('01a2eaa0-b8e1-775f-a7f0-b1e0cc33ff69', 'deposit', NULL, 'a4237660-cecc-4b73-998b-77991abc6748', 'cash', 100000, NULL, 'Saldo inicial', NULL, NULL, NULL, '2027-01-06 10:52:11.348+00');
INSERT INTO public.holder_lookups VALUES
	('f6af7043-31d5-45de-81d1-06a21b97e661', '2026-08-26', '85552958674'),
	('8fb9306a-2b69-4df8-9179-96ad5fff9115', '2026-08-26', '53287877276'),
	('20576c85-37bb-45e5-90b6-dbc29da54631', '2027-01-06', '03065408005');
INSERT INTO public.incoming_texts VALUES
	('5550109001', 't1', true, '2027-01-06 10:52:11.255+00'),
	('5550109001', 't2', false, '2027-01-06 10:52:11.269+00'),
	('5550109009', 't3', true, '2027-01-06 10:52:11.275+00');
INSERT INTO public.installments VALUES
	('4054fa32-7223-4982-8ab3-1762c708ddf0', '2a36e7e1-7994-461b-8cab-beb9a8a52120', 1, '2026-09-17', 145000, 20000, 145000),
	('aeaf82b2-d0f8-437b-bcaf-b6c891505ce3', '2a36e7e1-7994-461b-8cab-beb9a8a52120', 2, '2026-10-17', 145000, 20000, 145000),
	('ff6fe090-c442-499c-b36f-e1fa7f75f57f', '2a36e7e1-7994-461b-8cab-beb9a8a52120', 3, '2026-11-16', 145000, 20000, 145000),
	('ed365373-e994-4273-bb5a-a9bfd5918cb6', '2a36e7e1-7994-461b-8cab-beb9a8a52120', 4, '2026-12-16', 145000, 20000, 145000),
	('5fb14123-9607-49ac-9ead-fcd870610236', '2a36e7e1-7994-461b-8cab-beb9a8a52120', 5, '2027-01-15', 145000, 20000, 0),
	('f704d852-b3a9-4488-80f6-e33eea1631ff', '2a36e7e1-7994-461b-8cab-beb9a8a52120', 6, '2027-02-14', 145000, 20000, 0),
	('dd8627d3-639b-474c-a38f-321e577c49d3', '2a36e7e1-7994-461b-8cab-beb9a8a52120', 7, '2027-03-16', 145000, 20000, 0),
	('d26c1afa-6013-481b-88d3-b3cc73344563', '2a36e7e1-7994-461b-8cab-beb9a8a52120', 8, '2027-04-15', 145000, 20000, 0),
	('6ef27a67-54fa-4262-818a-467d13fb05be', '2a36e7e1-7994-461b-8cab-beb9a8a52120', 9, '2027-05-15', 145000, 20000, 0),
	('df883498-1186-4bbc-9db4-0bdc6adcd771', '2a36e7e1-7994-461b-8cab-beb9a8a52120', 10, '2027-06-14', 145000, 20000, 0),
	('a57ee3fb-ef34-44cd-92a7-10615a53ddd5', '2a36e7e1-7994-461b-8cab-beb9a8a52120', 11, '2027-07-14', 145000, 20000, 0),
	('b43e31f5-844c-47e8-b8d2-6b16f957e735', '2a36e7e1-7994-461b-8cab-beb9a8a52120', 12, '2027-08-13', 145000, 20000, 0),
	('67076380-6e4b-483e-b8c2-b3282d22d693', 'e58e7de7-5512-4f6f-8878-b622f2098075', 1, '2026-11-27', 30000, 5000, 30000),
	('d4b2398a-da87-457f-ae53-17b16ab8b7a6', 'e58e7de7-5512-4f6f-8878-b622f2098075', 2, '2026-12-04', 30000, 5000, 30000),
	('906f3f20-0207-4cb8-b6c5-ea9583e56a56', 'e58e7de7-5512-4f6f-8878-b622f2098075', 3, '2026-12-11', 30000, 5000, 30000),
	('f5e3f9ab-97ad-4dc9-a299-a15318b4afd0', 'e58e7de7-5512-4f6f-8878-b622f2098075', 4, '2026-12-18', 30000, 5000, 30000),
	('a55f0a6c-782a-4f4b-bccb-cf7251dcf454', 'e58e7de7-5512-4f6f-8878-b622f2098075', 5, '2026-12-25', 30000, 5000, 30000),
	('3ed04559-5852-46f6-97c0-1541f90346fd', 'e58e7de7-5512-4f6f-8878-b622f2098075', 6, '2027-01-01', 30000, 5000, 30000),
	('609ce5d0-103e-4501-b1be-a5cdb0037da7', 'e58e7de7-5512-4f6f-8878-b622f2098075', 7, '2027-01-08', 30000, 5000, 30000),
	('659b521e-0b7f-43ce-aae8-1186367c55d8', 'e58e7de7-5512-4f6f-8878-b622f2098075', 8, '2027-01-15', 30000, 5000, 0),
	('2ebd52d7-6094-46a5-b042-9359039da2ca', 'e58e7de7-5512-4f6f-8878-b622f2098075', 9, '2027-01-22', 30000, 5000, 0),
	('3e335208-8d36-48cc-b0ad-8481f9b12dec', 'e58e7de7-5512-4f6f-8878-b622f2098075', 10, '2027-01-29', 30000, 5000, 0),
	('34a6e8da-4ac5-468a-a628-28f636eda4d2', 'e58e7de7-5512-4f6f-8878-b622f2098075', 11, '2027-02-05', 30000, 5000, 0),
	('97006464-12a6-40f0-87bb-5d3f22426100', 'e58e7de7-5512-4f6f-8878-b622f2098075', 12, '2027-02-12', 30000, 5000, 0),
	('3019a7b3-ecb5-473b-b5e1-17a0c4710058', 'e58e7de7-5512-4f6f-8878-b622f2098075', 13, '2027-02-19', 30000, 5000, 0),
	('fc35fb79-899a-405d-a231-ea47fb498777', 'e58e7de7-5512-4f6f-8878-b622f2098075', 14, '2027-02-26', 30000, 5000, 0),
	('0d8e8f99-7e96-493e-8316-bb64a6be5a42', 'e58e7de7-5512-4f6f-8878-b622f2098075', 15, '2027-03-05', 30000, 5000, 0),
	('37df0e02-6c83-4745-8f1c-5509662b0663', 'e58e7de7-5512-4f6f-8878-b622f2098075', 16, '2027-03-12', 30000, 5000, 0),
	('8a95ca12-7cc0-40c8-8f5b-ac0a9fffefac', '5398aab9-27e5-431b-8272-91f2e6c8e7c1', 1, '2026-11-27', 30000, 5000, 30000),
	('cc583bc9-1f48-46e7-aaea-1d389574a1bc', '5398aab9-27e5-431b-8272-91f2e6c8e7c1', 2, '2026-12-04', 30000, 5000, 30000),
	('22bc191f-2d37-4dfe-b533-6e6ed20c1165', '5398aab9-27e5-431b-8272-91f2e6c8e7c1', 3, '2026-12-11', 30000, 5000, 30000),
	('bce058ba-8f58-4f80-a979-0760ff15ca36', '5398aab9-27e5-431b-8272-91f2e6c8e7c1', 4, '2026-12-18', 30000, 5000, 30000),
	('3b29dc8a-d457-4d0c-984c-880ab96b68ae', '5398aab9-27e5-431b-8272-91f2e6c8e7c1', 5, '2026-12-25', 30000, 5000, 30000),
	('0f5ffd59-8ba1-42c2-bba6-df113b22a09a', '5398aab9-27e5-431b-8272-91f2e6c8e7c1', 6, '2027-01-01', 30000, 5000, 30000),
	('8e39c28e-506f-4051-a717-f4bb1c04bd6d', '5398aab9-27e5-431b-8272-91f2e6c8e7c1', 7, '2027-01-08', 30000, 5000, 30000),
	('689dabc9-7764-4c77-a799-32a19ec1802e', '5398aab9-27e5-431b-8272-91f2e6c8e7c1', 8, '2027-01-15', 30000, 5000, 0),
	('a18178ff-770f-426d-9e40-169e42b0fe32', '5398aab9-27e5-431b-8272-91f2e6c8e7c1', 9, '2027-01-22', 30000, 5000, 0),
	('873c5701-d6ec-4105-b0dd-b687fbfa7307', '5398aab9-27e5-431b-8272-91f2e6c8e7c1', 10, '2027-01-29', 30000, 5000, 0),
	('b2bd517e-ed93-4eb1-9a13-464ab724961b', '5398aab9-27e5-431b-8272-91f2e6c8e7c1', 11, '2027-02-05', 30000, 5000, 0),
	('2092b8d9-fce4-4ce3-9ad4-7c98219662d2', '5398aab9-27e5-431b-8272-91f2e6c8e7c1', 12, '2027-02-12', 30000, 5000, 0),
	('aaf1e306-7a52-4a16-87fc-e7d0a1cedaa7', '5398aab9-27e5-431b-8272-91f2e6c8e7c1', 13, '2027-02-19', 30000, 5000, 0),
	('7c9d3aaa-c5f5-4c23-b9c0-2c138378a6c8', '5398aab9-27e5-431b-8272-91f2e6c8e7c1', 14, '2027-02-26', 30000, 5000, 0),
	('c2949aa1-7c39-48be-9c32-c32a2270181d', '5398aab9-27e5-431b-8272-91f2e6c8e7c1', 15, '2027-03-05', 30000, 5000, 0),
	('96ad9982-686d-42d4-8561-2145f1170853', '5398aab9-27e5-431b-8272-91f2e6c8e7c1', 16, '2027-03-12', 30000, 5000, 0),
	('d913d960-949a-4aea-86da-381c45fd38f6', '2a0f14ab-a6a2-4824-9af2-fa3c8633cf39', 1, '2026-11-27', 30000, 5000, 30000),
	('0727ef37-d2eb-4e6f-951a-bb304da9f116', '2a0f14ab-a6a2-4824-9af2-fa3c8633cf39', 2, '2026-12-04', 30000, 5000, 30000),
	('15695420-389d-426c-a35f-79ed3a87bac3', '2a0f14ab-a6a2-4824-9af2-fa3c8633cf39', 3, '2026-12-11', 30000, 5000, 30000),
	('71c59187-d6c1-4018-94c8-498f9c0f231c', '2a0f14ab-a6a2-4824-9af2-fa3c8633cf39', 4, '2026-12-18', 30000, 5000, 30000),
	('36e898de-55c3-4a6a-811d-c859fedd616c', '2a0f14ab-a6a2-4824-9af2-fa3c8633cf39', 5, '2026-12-25', 30000, 5000, 30000),
	('4b622c28-65a2-4052-9c08-0937165c90ba', '2a0f14ab-a6a2-4824-9af2-fa3c8633cf39', 6, '2027-01-01', 30000, 5000, 30000),
	('63002efb-031b-4e41-8484-aacb89951e84', '2a0f14ab-a6a2-4824-9af2-fa3c8633cf39', 7, '2027-01-08', 30000, 5000, 30000),
	('a606547c-0b0e-468c-b267-7d2ffe8263f3', '2a0f14ab-a6a2-4824-9af2-fa3c8633cf39', 8, '2027-01-15', 30000, 5000, 0),
	('bb600598-ac48-4f40-b4c9-bb23dc901c23', '2a0f14ab-a6a2-4824-9af2-fa3c8633cf39', 9, '2027-01-22', 30000, 5000, 0),
	('71557d31-32a9-4723-8fd4-32818108f682', '2a0f14ab-a6a2-4824-9af2-fa3c8633cf39', 10, '2027-01-29', 30000, 5000, 0),
	('88c4dba1-5275-43f3-819e-10801aa0a824', '2a0f14ab-a6a2-4824-9af2-fa3c8633cf39', 11, '2027-02-05', 30000, 5000, 0),
	('51df39e6-4099-4041-8a6e-1427107d843f', '2a0f14ab-a6a2-4824-9af2-fa3c8633cf39', 12, '2027-02-12', 30000, 5000, 0),
	('84697b77-a4f5-458b-af88-0be4e35b7c92', '2a0f14ab-a6a2-4824-9af2-fa3c8633cf39', 13, '2027-02-19', 30000, 5000, 0),
	('54f94869-a939-4990-9466-eed8343d2322', '2a0f14ab-a6a2-4824-9af2-fa3c8633cf39', 14, '2027-02-26', 30000, 5000, 0),
	('7d6faace-cae8-460f-bfd4-c5a352aca541', '2a0f14ab-a6a2-4824-9af2-fa3c8633cf39', 15, '2027-03-05', 30000, 5000, 0),
	('420b3a7f-d1b5-4ca0-9f1a-6f0cdf37b557', '2a0f14ab-a6a2-4824-9af2-fa3c8633cf39', 16, '2027-03-12', 30000, 5000, 0),
	('df0cbee4-1bdd-4b05-b1d6-5dcfc8f9c9eb', '08b9bdc1-6d71-4e1d-b8b7-58ca70de24c0', 1, '2026-11-27', 30000, 5000, 30000),
	('e123a813-defc-47e1-90a8-15af6d71d010', '08b9bdc1-6d71-4e1d-b8b7-58ca70de24c0', 2, '2026-12-04', 30000, 5000, 30000),
	('45dc6761-a56f-462a-a62c-3912ba2459c2', '08b9bdc1-6d71-4e1d-b8b7-58ca70de24c0', 3, '2026-12-11', 30000, 5000, 30000),
	('7d8ffe34-61ab-4725-930e-5d42c0950a21', '08b9bdc1-6d71-4e1d-b8b7-58ca70de24c0', 4, '2026-12-18', 30000, 5000, 30000),
	('73cb57d8-1dd2-46de-9e32-391a118d3c00', '08b9bdc1-6d71-4e1d-b8b7-58ca70de24c0', 5, '2026-12-25', 30000, 5000, 30000),
	('0bd21d17-a14d-45a2-a7ca-435a1a485445', '08b9bdc1-6d71-4e1d-b8b7-58ca70de24c0', 6, '2027-01-01', 30000, 5000, 30000),
	('ee845cec-e022-48ef-b171-96a801ce4f54', '08b9bdc1-6d71-4e1d-b8b7-58ca70de24c0', 7, '2027-01-08', 30000, 5000, 30000),
	('798879dc-f2d9-4ceb-b09e-8fa2d1f6eaf6', '08b9bdc1-6d71-4e1d-b8b7-58ca70de24c0', 8, '2027-01-15', 30000, 5000, 0),
	('66566856-dd24-4df5-8655-3c5be191075d', '08b9bdc1-6d71-4e1d-b8b7-58ca70de24c0', 9, '2027-01-22', 30000, 5000, 0),
	('c9742593-a6c7-4b73-b1f4-f792712625ff', '08b9bdc1-6d71-4e1d-b8b7-58ca70de24c0', 10, '2027-01-29', 30000, 5000, 0),
	('0b8d70d1-bf61-4dbc-b32b-27eb7bab765e', '08b9bdc1-6d71-4e1d-b8b7-58ca70de24c0', 11, '2027-02-05', 30000, 5000, 0),
	('4fa43832-c849-48b3-b0e9-535ed7364bce', '08b9bdc1-6d71-4e1d-b8b7-58ca70de24c0', 12, '2027-02-12', 30000, 5000, 0),
	('1c18f30f-07a3-4e27-82d2-88e30fe6a7a1', '08b9bdc1-6d71-4e1d-b8b7-58ca70de24c0', 13, '2027-02-19', 30000, 5000, 0),
	('89407669-46aa-4dc5-ad85-15c4b6e542d4', '08b9bdc1-6d71-4e1d-b8b7-58ca70de24c0', 14, '2027-02-26', 30000, 5000, 0),
	('f51c87d3-4fbe-4685-bc5d-6c0b73a3da06', '08b9bdc1-6d71-4e1d-b8b7-58ca70de24c0', 15, '2027-03-05', 30000, 5000, 0),
	('58690603-ea95-4376-8e97-5b264978f788', '08b9bdc1-6d71-4e1d-b8b7-58ca70de24c0', 16, '2027-03-12', 30000, 5000, 0),
	('af53d57c-4206-4ff4-aa8a-306f6d3855a5', 'e1cac8e8-5304-477c-8dd6-211b57b803ae', 1, '2026-11-27', 30000, 5000, 30000),
	('88a3dd12-bc5b-48f6-ad5b-a493ec140f60', 'e1cac8e8-5304-477c-8dd6-211b57b803ae', 2, '2026-12-04', 30000, 5000, 30000),
	('79091808-79c3-4d41-a9ca-f3755404573f', 'e1cac8e8-5304-477c-8dd6-211b57b803ae', 3, '2026-12-11', 30000, 5000, 30000),
	('c10a5373-9c9c-466e-9964-63dca7fe59a1', 'e1cac8e8-5304-477c-8dd6-211b57b803ae', 4, '2026-12-18', 30000, 5000, 30000),
	('a2fe14ec-0e30-40d0-ae8a-94d27f62e6e3', 'e1cac8e8-5304-477c-8dd6-211b57b803ae', 5, '2026-12-25', 30000, 5000, 30000),
	('dbec9bf8-f80f-4c8f-963f-d84d3e5186a3', 'e1cac8e8-5304-477c-8dd6-211b57b803ae', 6, '2027-01-01', 30000, 5000, 30000),
	('0fdd7eab-604d-4edd-85a7-8dd019690929', 'e1cac8e8-5304-477c-8dd6-211b57b803ae', 7, '2027-01-08', 30000, 5000, 30000),
	('375422b0-ed46-44f7-ab9b-b8882cc51e3b', 'e1cac8e8-5304-477c-8dd6-211b57b803ae', 8, '2027-01-15', 30000, 5000, 0),
	('11d70311-d8d5-49f3-bc3e-7986e4832aad', 'e1cac8e8-5304-477c-8dd6-211b57b803ae', 9, '2027-01-22', 30000, 5000, 0),
	('0777b8af-e14c-4382-932b-1adfb9427ead', 'e1cac8e8-5304-477c-8dd6-211b57b803ae', 10, '2027-01-29', 30000, 5000, 0),
	('f9c291b3-1529-44ec-99d4-677b7dd24869', 'e1cac8e8-5304-477c-8dd6-211b57b803ae', 11, '2027-02-05', 30000, 5000, 0),
	('e8e8eb30-c721-4e5a-92cc-fd723f6026b9', 'e1cac8e8-5304-477c-8dd6-211b57b803ae', 12, '2027-02-12', 30000, 5000, 0),
	('4bc9f28d-e75b-468f-88b4-c7ae632e416b', 'e1cac8e8-5304-477c-8dd6-211b57b803ae', 13, '2027-02-19', 30000, 5000, 0),
	('f75ea436-a397-47e9-a46f-e4bf6b3279cf', 'e1cac8e8-5304-477c-8dd6-211b57b803ae', 14, '2027-02-26', 30000, 5000, 0),
	('f3203ad2-ff7c-4be9-ad92-12f323fa2af9', 'e1cac8e8-5304-477c-8dd6-211b57b803ae', 15, '2027-03-05', 30000, 5000, 0),
	('115c1a6c-d711-4b81-9c57-904bb428ca9c', 'e1cac8e8-5304-477c-8dd6-211b57b803ae', 16, '2027-03-12', 30000, 5000, 0),
	('62a1569e-6945-4ab0-9d89-9b1164324b29', 'b3b9f184-5dab-4b22-9ca9-56c3257a6a96', 1, '2026-11-27', 30000, 5000, 30000),
	('fd9f58f2-73d8-42b8-8d08-78954b815ca7', 'b3b9f184-5dab-4b22-9ca9-56c3257a6a96', 2, '2026-12-04', 30000, 5000, 30000),
	('9c7c0315-4b7e-42c1-9e6c-818c93b823b7', 'b3b9f184-5dab-4b22-9ca9-56c3257a6a96', 3, '2026-12-11', 30000, 5000, 30000),
	('995d3894-014e-40ad-bdd2-ab818129eda0', 'b3b9f184-5dab-4b22-9ca9-56c3257a6a96', 4, '2026-12-18', 30000, 5000, 30000),
	('be303db7-d756-4a6f-a6de-5def9c7b8f32', 'b3b9f184-5dab-4b22-9ca9-56c3257a6a96', 5, '2026-12-25', 30000, 5000, 30000),
	('d02ba83c-ccbf-4c5c-8d9e-158b7959b5e1', 'b3b9f184-5dab-4b22-9ca9-56c3257a6a96', 6, '2027-01-01', 30000, 5000, 30000),
	('5620da40-57d2-424d-8c21-c7fcbb96b052', 'b3b9f184-5dab-4b22-9ca9-56c3257a6a96', 7, '2027-01-08', 30000, 5000, 30000),
	('bdc0acd0-3a6e-47ff-97f5-652b100764d6', 'b3b9f184-5dab-4b22-9ca9-56c3257a6a96', 8, '2027-01-15', 30000, 5000, 0),
	('9ae300e6-439d-4eb6-b70b-7c7a6c35fb01', 'b3b9f184-5dab-4b22-9ca9-56c3257a6a96', 9, '2027-01-22', 30000, 5000, 0),
	('b76c5188-fb92-489c-95a8-76dfac0c7069', 'b3b9f184-5dab-4b22-9ca9-56c3257a6a96', 10, '2027-01-29', 30000, 5000, 0),
	('c32af9e8-7a5b-4616-a79a-b70c631b02d5', 'b3b9f184-5dab-4b22-9ca9-56c3257a6a96', 11, '2027-02-05', 30000, 5000, 0),
	('cd5af91b-2a16-41ea-9a2d-6086769de7e9', 'b3b9f184-5dab-4b22-9ca9-56c3257a6a96', 12, '2027-02-12', 30000, 5000, 0),
	('2ae55b4b-492a-42f5-bca0-d53d90d5a57f', 'b3b9f184-5dab-4b22-9ca9-56c3257a6a96', 13, '2027-02-19', 30000, 5000, 0),
	('b9a809dd-8609-447e-9c63-fc8f6a136463', 'b3b9f184-5dab-4b22-9ca9-56c3257a6a96', 14, '2027-02-26', 30000, 5000, 0),
	('869563f0-2b27-46e2-99a2-160d0800be6e', 'b3b9f184-5dab-4b22-9ca9-56c3257a6a96', 15, '2027-03-05', 30000, 5000, 0),
	('f7c48d67-f5bb-4d22-b528-f0ae98c448c5', 'b3b9f184-5dab-4b22-9ca9-56c3257a6a96', 16, '2027-03-12', 30000, 5000, 0),
	('21547607-ae6a-4330-96d7-bb8fdbff2929', '77aba3b7-ef5a-46c2-96b8-0407fa991c3d', 1, '2026-11-27', 30000, 5000, 30000),
	('44f4a070-cd85-435a-8c6c-ff7f131a9931', '77aba3b7-ef5a-46c2-96b8-0407fa991c3d', 2, '2026-12-04', 30000, 5000, 30000),
	('b4bc118c-86f5-41c5-9b07-4056fc54ff7f', '77aba3b7-ef5a-46c2-96b8-0407fa991c3d', 3, '2026-12-11', 30000, 5000, 30000),
	('eb7c553e-ec32-43ac-b431-e330031a84e9', '77aba3b7-ef5a-46c2-96b8-0407fa991c3d', 4, '2026-12-18', 30000, 5000, 30000),
	('b173c3f1-b81a-42cb-a4b1-8c5f7b90c197', '77aba3b7-ef5a-46c2-96b8-0407fa991c3d', 5, '2026-12-25', 30000, 5000, 30000),
	('ed6a1c72-2d60-4ae5-b31b-8a29326a68a3', '77aba3b7-ef5a-46c2-96b8-0407fa991c3d', 6, '2027-01-01', 30000, 5000, 30000),
	('7b3893d2-8485-4a88-b9a0-8c14060a8d95', '77aba3b7-ef5a-46c2-96b8-0407fa991c3d', 7, '2027-01-08', 30000, 5000, 30000),
	('0790c736-3785-4df4-b5d2-1e5c04a32737', '77aba3b7-ef5a-46c2-96b8-0407fa991c3d', 8, '2027-01-15', 30000, 5000, 0),
	('bf032adb-9b31-429c-a95a-ee3b66087df2', '77aba3b7-ef5a-46c2-96b8-0407fa991c3d', 9, '2027-01-22', 30000, 5000, 0),
	('e5c5216b-eea1-4da8-97d5-8005ff3921f8', '77aba3b7-ef5a-46c2-96b8-0407fa991c3d', 10, '2027-01-29', 30000, 5000, 0),
	('9fec1fae-9414-4707-bc64-7be672fd3ac5', '77aba3b7-ef5a-46c2-96b8-0407fa991c3d', 11, '2027-02-05', 30000, 5000, 0),
	('1878f6e4-ada2-4491-8f82-63a5d79c1e75', '77aba3b7-ef5a-46c2-96b8-0407fa991c3d', 12, '2027-02-12', 30000, 5000, 0),
	('8646cf97-c62b-4ad3-bb85-46bbd64aef5d', '77aba3b7-ef5a-46c2-96b8-0407fa991c3d', 13, '2027-02-19', 30000, 5000, 0),
	('811d35a7-b7ac-46f1-8e0a-2923ce055747', '77aba3b7-ef5a-46c2-96b8-0407fa991c3d', 14, '2027-02-26', 30000, 5000, 0),
	('53e9c0a7-adfc-437f-a855-0cf498d504ff', '77aba3b7-ef5a-46c2-96b8-0407fa991c3d', 15, '2027-03-05', 30000, 5000, 0),
	('dd1b6f7a-02d3-47fc-904d-6d1023b00b35', '77aba3b7-ef5a-46c2-96b8-0407fa991c3d', 16, '2027-03-12', 30000, 5000, 0),
	('8cf7c498-65af-4987-8c7b-c39906eb71e5', 'ce87f88f-6af4-4125-9edb-b6042676cdf9', 1, '2026-11-27', 30000, 5000, 30000),
	('dfb48a3e-7568-4606-8b55-ce8fcfb2fe13', 'ce87f88f-6af4-4125-9edb-b6042676cdf9', 2, '2026-12-04', 30000, 5000, 30000),
	('eb341c9f-f6ed-410c-b3cd-ec04c8402526', 'ce87f88f-6af4-4125-9edb-b6042676cdf9', 3, '2026-12-11', 30000, 5000, 30000),
	('5eef0bb2-ea43-465d-89f7-4d4bcf943681', 'ce87f88f-6af4-4125-9edb-b6042676cdf9', 4, '2026-12-18', 30000, 5000, 30000),
	('2a15e1fd-70dc-466d-aab9-65c4473435ba', 'ce87f88f-6af4-4125-9edb-b6042676cdf9', 5, '2026-12-25', 30000, 5000, 30000),
	('07ab9863-69f3-4d31-9e52-cfd94cbe1341', 'ce87f88f-6af4-4125-9edb-b6042676cdf9', 6, '2027-01-01', 30000, 5000, 30000),
	('5783e5e0-d963-418a-9c62-bcc7e1124189', 'ce87f88f-6af4-4125-9edb-b6042676cdf9', 7, '2027-01-08', 30000, 5000, 30000),
	('3099ec27-af60-422f-af64-b554a1b37247', 'ce87f88f-6af4-4125-9edb-b6042676cdf9', 8, '2027-01-15', 30000, 5000, 0),
	('e97fd25c-8183-453f-8e80-2a54510bfafd', 'ce87f88f-6af4-4125-9edb-b6042676cdf9', 9, '2027-01-22', 30000, 5000, 0),
	('0932c130-39f1-401e-951c-3a0110a0521b', 'ce87f88f-6af4-4125-9edb-b6042676cdf9', 10, '2027-01-29', 30000, 5000, 0),
	('bfb0fb46-66ac-4def-8376-b8ce0bc3c901', 'ce87f88f-6af4-4125-9edb-b6042676cdf9', 11, '2027-02-05', 30000, 5000, 0),
	('aecbdf54-f5a9-47ab-9d57-2d597527f9c5', 'ce87f88f-6af4-4125-9edb-b6042676cdf9', 12, '2027-02-12', 30000, 5000, 0),
	('b16506b2-422f-4e6d-bab3-819f98ff2a5c', 'ce87f88f-6af4-4125-9edb-b6042676cdf9', 13, '2027-02-19', 30000, 5000, 0),
	('9d6bb019-6a1f-40a4-b5fc-16f48776971b', 'ce87f88f-6af4-4125-9edb-b6042676cdf9', 14, '2027-02-26', 30000, 5000, 0),
	('b199890f-3338-4ed9-8772-5ba9af122297', 'ce87f88f-6af4-4125-9edb-b6042676cdf9', 15, '2027-03-05', 30000, 5000, 0),
	('c00c9564-2250-42e2-b736-567a68909d89', 'ce87f88f-6af4-4125-9edb-b6042676cdf9', 16, '2027-03-12', 30000, 5000, 0),
	('bd37d813-b5f8-4b80-a9c5-1ff535501653', 'eb2aaf2e-17af-4a3a-abbb-498eac76fd40', 1, '2026-11-27', 30000, 5000, 30000),
	('e97ef965-138d-4d37-864c-d1da10c745a4', 'eb2aaf2e-17af-4a3a-abbb-498eac76fd40', 2, '2026-12-04', 30000, 5000, 30000),
	('e8cf1062-f3d4-49e1-afa5-5c08125fa79d', 'eb2aaf2e-17af-4a3a-abbb-498eac76fd40', 3, '2026-12-11', 30000, 5000, 30000),
	('b3df4063-9af4-476f-9ada-bebe4a1322e2', 'eb2aaf2e-17af-4a3a-abbb-498eac76fd40', 4, '2026-12-18', 30000, 5000, 30000),
	('a1715578-c300-466b-8503-82b9ee0f949d', 'eb2aaf2e-17af-4a3a-abbb-498eac76fd40', 5, '2026-12-25', 30000, 5000, 30000),
	('d5e2244e-8526-492c-8ac8-b4687625af73', 'eb2aaf2e-17af-4a3a-abbb-498eac76fd40', 6, '2027-01-01', 30000, 5000, 30000),
	('e8ed0b88-c337-47f0-992e-e476ff441665', 'eb2aaf2e-17af-4a3a-abbb-498eac76fd40', 7, '2027-01-08', 30000, 5000, 0),
	('5953cb37-ace0-438e-a7da-55ec3ae44020', 'eb2aaf2e-17af-4a3a-abbb-498eac76fd40', 8, '2027-01-15', 30000, 5000, 0),
	('91965b46-1ab0-47e9-b3e3-7a83eceff53e', 'eb2aaf2e-17af-4a3a-abbb-498eac76fd40', 9, '2027-01-22', 30000, 5000, 0),
	('e99ff067-f5ae-4467-9337-53934b237cc4', 'eb2aaf2e-17af-4a3a-abbb-498eac76fd40', 10, '2027-01-29', 30000, 5000, 0),
	('a3cbdff3-564d-4834-bd3d-c279eb53d5a1', 'eb2aaf2e-17af-4a3a-abbb-498eac76fd40', 11, '2027-02-05', 30000, 5000, 0),
	('00abb5f6-c479-45ce-9fa2-67cf829931ae', 'eb2aaf2e-17af-4a3a-abbb-498eac76fd40', 12, '2027-02-12', 30000, 5000, 0),
	('fe3d5bf0-90da-4cb4-9a24-e7d5c1b59e0c', 'eb2aaf2e-17af-4a3a-abbb-498eac76fd40', 13, '2027-02-19', 30000, 5000, 0),
	('1bcc6e8d-80fb-4f12-9ddb-d0ee9760975b', 'eb2aaf2e-17af-4a3a-abbb-498eac76fd40', 14, '2027-02-26', 30000, 5000, 0),
	('849ef3bf-6c8c-40df-afbf-798f4400fbee', 'eb2aaf2e-17af-4a3a-abbb-498eac76fd40', 15, '2027-03-05', 30000, 5000, 0),
	('69b82d5d-c5e0-44e3-870e-c96c0815a125', 'eb2aaf2e-17af-4a3a-abbb-498eac76fd40', 16, '2027-03-12', 30000, 5000, 0),
	('d3567d60-70cc-4c50-8abe-89a45c7ab5b9', '8225ba33-a337-40f5-b9b2-d83ca029db41', 1, '2026-11-27', 30000, 5000, 30000),
	('0309cf4c-0038-4c57-bd7b-71514ede57b8', '8225ba33-a337-40f5-b9b2-d83ca029db41', 2, '2026-12-04', 30000, 5000, 30000),
	('826181a6-7343-4bfc-911f-ae9f3a14e949', '8225ba33-a337-40f5-b9b2-d83ca029db41', 3, '2026-12-11', 30000, 5000, 30000),
	('c155eb3f-ecb2-43fc-958e-743ea8619fa3', '8225ba33-a337-40f5-b9b2-d83ca029db41', 4, '2026-12-18', 30000, 5000, 30000),
	('568127b6-8b46-40d0-89ab-01e13956fea9', '8225ba33-a337-40f5-b9b2-d83ca029db41', 5, '2026-12-25', 30000, 5000, 30000),
	('a9512485-8916-4eb2-81a6-d63af494a361', '8225ba33-a337-40f5-b9b2-d83ca029db41', 6, '2027-01-01', 30000, 5000, 30000),
	('644fd474-456e-4efc-9acf-354206f7e386', '8225ba33-a337-40f5-b9b2-d83ca029db41', 7, '2027-01-08', 30000, 5000, 0),
	('d98202b3-c2cd-46ba-bf02-c8eac4cd906e', '8225ba33-a337-40f5-b9b2-d83ca029db41', 8, '2027-01-15', 30000, 5000, 0),
	('ee5e73f3-e763-4b03-a17f-bd0df9611807', '8225ba33-a337-40f5-b9b2-d83ca029db41', 9, '2027-01-22', 30000, 5000, 0),
	('354e859d-d0dc-4f6b-8442-26021b076f51', '8225ba33-a337-40f5-b9b2-d83ca029db41', 10, '2027-01-29', 30000, 5000, 0),
	('756e5d5f-2ea4-4c3c-9868-237e3f3974d6', '8225ba33-a337-40f5-b9b2-d83ca029db41', 11, '2027-02-05', 30000, 5000, 0),
	('2cdf5cf3-1b08-4747-bf7e-d285e84387a1', '8225ba33-a337-40f5-b9b2-d83ca029db41', 12, '2027-02-12', 30000, 5000, 0),
	('155cb45e-8fc3-48b8-bb68-db0831cba6fd', '8225ba33-a337-40f5-b9b2-d83ca029db41', 13, '2027-02-19', 30000, 5000, 0),
	('fb3e9053-c425-47fb-9c2b-fd1042fdb2ac', '8225ba33-a337-40f5-b9b2-d83ca029db41', 14, '2027-02-26', 30000, 5000, 0),
	('748269c0-c440-49e6-b2de-4ce0d6e29083', '8225ba33-a337-40f5-b9b2-d83ca029db41', 15, '2027-03-05', 30000, 5000, 0),
	('7f02e3e2-c8d4-441d-a2e3-74fd316b8d3c', '8225ba33-a337-40f5-b9b2-d83ca029db41', 16, '2027-03-12', 30000, 5000, 0),
	('0d0b6eab-0dbb-49d8-baa2-8ee589ae617c', '2eb5b40d-7621-42f7-9b0f-7f1dc7c43518', 1, '2026-11-27', 30000, 5000, 30000),
	('4a1443f1-3656-436f-b2a4-151773042a36', '2eb5b40d-7621-42f7-9b0f-7f1dc7c43518', 2, '2026-12-04', 30000, 5000, 30000),
	('be78af74-d5b9-4083-9383-07f4e771bcb5', '2eb5b40d-7621-42f7-9b0f-7f1dc7c43518', 3, '2026-12-11', 30000, 5000, 30000),
	('7cb9f018-608f-42df-9cee-45055869cb56', '2eb5b40d-7621-42f7-9b0f-7f1dc7c43518', 4, '2026-12-18', 30000, 5000, 30000),
	('8ac328a7-c332-42ce-a50b-b7f04d841a48', '2eb5b40d-7621-42f7-9b0f-7f1dc7c43518', 5, '2026-12-25', 30000, 5000, 30000),
	('2d81a0ff-4c54-402d-b13d-78dd5e25a8d4', '2eb5b40d-7621-42f7-9b0f-7f1dc7c43518', 6, '2027-01-01', 30000, 5000, 30000),
	('884dcb52-3667-49b1-97cd-c91f5fc16d85', '2eb5b40d-7621-42f7-9b0f-7f1dc7c43518', 7, '2027-01-08', 30000, 5000, 0),
	('92582cca-249d-4712-8497-89a55edda811', '2eb5b40d-7621-42f7-9b0f-7f1dc7c43518', 8, '2027-01-15', 30000, 5000, 0),
	('021b2012-6877-4bae-b006-5c8a73822cbb', '2eb5b40d-7621-42f7-9b0f-7f1dc7c43518', 9, '2027-01-22', 30000, 5000, 0),
	('d7efe77c-0eb3-453f-8712-92f15923123a', '2eb5b40d-7621-42f7-9b0f-7f1dc7c43518', 10, '2027-01-29', 30000, 5000, 0),
	('1b9776be-30b9-47e5-a7aa-67500ba63ad3', '2eb5b40d-7621-42f7-9b0f-7f1dc7c43518', 11, '2027-02-05', 30000, 5000, 0),
	('79f35e5d-288a-4ed3-960b-69ebf6e3c5d3', '2eb5b40d-7621-42f7-9b0f-7f1dc7c43518', 12, '2027-02-12', 30000, 5000, 0),
	('211cfb50-9e4e-4e21-82f6-ee3dd3acde12', '2eb5b40d-7621-42f7-9b0f-7f1dc7c43518', 13, '2027-02-19', 30000, 5000, 0),
	('80a1539a-afa4-4672-b254-cb4129a63787', '2eb5b40d-7621-42f7-9b0f-7f1dc7c43518', 14, '2027-02-26', 30000, 5000, 0),
	('b8cc4f66-0979-470e-96f1-0774fc0e088d', '2eb5b40d-7621-42f7-9b0f-7f1dc7c43518', 15, '2027-03-05', 30000, 5000, 0),
	('eef134f9-c3a2-444d-acdb-a6a990998858', '2eb5b40d-7621-42f7-9b0f-7f1dc7c43518', 16, '2027-03-12', 30000, 5000, 0),
	('509ac28a-719e-483e-986f-96ba6a5d179b', 'ec2d6121-456b-4461-99cb-0f2ff6c403b9', 7, '2027-01-08', 30000, 5000, 0),
	('c84bfdc4-4ff2-4f5e-8bfc-e7a7076c46a3', 'ec2d6121-456b-4461-99cb-0f2ff6c403b9', 8, '2027-01-15', 30000, 5000, 0),
	('f403af86-ddf7-417e-bbd4-c463ede5c395', 'ec2d6121-456b-4461-99cb-0f2ff6c403b9', 9, '2027-01-22', 30000, 5000, 0),
	('f602fbbb-371d-4d24-8227-1fa8ea98a2e5', 'ec2d6121-456b-4461-99cb-0f2ff6c403b9', 10, '2027-01-29', 30000, 5000, 0),
	('96945e59-2dcd-4d9e-a9af-235a31ba1d62', 'ec2d6121-456b-4461-99cb-0f2ff6c403b9', 11, '2027-02-05', 30000, 5000, 0),
	('e53722e1-6a15-4112-bea0-be84967bdee7', 'ec2d6121-456b-4461-99cb-0f2ff6c403b9', 12, '2027-02-12', 30000, 5000, 0),
	('98eb2a8e-7123-4ccc-b7c3-83e0225e8c0b', 'ec2d6121-456b-4461-99cb-0f2ff6c403b9', 13, '2027-02-19', 30000, 5000, 0),
	('694fa693-63ae-4877-a8e8-cfe4eba3684e', 'ec2d6121-456b-4461-99cb-0f2ff6c403b9', 14, '2027-02-26', 30000, 5000, 0),
	('93fef1c7-8350-4729-9052-632331c90242', 'ec2d6121-456b-4461-99cb-0f2ff6c403b9', 15, '2027-03-05', 30000, 5000, 0),
	('2f513b98-3107-4939-9639-f52e12d0d0e7', 'ec2d6121-456b-4461-99cb-0f2ff6c403b9', 16, '2027-03-12', 30000, 5000, 0),
	('48114fc7-2c24-449e-8fa1-5a8d4f05568f', 'ec2d6121-456b-4461-99cb-0f2ff6c403b9', 1, '2026-11-27', 30000, 5000, 30000),
	('d5c4a02c-23e4-477b-9efd-f98f1f1995fa', 'ec2d6121-456b-4461-99cb-0f2ff6c403b9', 2, '2026-12-04', 30000, 5000, 30000),
	('1b0a90f9-5085-4272-89a1-ae5faa0b2f3b', 'ec2d6121-456b-4461-99cb-0f2ff6c403b9', 3, '2026-12-11', 30000, 5000, 30000),
	('7534c2bf-a0e5-449a-89da-2dfbfe8d8543', 'ec2d6121-456b-4461-99cb-0f2ff6c403b9', 4, '2026-12-18', 30000, 5000, 30000),
	('d48a4bc2-8fee-4f89-a0e4-fac88f2c7859', 'ec2d6121-456b-4461-99cb-0f2ff6c403b9', 5, '2026-12-25', 30000, 5000, 30000),
	('739b79ce-f2b4-4caa-8270-f222785fbfff', 'ec2d6121-456b-4461-99cb-0f2ff6c403b9', 6, '2027-01-01', 30000, 5000, 20000),
	('592e0857-be11-4b20-9f17-cdbd48d107fe', 'c135aea3-749b-4b41-8f1e-6ced1ac7aea3', 3, '2027-01-15', 30000, 0, 0),
	('4e4b9bc1-f8c0-4052-bf4d-635de98f9e8b', 'c135aea3-749b-4b41-8f1e-6ced1ac7aea3', 1, '2027-01-01', 10000, 0, 10000),
	('d9b03639-e9fe-48a1-b95b-73b7657914d0', 'c135aea3-749b-4b41-8f1e-6ced1ac7aea3', 2, '2027-01-08', 30000, 0, 5000),
	('42991cba-7527-470d-b102-151d1033e676', '8c58559a-d672-4ad4-9cd7-7f99a5f2ac3c', 1, '2026-12-30', 50000, 5000, 50000),
	('1b808309-21dd-435b-936e-6cd8bc973f17', '8c58559a-d672-4ad4-9cd7-7f99a5f2ac3c', 2, '2027-01-13', 50000, 5000, 0);
INSERT INTO public.kysely_migration VALUES
	('001-core.sql', '2027-01-06T10:52:09.832Z'),
	('002-support.sql', '2027-01-06T10:52:09.852Z'),
	('003-access.sql', '2027-01-06T10:52:09.856Z'),
	('004-products.sql', '2027-01-06T10:52:09.882Z'),
	('005-live.sql', '2027-01-06T10:52:09.886Z');
INSERT INTO public.kysely_migration_lock VALUES
	('migration_lock', 0);
INSERT INTO public.lasting_settings VALUES
	('BANK_CODE', 'g8-LYJ3mADaoJ3vQ6WE1dRu8B-sjQlbUtluJM2BlG_I'),
	('PIN_PEPPER', 'X-3C3Sb1d9KnwcAS_0rqUS8ETGzGSwJsLIHgJtFlZv4');
INSERT INTO public.loans VALUES
	('2a36e7e1-7994-461b-8cab-beb9a8a52120', 'individual', NULL, NULL),
	('e58e7de7-5512-4f6f-8878-b622f2098075', 'group', 'Las Emprendedoras', 'Las Emprendedoras'),
	('5398aab9-27e5-431b-8272-91f2e6c8e7c1', 'group', 'Las Emprendedoras', 'Las Emprendedoras'),
	('2a0f14ab-a6a2-4824-9af2-fa3c8633cf39', 'group', 'Las Emprendedoras', 'Las Emprendedoras'),
	('08b9bdc1-6d71-4e1d-b8b7-58ca70de24c0', 'group', 'Las Emprendedoras', 'Las Emprendedoras'),
	('e1cac8e8-5304-477c-8dd6-211b57b803ae', 'group', 'Las Emprendedoras', 'Las Emprendedoras'),
	('b3b9f184-5dab-4b22-9ca9-56c3257a6a96', 'group', 'Las Emprendedoras', 'Las Emprendedoras'),
	('77aba3b7-ef5a-46c2-96b8-0407fa991c3d', 'group', 'Las Emprendedoras', 'Las Emprendedoras'),
	('ce87f88f-6af4-4125-9edb-b6042676cdf9', 'group', 'Las Emprendedoras', 'Las Emprendedoras'),
	('eb2aaf2e-17af-4a3a-abbb-498eac76fd40', 'group', 'Las Emprendedoras', 'Las Emprendedoras'),
	('8225ba33-a337-40f5-b9b2-d83ca029db41', 'group', 'Las Emprendedoras', 'Las Emprendedoras'),
	('2eb5b40d-7621-42f7-9b0f-7f1dc7c43518', 'group', 'Las Emprendedoras', 'Las Emprendedoras'),
	('ec2d6121-456b-4461-99cb-0f2ff6c403b9', 'group', 'Las Emprendedoras', 'Las Emprendedoras'),
	('c135aea3-749b-4b41-8f1e-6ced1ac7aea3', 'group', 'Grupo Ficticio', 'Grupo Ficticio'),
	('8c58559a-d672-4ad4-9cd7-7f99a5f2ac3c', 'individual', NULL, NULL);
INSERT INTO public.one_time_codes VALUES
	('fcbc9565-5818-4867-af08-cea2a5692050', 'sign_in', '5550109001', '5550109001', '20576c85-37bb-45e5-90b6-dbc29da54631', 'kqBk7f9SBUlLY0yNpLwOF8msxgezPwdrtYmb6pZx8Fw', 0, true, '2027-01-06 10:52:10.687+00'),
	('c8558fab-20bc-4bb6-9a9f-4ad3284f52c2', 'sign_in', '5550109004', '5550109004', 'e4f995f3-1d7f-4200-b8d6-fc40c9b1323d', 'eACc9np2KIeQAXIomsmNKKBV5bFtjSDs7Q56OdIazvg', 0, true, '2027-01-06 10:52:11.312+00');
INSERT INTO public.operations VALUES
	('01a2eaa0-b443-70ab-8a20-92758dfa538a', '8fb9306a-2b69-4df8-9179-96ad5fff9115', '5fe935ae-707c-4991-93be-8bac8482de54', 'n40xC6VK9TS5X73MbbGIkM5qxXdydSneizLswhpIXvQ', 'transfer_interbank', 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', '6cbe2665-e650-4539-9a69-34350355d6e7', '{"name": "Don Beto, central de abasto", "last4": "7899", "bankName": "BBVA BANCOMER", "holderName": null}', '012180001234567899', NULL, 45000, 0, 'Fruta y verdura', '3981937', 'MC3HJYINJR1X1SXH9LDF0ZTOCQ', 'completed', NULL, '2026-09-01', NULL, NULL, '2026-09-01 15:59:00+00', '2026-09-01 15:59:00+00', NULL),
	('01a2eaa0-b44b-755e-b738-1e4e1ae65366', '8fb9306a-2b69-4df8-9179-96ad5fff9115', '7be6a086-1692-4ce1-88b6-2397b3928cb5', 'DfbFzBFTTg1oyPSR9yrhCCcWZajEaJcUX3E2rvlbgzY', 'airtime', 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', '2de32a83-4bf6-4070-b009-109afa9f29cd', '{"name": "Móvil Azul"}', '5550100009', '{"phone": "5550100009", "carrier": "azul"}', 5000, 0, NULL, '6745641', NULL, 'completed', NULL, '2026-09-08', NULL, NULL, '2026-09-08 15:59:00+00', '2026-09-08 15:59:00+00', NULL),
	('01a2eaa0-b451-747d-b89c-44aa4b1e980f', '8fb9306a-2b69-4df8-9179-96ad5fff9115', '51f02f0e-9d06-4ea3-97c2-56ac4e338d30', '-H949cSiBpsKPpgisvChFvMt3tpv2fSmzpo4061MYh4', 'transfer_internal', 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', '60916dd1-202f-4d64-811a-c2ecd7fcd833', '{"name": "Ana (tanda)", "last4": "7276", "bankName": "Microcrédito", "holderName": "Ana T."}', '4be5af9d-112b-415e-86b9-77127e799ad7', NULL, 20000, 0, 'Tanda', '0888557', NULL, 'completed', NULL, '2026-09-08', NULL, NULL, '2026-09-08 16:46:00+00', '2026-09-08 16:46:00+00', NULL),
	('01a2eaa0-b457-7211-9ed2-061959538796', '8fb9306a-2b69-4df8-9179-96ad5fff9115', 'a6ebbe6a-1b6d-44fb-938f-0ae648ef260b', 'n40xC6VK9TS5X73MbbGIkM5qxXdydSneizLswhpIXvQ', 'transfer_interbank', 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', '6cbe2665-e650-4539-9a69-34350355d6e7', '{"name": "Don Beto, central de abasto", "last4": "7899", "bankName": "BBVA BANCOMER", "holderName": null}', '012180001234567899', NULL, 45000, 0, 'Fruta y verdura', '1668336', 'MC3HJYINJU3BE2AS70OVEGLUVQ', 'completed', NULL, '2026-09-15', NULL, NULL, '2026-09-15 15:59:00+00', '2026-09-15 15:59:00+00', NULL),
	('01a2eaa0-b45d-710a-b1d4-aee6cf9d9848', '8fb9306a-2b69-4df8-9179-96ad5fff9115', '76e27e61-476b-4ff8-8db4-a9130eee02b8', 'DfbFzBFTTg1oyPSR9yrhCCcWZajEaJcUX3E2rvlbgzY', 'airtime', 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', '2de32a83-4bf6-4070-b009-109afa9f29cd', '{"name": "Móvil Azul"}', '5550100009', '{"phone": "5550100009", "carrier": "azul"}', 5000, 0, NULL, '6195194', NULL, 'completed', NULL, '2026-09-22', NULL, NULL, '2026-09-22 15:59:00+00', '2026-09-22 15:59:00+00', NULL),
	('01a2eaa0-b463-73f2-ba71-823614ba0fca', '8fb9306a-2b69-4df8-9179-96ad5fff9115', '0747f6e1-7448-4699-be95-0b4258d87d8f', '0G7YZmxn2Est63UuzMo-8Ir_0_C--_PWewQiWoJlHhE', 'bill', 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', '182f8800-f34f-4f8e-9c45-8f805f3d54b1', '{"name": "Agua Municipal"}', 'agua:204817365902', '{"billerId": "agua"}', 18600, 0, NULL, '204817365902', NULL, 'completed', NULL, '2026-09-22', NULL, NULL, '2026-09-22 16:46:00+00', '2026-09-22 16:46:00+00', NULL),
	('01a2eaa0-b469-743a-a78f-2cbd3b934c59', '8fb9306a-2b69-4df8-9179-96ad5fff9115', '64d8a087-11b6-46c8-af12-2a539eed4264', 'n40xC6VK9TS5X73MbbGIkM5qxXdydSneizLswhpIXvQ', 'transfer_interbank', 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', '6cbe2665-e650-4539-9a69-34350355d6e7', '{"name": "Don Beto, central de abasto", "last4": "7899", "bankName": "BBVA BANCOMER", "holderName": null}', '012180001234567899', NULL, 45000, 0, 'Fruta y verdura', '1407843', 'MC3HJYINJWTSL93HY8818Y81ND', 'completed', NULL, '2026-09-29', NULL, NULL, '2026-09-29 15:59:00+00', '2026-09-29 15:59:00+00', NULL),
	('01a2eaa0-b470-71ac-b45a-db6e768bd4ff', '8fb9306a-2b69-4df8-9179-96ad5fff9115', 'fd2e915a-e472-4e8f-84c5-ddb274af8003', 'DfbFzBFTTg1oyPSR9yrhCCcWZajEaJcUX3E2rvlbgzY', 'airtime', 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', '2de32a83-4bf6-4070-b009-109afa9f29cd', '{"name": "Móvil Azul"}', '5550100009', '{"phone": "5550100009", "carrier": "azul"}', 5000, 0, NULL, '3662968', NULL, 'completed', NULL, '2026-10-06', NULL, NULL, '2026-10-06 15:59:00+00', '2026-10-06 15:59:00+00', NULL),
	('01a2eaa0-b476-7256-8ced-9a8367bdc72e', '8fb9306a-2b69-4df8-9179-96ad5fff9115', '7ea09a27-3583-443c-874b-750c4a1c80bf', 'n40xC6VK9TS5X73MbbGIkM5qxXdydSneizLswhpIXvQ', 'transfer_interbank', 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', '6cbe2665-e650-4539-9a69-34350355d6e7', '{"name": "Don Beto, central de abasto", "last4": "7899", "bankName": "BBVA BANCOMER", "holderName": null}', '012180001234567899', NULL, 45000, 0, 'Fruta y verdura', '4924315', 'MC3HJYINJYSUCWFI46E7G7CWMM', 'completed', NULL, '2026-10-13', NULL, NULL, '2026-10-13 15:59:00+00', '2026-10-13 15:59:00+00', NULL),
	('01a2eaa0-b47c-722b-9855-a81769c58c0b', '8fb9306a-2b69-4df8-9179-96ad5fff9115', '32c607a4-52a1-4f01-b0e5-5899040653f8', '-H949cSiBpsKPpgisvChFvMt3tpv2fSmzpo4061MYh4', 'transfer_internal', 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', '60916dd1-202f-4d64-811a-c2ecd7fcd833', '{"name": "Ana (tanda)", "last4": "7276", "bankName": "Microcrédito", "holderName": "Ana T."}', '4be5af9d-112b-415e-86b9-77127e799ad7', NULL, 20000, 0, 'Tanda', '0081664', NULL, 'completed', NULL, '2026-10-13', NULL, NULL, '2026-10-13 16:46:00+00', '2026-10-13 16:46:00+00', NULL),
	('01a2eaa0-b482-712c-82a1-dd9469987164', '8fb9306a-2b69-4df8-9179-96ad5fff9115', 'a4920743-c7d0-4ad3-b138-3df570162935', 'DfbFzBFTTg1oyPSR9yrhCCcWZajEaJcUX3E2rvlbgzY', 'airtime', 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', '2de32a83-4bf6-4070-b009-109afa9f29cd', '{"name": "Móvil Azul"}', '5550100009', '{"phone": "5550100009", "carrier": "azul"}', 5000, 0, NULL, '5961208', NULL, 'completed', NULL, '2026-10-20', NULL, NULL, '2026-10-20 15:59:00+00', '2026-10-20 15:59:00+00', NULL),
	('01a2eaa0-b487-713c-ad85-adfaadd02a34', '8fb9306a-2b69-4df8-9179-96ad5fff9115', 'fc11a7f9-c45e-422f-81c1-74dd444e619f', '0G7YZmxn2Est63UuzMo-8Ir_0_C--_PWewQiWoJlHhE', 'bill', 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', '182f8800-f34f-4f8e-9c45-8f805f3d54b1', '{"name": "Agua Municipal"}', 'agua:204817365902', '{"billerId": "agua"}', 18600, 0, NULL, '204817365902', NULL, 'completed', NULL, '2026-10-20', NULL, NULL, '2026-10-20 16:46:00+00', '2026-10-20 16:46:00+00', NULL),
	('01a2eaa0-b4da-7001-8692-285ada7aef62', '8fb9306a-2b69-4df8-9179-96ad5fff9115', '5188d18b-aeb8-40cc-b538-e82c6d205e4c', 'DfbFzBFTTg1oyPSR9yrhCCcWZajEaJcUX3E2rvlbgzY', 'airtime', 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', '2de32a83-4bf6-4070-b009-109afa9f29cd', '{"name": "Móvil Azul"}', '5550100009', '{"phone": "5550100009", "carrier": "azul"}', 5000, 0, NULL, '4402065', NULL, 'completed', NULL, '2026-12-15', NULL, NULL, '2026-12-15 15:59:00+00', '2026-12-15 15:59:00+00', NULL),
	('01a2eaa0-b48e-7072-9376-d9353a557c6c', '8fb9306a-2b69-4df8-9179-96ad5fff9115', 'aa025427-7560-4b45-9973-e96d5974af5a', 'n40xC6VK9TS5X73MbbGIkM5qxXdydSneizLswhpIXvQ', 'transfer_interbank', 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', '6cbe2665-e650-4539-9a69-34350355d6e7', '{"name": "Don Beto, central de abasto", "last4": "7899", "bankName": "BBVA BANCOMER", "holderName": null}', '012180001234567899', NULL, 45000, 0, 'Fruta y verdura', '0639074', 'MC3HJYINK2G1MEPH18309I2BFW', 'completed', NULL, '2026-10-27', NULL, NULL, '2026-10-27 15:59:00+00', '2026-10-27 15:59:00+00', NULL),
	('01a2eaa0-b494-7442-a051-3a2fa510dfcb', '8fb9306a-2b69-4df8-9179-96ad5fff9115', '538acad3-4c36-4522-bc98-d82955064485', 'DfbFzBFTTg1oyPSR9yrhCCcWZajEaJcUX3E2rvlbgzY', 'airtime', 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', '2de32a83-4bf6-4070-b009-109afa9f29cd', '{"name": "Móvil Azul"}', '5550100009', '{"phone": "5550100009", "carrier": "azul"}', 5000, 0, NULL, '8251550', NULL, 'completed', NULL, '2026-11-03', NULL, NULL, '2026-11-03 15:59:00+00', '2026-11-03 15:59:00+00', NULL),
	('01a2eaa0-b49b-77fe-8b26-a3923f7a7df9', '8fb9306a-2b69-4df8-9179-96ad5fff9115', 'f65cbf7e-a1c5-4e86-8fc2-bd282042cef1', 'n40xC6VK9TS5X73MbbGIkM5qxXdydSneizLswhpIXvQ', 'transfer_interbank', 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', '6cbe2665-e650-4539-9a69-34350355d6e7', '{"name": "Don Beto, central de abasto", "last4": "7899", "bankName": "BBVA BANCOMER", "holderName": null}', '012180001234567899', NULL, 45000, 0, 'Fruta y verdura', '5354831', 'MC3HJYINK4FANBX7OWDDUVROXL', 'completed', NULL, '2026-11-10', NULL, NULL, '2026-11-10 15:59:00+00', '2026-11-10 15:59:00+00', NULL),
	('01a2eaa0-b4a2-775a-8bdc-b1883de3453c', '8fb9306a-2b69-4df8-9179-96ad5fff9115', '7841e118-8ddc-46aa-92ff-b572967d375b', 'DfbFzBFTTg1oyPSR9yrhCCcWZajEaJcUX3E2rvlbgzY', 'airtime', 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', '2de32a83-4bf6-4070-b009-109afa9f29cd', '{"name": "Móvil Azul"}', '5550100009', '{"phone": "5550100009", "carrier": "azul"}', 5000, 0, NULL, '9076433', NULL, 'completed', NULL, '2026-11-17', NULL, NULL, '2026-11-17 15:59:00+00', '2026-11-17 15:59:00+00', NULL),
	('01a2eaa0-b4a8-73b0-91dd-0d4a299aeafe', '8fb9306a-2b69-4df8-9179-96ad5fff9115', '36f01cd1-5d4f-4892-8a57-312940ba44d7', '0G7YZmxn2Est63UuzMo-8Ir_0_C--_PWewQiWoJlHhE', 'bill', 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', '182f8800-f34f-4f8e-9c45-8f805f3d54b1', '{"name": "Agua Municipal"}', 'agua:204817365902', '{"billerId": "agua"}', 18600, 0, NULL, '204817365902', NULL, 'completed', NULL, '2026-11-17', NULL, NULL, '2026-11-17 16:46:00+00', '2026-11-17 16:46:00+00', NULL),
	('01a2eaa0-b4ad-7408-8cda-20ab24b630f2', '8fb9306a-2b69-4df8-9179-96ad5fff9115', 'c8e94fc8-99e6-489c-84f1-0d6dacaf2bfe', '-H949cSiBpsKPpgisvChFvMt3tpv2fSmzpo4061MYh4', 'transfer_internal', 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', '60916dd1-202f-4d64-811a-c2ecd7fcd833', '{"name": "Ana (tanda)", "last4": "7276", "bankName": "Microcrédito", "holderName": "Ana T."}', '4be5af9d-112b-415e-86b9-77127e799ad7', NULL, 20000, 0, 'Tanda', '7355950', NULL, 'completed', NULL, '2026-11-17', NULL, NULL, '2026-11-17 17:33:00+00', '2026-11-17 17:33:00+00', NULL),
	('01a2eaa0-b4b3-762b-9921-9c392f89ad67', '8fb9306a-2b69-4df8-9179-96ad5fff9115', '122a5e54-7ae6-4636-889e-18a7355616c3', 'n40xC6VK9TS5X73MbbGIkM5qxXdydSneizLswhpIXvQ', 'transfer_interbank', 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', '6cbe2665-e650-4539-9a69-34350355d6e7', '{"name": "Don Beto, central de abasto", "last4": "7899", "bankName": "BBVA BANCOMER", "holderName": null}', '012180001234567899', NULL, 45000, 0, 'Fruta y verdura', '1331033', 'MC3HJYINK82HYOHSY6K3UP26AV', 'completed', NULL, '2026-11-24', NULL, NULL, '2026-11-24 15:59:00+00', '2026-11-24 15:59:00+00', NULL),
	('01a2eaa0-b4b9-77a9-8e69-f994b4537ac4', '8fb9306a-2b69-4df8-9179-96ad5fff9115', 'a52893eb-6f73-48d3-9be8-d619d7fa365d', 'yKLf7I-q3An2J5MBj_iB9RLEzosL1OA0i2fVqPzR3Ds', 'credit_payment', 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', NULL, '{"name": "Crédito grupal", "last4": "4352"}', 'ec2d6121-456b-4461-99cb-0f2ff6c403b9', '{"split": {"remainingCents": 0, "toArrearsCents": 0, "toInstallmentCents": 30000}, "loanAccountId": "ec2d6121-456b-4461-99cb-0f2ff6c403b9"}', 30000, 0, NULL, '9179292', NULL, 'completed', NULL, '2026-11-27', NULL, NULL, '2026-11-27 15:59:00+00', '2026-11-27 15:59:00+00', NULL),
	('01a2eaa0-b4c1-7002-922b-c6fa11e1026c', '8fb9306a-2b69-4df8-9179-96ad5fff9115', '6175bd2b-71df-493b-8248-6b71b93e2677', 'DfbFzBFTTg1oyPSR9yrhCCcWZajEaJcUX3E2rvlbgzY', 'airtime', 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', '2de32a83-4bf6-4070-b009-109afa9f29cd', '{"name": "Móvil Azul"}', '5550100009', '{"phone": "5550100009", "carrier": "azul"}', 5000, 0, NULL, '8437387', NULL, 'completed', NULL, '2026-12-01', NULL, NULL, '2026-12-01 15:59:00+00', '2026-12-01 15:59:00+00', NULL),
	('01a2eaa0-b4c7-76af-8828-b8d5bebb7c0b', '8fb9306a-2b69-4df8-9179-96ad5fff9115', 'a6159c79-b043-4094-b152-1d0a6c837981', 'yKLf7I-q3An2J5MBj_iB9RLEzosL1OA0i2fVqPzR3Ds', 'credit_payment', 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', NULL, '{"name": "Crédito grupal", "last4": "4352"}', 'ec2d6121-456b-4461-99cb-0f2ff6c403b9', '{"split": {"remainingCents": 0, "toArrearsCents": 0, "toInstallmentCents": 30000}, "loanAccountId": "ec2d6121-456b-4461-99cb-0f2ff6c403b9"}', 30000, 0, NULL, '2794388', NULL, 'completed', NULL, '2026-12-04', NULL, NULL, '2026-12-04 15:59:00+00', '2026-12-04 15:59:00+00', NULL),
	('01a2eaa0-b4cd-7687-a2cd-b9d8df5111a3', '8fb9306a-2b69-4df8-9179-96ad5fff9115', '309ee9aa-3da8-41f3-ad10-badaa6d3e587', 'n40xC6VK9TS5X73MbbGIkM5qxXdydSneizLswhpIXvQ', 'transfer_interbank', 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', '6cbe2665-e650-4539-9a69-34350355d6e7', '{"name": "Don Beto, central de abasto", "last4": "7899", "bankName": "BBVA BANCOMER", "holderName": null}', '012180001234567899', NULL, 45000, 0, 'Fruta y verdura', '1245793', 'MC3HJYINKC0OOMQYOZOF2VVEEB', 'completed', NULL, '2026-12-08', NULL, NULL, '2026-12-08 15:59:00+00', '2026-12-08 15:59:00+00', NULL),
	('01a2eaa0-b4d3-7086-9600-b279c568c738', '8fb9306a-2b69-4df8-9179-96ad5fff9115', 'd5a4463b-a241-46dd-9508-006d961ad12e', 'yKLf7I-q3An2J5MBj_iB9RLEzosL1OA0i2fVqPzR3Ds', 'credit_payment', 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', NULL, '{"name": "Crédito grupal", "last4": "4352"}', 'ec2d6121-456b-4461-99cb-0f2ff6c403b9', '{"split": {"remainingCents": 0, "toArrearsCents": 0, "toInstallmentCents": 30000}, "loanAccountId": "ec2d6121-456b-4461-99cb-0f2ff6c403b9"}', 30000, 0, NULL, '5865330', NULL, 'completed', NULL, '2026-12-11', NULL, NULL, '2026-12-11 15:59:00+00', '2026-12-11 15:59:00+00', NULL),
	('01a2eaa0-b4e0-77cf-8a79-f5b056545c6f', '8fb9306a-2b69-4df8-9179-96ad5fff9115', '23f2e8ef-6f4e-4d14-a7c3-76a1f6a14d25', '0G7YZmxn2Est63UuzMo-8Ir_0_C--_PWewQiWoJlHhE', 'bill', 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', '182f8800-f34f-4f8e-9c45-8f805f3d54b1', '{"name": "Agua Municipal"}', 'agua:204817365902', '{"billerId": "agua"}', 18600, 0, NULL, '204817365902', NULL, 'completed', NULL, '2026-12-15', NULL, NULL, '2026-12-15 16:46:00+00', '2026-12-15 16:46:00+00', NULL),
	('01a2eaa0-b4e6-72bd-a1bf-e111ad9d6b93', '8fb9306a-2b69-4df8-9179-96ad5fff9115', '4086f3ce-92ef-4e84-8d2d-e8684c7c6dcc', 'yKLf7I-q3An2J5MBj_iB9RLEzosL1OA0i2fVqPzR3Ds', 'credit_payment', 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', NULL, '{"name": "Crédito grupal", "last4": "4352"}', 'ec2d6121-456b-4461-99cb-0f2ff6c403b9', '{"split": {"remainingCents": 0, "toArrearsCents": 0, "toInstallmentCents": 30000}, "loanAccountId": "ec2d6121-456b-4461-99cb-0f2ff6c403b9"}', 30000, 0, NULL, '0852737', NULL, 'completed', NULL, '2026-12-18', NULL, NULL, '2026-12-18 15:59:00+00', '2026-12-18 15:59:00+00', NULL),
	('01a2eaa0-b4eb-70b4-a9dc-5680329df74b', '8fb9306a-2b69-4df8-9179-96ad5fff9115', 'a92d685e-63f9-498e-b3a9-c37503133233', 'n40xC6VK9TS5X73MbbGIkM5qxXdydSneizLswhpIXvQ', 'transfer_interbank', 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', '6cbe2665-e650-4539-9a69-34350355d6e7', '{"name": "Don Beto, central de abasto", "last4": "7899", "bankName": "BBVA BANCOMER", "holderName": null}', '012180001234567899', NULL, 45000, 0, 'Fruta y verdura', '9104457', 'MC3HJYINKGKM3PC658IJC4ID6Z', 'completed', NULL, '2026-12-22', NULL, NULL, '2026-12-22 15:59:00+00', '2026-12-22 15:59:00+00', NULL),
	('01a2eaa0-b4f1-754b-a276-39c262501c5a', '8fb9306a-2b69-4df8-9179-96ad5fff9115', '8c1e9755-9031-4aa2-8e10-484af0b47cf3', '-H949cSiBpsKPpgisvChFvMt3tpv2fSmzpo4061MYh4', 'transfer_internal', 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', '60916dd1-202f-4d64-811a-c2ecd7fcd833', '{"name": "Ana (tanda)", "last4": "7276", "bankName": "Microcrédito", "holderName": "Ana T."}', '4be5af9d-112b-415e-86b9-77127e799ad7', NULL, 20000, 0, 'Tanda', '2804926', NULL, 'completed', NULL, '2026-12-22', NULL, NULL, '2026-12-22 16:46:00+00', '2026-12-22 16:46:00+00', NULL),
	('01a2eaa0-b4f6-74bc-9b50-f4630c35f998', '8fb9306a-2b69-4df8-9179-96ad5fff9115', 'af7d25e9-034a-4ddb-b9bd-fbd021952cc3', 'yKLf7I-q3An2J5MBj_iB9RLEzosL1OA0i2fVqPzR3Ds', 'credit_payment', 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', NULL, '{"name": "Crédito grupal", "last4": "4352"}', 'ec2d6121-456b-4461-99cb-0f2ff6c403b9', '{"split": {"remainingCents": 0, "toArrearsCents": 0, "toInstallmentCents": 30000}, "loanAccountId": "ec2d6121-456b-4461-99cb-0f2ff6c403b9"}', 30000, 0, NULL, '6340237', NULL, 'completed', NULL, '2026-12-25', NULL, NULL, '2026-12-25 15:59:00+00', '2026-12-25 15:59:00+00', NULL),
	('01a2eaa0-b4fb-70d1-9379-cd9b1b97fc57', '8fb9306a-2b69-4df8-9179-96ad5fff9115', '96b9ceb5-bd30-40b1-b56d-dacd5ecacfdb', 'DfbFzBFTTg1oyPSR9yrhCCcWZajEaJcUX3E2rvlbgzY', 'airtime', 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', '2de32a83-4bf6-4070-b009-109afa9f29cd', '{"name": "Móvil Azul"}', '5550100009', '{"phone": "5550100009", "carrier": "azul"}', 5000, 0, NULL, '5949467', NULL, 'completed', NULL, '2026-12-29', NULL, NULL, '2026-12-29 15:59:00+00', '2026-12-29 15:59:00+00', NULL),
	('01a2eaa0-b501-7579-9a96-5e56f5ae3447', '8fb9306a-2b69-4df8-9179-96ad5fff9115', '39ddcee9-f534-4d46-b386-59b2e988c98d', '_cXsy2sqjrBVwrkl4sS62opJxoI1taRrufJL_M8q4G0', 'credit_payment', 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', NULL, '{"name": "Crédito grupal", "last4": "4352"}', 'ec2d6121-456b-4461-99cb-0f2ff6c403b9', '{"split": {"remainingCents": 10000, "toArrearsCents": 0, "toInstallmentCents": 20000}, "loanAccountId": "ec2d6121-456b-4461-99cb-0f2ff6c403b9"}', 20000, 0, NULL, '1117211', NULL, 'completed', NULL, '2027-01-01', NULL, NULL, '2027-01-01 15:59:00+00', '2027-01-01 15:59:00+00', NULL),
	('01a2eaa0-b50b-7081-96dc-9f988068cb6e', 'f6af7043-31d5-45de-81d1-06a21b97e661', '507fb0ba-9813-4f21-822c-99074cd347b5', 'Psu6NZYaPZlqdlcXJQG_RsaGpYw3gzqRPlIwOzCBPY0', 'pocket_move', '4be5af9d-112b-415e-86b9-77127e799ad7', NULL, '{"name": "Útiles escolares"}', 'e26858e4-0130-46b8-bf1b-90891e8b3c23:in', '{"pocketId": "e26858e4-0130-46b8-bf1b-90891e8b3c23", "direction": "in"}', 120000, 0, NULL, '7308903', NULL, 'completed', NULL, NULL, NULL, NULL, '2026-10-23 15:59:00+00', '2026-10-23 15:59:00+00', NULL),
	('01a2eaa0-b70d-774a-bf46-15d7b179633c', '20576c85-37bb-45e5-90b6-dbc29da54631', '2827a3fc-9ec5-4ef9-925b-51de82820755', 'ZcNrXyCPTBIK_8JW7FOzf4knvFYO-4slnVtdYAvgNmM', 'pocket_move', '450f8941-0a74-4210-8ea1-bc7353272eb8', NULL, '{"name": "Renta"}', '0e416aa5-e0db-4fa1-85d2-98756cb95bfd:in', '{"pocketId": "0e416aa5-e0db-4fa1-85d2-98756cb95bfd", "direction": "in"}', 20000, 0, NULL, '4195581', NULL, 'completed', NULL, NULL, NULL, NULL, '2027-01-06 10:52:10.892+00', '2027-01-06 10:52:10.892+00', NULL),
	('01a2eaa0-b716-74bb-8c57-265952d6f569', '20576c85-37bb-45e5-90b6-dbc29da54631', '3dca6cc0-9f09-4111-9e90-cab9fa26354e', 'TFcCAxlAJG4mThw8JGpKXERxXpI27wGHYPihkoWVjQQ', 'pocket_move', '450f8941-0a74-4210-8ea1-bc7353272eb8', NULL, '{"name": "Renta"}', '0e416aa5-e0db-4fa1-85d2-98756cb95bfd:out', '{"pocketId": "0e416aa5-e0db-4fa1-85d2-98756cb95bfd", "direction": "out"}', 5000, 0, NULL, '4635062', NULL, 'completed', NULL, NULL, NULL, NULL, '2027-01-06 10:52:10.902+00', '2027-01-06 10:52:10.902+00', NULL),
	('01a2eaa0-b71c-7569-a154-a9960714dc5e', '20576c85-37bb-45e5-90b6-dbc29da54631', '318fb424-510b-4ca1-9e44-a6fc939a5bac', 'hdi6JvuBPIlv7cBDb3p5AQ_Ll8sgsFSDMgfjR09bjr0', 'pocket_move', '450f8941-0a74-4210-8ea1-bc7353272eb8', NULL, '{"name": "Fiesta"}', '47d2548a-d650-4a6a-8895-705e3ea25fd3:in', '{"pocketId": "47d2548a-d650-4a6a-8895-705e3ea25fd3", "direction": "in"}', 3000, 0, NULL, '9893682', NULL, 'completed', NULL, NULL, NULL, NULL, '2027-01-06 10:52:10.908+00', '2027-01-06 10:52:10.908+00', NULL),
	('01a2eaa0-b730-7537-9890-6ece1b5fc197', '20576c85-37bb-45e5-90b6-dbc29da54631', 'a1be7de2-e5b9-41c7-9af8-c25533fba26c', 'FdC0l4BfRj0eu7y9VmZRN1QXXexbMHoVdjiU7MCinQk', 'transfer_internal', '450f8941-0a74-4210-8ea1-bc7353272eb8', '97093613-3864-4a8b-aca4-0081eecebccd', '{"name": "Lupe", "last4": "0053", "bankName": "Microcrédito", "holderName": "Ma. G."}', '3bcfb3e4-daf0-4870-a81e-45d1b328c093', NULL, 7000, 0, 'Tanda ñ 🌱', '9098828', NULL, 'completed', NULL, '2027-01-06', 19.43, -99.13, '2027-01-06 10:52:10.927+00', '2027-01-06 10:52:10.927+00', NULL),
	('01a2eaa0-b737-70e0-a1fa-1ea3563cc864', '20576c85-37bb-45e5-90b6-dbc29da54631', 'd876a19a-76b3-489a-be71-9d181e61dce8', 'QifI8gsuuijvjZ3YFjZ5nAxFNsfWN0VGNg_pdkMbRiE', 'transfer_interbank', '450f8941-0a74-4210-8ea1-bc7353272eb8', '4fffb382-b940-44ef-a99f-e9117810b3de', '{"name": "Beto", "last4": "7899", "bankName": "BBVA BANCOMER", "holderName": null}', '012180001234567899', NULL, 8000, 0, NULL, '5233255', 'MC3HJYINMXW1TNMC8TQU9KZ7FO', 'returned', '01', '2027-01-06', NULL, NULL, '2027-01-06 10:52:10.935+00', '2027-01-06 10:52:10.95+00', NULL),
	('01a2eaa0-b752-7679-bde0-62bf679c7f04', '20576c85-37bb-45e5-90b6-dbc29da54631', '1791fd33-0a31-44bc-a8dd-62eb1235a2c1', 'NS-3b5ESvGGcl7SUySlrWc0fC8W7pBtcoz8ojCryldw', 'transfer_interbank', '450f8941-0a74-4210-8ea1-bc7353272eb8', '4420279d-2f1c-45ee-9c65-4df29c0cf0f3', '{"name": "Tía", "last4": "1111", "bankName": "BANSEFI", "holderName": null}', '4111111111111111', NULL, 8100, 0, NULL, '7771636', 'MC3HJYINN1ZTFPHV2CM4QN0VLW', 'completed', NULL, '2027-01-06', NULL, NULL, '2027-01-06 10:52:10.961+00', '2027-01-06 10:52:10.967+00', NULL),
	('01a2eaa0-b75f-77cb-b839-964e0d40df15', '20576c85-37bb-45e5-90b6-dbc29da54631', 'd74d9c0d-078c-46d6-aa39-6d06c6cefb71', 'veQwh4Zygtsy67-rQlVf_rhUJwJBsa8mh9cl4YNu9gI', 'credit_payment', '450f8941-0a74-4210-8ea1-bc7353272eb8', NULL, '{"name": "Crédito grupal", "last4": "3517"}', 'c135aea3-749b-4b41-8f1e-6ced1ac7aea3', '{"split": {"remainingCents": 25000, "toArrearsCents": 10000, "toInstallmentCents": 5000}, "loanAccountId": "c135aea3-749b-4b41-8f1e-6ced1ac7aea3"}', 15000, 0, NULL, '3734190', NULL, 'completed', NULL, '2027-01-06', NULL, NULL, '2027-01-06 10:52:10.974+00', '2027-01-06 10:52:10.974+00', NULL),
	('01a2eaa0-b76a-72bf-8805-cca7dc3ade51', '20576c85-37bb-45e5-90b6-dbc29da54631', '970cc155-0d4a-4892-83cd-2a1d216dc982', '0BK7h2Wr_ucHxI5WXe5KGZ--twrBau2gy_eisW-okuc', 'bill', '450f8941-0a74-4210-8ea1-bc7353272eb8', '0b409955-8b7b-46ea-940b-18551abf4bb0', '{"name": "Agua Municipal"}', 'agua:204817365902', '{"billerId": "agua"}', 9000, 0, NULL, '204817365902', NULL, 'completed', NULL, '2027-01-06', NULL, NULL, '2027-01-06 10:52:10.985+00', '2027-01-06 10:52:10.992+00', NULL),
	('01a2eaa0-b77a-70bc-a0c1-4505993681bf', '20576c85-37bb-45e5-90b6-dbc29da54631', '991f59e6-dcd8-4505-81fb-cc2afab50224', 'gx6zJOhqmNqAEmcdezHsiUatSIw3DNG4BJt2VnbeeKw', 'bill', '450f8941-0a74-4210-8ea1-bc7353272eb8', NULL, '{"name": "Agua Municipal"}', 'agua:204817365911', '{"billerId": "agua"}', 9100, 0, NULL, '204817365911', NULL, 'completed', NULL, '2027-01-06', NULL, NULL, '2027-01-06 10:52:11.001+00', '2027-01-06 10:52:11.008+00', NULL),
	('01a2eaa0-b788-7751-a226-324a6b7dca96', '20576c85-37bb-45e5-90b6-dbc29da54631', '5aa8a7ab-a7a0-4ea0-889e-7e1fa70ca689', 'iUafpEbVCrbvKzpuBLCa9j0_8jKDW8z1sNi2CAgfAiU', 'airtime', '450f8941-0a74-4210-8ea1-bc7353272eb8', '2fe419c9-064d-47b1-a64e-e668c4286f02', '{"name": "Móvil Azul"}', '5550100009', '{"phone": "5550100009", "carrier": "azul"}', 5000, 0, NULL, '6366848', NULL, 'completed', NULL, '2027-01-06', NULL, NULL, '2027-01-06 10:52:11.015+00', '2027-01-06 10:52:11.021+00', NULL),
	('01a2eaa0-b794-71eb-b550-ddc904a6b3ee', '20576c85-37bb-45e5-90b6-dbc29da54631', '0f977753-a1a1-40e5-980e-111134898c4b', '2_CJG2uUXhTFF4KSOeXwhQihkEhuoSbfZKoMQrviAbw', 'donation', '450f8941-0a74-4210-8ea1-bc7353272eb8', NULL, '{"name": "Fundación Microcrédito"}', 'foundation', NULL, 1000, 0, NULL, '6141611', NULL, 'completed', NULL, '2027-01-06', NULL, NULL, '2027-01-06 10:52:11.028+00', '2027-01-06 10:52:11.028+00', NULL),
	('01a2eaa0-b7a7-726c-abf8-c850dfb12c33', '20576c85-37bb-45e5-90b6-dbc29da54631', 'd154130a-e879-45b1-986d-cac96f2a4a71', 'wqY-5WRXqPBGqPW9TkEk_4xMBE4LUIg7LajZc_MehOs', 'airtime', '450f8941-0a74-4210-8ea1-bc7353272eb8', NULL, '{"name": "Móvil Azul"}', '5550100008', '{"phone": "5550100008", "carrier": "azul"}', 5000, 0, NULL, '8376482', NULL, 'rejected', 'declined', '2027-01-06', NULL, NULL, '2027-01-06 10:52:11.047+00', '2027-01-06 10:52:11.052+00', NULL),
	('01a2eaa0-b7b7-76cd-b73c-3e11b7a09267', '20576c85-37bb-45e5-90b6-dbc29da54631', '06f99de3-2047-43bd-bd64-bfb2c23ceb49', 'eiBumob-OKjTb1Jklc8Y8mWTi_wx04C-EvaMtOWxu7U', 'transfer_interbank', '450f8941-0a74-4210-8ea1-bc7353272eb8', '4420279d-2f1c-45ee-9c65-4df29c0cf0f3', '{"name": "Tía", "last4": "1111", "bankName": "BANSEFI", "holderName": null}', '4111111111111111', NULL, 8200, 0, NULL, '3752662', 'MC3HJYINNHC4VJWB4XRL58MUZR', 'pending', NULL, '2027-01-06', NULL, NULL, '2027-01-06 10:52:11.063+00', NULL, '2027-01-06 10:52:21.063+00');
INSERT INTO public.outgoing_texts VALUES
	('6c45cba4-88da-4186-b5ac-db5fd3c6b11e', '5550109002', 'Un texto que esperaba su turno', '2027-01-06 10:52:26.469+00', '2027-01-06 20:52:11.469+00');
INSERT INTO public.payees VALUES
	('da5062ea-a7ee-4e0e-9b23-715adf37010f', '8fb9306a-2b69-4df8-9179-96ad5fff9115', NULL, 'transfer', 'Mamá', '4111111111111111', '4111111111111111', 1, 'AZTECA', NULL, NULL, NULL, NULL, '2026-08-26 15:12:00+00'),
	('674cdeb5-6701-4034-a539-8f04182dea96', '8fb9306a-2b69-4df8-9179-96ad5fff9115', NULL, 'biller', 'Luz de la casa', '512094837261', 'luz:512094837261', 1, NULL, NULL, NULL, 'luz', NULL, '2026-08-26 15:12:00+00'),
	('cd728cbc-0bc1-484e-bcf4-6cd76f017549', 'f6af7043-31d5-45de-81d1-06a21b97e661', NULL, 'transfer', 'María', '85552958674', '85552958674', 1, 'Microcrédito', 'ba92eb32-48f7-4a33-9f3c-45aca95bf784', 'María H.', NULL, NULL, '2026-08-26 15:12:00+00'),
	('60916dd1-202f-4d64-811a-c2ecd7fcd833', '8fb9306a-2b69-4df8-9179-96ad5fff9115', NULL, 'transfer', 'Ana (tanda)', '53287877276', '53287877276', 1, 'Microcrédito', '4be5af9d-112b-415e-86b9-77127e799ad7', 'Ana T.', NULL, NULL, '2026-08-26 15:12:00+00'),
	('6cbe2665-e650-4539-9a69-34350355d6e7', '8fb9306a-2b69-4df8-9179-96ad5fff9115', NULL, 'transfer', 'Don Beto, central de abasto', '012180001234567899', '012180001234567899', 1, 'BBVA BANCOMER', NULL, NULL, NULL, NULL, '2026-08-26 15:12:00+00'),
	('182f8800-f34f-4f8e-9c45-8f805f3d54b1', '8fb9306a-2b69-4df8-9179-96ad5fff9115', NULL, 'biller', 'Agua', '204817365902', 'agua:204817365902', 1, NULL, NULL, NULL, 'agua', NULL, '2026-08-26 15:12:00+00'),
	('2de32a83-4bf6-4070-b009-109afa9f29cd', '8fb9306a-2b69-4df8-9179-96ad5fff9115', NULL, 'airtime', 'Sofía', '5550100009', '5550100009', 1, NULL, NULL, NULL, NULL, 'azul', '2026-08-26 15:12:00+00'),
	('4fffb382-b940-44ef-a99f-e9117810b3de', '20576c85-37bb-45e5-90b6-dbc29da54631', '78d0ae4e-c4c5-4dfe-9079-db92e390fd9c', 'transfer', 'Beto', '012180001234567899', '012180001234567899', 1, 'BBVA BANCOMER', NULL, NULL, NULL, NULL, '2027-01-06 10:52:10.812+00'),
	('97093613-3864-4a8b-aca4-0081eecebccd', '20576c85-37bb-45e5-90b6-dbc29da54631', '5b1cb588-e481-4d68-8069-e1e27b9f1c21', 'transfer', 'Lupe', '999180030654080053', '03065408005', 1, 'Microcrédito', '3bcfb3e4-daf0-4870-a81e-45d1b328c093', 'Ma. G.', NULL, NULL, '2027-01-06 10:52:10.822+00'),
	('4420279d-2f1c-45ee-9c65-4df29c0cf0f3', '20576c85-37bb-45e5-90b6-dbc29da54631', '156c57d1-e3d0-4ee9-a204-fa8523c2a54e', 'transfer', 'Tía', '4111111111111111', '4111111111111111', 1, 'BANSEFI', NULL, NULL, NULL, NULL, '2027-01-06 10:52:10.832+00'),
	('c133fd14-b0f5-4c9c-8d5f-079d158ecf40', '20576c85-37bb-45e5-90b6-dbc29da54631', 'dfaea8cb-afc6-428c-ab54-ba0bdce488bd', 'transfer', 'Primo', '5555555555554444', '5555555555554444', 1, 'ABC CAPITAL', NULL, NULL, NULL, NULL, '2027-01-06 10:52:10.839+00'),
	('244fdb1f-9772-458e-9d1a-ea6a545d56bc', '20576c85-37bb-45e5-90b6-dbc29da54631', 'df18e11b-dee2-4ff3-826f-d2c3e69532eb', 'transfer', 'Vecina', '4012888888881881', '4012888888881881', 1, 'Caja del pueblo', NULL, NULL, NULL, NULL, '2027-01-06 10:52:10.846+00'),
	('0b409955-8b7b-46ea-940b-18551abf4bb0', '20576c85-37bb-45e5-90b6-dbc29da54631', 'bbc7b025-4030-4be4-86d6-9a1330aae0f5', 'biller', 'Agua', '204817365902', 'agua:204817365902', 1, NULL, NULL, NULL, 'agua', NULL, '2027-01-06 10:52:10.852+00'),
	('2fe419c9-064d-47b1-a64e-e668c4286f02', '20576c85-37bb-45e5-90b6-dbc29da54631', 'ea3b4dc2-3e76-457b-820d-c6b926fcd9eb', 'airtime', 'Sofía', '5550100009', '5550100009', 1, NULL, NULL, NULL, NULL, 'azul', '2027-01-06 10:52:10.858+00');
INSERT INTO public.payroll_requests VALUES
	('b4021e65-92f1-49c6-8443-284b8d43776b', '20576c85-37bb-45e5-90b6-dbc29da54631', '450f8941-0a74-4210-8ea1-bc7353272eb8', '0da2bd31-5e6a-4c3e-97b3-ccee19242443', 'Taller', 'BBVA', '012180001234567899', 'submitted', NULL, '2027-01-06 10:52:11.121+00', '2027-01-06 10:52:11.121+00');
INSERT INTO public.pockets VALUES
	('e26858e4-0130-46b8-bf1b-90891e8b3c23', 'f6af7043-31d5-45de-81d1-06a21b97e661', '4be5af9d-112b-415e-86b9-77127e799ad7', NULL, 'Útiles escolares', 'utiles escolares', 300000, NULL, 120000, 'open', '2026-10-23 15:12:00+00'),
	('0e416aa5-e0db-4fa1-85d2-98756cb95bfd', '20576c85-37bb-45e5-90b6-dbc29da54631', '450f8941-0a74-4210-8ea1-bc7353272eb8', '859e25ca-4e5f-4176-ab07-6427056a7d10', 'Renta', 'renta', 90000, '2027-03-07', 15000, 'open', '2027-01-06 10:52:10.867+00'),
	('47d2548a-d650-4a6a-8895-705e3ea25fd3', '20576c85-37bb-45e5-90b6-dbc29da54631', '450f8941-0a74-4210-8ea1-bc7353272eb8', '8ce4cefe-1125-4ba2-a9ab-0ee521d9987f', 'Fiesta', 'fiesta', NULL, NULL, 0, 'closed', '2027-01-06 10:52:10.875+00');
INSERT INTO public.points VALUES
	('punto-1', 'branch', 'Centro', 'Calle de los Telares 18', 'Ciudad de México', 'ciudad de mexico', 'Lun a vie 8:30–16:00', 19.4326, -99.1372),
	('punto-10', 'branch', 'San Benito', 'Calle de la Ceiba 12', 'Mérida', 'merida', 'Lun a vie 8:30–16:00', 20.9622, -89.6207),
	('punto-11', 'branch', 'Central de Abasto', 'Calle del Barro Negro 9', 'Oaxaca de Juárez', 'oaxaca de juarez', 'Lun a vie 8:30–16:00', 17.0586, -96.7343),
	('punto-12', 'atm', 'El Llano', 'Calle del Cacao 140', 'Oaxaca de Juárez', 'oaxaca de juarez', '24 h', 17.0689, -96.7196),
	('punto-13', 'branch', 'El Carmen', 'Calle de la Talavera 208', 'Puebla', 'puebla', 'Lun a vie 8:30–16:00', 19.0367, -98.2017),
	('punto-2', 'atm', 'Mercado de La Merced', 'Pasaje de las Flores 4', 'Ciudad de México', 'ciudad de mexico', '24 h', 19.4254, -99.1222),
	('punto-3', 'atm', 'Roma', 'Calle del Colibrí 77', 'Ciudad de México', 'ciudad de mexico', '24 h', 19.4146, -99.1627),
	('punto-4', 'branch', 'Iztapalapa', 'Calzada del Maizal 1240', 'Ciudad de México', 'ciudad de mexico', 'Lun a vie 8:30–16:00', 19.3574, -99.0926),
	('punto-5', 'branch', 'Coyoacán', 'Avenida de los Fresnos 305', 'Ciudad de México', 'ciudad de mexico', 'Lun a vie 8:30–16:00', 19.35, -99.162),
	('punto-6', 'atm', 'La Villa', 'Calzada del Peregrino 610', 'Ciudad de México', 'ciudad de mexico', '24 h', 19.4812, -99.1147),
	('punto-7', 'branch', 'San Juan de Dios', 'Calle del Agave 52', 'Guadalajara', 'guadalajara', 'Lun a vie 8:30–16:00', 20.6755, -103.3396),
	('punto-8', 'atm', 'Oblatos', 'Avenida de la Barranca 900', 'Guadalajara', 'guadalajara', '24 h', 20.6935, -103.3012),
	('punto-9', 'branch', 'Alameda', 'Calle de la Sierra 431', 'Monterrey', 'monterrey', 'Lun a vie 8:30–16:00', 25.6766, -100.3196);
INSERT INTO public.staff VALUES
	('7a3fe4b5-3865-466c-993b-2402edfd2e21', 'asesora', 'Elena Castro', 'advisor', 'xcpVPlSo1RqZuWjnXmKVzAEK740VZiiExpkycJiZAHY', '2027-01-06 10:52:09.901+00'),
	('cb95cd2b-9636-4396-bcdd-c119842424c9', 'core', 'core', 'core', 's0YW7cS40Y3hkGZlhcsm8zz72vxoB0UQ7j3FB8AL4wc', '2027-01-06 10:52:09.901+00');
INSERT INTO public.support_actions OVERRIDING SYSTEM VALUE VALUES
	(1, '01a2eaa0-b848-73eb-bcdd-72b955949f77', 'claimed', '7a3fe4b5-3865-466c-993b-2402edfd2e21', '2027-01-06 10:52:11.214+00'),
	(2, '01a2eaa0-b848-73eb-bcdd-72b955949f77', 'no_answer', '7a3fe4b5-3865-466c-993b-2402edfd2e21', '2027-01-06 10:52:11.221+00'),
	(3, '01a2eaa0-b848-73eb-bcdd-72b955949f77', 'claimed', '7a3fe4b5-3865-466c-993b-2402edfd2e21', '2027-01-06 10:52:11.229+00'),
	(4, '01a2eaa0-b848-73eb-bcdd-72b955949f77', 'contacted', '7a3fe4b5-3865-466c-993b-2402edfd2e21', '2027-01-06 10:52:11.236+00'),
	(5, '01a2eaa0-b86f-72f9-b9c0-a5879ef17581', 'claimed', '7a3fe4b5-3865-466c-993b-2402edfd2e21', '2027-01-06 10:52:11.287+00');
INSERT INTO public.support_requests VALUES
	('01a2eaa0-b848-73eb-bcdd-72b955949f77', '20576c85-37bb-45e5-90b6-dbc29da54631', NULL, '7a857709-3dc8-4f1d-bba2-529a03e8ef83', 'WA-3439', 'callback', 'app', 'contacted', NULL, NULL, NULL, false, false, '2027-01-06 10:52:11.206+00', '2027-01-06 11:22:11.206+00', '2027-01-06 10:52:11.221+00', NULL, '2027-01-06 10:52:11.236+00', NULL, NULL),
	('01a2eaa0-b88e-75ad-8636-16494300118f', NULL, '5550109009', NULL, 'UT-9793', 'callback', 'sms', 'open', NULL, NULL, 'AYUDA me robaron el celular', true, false, '2027-01-06 10:52:11.275+00', '2027-01-06 11:22:11.275+00', NULL, NULL, NULL, NULL, NULL),
	('01a2eaa0-b86f-72f9-b9c0-a5879ef17581', '20576c85-37bb-45e5-90b6-dbc29da54631', NULL, 'ce5b5f8c-96fd-4504-85a2-4fa38340a65e', 'PL-3992', 'callback', 'sms', 'open', 'payment', '01a2eaa0-b77a-70bc-a0c1-4505993681bf', 'AYUDA pague el agua y me la cortaron
AYUDA llamen por la tarde', true, false, '2027-01-06 10:52:11.245+00', '2027-01-06 11:22:11.245+00', NULL, NULL, NULL, '7a3fe4b5-3865-466c-993b-2402edfd2e21', '2027-01-06 11:02:11.287+00'),
	('01a2eaa0-b8d0-73c2-9176-37efc7555cd6', 'e4f995f3-1d7f-4200-b8d6-fc40c9b1323d', NULL, NULL, 'AU-3063', 'data_deletion', 'app', 'open', NULL, NULL, NULL, false, false, '2027-01-06 10:52:11.341+00', '2027-01-26 10:52:11.341+00', NULL, NULL, NULL, NULL, NULL);
INSERT INTO sandbox.orders VALUES
	('01a2eaa0-b737-70e0-a1fa-1ea3563cc864', 'returned', '01', NULL),
	('01a2eaa0-b752-7679-bde0-62bf679c7f04', 'completed', NULL, NULL),
	('01a2eaa0-b76a-72bf-8805-cca7dc3ade51', 'completed', NULL, 'agua:204817365902:2027-01'),
	('01a2eaa0-b77a-70bc-a0c1-4505993681bf', 'completed', NULL, 'agua:204817365911:2027-01'),
	('01a2eaa0-b788-7751-a226-324a6b7dca96', 'completed', NULL, NULL),
	('01a2eaa0-b7a7-726c-abf8-c850dfb12c33', 'rejected', 'declined', NULL),
	('01a2eaa0-b7b7-76cd-b73c-3e11b7a09267', 'pending', NULL, NULL);
INSERT INTO sandbox.state VALUES
	(true, 0, 'complete', true);
INSERT INTO sandbox.texts OVERRIDING SYSTEM VALUE VALUES
	(1, 'de77a8bd-9474-4df0-af21-a419840cdac3', '5550109001', 'Tu codigo de Microcredito es 138954. Vence en 5 minutos. No lo compartas: nunca te lo pediremos.'),
	(2, 'a7b2cf69-146e-4479-a31d-b581e3b8fa1b', '5550109001', 'Microcredito: Folio PL-3992. Te llamaremos antes de las 05:22 (hora del centro). Nunca te pediremos tu NIP ni un codigo.'),
	(3, '93e3910f-31c6-4cb6-ad30-6fd00c06bac4', '5550109009', 'Microcredito: Folio UT-9793. Te llamaremos antes de las 05:22 (hora del centro). Nunca te pediremos tu NIP ni un codigo.'),
	(4, '1fd637c6-c520-4e83-9f93-ac18a724ec3b', '5550109004', 'Tu codigo de Microcredito es 227932. Vence en 5 minutos. No lo compartas: nunca te lo pediremos.');
SELECT pg_catalog.setval('public.support_actions_position_seq', 5, true);
SELECT pg_catalog.setval('sandbox.texts_position_seq', 4, true);
ALTER TABLE ONLY public.account_openings
    ADD CONSTRAINT account_openings_account_id_key UNIQUE (account_id);
ALTER TABLE ONLY public.account_openings
    ADD CONSTRAINT account_openings_customer_id_idempotency_key_key UNIQUE (customer_id, idempotency_key);
ALTER TABLE ONLY public.account_openings
    ADD CONSTRAINT account_openings_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.accounts
    ADD CONSTRAINT accounts_account_number_key UNIQUE (account_number);
ALTER TABLE ONLY public.accounts
    ADD CONSTRAINT accounts_customer_id_id_key UNIQUE (customer_id, id);
ALTER TABLE ONLY public.accounts
    ADD CONSTRAINT accounts_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.activation_codes
    ADD CONSTRAINT activation_codes_pkey PRIMARY KEY (customer_id);
ALTER TABLE ONLY public.bank
    ADD CONSTRAINT bank_pkey PRIMARY KEY (only_row);
ALTER TABLE ONLY public.billers
    ADD CONSTRAINT billers_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.carriers
    ADD CONSTRAINT carriers_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.closed_keys
    ADD CONSTRAINT closed_keys_pkey PRIMARY KEY (customer_id, idempotency_key);
ALTER TABLE ONLY public.core_calls
    ADD CONSTRAINT core_calls_pkey PRIMARY KEY (idempotency_key);
ALTER TABLE ONLY public.customers
    ADD CONSTRAINT customers_customer_number_key UNIQUE (customer_number);
ALTER TABLE ONLY public.customers
    ADD CONSTRAINT customers_phone_key UNIQUE (phone);
ALTER TABLE ONLY public.customers
    ADD CONSTRAINT customers_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.customers
    ADD CONSTRAINT customers_token_hash_key UNIQUE (token_hash);
ALTER TABLE ONLY public.desk_sessions
    ADD CONSTRAINT desk_sessions_pkey PRIMARY KEY (token_hash);
ALTER TABLE ONLY public.direct_debit_charges
    ADD CONSTRAINT direct_debit_charges_movement_id_key UNIQUE (movement_id);
ALTER TABLE ONLY public.direct_debit_charges
    ADD CONSTRAINT direct_debit_charges_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.direct_debits
    ADD CONSTRAINT direct_debits_customer_id_idempotency_key_key UNIQUE (customer_id, idempotency_key);
ALTER TABLE ONLY public.direct_debits
    ADD CONSTRAINT direct_debits_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.entries
    ADD CONSTRAINT entries_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.holder_lookups
    ADD CONSTRAINT holder_lookups_pkey PRIMARY KEY (customer_id, date, account_number);
ALTER TABLE ONLY public.incoming_texts
    ADD CONSTRAINT incoming_texts_pkey PRIMARY KEY (sender, gateway_id);
ALTER TABLE ONLY public.installments
    ADD CONSTRAINT installments_loan_account_id_number_key UNIQUE (loan_account_id, number);
ALTER TABLE ONLY public.installments
    ADD CONSTRAINT installments_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.kysely_migration_lock
    ADD CONSTRAINT kysely_migration_lock_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.kysely_migration
    ADD CONSTRAINT kysely_migration_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.lasting_settings
    ADD CONSTRAINT lasting_settings_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.loans
    ADD CONSTRAINT loans_pkey PRIMARY KEY (account_id);
ALTER TABLE ONLY public.operations
    ADD CONSTRAINT one_operation_per_key UNIQUE (idempotency_key, customer_id);
ALTER TABLE ONLY public.one_time_codes
    ADD CONSTRAINT one_time_codes_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.operations
    ADD CONSTRAINT operations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.outgoing_texts
    ADD CONSTRAINT outgoing_texts_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.payees
    ADD CONSTRAINT payees_customer_id_idempotency_key_key UNIQUE (customer_id, idempotency_key);
ALTER TABLE ONLY public.payees
    ADD CONSTRAINT payees_customer_id_kind_identity_key UNIQUE (customer_id, kind, identity);
ALTER TABLE ONLY public.payees
    ADD CONSTRAINT payees_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.payroll_requests
    ADD CONSTRAINT payroll_requests_customer_id_idempotency_key_key UNIQUE (customer_id, idempotency_key);
ALTER TABLE ONLY public.payroll_requests
    ADD CONSTRAINT payroll_requests_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.pockets
    ADD CONSTRAINT pockets_customer_id_idempotency_key_key UNIQUE (customer_id, idempotency_key);
ALTER TABLE ONLY public.pockets
    ADD CONSTRAINT pockets_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.points
    ADD CONSTRAINT points_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.staff
    ADD CONSTRAINT staff_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.staff
    ADD CONSTRAINT staff_secret_hash_key UNIQUE (secret_hash);
ALTER TABLE ONLY public.staff
    ADD CONSTRAINT staff_username_key UNIQUE (username);
ALTER TABLE ONLY public.support_actions
    ADD CONSTRAINT support_actions_pkey PRIMARY KEY ("position");
ALTER TABLE ONLY public.support_requests
    ADD CONSTRAINT support_requests_customer_id_idempotency_key_key UNIQUE (customer_id, idempotency_key);
ALTER TABLE ONLY public.support_requests
    ADD CONSTRAINT support_requests_pkey PRIMARY KEY (id);
ALTER TABLE ONLY sandbox.orders
    ADD CONSTRAINT orders_pkey PRIMARY KEY (id);
ALTER TABLE ONLY sandbox.state
    ADD CONSTRAINT state_pkey PRIMARY KEY (only_row);
ALTER TABLE ONLY sandbox.texts
    ADD CONSTRAINT texts_id_key UNIQUE (id);
ALTER TABLE ONLY sandbox.texts
    ADD CONSTRAINT texts_pkey PRIMARY KEY ("position");
CREATE INDEX accounts_opened_at_id_idx ON public.accounts USING btree (opened_at, id);
CREATE INDEX customers_created_at_id_idx ON public.customers USING btree (created_at, id);
CREATE INDEX direct_debit_charges_direct_debit_id_created_at_id_idx ON public.direct_debit_charges USING btree (direct_debit_id, created_at, id);
CREATE INDEX direct_debits_created_at_id_idx ON public.direct_debits USING btree (created_at, id);
CREATE INDEX direct_debits_status_created_at_id_idx ON public.direct_debits USING btree (status, created_at, id);
CREATE INDEX entries_credit_account_id_posted_at_id_idx ON public.entries USING btree (credit_account_id, posted_at, id) WHERE (credit_account_id IS NOT NULL);
CREATE INDEX entries_debit_account_id_posted_at_id_idx ON public.entries USING btree (debit_account_id, posted_at, id) WHERE (debit_account_id IS NOT NULL);
CREATE INDEX incoming_texts_received_at_idx ON public.incoming_texts USING btree (received_at);
CREATE INDEX loans_group_id_idx ON public.loans USING btree (group_id);
CREATE UNIQUE INDEX one_active_direct_debit ON public.direct_debits USING btree (customer_id, creditor_key, reference_key) WHERE (status = 'active'::text);
CREATE UNIQUE INDEX one_open_payroll_request ON public.payroll_requests USING btree (customer_id) WHERE (status = ANY (ARRAY['submitted'::text, 'in_review'::text]));
CREATE UNIQUE INDEX one_open_per_customer ON public.support_requests USING btree (customer_id, kind) WHERE (status = 'open'::text);
CREATE UNIQUE INDEX one_open_per_number ON public.support_requests USING btree (unidentified_phone) WHERE (status = 'open'::text);
CREATE UNIQUE INDEX one_open_per_reference ON public.support_requests USING btree (reference) WHERE (status = 'open'::text);
CREATE UNIQUE INDEX one_return_per_operation ON public.entries USING btree (operation_id) WHERE (kind = 'return'::text);
CREATE INDEX one_time_codes_identifier_created_at_idx ON public.one_time_codes USING btree (identifier, created_at);
CREATE INDEX one_time_codes_phone_created_at_idx ON public.one_time_codes USING btree (phone, created_at);
CREATE INDEX operations_customer_id_created_at_id_idx ON public.operations USING btree (customer_id, created_at, id);
CREATE INDEX operations_next_attempt_at_idx ON public.operations USING btree (next_attempt_at) WHERE (next_attempt_at IS NOT NULL);
CREATE INDEX outgoing_texts_next_attempt_at_idx ON public.outgoing_texts USING btree (next_attempt_at);
CREATE INDEX payroll_requests_created_at_id_idx ON public.payroll_requests USING btree (created_at, id);
CREATE INDEX payroll_requests_status_created_at_id_idx ON public.payroll_requests USING btree (status, created_at, id);
CREATE UNIQUE INDEX pockets_account_id_name_key_idx ON public.pockets USING btree (account_id, name_key) WHERE (status = 'open'::text);
CREATE INDEX support_actions_request_id_position_idx ON public.support_actions USING btree (request_id, "position");
CREATE INDEX support_requests_created_at_idx ON public.support_requests USING btree (created_at);
CREATE INDEX support_requests_customer_id_created_at_id_idx ON public.support_requests USING btree (customer_id, created_at, id);
CREATE INDEX support_requests_ended_at_idx ON public.support_requests USING btree (ended_at);
CREATE INDEX support_requests_kind_due_by_idx ON public.support_requests USING btree (kind, due_by) WHERE (status = 'open'::text);
CREATE INDEX orders_by_bill ON sandbox.orders USING btree (bill) WHERE (bill IS NOT NULL);
CREATE INDEX texts_by_phone ON sandbox.texts USING btree (phone, "position");
CREATE TRIGGER append_only BEFORE DELETE OR UPDATE OR TRUNCATE ON public.entries FOR EACH STATEMENT EXECUTE FUNCTION public.refuse_change();
CREATE TRIGGER append_only BEFORE DELETE OR UPDATE OR TRUNCATE ON public.support_actions FOR EACH STATEMENT EXECUTE FUNCTION public.refuse_change();
ALTER TABLE ONLY public.account_openings
    ADD CONSTRAINT account_openings_customer_id_account_id_fkey FOREIGN KEY (customer_id, account_id) REFERENCES public.accounts(customer_id, id);
ALTER TABLE ONLY public.accounts
    ADD CONSTRAINT accounts_customer_id_fkey FOREIGN KEY (customer_id) REFERENCES public.customers(id);
ALTER TABLE ONLY public.activation_codes
    ADD CONSTRAINT activation_codes_customer_id_fkey FOREIGN KEY (customer_id) REFERENCES public.customers(id);
ALTER TABLE ONLY public.closed_keys
    ADD CONSTRAINT closed_keys_customer_id_fkey FOREIGN KEY (customer_id) REFERENCES public.customers(id);
ALTER TABLE ONLY public.desk_sessions
    ADD CONSTRAINT desk_sessions_advisor_id_fkey FOREIGN KEY (advisor_id) REFERENCES public.staff(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.direct_debit_charges
    ADD CONSTRAINT direct_debit_charges_direct_debit_id_fkey FOREIGN KEY (direct_debit_id) REFERENCES public.direct_debits(id);
ALTER TABLE ONLY public.direct_debit_charges
    ADD CONSTRAINT direct_debit_charges_movement_id_fkey FOREIGN KEY (movement_id) REFERENCES public.entries(id) DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY public.direct_debits
    ADD CONSTRAINT direct_debits_customer_id_account_id_fkey FOREIGN KEY (customer_id, account_id) REFERENCES public.accounts(customer_id, id);
ALTER TABLE ONLY public.entries
    ADD CONSTRAINT entries_credit_account_id_fkey FOREIGN KEY (credit_account_id) REFERENCES public.accounts(id);
ALTER TABLE ONLY public.entries
    ADD CONSTRAINT entries_debit_account_id_fkey FOREIGN KEY (debit_account_id) REFERENCES public.accounts(id);
ALTER TABLE ONLY public.holder_lookups
    ADD CONSTRAINT holder_lookups_customer_id_fkey FOREIGN KEY (customer_id) REFERENCES public.customers(id);
ALTER TABLE ONLY public.installments
    ADD CONSTRAINT installments_loan_account_id_fkey FOREIGN KEY (loan_account_id) REFERENCES public.loans(account_id);
ALTER TABLE ONLY public.loans
    ADD CONSTRAINT loans_account_id_fkey FOREIGN KEY (account_id) REFERENCES public.accounts(id);
ALTER TABLE ONLY public.one_time_codes
    ADD CONSTRAINT one_time_codes_customer_id_fkey FOREIGN KEY (customer_id) REFERENCES public.customers(id);
ALTER TABLE ONLY public.operations
    ADD CONSTRAINT operations_customer_id_source_account_id_fkey FOREIGN KEY (customer_id, source_account_id) REFERENCES public.accounts(customer_id, id);
ALTER TABLE ONLY public.payees
    ADD CONSTRAINT payees_account_id_fkey FOREIGN KEY (account_id) REFERENCES public.accounts(id);
ALTER TABLE ONLY public.payees
    ADD CONSTRAINT payees_biller_id_fkey FOREIGN KEY (biller_id) REFERENCES public.billers(id);
ALTER TABLE ONLY public.payees
    ADD CONSTRAINT payees_carrier_fkey FOREIGN KEY (carrier) REFERENCES public.carriers(id);
ALTER TABLE ONLY public.payees
    ADD CONSTRAINT payees_customer_id_fkey FOREIGN KEY (customer_id) REFERENCES public.customers(id);
ALTER TABLE ONLY public.payroll_requests
    ADD CONSTRAINT payroll_requests_customer_id_account_id_fkey FOREIGN KEY (customer_id, account_id) REFERENCES public.accounts(customer_id, id);
ALTER TABLE ONLY public.pockets
    ADD CONSTRAINT pockets_customer_id_account_id_fkey FOREIGN KEY (customer_id, account_id) REFERENCES public.accounts(customer_id, id);
ALTER TABLE ONLY public.support_actions
    ADD CONSTRAINT support_actions_advisor_id_fkey FOREIGN KEY (advisor_id) REFERENCES public.staff(id);
ALTER TABLE ONLY public.support_actions
    ADD CONSTRAINT support_actions_request_id_fkey FOREIGN KEY (request_id) REFERENCES public.support_requests(id);
ALTER TABLE ONLY public.support_requests
    ADD CONSTRAINT support_requests_claimed_by_fkey FOREIGN KEY (claimed_by) REFERENCES public.staff(id);
ALTER TABLE ONLY public.support_requests
    ADD CONSTRAINT support_requests_customer_id_fkey FOREIGN KEY (customer_id) REFERENCES public.customers(id);
ALTER TABLE ONLY public.support_requests
    ADD CONSTRAINT support_requests_operation_id_fkey FOREIGN KEY (operation_id) REFERENCES public.operations(id);
