import { z } from 'zod'
import { parseInterbankKey } from '../../../rules/destinations.js'
import { parseBankName, parseEmployerName, PAYROLL_STATUSES } from '../../../rules/payroll.js'
import { id } from '../../platform/identifiers.js'
import { instant, text, typed } from '../http/fields.js'

export const PayrollRequest = z.object({
	id,
	userId: id,
	accountId: id.describe('Where the salary is to go'),
	employerName: text,
	originBank: text,
	originInterbankKey: text,
	status: z.enum(PAYROLL_STATUSES),
	reason: text.nullable().describe("Why it was rejected, in the bank's words"),
	createdAt: instant,
	updatedAt: instant,
})

export const NewPayrollRequest = z.object({
	idempotencyKey: id.optional(),
	accountId: id.optional().describe('Without it, her oldest active savings account'),
	employerName: typed(parseEmployerName),
	originBank: typed(parseBankName)
		.optional()
		.describe('Used only if the interbank key is of no bank in GET /banks'),
	originInterbankKey: typed(parseInterbankKey),
	consent: z.literal(true, 'We need your consent to ask for your salary'),
})

export const payrollView = request => ({ ...request, userId: request.customerId })
