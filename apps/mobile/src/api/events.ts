import { createEmitter } from '../utils/emitter';
import { createRetryTimer } from '../utils/retryTimer';
import { getApiUrl } from './client';
import type { EventsAuthentication, ServerEvent } from './types';

const INVALID_TOKEN_CLOSE_CODE = 4401;
const MAX_RECONNECT_DELAY_MS = 30_000;

type EventType = ServerEvent['type'];
export type EventOfType<Type extends EventType> = Extract<ServerEvent, { type: Type }>;

const serverEvents = createEmitter<ServerEvent>();

/** Events only make data arrive sooner, and any of them can be lost. Returns the cleanup. */
export function subscribeToEvent<Type extends EventType>(
  type: Type,
  listener: (event: EventOfType<Type>) => void,
): () => void {
  return serverEvents.subscribe((event) => {
    if (event.type === type) listener(event as EventOfType<Type>);
  });
}

interface EventSocketOptions {
  getCredentials: () => EventsAuthentication;
  onTokenRejected: () => void;
}

export interface EventSocket {
  /** Replaces the connection with a new one that uses the current credentials. */
  connect: () => void;
  close: () => void;
}

export function createEventSocket(options: EventSocketOptions): EventSocket {
  const reconnectTimer = createRetryTimer(openSocket, MAX_RECONNECT_DELAY_MS);
  let socket: WebSocket | null = null;

  function openSocket(): void {
    socket = new WebSocket(getApiUrl('/events').replace(/^http/, 'ws'));
    socket.onopen = () => socket?.send(JSON.stringify(options.getCredentials()));
    socket.onmessage = (message) => {
      const event = JSON.parse(String(message.data)) as ServerEvent;
      if (event.type === 'ready') reconnectTimer.reset();
      serverEvents.emit(event);
    };
    socket.onclose = ({ code }) => {
      reconnectTimer.schedule();
      if (code === INVALID_TOKEN_CLOSE_CODE) options.onTokenRejected();
    };
  }

  function closeSocket(): void {
    reconnectTimer.reset();
    if (!socket) return;
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
    socket = null;
  }

  return {
    connect() {
      closeSocket();
      openSocket();
    },
    close: closeSocket,
  };
}
