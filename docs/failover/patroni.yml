# The same file on each of the three members. Names, addresses and passwords come from the environment:
# see ../failover.md.
scope: microcredit

bootstrap:
  dcs:
    ttl: 20
    loop_wait: 2
    retry_timeout: 5
    # A commit waits for a standby, and only that standby may take over.
    synchronous_mode: true
    # With no standby left, commits stop rather than go on unprotected.
    synchronous_mode_strict: true
    postgresql:
      use_pg_rewind: true
      parameters:
        synchronous_commit: 'on'
  initdb:
    - encoding: UTF8
    - data-checksums

postgresql:
  parameters:
    unix_socket_directories: ''
  pg_hba:
    - host all all samenet scram-sha-256
    - host replication replicator samenet scram-sha-256

# A primary that was cut off cannot commit, since its synchronous standby has left it.
watchdog:
  mode: 'off'
