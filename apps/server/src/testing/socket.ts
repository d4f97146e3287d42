import { deepStrictEqual } from 'node:assert';
import { frame, type Frame } from '@textbook/contract';
import WebSocket from 'ws';

/** A socket that keeps every frame, and checks each against the contract. */
export function openSocket(url: string, token: string) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/ws?token=${token}`);
  const frames: Frame[] = [];
  const taken = new Set<Frame>();
  const closed = new Promise<number>((resolve) => socket.on('close', resolve));
  socket.on('error', () => undefined);
  socket.on('message', (data) => {
    const received = JSON.parse(String(data));
    deepStrictEqual(received, frame.parse(received));
    frames.push(received);
  });

  return {
    socket,
    frames,
    /** Resolves with the close code. */
    closed,
    close: () => socket.terminate(),
    /** The first frame of this type that no earlier call has given. */
    async next<Type extends Frame['type']>(type: Type) {
      for (;;) {
        const found = frames.find((one) => one.type === type && !taken.has(one));
        if (found) return (taken.add(found), found as Extract<Frame, { type: Type }>);
        const arrival = new Promise<void>((resolve) => socket.once('message', () => resolve()));
        const code = await Promise.race([arrival, closed]);
        if (code) throw new Error(`The socket closed with ${code} before "${type}"`);
      }
    },
  };
}
