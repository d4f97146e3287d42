import { useNavigation } from '@react-navigation/native';
import type { Download } from './useDownload';

/** What a tap on a material does: it opens a book that is here, and fetches one that is not. */
export function useOpenOrDownload({ copy, start }: Download): () => void {
  const navigation = useNavigation();
  return () => (copy ? navigation.navigate('Reader', { materialId: copy.materialId }) : start());
}
