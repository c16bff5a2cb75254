import { OPERATIONS } from './operationTypes.js'

/** The label and icon of every kind of movement: the operation types, and what the bank posts by itself. */
export const MOVEMENT_KINDS = {
	...OPERATIONS,
	deposit: { label: ['Depósito', 'Deposit'], icon: 'arrow-down' },
	direct_debit: { label: ['Domiciliación', 'Direct debit'], icon: 'repeat' },
	return: { label: ['Devolución', 'Returned transfer'], icon: 'rotate-left' },
	disbursement: { label: ['Crédito otorgado', 'Loan granted'], icon: 'hand-holding-dollar' },
	interest: { label: ['Intereses', 'Interest'], icon: 'percent' },
}
