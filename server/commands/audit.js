import { audit } from '../ledger/audit.js'
import { hasSchema, readAsMigrated } from '../platform/db/migrate.js'
import { createLog } from '../platform/log.js'
import { SetupError } from '../platform/setupError.js'
import { withDatabaseOptions, withExistingDatabase } from './database.js'

export const addAuditCommand = program =>
	withDatabaseOptions(program.command('audit'))
		.description('check the books, and name each fault')
		.action(async options => {
			const { ok, problems } = await withExistingDatabase(options, createLog('warn'), async db => {
				if (await hasSchema(db)) return readAsMigrated(db, audit)
				throw new SetupError('There is no bank in this database.')
			})
			console.log(ok ? 'The books are in order.' : problems.join('\n'))
			if (!ok) process.exitCode = 1
		})
