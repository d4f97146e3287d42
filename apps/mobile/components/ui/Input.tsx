import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

const SheetInput = BottomSheetTextInput as unknown as typeof TextInput;

/** A sheet rises with the keyboard only for its own kind of input. */
export function Input(props: TextInputProps & { ref?: Ref<TextInput> }): ReactNode {
  return useBottomSheetInternal(true) ? <SheetInput {...props} /> : <TextInput {...props} />;
}
