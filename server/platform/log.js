import pino from 'pino'

// Bodies, headers, query strings and the database's error details can all hold a PIN, a code or a
// token, so the log takes only the fields named here.
const serializers = {
	req: request => ({ method: request.method, route: request.routeOptions?.url }),
	res: reply => ({ statusCode: reply.statusCode }),
	err: error => ({ type: error.name, code: error.code, message: error.message, stack: error.stack }),
}

/** A structured log: one JSON object a line, on standard output unless given a stream. */
export const createLog = (level, stream) => pino({ level, serializers }, stream)

const MOST_UNWRITTEN_BYTES = 16 * 1024 * 1024
const BYTES_PER_WRITE = 8 * 1024
const LONGEST_WAIT_MS = 50

/** Standard output that never makes a payment wait. While it is full or far behind, lines are dropped. */
export const bufferedOutput = () => {
	const output = pino.destination({
		sync: false,
		minLength: BYTES_PER_WRITE,
		periodicFlush: LONGEST_WAIT_MS,
		maxLength: MOST_UNWRITTEN_BYTES,
	})
	// A write that failed is tried again at the next flush.
	output.on('error', () => {})
	// pino calls `flushSync` at exit, which retries for ever on a full disk. `end` gives up.
	output.flushSync = () => {}
	process.once('beforeExit', () => output.end())
	return output
}
