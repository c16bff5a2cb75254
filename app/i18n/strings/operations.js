export default {
	transfer: {
		recipient: ['¿A quién le envías?', 'Who are you sending to?'],
		amount: ['¿Cuánto envías?', 'How much?'],
		emptyMessage: [
			'Solo necesitas su CLABE, su tarjeta o su número de cuenta.',
			'All you need is their interbank key, card or account number.',
		],
	},
	bills: {
		catalog: ['Servicios', 'Billers'],
		category: ['Categoría', 'Category'],
		categories: {
			all: ['Todos', 'All'],
			electricity: ['Luz', 'Electricity'],
			phone: ['Teléfono', 'Phone'],
			cable_tv: ['TV de paga', 'Cable TV'],
			water: ['Agua', 'Water'],
			gas: ['Gas', 'Gas'],
			others: ['Otros', 'Others'],
		},
		reference: ['Referencia {{reference}}', 'Reference {{reference}}'],
		referenceHint: [
			'Es el número de servicio que viene en tu recibo.',
			'It is the service number printed on your bill.',
		],
		scan: ['Escanear código de barras', 'Scan the barcode'],
		stopScan: ['Cerrar la cámara', 'Close the camera'],
		aim: [
			'Acerca el código de barras hasta que casi llene el ancho del recuadro.',
			'Bring the barcode closer until it almost fills the width of the frame.',
		],
		scanProblems: {
			other: [
				'No leímos un código completo de {{biller}}. Céntralo en el recuadro, busca otro o escribe la referencia.',
				'We did not read a whole barcode from {{biller}}. Centre it in the frame, look for another, or type the reference.',
			],
			denied: [
				'La app no tiene permiso para usar la cámara. Escribe la referencia.',
				'The app may not use the camera. Type the reference instead.',
			],
			unavailable: [
				'No hay una cámara disponible. Escribe la referencia.',
				'No camera is available. Type the reference instead.',
			],
		},
		owed: ['Tu recibo es de', 'Your bill is'],
		save: ['Guardar este servicio', 'Save this biller'],
	},
	airtime: {
		ownNumber: ['Mi número', 'My number'],
		contacts: ['Contactos del teléfono', 'Phone contacts'],
		otherNumber: ['Otro número', 'Another number'],
		emptyMessage: ['Puedes guardar un número al recargarlo.', 'You can save a number when you top it up.'],
		save: ['Guardar este número', 'Save this number'],
		noContacts: {
			none: ['No hay contactos con número de México', 'No contact has a Mexican number'],
			denied: ['La app no tiene permiso para ver tus contactos', 'The app may not read your contacts'],
			unavailable: ['No pudimos leer tus contactos', 'We could not read your contacts'],
		},
		typeInstead: ['Regresa y escribe el número.', 'Go back and type the number.'],
	},
	donate: {
		foundation: ['Fundación Microcrédito', 'Fundación Microcrédito'],
		message: [
			'Cada peso que donas llega a la fundación del banco.',
			"Every peso that you give reaches the bank's foundation.",
		],
		howMuch: ['¿Cuánto donas?', 'How much?'],
	},
	pockets: {
		emptyTitle: ['Crea tu primer apartado', 'Create your first pocket'],
		emptyMessage: [
			'Separa dinero para una meta. Sigue siendo tuyo y lo sacas cuando quieras.',
			'Set money aside for a goal. It stays yours, and you can take it out at any time.',
		],
		new: ['Nuevo apartado', 'New pocket'],
		create: ['Crear apartado', 'Create pocket'],
		name: ['Nombre', 'Name'],
		nameExample: ['Por ejemplo, útiles', 'For example, school'],
		goal: ['Meta (opcional)', 'Goal (optional)'],
		date: ['Fecha de la meta (opcional)', 'Target date (optional)'],
		balance: ['En este apartado', 'In this pocket'],
		progress: ['Avance hacia la meta', 'Progress to the goal'],
		toGo: ['Faltan {{left}} para {{goal}}', '{{left}} to go, of {{goal}}'],
		reached: ['Llegaste a tu meta de {{goal}}', 'You reached your goal of {{goal}}'],
		by: ['Para el {{date}}', 'By {{date}}'],
		move: { in: ['Meter dinero', 'Move money in'], out: ['Sacar dinero', 'Move money out'] },
		close: ['Cerrar apartado', 'Close pocket'],
		closeTitle: ['¿Cerrar {{name}}?', 'Close {{name}}?'],
		closeMessage: [
			'Sus {{amount}} regresan a tu saldo disponible.',
			'Its {{amount}} goes back to your available balance.',
		],
		closed: ['Apartado cerrado', 'Pocket closed'],
	},
	errors: {
		amount_not_chosen: ['Elige un monto', 'Choose an amount'],
		amount_not_sold: ['Esta compañía no vende ese monto', 'This carrier does not sell that amount'],
		bill_not_found: ['El servicio no reconoce esta referencia', 'The biller does not know this reference'],
		bill_paid: ['Este recibo no tiene adeudo', 'Nothing is due on this bill'],
		bill_pending: [
			'Ya hay un pago de este recibo en proceso. No lo pagues otra vez',
			'A payment for this bill is still pending. Do not pay it again',
		],
		bill_amount_changed: ['El monto del recibo cambió', "The bill's amount has changed"],
		biller_unavailable: [
			'El servicio no responde. Inténtalo más tarde',
			'The biller is not answering. Try again later',
		],
		duplicate_pocket: ['Ya tienes un apartado con este nombre', 'You already have a pocket with this name'],
		too_many_pockets: ['Cierra un apartado antes de crear otro', 'Close a pocket before you add another'],
		pocket_closed: ['Este apartado está cerrado', 'This pocket is closed'],
		wrong_account: [
			'Este apartado es de otra de tus cuentas',
			'This pocket belongs to another of your accounts',
		],
	},
}
