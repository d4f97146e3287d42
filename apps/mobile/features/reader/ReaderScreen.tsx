import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/components/navigation';
import { Loading, Screen, ScreenBanner, ScreenFrame } from '@/components/ui';
import { DownloadPrompt, useDownloadedBook } from '@/features/downloads';
import { Reader } from './Reader';
import { leadsSomewhere } from './routes';

export function ReaderScreen({ route: { params }, navigation }: ScreenProps<'Reader'>): ReactNode {
  const { t } = useTranslation('reader');
  const { materialId } = params;
  const download = useDownloadedBook(materialId);

  const [{ opening, visit }, setOpened] = useState({ opening: params, visit: 0 });
  if (params !== opening && (leadsSomewhere(params) || materialId !== opening.materialId)) {
    setOpened({ opening: params, visit: visit + 1 });
  }
  // Once followed, a target leaves the address, so that a reload does not follow it again.
  const ready = download.status === 'ready';
  useEffect(() => {
    if (ready && leadsSomewhere(params)) navigation.replaceParams({ materialId });
  }, [ready, params, materialId, navigation]);

  // From iOS 26 a swipe from anywhere goes back, and here that swipe turns the page.
  useEffect(() => navigation.setOptions({ fullScreenGestureEnabled: false }), [navigation]);

  if (download.status !== 'ready') {
    return (
      <Screen title={t('title')}>
        {download.status === 'loading' ? <Loading /> : <DownloadPrompt materialId={materialId} />}
      </Screen>
    );
  }
  const { copy, file, book } = download;
  return (
    // Nothing here needs a connection, so the page keeps the room that the offline banner takes.
    <ScreenBanner value={null}>
      <ScreenFrame header={null} scroll={false} width="full">
        <Reader key={`${visit} ${copy.version}`} {...{ copy, file, book, opening }} />
      </ScreenFrame>
    </ScreenBanner>
  );
}
