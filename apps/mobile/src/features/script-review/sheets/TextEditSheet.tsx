import type { ReactElement, ReactNode } from 'react';
import type { z } from 'zod';
import { Sheet } from '../../../ui/Sheet';
import { TextField } from '../../../ui/TextField';
import { useTextEdit } from './use-text-edit';

interface TextEditSheetProps {
  title: string;
  label: string;
  text: string;
  schema: z.ZodType<string, string>;
  /** Called before `onClose`, when the text has changed. */
  onCommit: (text: string) => void;
  onClose: () => void;
  /** Further actions, below the field. */
  children?: ReactNode;
}

/** A sheet that edits a name or a title. */
export function TextEditSheet({
  title,
  label,
  text,
  schema,
  onCommit,
  onClose,
  children,
}: TextEditSheetProps): ReactElement {
  const { fieldProps, commitText } = useTextEdit(text, schema, onCommit);

  function commitAndClose(): void {
    if (commitText()) onClose();
  }

  return (
    <Sheet title={title} onClose={commitAndClose}>
      <TextField
        {...fieldProps}
        label={label}
        autoFocus={!children}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={commitAndClose}
      />
      {children}
    </Sheet>
  );
}
