import { CODE } from '@sekka/core/contract/auth.js';
import { compact, tidy } from '@sekka/core/rules/typing.js';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext.js';

const WHOLE_CODE = new RegExp(`\\b\\d{${CODE.length}}\\b`);

/** The digits typed so far, or the code out of a whole pasted SMS. */
const codeIn = (text) => WHOLE_CODE.exec(tidy(text))?.[0] ?? compact(text).replace(/\D/g, '').slice(-CODE.length);

export function useVerify({ onResent }) {
  const { signIn } = useServices();
  const sent = useStore(signIn.store, (state) => state.sent);
  const [code, setCode] = useState('');

  // With no signal the typed code is kept, so that it can be sent again with one tap.
  const verify = useMutation({ mutationFn: signIn.verify, onError: (error) => error.offline || setCode('') });
  const resend = useMutation({
    mutationFn: signIn.resendCode,
    onMutate() {
      verify.reset();
      setCode('');
    },
    onSuccess: onResent,
  });

  function submit(digits) {
    resend.reset();
    verify.mutate(digits);
  }

  function type(text) {
    const digits = codeIn(text);
    const isSeventhDigit = code.length === CODE.length && text.length === CODE.length + 1;
    if (verify.isPending || isSeventhDigit) return;
    setCode(digits);
    if (digits.length === CODE.length) submit(digits);
  }

  return {
    ...sent,
    code,
    type,
    confirm: code.length === CODE.length ? () => submit(code) : null,
    isChecking: verify.isPending,
    resend: () => resend.mutate(),
    isResending: resend.isPending,
    error: resend.error ?? verify.error,
  };
}
