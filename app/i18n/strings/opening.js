export default {
	opening: {
		termsOf: ['Términos de {{product}}', '{{product}} terms'],
		// A change to these terms needs a new `termsVersion` in rules/savingsOffer.js.
		terms: {
			fees: {
				title: ['Sin comisiones', 'No commission'],
				detail: [
					'No pagas por abrirla, por tenerla ni por lo que hagas en la app.',
					'You pay nothing to open it, to keep it or to use it in the app.',
				],
			},
			balance: {
				title: ['Sin saldo mínimo', 'No minimum balance'],
				detail: [
					'Es en pesos y no genera intereses. Usa tu dinero cuando quieras.',
					'It is in pesos and earns no interest. Use your money when you like.',
				],
			},
			key: {
				title: ['Con su propia CLABE', 'Its own interbank key'],
				detail: ['Recibe transferencias de cualquier banco.', 'Receive transfers from any bank.'],
			},
			limit: {
				title: ['Límite diario', 'Daily limit'],
				detail: [
					'Puedes enviar hasta {{limit}} al día entre todas tus cuentas.',
					'You can send up to {{limit}} a day across all your accounts.',
				],
			},
		},
		accept: ['Acepto los términos', 'I accept the terms'],
		open: ['Abrir cuenta', 'Open account'],
		opened: ['Tu cuenta está lista', 'Your account is ready'],
		held: ['Ya tienes {{product}}', 'You already have {{product}}'],
		heldHint: ['Está en Inicio, con tus otras cuentas.', 'It is on Home, with your other accounts.'],
		goHome: ['Ir a Inicio', 'Go to Home'],
	},
	errors: {
		terms_required: ['Acepta los términos para abrir la cuenta', 'Accept the terms to open the account'],
		terms_changed: [
			'Los términos cambiaron. Actualiza la app para leerlos',
			'The terms have changed. Update the app to read them',
		],
		duplicate_account: ['Ya tienes esta cuenta', 'You already have this account'],
	},
}
