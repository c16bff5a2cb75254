import { listenUntilStopped } from '../commands/listen.js'
import { reachPostgres } from '../db/postgres.js'
import { bufferedOutput, createLog } from '../log.js'
import { buildLive } from './live.js'
import { readSettings } from './settings.js'
import { loadTls } from './tls.js'

export const addServeCommand = program =>
	program
		.command('serve')
		.description('run the live API and advisor desk on PostgreSQL, configured from the environment')
		.action(async () => {
			const settings = readSettings(process.env)
			const tls = loadTls(settings)
			const log = createLog(settings.LOG_LEVEL, bufferedOutput())
			const db = await reachPostgres(settings.DATABASE_URL, log)
			const { app, bank } = await buildLive({ db, log, settings, tls })
			const address = await listenUntilStopped(app, { host: settings.HOST, port: settings.PORT })
			log.child({}, { level: 'info' }).info({ address, networks: bank.network.types }, 'open')
		})
