import { memo, type ReactElement, type ReactNode, type Ref } from 'react';
import Pdf, { type PdfRef } from 'react-native-pdf';

interface Props {
  uri: string;
  firstPage: number;
  /** Lets what is behind it show until it has drawn. */
  seeThrough?: boolean;
  onLoad: () => void;
  onPageChanged?: (page: number) => void;
  onError?: () => void;
  ref?: Ref<PdfRef>;
}

const FILL = { flex: 1, backgroundColor: 'white' };
/** Android paints a view white if it has no background at all. */
const CLEAR = { flex: 1, backgroundColor: '#ffffff01' };
const nothing = (): ReactElement => <></>;

function FixedView({
  uri,
  firstPage,
  seeThrough,
  onLoad,
  onPageChanged,
  onError,
  ref,
}: Props): ReactNode {
  return (
    <Pdf
      ref={ref}
      source={{ uri }}
      page={firstPage}
      singlePage
      spacing={0}
      fitPolicy={0}
      scale={1}
      minScale={1}
      maxScale={1}
      scrollEnabled={false}
      enableDoubleTapZoom={false}
      enableTextSelection={false}
      showsHorizontalScrollIndicator={false}
      showsVerticalScrollIndicator={false}
      trustAllCerts={false}
      renderActivityIndicator={nothing}
      onLoadComplete={onLoad}
      onPageChanged={onPageChanged}
      onError={onError}
      style={seeThrough ? CLEAR : FILL}
    />
  );
}

/**
 * react-native-pdf, used only to paint. Any change of a native prop reloads the file on Android,
 * so this renders once and keeps the props it was mounted with.
 */
export const NativeView = memo(FixedView, () => true);
