import { spawn } from 'node:child_process'
import { chownSync, copyFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import pMap from 'p-map'
import { eventually, httpClient } from '../support/client.js'
import { follow } from '../support/process.js'
import { freePort } from './freePort.js'
import { findBinDir, findOwner } from './postgres.js'

const START_SECONDS = 120

const onLoopback = port => `127.0.0.1:${port}`

/** The ids of a member's PostgreSQL processes. Patroni detaches them, so they outlive it. */
const postgresProcesses = dataDir => {
	try {
		const [pid] = readFileSync(join(dataDir, 'postmaster.pid'), 'utf8').split('\n')
		return [pid, ...readFileSync(`/proc/${pid}/task/${pid}/children`, 'utf8').split(' ').filter(Boolean)]
	} catch {
		return []
	}
}

/** Ends a member as a power cut would. */
const killMember = member => {
	if (member.isKilled) return
	member.isKilled = true
	member.patroni.child.kill('SIGKILL')
	for (const pid of postgresProcesses(member.dataDir)) {
		try {
			process.kill(Number(pid), 'SIGKILL')
		} catch (error) {
			if (error.code !== 'ESRCH') throw error
		}
	}
}

/**
 * Starts three Patroni members, one etcd and HAProxy from the files in docs/failover/, all on loopback, and
 * resolves once there is a synchronous standby. They end with this process at the latest.
 *
 * - `url`: the superuser, through HAProxy
 * - `killPrimary()`, and `stop()`
 */
export const startPatroni = async () => {
	const owner = findOwner()
	const folder = mkdtempSync(join(tmpdir(), 'microcredit-patroni-'))
	if (owner) chownSync(folder, owner.uid, owner.gid)
	for (const file of ['patroni.yml', 'haproxy.cfg'])
		copyFileSync(new URL(`../../docs/failover/${file}`, import.meta.url), join(folder, file))
	const run = (command, args, env) =>
		follow(
			spawn(command, args, {
				...owner,
				cwd: folder,
				env: { PATH: `${process.env.PATH}:/usr/sbin`, HOME: folder, LC_ALL: 'C', ...env },
			}),
		)

	const [etcdPort, peerPort, primaryPort] = await Promise.all([freePort(), freePort(), freePort()])
	const [etcdUrl, peerUrl] = [etcdPort, peerPort].map(port => `http://${onLoopback(port)}`)
	const etcd = run('etcd', [], {
		ETCD_DATA_DIR: 'etcd',
		ETCD_LISTEN_CLIENT_URLS: etcdUrl,
		ETCD_ADVERTISE_CLIENT_URLS: etcdUrl,
		ETCD_LISTEN_PEER_URLS: peerUrl,
		ETCD_INITIAL_ADVERTISE_PEER_URLS: peerUrl,
		ETCD_INITIAL_CLUSTER: `default=${peerUrl}`,
		// etcd 3.4 asks for this on Arm.
		...(process.arch === 'arm64' && { ETCD_UNSUPPORTED_ARCH: 'arm64' }),
	})

	const [password, replicationPassword] = [crypto.randomUUID(), crypto.randomUUID()]
	const members = await pMap(['member1', 'member2', 'member3'], async name => {
		const [port, apiPort] = await Promise.all([freePort(), freePort()])
		const dataDir = join(folder, name)
		const patroni = run('patroni', ['patroni.yml'], {
			PATRONI_NAME: name,
			PATRONI_ETCD3_HOSTS: onLoopback(etcdPort),
			PATRONI_RESTAPI_LISTEN: onLoopback(apiPort),
			PATRONI_RESTAPI_CONNECT_ADDRESS: onLoopback(apiPort),
			PATRONI_POSTGRESQL_LISTEN: onLoopback(port),
			PATRONI_POSTGRESQL_CONNECT_ADDRESS: onLoopback(port),
			PATRONI_POSTGRESQL_DATA_DIR: dataDir,
			PATRONI_POSTGRESQL_BIN_DIR: findBinDir(),
			PATRONI_POSTGRESQL_PGPASS: `${dataDir}.pgpass`,
			PATRONI_SUPERUSER_USERNAME: 'postgres',
			PATRONI_SUPERUSER_PASSWORD: password,
			PATRONI_REPLICATION_USERNAME: 'replicator',
			PATRONI_REPLICATION_PASSWORD: replicationPassword,
		})
		const says = path =>
			httpClient(`http://${onLoopback(apiPort)}`)
				.get(path)
				.then(
					({ status }) => status === 200,
					() => false,
				)
		return { name, port, apiPort, dataDir, patroni, says }
	})
	const memberThatIs = async role => {
		for (const member of members) if (await member.says(`/${role}`)) return member
	}

	const services = [etcd]
	const discard = () => {
		members.forEach(killMember)
		for (const each of services) each.child.kill('SIGKILL')
		rmSync(folder, { recursive: true, force: true, maxRetries: 5 })
	}
	process.once('exit', discard)

	const isReady = async () => (await memberThatIs('synchronous')) && (await memberThatIs('asynchronous'))
	await eventually(isReady, START_SECONDS).catch(() => {
		const logs = [etcd, ...members.map(({ patroni }) => patroni)].map(each => each.output().slice(-2000))
		discard()
		throw new Error(`The cluster did not start:\n${logs.join('\n')}`)
	})

	const addresses = members.flatMap(({ name, port, apiPort }) => [
		[name.toUpperCase(), onLoopback(port)],
		[`${name.toUpperCase()}_API_PORT`, apiPort],
	])
	const haproxy = run('haproxy', ['-db', '-f', 'haproxy.cfg'], {
		PRIMARY_LISTEN: onLoopback(primaryPort),
		...Object.fromEntries(addresses),
	})
	services.push(haproxy)
	// It starts by trusting every member.
	await eventually(() => haproxy.output().match(/is DOWN/g)?.length >= 2)

	return {
		url: `postgres://postgres:${password}@${onLoopback(primaryPort)}/postgres`,
		killPrimary: async () => killMember(await memberThatIs('primary')),
		stop: discard,
	}
}
