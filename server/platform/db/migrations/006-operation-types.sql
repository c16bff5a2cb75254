-- The types are listed once, in rules/operationTypes.js, and a new one needs no migration.
alter table operations drop constraint operations_type_check;
