import { buildLive } from '../modes/live/live.js'
import { readSettings } from '../modes/live/settings.js'
import { loadTls } from '../modes/live/tls.js'
import { reachPostgres } from '../platform/db/postgres.js'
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
			const db = await reachPostgres(settings.DATABASE_URL, log)
			const { app, context } = await buildLive({ db, log, settings, tls })
			const address = await listenUntilStopped(app, { host: settings.HOST, port: settings.PORT })
			log.child({}, { level: 'info' }).info({ address, networks: context.network.types }, 'open')
		})
