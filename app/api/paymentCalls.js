/** The three calls that decide what becomes of a key, over any client from `createClient`. */
export const paymentCalls = client => ({
	submit: request => client.post('/operations', request),
	lookUp: key => client.get(`/operations/by-key/${key}`),
	voidKey: key => client.post(`/operations/by-key/${key}/void`),
})
