/** The browser's language: English if it is, else Spanish. */
export const LANGUAGE = navigator.language.startsWith('en') ? 'en' : 'es'

// Every string is [Spanish, English].
const STRINGS = {
	title: ['Mesa de asesores', 'Advisor desk'],
	signInHint: [
		'Cada solicitud recibe una llamada en 30 minutos.',
		'Every request gets a call within 30 minutes.',
	],
	username: ['Usuario', 'Username'],
	password: ['Contraseña', 'Password'],
	signIn: ['Entrar', 'Sign in'],
	signOut: ['Salir', 'Sign out'],

	'list.callbacks': ['Llamadas', 'Callbacks'],
	'list.deletions': ['Eliminación de datos', 'Deletion requests'],
	'list.ended': ['Terminadas', 'Recently ended'],
	'empty.callbacks': [
		'Nadie espera una llamada. Las nuevas aparecen aquí solas.',
		'Nobody is waiting for a call. New requests appear here by themselves.',
	],
	'empty.deletions': ['No hay solicitudes de eliminación.', 'There are no deletion requests.'],
	'empty.ended': ['Aún no termina ninguna solicitud.', 'No request has ended yet.'],
	more: ['Hay {count} más, que vencen después.', 'There are {count} more, due later.'],

	'figure.waiting': ['En espera', 'Waiting'],
	'figure.urgent': ['Por vencer', 'Nearly due'],
	'figure.late': ['Atrasadas', 'Late'],
	'figure.share': ['Atendidas hoy en 30 minutos', 'Answered within 30 minutes today'],
	share: ['{percent}% ({inTime}\u00a0de\u00a0{all})', '{percent}% ({inTime}\u00a0of\u00a0{all})'],

	'flag.urgent': ['Más de 20 minutos', 'Over 20 minutes'],
	'flag.late': ['Atrasada', 'Late'],
	chased: ['Volvió a pedirla a las {time}', 'Asked again at {time}'],
	tried: ['Sin respuesta a las {time}', 'No answer at {time}'],
	due: ['Vence: {time}', 'Due {time}'],
	days: ['{count} d', '{count} d'],
	unidentified: ['Número no identificado', 'Unidentified number'],
	customerNumber: ['Cliente {number}', 'Customer {number}'],
	reference: ['Folio {reference}', 'Ref. {reference}'],
	'channel.sms': ['Por SMS', 'By SMS'],
	'channel.app': ['Desde la app', 'From the app'],
	'kind.data_deletion': ['Eliminación de datos', 'Data deletion'],
	'topic.payment': ['Tema: un pago', 'Topic: a payment'],
	'topic.loan': ['Tema: su crédito', 'Topic: a loan'],
	'topic.access': ['Tema: NIP o celular', 'Topic: PIN or phone'],
	'topic.other': ['Tema: otro', 'Topic: something else'],
	noIdentity: [
		'Un SMS no prueba identidad. Verifica quién contesta antes de hablar de una cuenta.',
		'A text proves no identity. Check who answers before you discuss an account.',
	],
	neverAsk: [
		'Nunca pidas un NIP ni un código, y nunca des un código de activación por teléfono.',
		'Never ask for a PIN or a code, and never give an activation code over the phone.',
	],

	payment: ['{type} de {amount} a {name}: {status}', '{type} of {amount} to {name}: {status}'],
	trackingKey: ['Clave de rastreo {key}', 'Tracking key {key}'],
	'type.transfer_internal': ['Transferencia', 'Transfer'],
	'type.transfer_interbank': ['Transferencia interbancaria', 'Interbank transfer'],
	'type.credit_payment': ['Pago de crédito', 'Credit payment'],
	'type.bill': ['Pago de servicio', 'Bill payment'],
	'type.airtime': ['Recarga', 'Airtime'],
	'type.donation': ['Donativo', 'Donation'],
	'type.pocket_move': ['Movimiento de apartado', 'Pocket move'],
	'status.pending': ['operación pendiente', 'pending'],
	'status.completed': ['operación completada', 'completed'],
	'status.rejected': ['operación rechazada', 'rejected'],
	'status.returned': ['operación devuelta', 'returned'],

	'do.claimed': ['Tomar', 'Claim'],
	'do.released': ['Soltar', 'Release'],
	'do.no_answer': ['No contestó', 'No answer'],
	'do.contacted': ['Contactada', 'Contacted'],
	'do.closed': ['Cerrar', 'Close'],
	'done.claimed': ['Tomada', 'Claimed'],
	'done.released': ['Soltada', 'Released'],
	'done.no_answer': ['No contestó', 'No answer'],
	'done.contacted': ['Contactada', 'Contacted'],
	'done.closed': ['Cerrada', 'Closed'],
	'done.cancelled': ['Cancelada por quien la pidió', 'Cancelled by the customer'],
	'confirm.callback': [
		'¿Cerrar {reference} sin haber hablado? Nadie más le llamará.',
		'Close {reference} without having spoken? Nobody else will call.',
	],
	'confirm.data_deletion': [
		'¿Cerrar {reference}? Hazlo solo cuando la eliminación esté resuelta.',
		'Close {reference}? Do so only once the deletion has been dealt with.',
	],
	mine: ['Tuya hasta las {time}', 'Yours until {time}'],
	mineLapsed: ['Otro asesor ya puede tomarla', 'Another advisor may now claim it'],
	theirs: ['Con {name} hasta las {time}', 'With {name} until {time}'],
	history: ['Historial', 'History'],

	'error.wrong_password': ['El usuario o la contraseña no coinciden.', 'That username or password is wrong.'],
	'error.unauthorized': ['Tu sesión terminó. Entra de nuevo.', 'Your session has ended. Sign in again.'],
	'error.already_claimed': ['Otro asesor ya tiene esta solicitud.', 'Another advisor has this request.'],
	'error.not_claimed': ['Primero toma esta solicitud.', 'Claim this request first.'],
	'error.request_ended': ['Esta solicitud ya terminó.', 'This request has already ended.'],
	'error.rate_limited': ['Demasiados intentos. Espera un momento.', 'Too many tries. Wait a moment.'],
	'error.unreachable': [
		'El servidor no responde. Inténtalo de nuevo.',
		'The server did not answer. Try again.',
	],
	stale: [
		'El servidor no responde: puede haber solicitudes que no ves. Seguimos intentando.',
		'The server is not answering, so there may be requests that you cannot see. Still trying.',
	],
}

/** A string in the browser's language, with each `{name}` filled from `values`. */
export const t = (key, values) =>
	STRINGS[key][LANGUAGE === 'es' ? 0 : 1].replace(/\{(\w+)\}/g, (_, name) => values[name])

export const errorMessage = ({ code }) => t(`error.${`error.${code}` in STRINGS ? code : 'unreachable'}`)
