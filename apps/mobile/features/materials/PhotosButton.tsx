import { maxCount, maxLength } from '@textbook/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, Linking } from 'react-native';
import { confirm, Dialog } from '@/components/modals';
import { Box, Button, IconButton, Notice, Spinner, TextField, useFormats } from '@/components/ui';
import { useAccount } from '@/data';
import { attempt } from '@/features/errors';
import { reportCrash } from '@/platform/crashReports';
import { hasCamera } from '@/platform/photoPicker';
import { fileFromBytes } from '@/platform/pickFile';
import type { ChosenPdf } from './sendPdf';
import { usePhotos, type TurnedPhoto } from './usePhotos';

const THUMBNAIL = 96;

async function makePdf(photos: TurnedPhoto[], title: string): Promise<ChosenPdf> {
  const { photosPdf } = await import('./photosPdf');
  const pages = photos.map(async ({ bytes, turns }) => ({ jpeg: await bytes(), turns }));
  const pdf = await photosPdf(await Promise.all(pages));
  return { ...fileFromBytes(`${title}.pdf`, 'application/pdf', pdf), photos: true };
}

interface Props {
  onMade: (pdf: ChosenPdf) => void;
  onClose: () => void;
}

/** Gathers photos from the camera and the gallery, and makes them one PDF. */
function PhotosDialog({ onMade, onClose }: Props): ReactNode {
  const { t } = useTranslation(['library', 'common']);
  const usualTitle = t('photos.usualTitle', { date: useFormats().date(useAccount().clock.now()) });
  const { photos, busy, problem, add, turn, remove } = usePhotos();
  const [title, setTitle] = useState('');
  const [making, setMaking] = useState(false);
  const [failed, setFailed] = useState(false);
  const count = photos.length;
  const closed = busy || making || count >= maxCount.photos;

  async function finish(): Promise<void> {
    setMaking(true);
    const pdf = await makePdf(photos, title.trim() || usualTitle).catch(reportCrash);
    setMaking(false);
    setFailed(!pdf);
    if (!pdf) return;
    onClose();
    onMade(pdf);
  }

  // A photo from the camera is nowhere else.
  const mayClose = async (): Promise<boolean> =>
    count === 0 ||
    confirm({
      title: t('photos.discard', { count }),
      confirmLabel: t('common:discard.confirm'),
      cancelLabel: t('common:discard.cancel'),
      destructive: true,
    });

  return (
    <Dialog
      icon={count === 0 ? 'images' : undefined}
      title={t('photos.add')}
      message={t('photos.hint')}
      action={{
        label: t('photos.use', { count }),
        disabled: count === 0 || busy,
        busy: making,
        onPress: finish,
      }}
      {...{ mayClose, onClose }}
    >
      {(count > 0 || busy) && (
        <Box className="flex-row flex-wrap justify-center gap-2">
          {photos.map((photo, index) => (
            <Box key={photo.uri} className="overflow-hidden rounded-xl bg-field">
              <Image
                accessible
                aria-label={t('photos.number', { number: index + 1 })}
                source={{ uri: photo.uri }}
                resizeMode="contain"
                resizeMethod="resize"
                style={{
                  width: THUMBNAIL,
                  height: THUMBNAIL,
                  transform: [{ rotate: `${photo.turns * 90}deg` }],
                }}
              />
              <Box className="flex-row justify-between">
                <IconButton
                  repeats
                  variant="plain"
                  icon="refresh"
                  label={t('photos.turn', { number: index + 1 })}
                  onPress={() => turn(photo)}
                />
                <IconButton
                  variant="plain"
                  icon="trash-outline"
                  label={t('photos.remove', { number: index + 1 })}
                  onPress={() => remove(photo)}
                />
              </Box>
            </Box>
          ))}
          {busy && (
            <Box
              className="items-center justify-center"
              style={{ width: THUMBNAIL, minHeight: THUMBNAIL }}
            >
              <Spinner />
            </Box>
          )}
        </Box>
      )}
      <Notice
        tone="caution"
        message={problem && t(`photos.${problem}`, { limit: maxCount.photos })}
        action={
          problem === 'denied'
            ? { label: t('photos.settings'), onPress: () => attempt(Linking.openSettings()) }
            : undefined
        }
      />
      <Notice tone="danger" message={failed ? t('photos.failed') : undefined} />
      <Box className="flex-row flex-wrap gap-2">
        {hasCamera() && (
          <Button
            compact
            variant="secondary"
            icon="camera-outline"
            label={t('photos.camera')}
            disabled={closed}
            className="grow"
            onPress={() => add('camera')}
          />
        )}
        <Button
          compact
          variant="secondary"
          icon="images-outline"
          label={t('photos.gallery')}
          disabled={closed}
          className="grow"
          onPress={() => add('gallery')}
        />
      </Box>
      {count > 0 && (
        <TextField
          label={t('photos.name')}
          placeholder={usualTitle}
          limit={maxLength.materialTitle}
          value={title}
          onChange={setTitle}
        />
      )}
    </Dialog>
  );
}

export function PhotosButton({
  onMade,
  disabled,
}: Pick<Props, 'onMade'> & { disabled?: boolean }): ReactNode {
  const { t } = useTranslation('library');
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        compact
        variant="secondary"
        icon="camera-outline"
        label={t('photos.add')}
        disabled={disabled}
        className="grow"
        onPress={() => setOpen(true)}
      />
      {open && <PhotosDialog onMade={onMade} onClose={() => setOpen(false)} />}
    </>
  );
}
