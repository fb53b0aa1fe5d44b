import { EventEmitter } from 'node:events';

/** Never connects. A test plays the server's part with `socket.emit`. */
export const socket = Object.assign(new EventEmitter().setMaxListeners(0), {
  connected: false,
  connect: () => socket,
  disconnect: () => socket,
});

export const io = () => socket;
