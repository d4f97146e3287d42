/** By a button of ours, by Safari's Share button, or by the browser's menu. */
export type InstallMethod = 'prompt' | 'share' | 'menu';

/** How this browser can install the app. Nothing on a phone, or once it is installed. */
export const useInstallMethod = (): InstallMethod | undefined => undefined;

export const promptToInstall = (): Promise<void> => Promise.resolve();

/** A phone never clears an app's files. */
export const keepStorageOnceInstalled = (): void => undefined;
