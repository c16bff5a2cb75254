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

/** Standard output that never makes a payment wait. If its reader falls far behind, lines are dropped. */
export const bufferedOutput = () => pino.destination({ sync: false, maxLength: MOST_UNWRITTEN_BYTES })
