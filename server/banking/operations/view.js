/** An operation as the API shows it. Its tracking key shows once the network has accepted it. */
export const operationView = operation => {
	const view = { userId: operation.customerId, ...operation.details, ...operation }
	if (view.status !== 'completed' && view.status !== 'returned') view.trackingKey = null
	return view
}
