import NodeWebSocket from 'ws';

/** Requests made with this bypass the simulated faults. */
export const directFetch = globalThis.fetch;

const openSockets = new Set();
const connectivityListeners = new Set();
const stalledRequestRejectors = new Map();
let interceptors = new Map();

export function failConnection() {
  return Promise.reject(new TypeError('fetch failed'));
}

/** Deliver `request` to the server, and lose its response. */
export function loseResponse(request) {
  return directFetch(request).then(failConnection);
}

/** Never answer `request`. It fails when the client aborts it, or when the test ends. */
export function stallRequest(request) {
  return new Promise((_resolve, reject) => {
    request.signal.addEventListener('abort', () => reject(request.signal.reason));
    stalledRequestRejectors.set(request, reject);
  });
}

export function createRefusal(status, code = 'refused') {
  return Response.json({code, message: `Refused with ${status}`}, {status});
}

/** The network between the app under test and the server. A route is written as "POST /sales". */
export const network = {
  isOnline: true,
  allowsSockets: true,
  /** The route of every request that the app has made. */
  requestLog: [],

  resetNetwork() {
    Object.assign(network, {isOnline: true, allowsSockets: true, requestLog: []});
    interceptors = new Map();
    globalThis.fetch = fetchThroughNetwork;
    globalThis.WebSocket = NetworkWebSocket;
  },

  failStalledRequests() {
    stalledRequestRejectors.forEach(reject => reject(new TypeError('fetch failed')));
    stalledRequestRejectors.clear();
  },

  countRequests: route => network.requestLog.filter(loggedRoute => loggedRoute === route).length,

  setOnline(isOnline) {
    network.isOnline = isOnline;
    network.setAllowsSockets(isOnline);
    connectivityListeners.forEach(listener => listener(isOnline));
  },

  setAllowsSockets(allowsSockets) {
    network.allowsSockets = allowsSockets;
    if (!allowsSockets) {
      openSockets.forEach(socket => socket.terminate());
    }
  },

  /** Answer `route` with `interceptor(request)`, until the returned function is called. */
  interceptRoute(route, interceptor) {
    interceptors.set(route, interceptor);
    return () => interceptors.delete(route);
  },

  /** Return an array that collects the JSON bodies of the requests to `route`. */
  recordBodies(route) {
    const bodies = [];
    network.interceptRoute(route, async request => {
      bodies.push(await request.clone().json());
      return directFetch(request);
    });
    return bodies;
  },

  subscribeToConnectivity(listener) {
    connectivityListeners.add(listener);
    listener(network.isOnline);
    return () => connectivityListeners.delete(listener);
  },
};

async function fetchThroughNetwork(request) {
  const route = `${request.method} ${new URL(request.url).pathname}`;
  network.requestLog.push(route);
  return network.isOnline ? (interceptors.get(route) ?? directFetch)(request) : failConnection();
}

class NetworkWebSocket extends NodeWebSocket {
  constructor(url) {
    super(url);
    openSockets.add(this);
    this.on('close', () => openSockets.delete(this));
    // As on a phone, an error is reported by the close event that follows it.
    this.on('error', () => {});
    if (!network.allowsSockets) {
      this.terminate();
    }
  }
}
