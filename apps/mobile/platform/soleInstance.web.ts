/** A reload can start before the page it replaces has let go, which is not worth a message. */
const PATIENCE_MS = 1000;
/** Where expo-sqlite keeps its files. */
const DATABASE_FOLDER = 'expo-sqlite';
const POLL_MS = 100;

let held: Promise<void> | undefined;

/** Resolves once this is the app's only tab, since only one can have the database open. */
export async function becomeSoleInstance(onWait: () => void): Promise<void> {
  if (held) return held;
  const locked = new Promise<void>((resolve) => {
    void navigator.locks.request('textbook', () => {
      resolve();
      // Never settled: the browser releases the lock when the tab closes.
      return new Promise(() => undefined);
    });
  });
  const timer = setTimeout(onWait, PATIENCE_MS);
  held = locked.then(() => clearTimeout(timer)).then(untilDatabaseIsFree);
  return held;
}

/**
 * A closed page's lock goes at once, but its database worker, if it was busy, keeps the files for
 * some seconds. expo-sqlite tries them only once, and cannot recover from finding them taken.
 */
async function untilDatabaseIsFree(): Promise<void> {
  while (await isDatabaseTaken()) await new Promise((resolve) => setTimeout(resolve, POLL_MS));
}

async function isDatabaseTaken(): Promise<boolean> {
  try {
    const root = await navigator.storage.getDirectory();
    for await (const entry of (await root.getDirectoryHandle(DATABASE_FOLDER)).values()) {
      // A stream writes to a copy, so one that is aborted leaves its file as it was.
      if (entry instanceof FileSystemFileHandle) await (await entry.createWritable()).abort();
    }
    return false;
  } catch (error) {
    // Any other failure is for opening the database to meet and report.
    return error instanceof DOMException && error.name === 'NoModificationAllowedError';
  }
}
