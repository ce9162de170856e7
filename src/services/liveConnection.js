import {calculateRetryDelayMs} from '../utils/async';

// The server sends a heartbeat every 20 s.
const IDLE_TIMEOUT_MS = 45_000;
const UNAUTHORIZED_CLOSE_CODE = 4401;
const FORBIDDEN_CLOSE_CODE = 4403;

/** Keep a socket to `/live` open, reconnecting with backoff. `onEvent` receives every message. */
export function openLiveConnection({apiUrl, companyId, tokenManager, onEvent, onStatusChange, onForbidden}) {
  let socket = null;
  let timer = null;
  let retryCount = 0;
  let isClosed = false;
  let rejectedToken = null;

  function restartTimer(callback, delayMs) {
    clearTimeout(timer);
    timer = isClosed ? null : setTimeout(callback, delayMs);
  }

  function closeSocket() {
    clearTimeout(timer);
    if (socket !== null) {
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
      socket = null;
      onStatusChange(false);
    }
  }

  function scheduleReconnect() {
    closeSocket();
    restartTimer(connectSocket, calculateRetryDelayMs(retryCount));
    retryCount += 1;
  }

  function handleMessage(message) {
    const event = JSON.parse(message.data);
    restartTimer(scheduleReconnect, IDLE_TIMEOUT_MS);
    if (event.type === 'ready') {
      retryCount = 0;
      onStatusChange(true);
    }
    onEvent(event);
  }

  function openSocket(accessToken) {
    closeSocket();
    if (isClosed) {
      return;
    }
    rejectedToken = null;
    socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/live`);
    socket.onopen = () => socket.send(JSON.stringify({accessToken, companyId}));
    socket.onmessage = handleMessage;
    socket.onclose = ({code}) => {
      if (code === UNAUTHORIZED_CLOSE_CODE) {
        rejectedToken = accessToken;
      } else if (code === FORBIDDEN_CLOSE_CODE) {
        onForbidden();
      }
      scheduleReconnect();
    };
    restartTimer(scheduleReconnect, IDLE_TIMEOUT_MS);
  }

  function connectSocket() {
    const pendingToken = rejectedToken
      ? tokenManager.refreshAccessToken(rejectedToken)
      : tokenManager.getAccessToken();
    pendingToken.then(openSocket, scheduleReconnect);
  }

  connectSocket();

  return {
    /** Replace the socket at once: after a network change or a suspension, the old one may be dead. */
    reconnectNow() {
      retryCount = 0;
      closeSocket();
      connectSocket();
    },
    closeConnection() {
      isClosed = true;
      closeSocket();
    },
  };
}
