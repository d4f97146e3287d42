import { reasonFor } from '../failure';
import { alwaysNeedsTeacherCode, readTeacherCode } from '../features/accounts';
import { startServer } from '../server';
import type { Settings } from '../settings';

export async function serve(settings: Settings): Promise<string> {
  const server = await startServer(settings);
  const stop = (): void =>
    void server.close().catch((error: unknown) => {
      console.error(reasonFor(error));
      process.exit(1);
    });
  process.once('SIGINT', stop).once('SIGTERM', stop);
  const listening = `Listening on ${server.url}`;
  if (settings.teacherCode) return listening;
  const where = alwaysNeedsTeacherCode(settings) ? '' : ' through a proxy';
  const code = await readTeacherCode(server.services);
  return `${listening}\nTo sign up as a teacher${where}, use the teacher code ${code}`;
}
