import { buildLive } from '../modes/live/live.js'
import { addMetrics } from '../modes/live/metrics.js'
import { readSettings } from '../modes/live/settings.js'
import { loadTls } from '../modes/live/tls.js'
import { DATABASE_LIMITS, openPostgres, reachPostgres } from '../platform/db/postgres.js'
import { bufferedOutput, createLog } from '../platform/log.js'
import { listenOn, listenUntilStopped } from './listen.js'

const serveMetrics = async (app, context, { METRICS_HOST: host, METRICS_PORT: port }) => {
	if (port === undefined) return undefined
	const metricsApp = addMetrics(app, context)
	await listenOn(metricsApp, { host, port })
	return metricsApp.server.address().port
}

export const addServeCommand = program =>
	program
		.command('serve')
		.description('run the live API and advisor desk on PostgreSQL, configured from the environment')
		.action(async () => {
			const settings = readSettings(process.env)
			const tls = loadTls(settings)
			const log = createLog(settings.LOG_LEVEL, bufferedOutput())
			const migrationDb = await reachPostgres(settings.DATABASE_URL, log)
			const db = openPostgres(settings.DATABASE_URL, log, DATABASE_LIMITS.requests)
			const reportDb = openPostgres(settings.DATABASE_URL, log, DATABASE_LIMITS.reports)
			const { app, context } = await buildLive({ db, reportDb, migrationDb, log, settings, tls })
			await migrationDb.destroy()
			const metricsPort = await serveMetrics(app, context, settings)
			const address = await listenUntilStopped(app, { host: settings.HOST, port: settings.PORT })
			log.child({}, { level: 'info' }).info({ address, metricsPort, networks: context.network.types }, 'open')
		})
