import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputKeyPressEvent } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { fonts } from '@/contexts/tokens';
import { hasRealKeyboard } from '@/platform/sendKey';
import type { Key } from './cursor';
import type { CellEditor } from './useCellEditor';

/** The keys that move the caret, once a cell is open for editing. */
const CARET_KEYS = ['ArrowLeft', 'ArrowRight', 'Home', 'End'];

interface Props {
  ref: Ref<TextInput>;
  label: string;
  box: { top: number; right: number; width: number; height: number };
  editor: CellEditor;
  readOnly: boolean;
  /** Returns whether the key was one for moving. */
  onMove(key: Key): boolean;
  /** Undo and copy, by their letters. */
  shortcuts: Record<string, (() => void) | undefined>;
}

/**
 * The cursor. It is the table's only field and lies over the cell that it edits, so the focus never
 * moves, and no key is lost while a row is drawn.
 */
export function CellInput({
  ref,
  label,
  box,
  editor,
  readOnly,
  onMove,
  shortcuts,
}: Props): ReactNode {
  const { colors, scheme } = useTheme();
  const isReady = editor.mode === 'ready';

  function actionFor({ key, ctrlKey, metaKey, shiftKey }: Key): (() => void) | undefined {
    if (key === 'Escape') return editor.cancel;
    if (!isReady) return undefined;
    if (ctrlKey || metaKey) return shiftKey ? undefined : shortcuts[key.toLowerCase()];
    if (readOnly) return undefined;
    if (key === 'F2') return editor.edit;
    return key === 'Delete' || key === 'Backspace' ? editor.clear : undefined;
  }

  function onKeyPress(event: TextInputKeyPressEvent): void {
    const pressed: Key & { isComposing?: boolean } = event.nativeEvent;
    // A plain Enter also submits, which is how a screen keyboard sends it.
    if (pressed.isComposing || (pressed.key === 'Enter' && !pressed.shiftKey)) return;
    if (editor.mode === 'editing' && CARET_KEYS.includes(pressed.key)) return;
    const action = actionFor(pressed);
    action?.();
    if (action || onMove(pressed)) event.preventDefault();
  }

  return (
    <TextInput
      ref={ref}
      aria-label={label}
      aria-invalid={editor.problem !== undefined}
      value={editor.text}
      readOnly={readOnly}
      autoFocus={!readOnly && hasRealKeyboard()}
      caretHidden={isReady}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      keyboardType="numbers-and-punctuation"
      keyboardAppearance={scheme}
      enterKeyHint="next"
      submitBehavior="submit"
      blurOnSubmit={false}
      onChangeText={editor.type}
      onKeyPress={onKeyPress}
      onSubmitEditing={() => onMove({ key: 'Enter' })}
      onBlur={editor.commit}
      style={{
        ...box,
        position: 'absolute',
        pointerEvents: isReady ? 'none' : 'auto',
        padding: 0,
        borderWidth: 2,
        borderRadius: 8,
        borderColor: editor.problem ? colors.dangerInk : colors.accentInk,
        backgroundColor: isReady ? 'transparent' : colors.page,
        outlineWidth: 0,
        color: colors.ink,
        fontFamily: fonts.sans,
        fontSize: 16,
        textAlign: 'center',
      }}
    />
  );
}
