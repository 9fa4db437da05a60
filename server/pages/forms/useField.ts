import type { InputErrorCode, ParseResult } from '@domivo/domain';
import type { RefObject } from 'preact';
import { useRef, useState } from 'preact/hooks';

export type FieldErrorCode =
  InputErrorCode | 'invalid_code' | 'invalid_credentials';

export interface Field {
  text: string;
  parseResult: ParseResult<string>;
  /** A code, so that the message follows a change of language. */
  error: FieldErrorCode | undefined;
  inputRef: RefObject<HTMLInputElement | null>;
  /** Also clears `error`. */
  setText: (text: string) => void;
  setError: (error: FieldErrorCode | undefined) => void;
}

function parseRequiredText(text: string): ParseResult<string> {
  return text === ''
    ? { ok: false, error: 'required' }
    : { ok: true, value: text };
}

/** Holds a field's state, which outlives the input element that shows it. */
export function useField(
  parseText: (text: string) => ParseResult<string> = parseRequiredText,
): Field {
  const [text, setText] = useState('');
  const [error, setError] = useState<FieldErrorCode>();
  const inputRef = useRef<HTMLInputElement>(null);

  return {
    text,
    parseResult: parseText(text),
    error,
    inputRef,
    setText: newText => {
      setText(newText);
      setError(undefined);
    },
    setError,
  };
}
