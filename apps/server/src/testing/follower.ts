import { setTimeout as sleep } from 'node:timers/promises';
import type { TestUser } from './client';
import { Replica } from './replica';
import { openSocket } from './socket';

/** A device that stays up to date: it catches up when told to, and reconnects when it is dropped. */
export function follow(user: TestUser) {
  const replica = new Replica(user);
  let link: ReturnType<typeof openSocket>;
  let stopped = false;

  void (async () => {
    while (!stopped) {
      const { socket, frames, close, closed } = (link = openSocket(
        user.url,
        user.tokens.accessToken,
      ));
      let turn: Promise<unknown> = Promise.resolve();
      socket.on('message', () => {
        const frame = frames.at(-1)!;
        if (replica.hear(frame) || frame.type === 'ready') {
          turn = turn.then(() => replica.catchUp()).catch(close);
        }
      });
      await closed;
      await turn;
      await sleep(100);
    }
  })();

  return {
    /** The texts of the posts or comments that it holds, sorted. */
    texts: (name: 'posts' | 'comments') =>
      Object.values(replica.state()[name])
        .map(({ body }) => body)
        .sort(),
    stop() {
      stopped = true;
      link.close();
    },
  };
}
