const READY_STATES = { CONNECTING: 0, OPEN: 1, CLOSED: 3 }

/** Replaces the global WebSocket. Returns the sockets created from then on, oldest first. */
export function installFakeWebSocket() {
  const sockets = []

  class FakeWebSocket {
    readyState = READY_STATES.CONNECTING
    send = jest.fn()

    constructor(url) {
      this.url = url
      sockets.push(this)
    }

    open() {
      this.readyState = READY_STATES.OPEN
      return this.onopen?.()
    }

    receiveFrame(type) {
      this.onmessage?.({ data: JSON.stringify({ type }) })
    }

    close(code = 1000) {
      this.readyState = READY_STATES.CLOSED
      this.onclose?.({ code })
    }
  }

  globalThis.WebSocket = Object.assign(FakeWebSocket, READY_STATES)
  return sockets
}
