export default {
	home: {
		greeting: ['Hola, {{name}}', 'Hello, {{name}}'],
		refresh: ['Actualizar', 'Refresh'],
		available: ['Saldo disponible', 'Available balance'],
		accounts: ['Tus cuentas', 'Your accounts'],
		alwaysFree: ['Siempre sin comisión', 'Always free'],
		manage: ['Administrar', 'Manage'],
		noSavingsTitle: ['Abre tu cuenta de ahorro', 'Open your savings account'],
		noSavingsMessage: [
			'Con ella pagas, envías y ahorras sin comisión.',
			'With it you pay, send and save with no commission.',
		],
		openAccount: ['Abrir cuenta de ahorro', 'Open savings account'],
	},
	accounts: {
		products: {
			'Cuenta de ahorro': ['Cuenta de ahorro', 'Savings account'],
			'Crédito grupal': ['Crédito grupal', 'Group loan'],
			'Crédito individual': ['Crédito individual', 'Individual loan'],
			'Seguro de vida': ['Seguro de vida', 'Life insurance'],
		},
		status: {
			active: ['Activa', 'Active'],
			blocked: ['Bloqueada', 'Blocked'],
			closed: ['Cerrada', 'Closed'],
		},
		available: ['Disponible', 'Available'],
		coverage: ['Cobertura de {{amount}}', 'Covers {{amount}}'],
	},
	credit: {
		nextDue: ['Próximo pago: {{date}}', 'Next due {{date}}'],
		inArrears: ['{{amount}} de atraso', '{{amount}} in arrears'],
		paidOff: ['Liquidado', 'Paid off'],
	},
}
