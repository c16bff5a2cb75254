import { hasSchema } from '../db/migrate.js'
import { audit } from '../ledger/audit.js'
import { createLog } from '../log.js'
import { SetupError } from '../setupError.js'
import { withDatabaseOptions, withExistingDatabase } from './database.js'

export const addAuditCommand = program =>
	withDatabaseOptions(program.command('audit'))
		.description('check the books, and name each fault')
		.action(async options => {
			const { ok, problems } = await withExistingDatabase(options, createLog('warn'), async db => {
				if (await hasSchema(db)) return audit(db)
				throw new SetupError('There is no bank in this database.')
			})
			console.log(ok ? 'The books are in order.' : problems.join('\n'))
			if (!ok) process.exitCode = 1
		})
