import { OPERATIONS } from './operationTypes.js'

/** The label and icon of every kind of movement: the operation types, and what the bank posts by itself. */
export const MOVEMENT_KINDS = {
	...OPERATIONS,
	deposit: { label: ['Depósito', 'Deposit'], icon: 'arrow-down' },
	opening_balance: { label: ['Saldo inicial', 'Opening balance'], icon: 'arrow-down' },
	withdrawal: { label: ['Retiro', 'Withdrawal'], icon: 'money-bill-wave' },
	reversal: { label: ['Anulado por el banco', 'Reversed by the bank'], icon: 'rotate-left' },
	direct_debit: { label: ['Domiciliación', 'Direct debit'], icon: 'repeat' },
	return: { label: ['Devolución', 'Returned transfer'], icon: 'rotate-left' },
	disbursement: { label: ['Crédito otorgado', 'Loan granted'], icon: 'hand-holding-dollar' },
	interest: { label: ['Intereses', 'Interest'], icon: 'percent' },
	interest_refund: { label: ['Intereses anulados', 'Interest reversed'], icon: 'percent' },
	cash_repayment: { label: ['Pago en efectivo', 'Cash repayment'], icon: 'money-bill-wave' },
	earlier_repayments: { label: ['Pagos anteriores', 'Earlier repayments'], icon: 'clock-rotate-left' },
	write_off: { label: ['Saldo dado de baja', 'Balance written off'], icon: 'file-circle-xmark' },
}
