#!/usr/bin/env node
import { Command } from 'commander'
import { addAuditCommand } from './commands/audit.js'
import { addStaffCommand } from './commands/staff.js'
import { addServeCommand } from './live/command.js'
import { addSandboxCommand } from './sandbox/command.js'
import { SetupError } from './setupError.js'

const program = new Command('microcredit').description('A mobile bank for microfinance customers in Mexico')
for (const add of [addSandboxCommand, addServeCommand, addAuditCommand, addStaffCommand]) add(program)

try {
	await program.parseAsync()
} catch (error) {
	if (!(error instanceof SetupError)) throw error
	program.error(error.message)
}
