import { type Control, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { parseOptionalText, validateLength } from '@/lib/forms/text';
import type { Transaction } from '@/services/database';

import { useWrite, type WriteTask } from '../database/useWrite';
import { createResolver } from './createResolver';

interface TextForm {
  text: string;
}

interface AutosavedText {
  /** For a `FormTextInput`. */
  inputProps: { control: Control<TextForm>; name: 'text'; onChangeText: () => void };
  /** Writes the current text, unless it is over the limit. */
  writeText: WriteTask;
  /** Resolves to false, and shows the field's error, when the text is over the limit. */
  validateText: () => Promise<boolean>;
}

/** An optional text that is written after each change, so that an interruption loses nothing. */
export function useAutosavedText(
  savedText: string | null,
  limit: number,
  write: (transaction: Transaction, text: string | null) => Promise<void>,
): AutosavedText {
  const { t } = useTranslation();
  const runWrite = useWrite();
  const { control, getValues, trigger } = useForm<TextForm>({
    defaultValues: { text: savedText ?? '' },
    mode: 'onChange',
    resolver: createResolver(({ text }) => ({ text: validateLength(t, text, limit) })),
  });

  // Reads the text when it runs, so that Retry never writes an older one.
  async function writeText(transaction: Transaction): Promise<void> {
    const { text } = getValues();
    if (validateLength(t, text, limit) === undefined)
      await write(transaction, parseOptionalText(text));
  }

  return {
    inputProps: { control, name: 'text', onChangeText: () => void runWrite(writeText) },
    writeText,
    validateText: () => trigger('text', { shouldFocus: true }),
  };
}
