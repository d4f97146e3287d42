/**
 * A real server for tests, on a free port and a temporary folder. With `DATABASE_URL` set, each
 * server gets a new PostgreSQL database beside that one. With `S3_ENDPOINT` and its keys set, each
 * gets a new bucket there.
 *
 *   const server = await startTestServer();      // or spawnTestServer(), which can be killed
 *   const { teacher, students, group } = await seedClass(server.url);
 *   await teacher.call('createPost', { body: { body: 'Hello', groupIds: [group.id] } });
 *   await server.close();
 */
export { call, PASSWORD, seedClass, signIn, signUp, TestUser } from './client';
export { spawnTestServer, type SpawnedServer } from './spawn';
export { startTestServer, type TestServer } from './start';
