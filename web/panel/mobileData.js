import { create } from 'zustand'

/** Whether the simulated phone has mobile data. */
export const useMobileData = create(() => true)

export const setMobileData = on => {
	useMobileData.setState(on, true)
	dispatchEvent(new Event(on ? 'online' : 'offline'))
}

// The app calls the bank with XMLHttpRequest and the panel uses fetch. So this cuts the app off while
// texts still travel, which the browser's own offline switch cannot do.
const { send } = XMLHttpRequest.prototype
XMLHttpRequest.prototype.send = function (body) {
	if (useMobileData.getState()) send.call(this, body)
	else queueMicrotask(() => this.dispatchEvent(new ProgressEvent('error')))
}
