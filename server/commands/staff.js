import { Option } from 'commander'
import { addStaff, STAFF_ROLES } from '../banking/staff/credentials.js'
import { hasSchema, migrateSchema } from '../platform/db/migrate.js'
import { createLog } from '../platform/log.js'
import { SetupError } from '../platform/setupError.js'
import { withDatabaseOptions, withExistingDatabase } from './database.js'

export const addStaffCommand = program =>
	withDatabaseOptions(program.command('staff').description('manage staff credentials').command('add'))
		.description("create an advisor's or the core system's credentials")
		.argument('<username>', 'lower-case letters, digits, dots and dashes')
		.addOption(new Option('--role <role>').choices(STAFF_ROLES).default('advisor'))
		.option('--name <name>', 'the name that the desk shows (default: the username)')
		.action(async (username, { role, name, ...options }) => {
			if (!/^[a-z0-9.-]{1,40}$/.test(username)) {
				throw new SetupError('A username has up to 40 lower-case letters, digits, dots and dashes.')
			}
			const secret = await withExistingDatabase(options, createLog('warn'), async db => {
				// The mode is left for the first server to mark.
				if (!(await hasSchema(db))) await migrateSchema(db)
				return addStaff(db, { username, name, role, now: new Date() })
			})
			console.error(
				`The ${role === 'core' ? 'bearer token' : 'password'} of ${username}, shown only this once:`,
			)
			console.log(secret)
		})
