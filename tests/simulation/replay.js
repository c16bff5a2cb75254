import { program } from 'commander'
import { simulate } from './simulate.js'

await program
	.description('Run one seed of the simulation, and print each event with its simulated millisecond')
	.argument('<seed>')
	.argument('[intents]', 'how many payments the customers start', Number, 300)
	.action(async (seed, intents) => {
		const { met } = await simulate({ seed, intents, onLine: console.log })
		console.table(Object.fromEntries(Object.entries(met).sort()))
	})
	.parseAsync()
