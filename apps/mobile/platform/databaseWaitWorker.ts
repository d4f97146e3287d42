// Answers once nothing holds the database's files. Only a worker can try them in every browser.

type WorkerFileHandle = FileSystemFileHandle & {
  createSyncAccessHandle(): Promise<{ close(): void }>;
};

/** Where expo-sqlite keeps its files. */
const DATABASE_FOLDER = 'expo-sqlite';
/** The standard's name for a file that is held, and WebKit's. */
const HELD = ['NoModificationAllowedError', 'InvalidStateError'];
const POLL_MS = 100;
/** WebKit gives lasting faults that name too, and the user must hear of those. */
const MAX_TRIES = 600;

async function isDatabaseTaken(): Promise<boolean> {
  try {
    const root = await navigator.storage.getDirectory();
    for await (const entry of (await root.getDirectoryHandle(DATABASE_FOLDER)).values()) {
      if (entry.kind === 'file')
        (await (entry as WorkerFileHandle).createSyncAccessHandle()).close();
    }
    return false;
  } catch (error) {
    // Any other failure is for opening the database to meet and report.
    return error instanceof DOMException && HELD.includes(error.name);
  }
}

self.onmessage = async () => {
  for (let tries = 0; tries < MAX_TRIES && (await isDatabaseTaken()); tries++) {
    await new Promise((resolve) => setTimeout(resolve, POLL_MS));
  }
  self.postMessage('done');
};
