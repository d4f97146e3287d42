/** Books on the device: fetching them, keeping them, and opening them without a connection. */
export type { BookCopy } from './copies';
export { Cover, CoverPicture } from './Cover';
export { useCover } from './covers';
export { DownloadUpdater } from './DownloadUpdater';
export { DownloadPrompt } from './DownloadPrompt';
export { useDownloads } from './downloads';
export { fetchLayout } from './fetchParts';
export { MaterialCard } from './MaterialCard';
export { MaterialRow } from './MaterialRow';
export { openingTimes, readingPositions, useCurrentBook, useReading } from './reading';
export { StorageSettings } from './StorageSettings';
export { useBlockPicture, type BlockPicture } from './useBlockPicture';
export type { Download } from './useDownload';
export { useDownloadedBook, useDownloadedBooks, useIndexOpener } from './useDownloadedBook';
export { useRemoveDownloads } from './useRemoveDownloads';
