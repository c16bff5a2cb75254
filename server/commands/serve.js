import { buildLive } from '../modes/live/live.js'
import { readSettings } from '../modes/live/settings.js'
import { loadTls } from '../modes/live/tls.js'
import { DATABASE_LIMITS, openPostgres, reachPostgres } from '../platform/db/postgres.js'
import { bufferedOutput, createLog } from '../platform/log.js'
import { listenUntilStopped } from './listen.js'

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
			const address = await listenUntilStopped(app, { host: settings.HOST, port: settings.PORT })
			log.child({}, { level: 'info' }).info({ address, networks: context.network.types }, 'open')
		})
