import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Box, Icon } from '@/components/ui';
import { useCover } from './covers';

/** A4. */
const BOOK_ASPECT = 1 / Math.SQRT2;
/** A receipt or a panorama is shown whole, but must not take over the screen or shrink to a line. */
const ASPECTS = { min: 0.7, max: 2.5 };

/** A material's first page in the shape of a book, for a list. It is hidden from screen readers. */
export function Cover({ materialId, width }: { materialId: string; width: number }): ReactNode {
  const { uri } = useCover(materialId, 'small');
  return (
    <Box
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-md border border-hairline bg-field"
      style={{ width, height: Math.round(width / BOOK_ASPECT) }}
    >
      {uri ? (
        <Image testID="cover" source={{ uri }} resizeMode="cover" style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name="book-outline" size={width * 0.42} tone="muted" />
      )}
    </Box>
  );
}

/** The whole first page, as wide as its parent: how a photo is shown. */
export function CoverPicture({
  materialId,
  label,
}: {
  materialId: string;
  label: string;
}): ReactNode {
  const { uri, aspect = 4 / 3 } = useCover(materialId, 'large');
  return (
    <View
      className="w-full items-center justify-center overflow-hidden rounded-xl bg-field"
      style={{ aspectRatio: Math.min(Math.max(aspect, ASPECTS.min), ASPECTS.max) }}
    >
      {uri ? (
        <Image
          accessible
          aria-label={label}
          source={{ uri }}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="image-outline" size={40} tone="muted" />
      )}
    </View>
  );
}
