-- The settings that a live bank's records depend on, as they were at its first start.
create table lasting_settings (
	name text primary key,
	fingerprint text not null
);
