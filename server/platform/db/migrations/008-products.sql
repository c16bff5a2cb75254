-- A group's figures start from each member's present period.
create index on installments (loan_account_id, due_date);
