export default {
	transfer: {
		recipient: ['¿A quién le envías?', 'Who are you sending to?'],
		amount: ['¿Cuánto envías?', 'How much?'],
		emptyMessage: [
			'Solo necesitas su CLABE, su tarjeta o su número de cuenta.',
			'All you need is their interbank key, card or account number.',
		],
	},
}
