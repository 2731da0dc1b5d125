import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CODE_LENGTH, extractCode } from '@/core/accounts/forms';
import { useSendCodeMutation, useVerifyCodeMutation } from '@/core/accounts/queries';
import { getProblem } from '@/core/api/problem';
import { ONBOARDING_ID, onboardingStore } from '@/db/onboarding';
import { useRecord } from '@/db/recordHooks';
import { Button, TextButton } from '@/ui/Button';
import { Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { fonts } from '@/ui/typography';

import { SignInStep } from './SignInStep';
import { useCountdown } from './useCountdown';

const RESEND_DELAY_SECONDS = 30;

type CodeStepProps = { email: string; onChangeEmail: () => void };

export function CodeStep({ email, onChangeEmail }: CodeStepProps): ReactNode {
  const [code, setCode] = useState('');
  const sendCode = useSendCodeMutation();
  const verifyCode = useVerifyCodeMutation();
  const onboarding = useRecord(onboardingStore, ONBOARDING_ID).data;
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);

  function submitCode(completeCode: string): void {
    const acceptedDisclaimerAt = onboarding?.acceptedDisclaimerAt;
    verifyCode.mutate(
      { email, code: completeCode, acceptedDisclaimerAt },
      {
        onError: (error) => {
          // A full field would ignore the next paste or autofill.
          if (getProblem(error).kind === 'rejected') setCode('');
        },
      },
    );
  }

  function changeCode(text: string): void {
    const nextCode = extractCode(text);
    if (nextCode === code || verifyCode.isPending) return;
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) submitCode(nextCode);
    else verifyCode.reset();
  }

  function resendCode(): void {
    setCode('');
    verifyCode.reset();
    sendCode.mutate({ email }, { onSuccess: restartCountdown });
  }

  // A resend reports in the title and at the field, because the keyboard covers what is below.
  const error = verifyCode.error ?? sendCode.error;
  const validity = sendCode.isSuccess
    ? 'Earlier codes no longer work.'
    : 'It works for 10 minutes.';
  return (
    <SignInStep
      icon="email-outline"
      title={sendCode.isSuccess ? 'New code sent' : 'Check your email'}
      message={`We sent a code to ${email}. ${validity}`}
    >
      {/* No maxLength: it would cut a pasted "123 456" before the space is removed. */}
      <TextField
        label={`${CODE_LENGTH}-digit code`}
        value={code}
        onChangeText={changeCode}
        error={error ? getProblem(error).message : undefined}
        autoFocus
        autoComplete="one-time-code"
        textContentType="oneTimeCode"
        inputMode="numeric"
        style={styles.code}
      />
      <Button
        label="Verify"
        disabled={code.length < CODE_LENGTH}
        isLoading={verifyCode.isPending}
        onPress={() => submitCode(code)}
      />
      <Row wrap gap="sm" justify="space-between">
        <TextButton label="Change email" onPress={onChangeEmail} />
        {remainingSeconds > 0 ? (
          <Text color="textSecondary">{`Resend in ${remainingSeconds} s`}</Text>
        ) : (
          <TextButton label="Resend code" disabled={sendCode.isPending} onPress={resendCode} />
        )}
      </Row>
    </SignInStep>
  );
}

const styles = StyleSheet.create({
  code: {
    minHeight: 56,
    fontFamily: fonts.mono,
    fontSize: 28,
    letterSpacing: 8,
    textAlign: 'center',
  },
});
