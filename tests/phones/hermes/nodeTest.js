// As much of node:test as the rules' tests use, for Hermes.
export const cases = []
const groups = []

export const describe = (name, declare) => {
	groups.push(name)
	declare()
	groups.pop()
}

export const test = (name, check) => void cases.push({ name: [...groups, name].join(': '), check })
