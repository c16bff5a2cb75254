import { createContext, use, useEffect, useState } from 'react'
import { toast } from 'sonner-native'
import { useStore } from 'zustand'
import { client } from '../api/client'
import { rememberOperation } from '../api/operations'
import { paymentCalls } from '../api/paymentCalls'
import { addPayee } from '../api/payees'
import { buzz } from '../device/haptics'
import { secureStore } from '../device/secureStore'
import { ROUTES } from '../routes'
import { useOnline } from '../session/connectivity'
import { leavePaymentFor } from './leavePaymentFor'
import { createPayer } from './payer'

const PayerContext = createContext()

const showReceipt = (operation, { payment, payeeToSave, key, returnTo }) => {
	rememberOperation(operation, payment)
	// One about an earlier payment would be read as being about this one.
	toast.dismiss()
	buzz(operation.status === 'rejected' ? 'Warning' : 'Success')
	leavePaymentFor(ROUTES.RECEIPT, { operationId: operation.id }, returnTo)
	// The payment is what matters. A payee that could not be saved can be added again.
	if (payeeToSave && operation.status !== 'rejected')
		addPayee({ ...payeeToSave, idempotencyKey: key }).catch(() => {})
}

// The record is kept under her id and outlives a sign-out, so it waits for her and for nobody else.
const payerFor = customerId => {
	const name = `payment:${customerId}`
	return createPayer({
		calls: paymentCalls(client),
		vault: {
			read: () => secureStore.read(name),
			write: record => secureStore.write(name, record),
			remove: () => secureStore.remove(name),
		},
		onOperation: showReceipt,
	})
}

/** Gives the signed-in screens her payer, and looks up an open payment at the start and on reconnecting. */
export const PayerProvider = ({ customerId, ready, children }) => {
	const [payer] = useState(() => payerFor(customerId))
	const online = useOnline()

	useEffect(() => {
		// If the keychain cannot be read now, paying reads it again and refuses to go on without it.
		if (ready) payer.resume().catch(() => {})
	}, [payer, ready, online])

	// After a sign-out the token is someone else's, and the record waits for her next payer.
	useEffect(() => payer.pause, [payer])

	return <PayerContext value={payer}>{children}</PayerContext>
}

export const usePayer = () => use(PayerContext)

/** The intent that she must settle before any other payment, or null. */
export const useUnconfirmed = () =>
	useStore(usePayer().store, ({ open, unconfirmed }) => (unconfirmed ? open : null))
