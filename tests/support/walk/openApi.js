import cloneDeepWith from 'lodash/cloneDeepWith.js'

/** The paths of a server's OpenAPI document, with every named record written out in place, and each constant as an enum. */
export const readPaths = async server => {
	const { paths, components } = (await server.get('/openapi.json')).body
	const inline = part =>
		cloneDeepWith(part, value => {
			if (value?.$ref) return inline(components.schemas[value.$ref.split('/').at(-1)])
			if (value?.const !== undefined) return { type: value.type, enum: [value.const] }
		})
	return inline(paths)
}
