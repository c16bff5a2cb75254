export default {
	signIn: {
		promise: [
			'Paga tu crédito y envía dinero.\nSiempre sin comisión.',
			'Pay your loan and send money.\nAlways with no commission.',
		],
		identifier: ['Celular o número de cliente', 'Phone or customer number'],
		codeTitle: ['Escribe tu código', 'Enter your code'],
		code: ['Código', 'Code'],
		codeHint: [
			'Si {{identifier}} está registrado, recibirás un SMS con 6 dígitos. Vence en 5 minutos.',
			'If {{identifier}} is registered, a text with 6 digits is on its way. It lasts 5 minutes.',
		],
		resend: ['Enviar otro código', 'Send a new code'],
		resent: ['Pedimos otro código', 'We asked for a new code'],
		pinTitle: ['Escribe tu NIP', 'Enter your PIN'],
		pinHint: ['Nadie del banco te lo pedirá.', 'Nobody from the bank will ever ask for it.'],
		signOut: ['Cerrar sesión', 'Sign out'],
	},
	errors: {
		wrong_code: ['El código es incorrecto o ya venció', 'That code is wrong or has expired'],
		too_many_codes: [
			'Pediste demasiados códigos. Inténtalo en 15 minutos',
			'Too many codes. Try again in 15 minutes',
		],
		access_frozen: ['Tu acceso está en pausa. Llama a un asesor', 'Your access is paused. Call an advisor'],
		activation_required: [
			'Primero elige tu NIP con tu código de activación',
			'Choose your PIN with your activation code first',
		],
	},
}
