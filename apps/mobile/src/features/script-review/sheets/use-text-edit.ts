import { useState } from 'react';
import type { z } from 'zod';

interface TextEdit {
  /** The props of the `TextField`. */
  fieldProps: { value: string; onChangeText: (text: string) => void; errorMessage: string | undefined };
  /** Passes changed text to `onCommit`. Returns false, and shows the error, when the text is invalid. */
  commitText: () => boolean;
}

/** Edits one text value. A blank field counts as unchanged, so that a sheet with no Cancel button can always close. */
export function useTextEdit(
  currentText: string,
  schema: z.ZodType<string, string>,
  onCommit: (text: string) => void,
): TextEdit {
  const [value, setValue] = useState(currentText);
  const [isErrorVisible, setIsErrorVisible] = useState(false);
  const result = value.trim() === '' ? null : schema.safeParse(value);
  const errorMessage = isErrorVisible ? result?.error?.issues[0]?.message : undefined;

  function commitText(): boolean {
    if (result === null) return true;
    setIsErrorVisible(!result.success);
    if (result.success && result.data !== currentText) onCommit(result.data);
    return result.success;
  }

  return { fieldProps: { value, onChangeText: setValue, errorMessage }, commitText };
}
