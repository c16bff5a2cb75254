import { textParser } from './text.js'

/** While a request has one of these, she cannot make another. */
const OPEN_PAYROLL_STATUSES = ['submitted', 'in_review']
export const PAYROLL_STATUSES = [...OPEN_PAYROLL_STATUSES, 'approved', 'rejected']

export const isOpenPayrollRequest = ({ status }) => OPEN_PAYROLL_STATUSES.includes(status)

export const parseEmployerName = textParser(100)
export const parseBankName = textParser(60)
