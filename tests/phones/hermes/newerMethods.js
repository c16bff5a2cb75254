// The methods that the phones' Hermes (branch 250829098.0.0-stable) has and this VM lacks.
// `toSorted` and `Object.groupBy` are not here, because phones lack them too.
const add = (type, name, value) =>
	Object.defineProperty(type.prototype, name, { value, writable: true, configurable: true })

function at(index) {
	return this[index < 0 ? this.length + index : index]
}

const onACopy = change =>
	function (...args) {
		const copy = [...this]
		change(copy, ...args)
		return copy
	}

add(String, 'at', at)
add(Array, 'at', at)
add(
	Array,
	'toReversed',
	onACopy(copy => copy.reverse()),
)
add(
	Array,
	'toSpliced',
	onACopy((copy, ...args) => copy.splice(...args)),
)
add(
	Array,
	'with',
	onACopy((copy, index, value) => copy.splice(index, 1, value)),
)
