import assert from 'node:assert/strict'
import { test } from 'node:test'
import { givenNames, shortName } from './names.js'

for (const [name, given, short] of [
	['Ma. Guadalupe Ejemplo', 'Ma. Guadalupe', 'Ma. Guadalupe E.'],
	['MA GUADALUPE EJEMPLO PRUEBA', 'MA GUADALUPE', 'MA GUADALUPE E.'],
	['María del Carmen Ejemplo', 'María del Carmen', 'María del Carmen E.'],
	['Ma. de los Ángeles Ejemplo Prueba', 'Ma. de los Ángeles', 'Ma. de los Ángeles E.'],
	['Itzel Nayeli Ejemplo Prueba', 'Itzel Nayeli', 'Itzel Nayeli E.'],
	['José Luis Ejemplo', 'José Luis', 'José Luis E.'],
	['María de la Cruz Ejemplo', 'María', 'María C.'],
	['María Ejemplo Prueba', 'María', 'María E.'],
	['Ana Ñúñez', 'Ana', 'Ana Ñ.'],
	['Ana', 'Ana', 'Ana'],
]) {
	test(`${name} is greeted as ${given} and shown to others as ${short}`, () =>
		assert.deepEqual([givenNames(name), shortName(name)], [given, short]))
}
