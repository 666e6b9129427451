import { ScrollView, View } from 'react-native';
import { CodeInput } from '../components/signIn/CodeInput';
import { SignInHeading } from '../components/signIn/SignInHeading';
import { Button } from '../components/ui/Button';
import { ErrorText } from '../components/ui/ErrorText';
import { Header } from '../components/ui/Header';
import { Screen } from '../components/ui/Screen';
import { Span, Text } from '../components/ui/Text';
import { TextButton } from '../components/ui/TextButton';
import { formatCountdown } from '../format/formatTime';
import { useCodeForm } from '../hooks/useSignIn';
import type { ScreenProps } from '../navigation/routes';

export function SignInCodeScreen({ navigation, route }: ScreenProps<'SignInCode'>) {
  const form = useCodeForm(route.params);
  return (
    <Screen>
      <View className="px-3">
        <Header />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow px-8 pb-4">
        <View className="max-h-9 grow" />
        <SignInHeading title={'Check your\n'} accent="inbox">
          Enter the six-digit code we sent to <Span color="heading">{route.params.email}</Span>
        </SignInHeading>
        <View className="mt-8">
          <CodeInput code={form.code} onChange={form.changeCode} isInvalid={form.isCodeRejected} />
        </View>
        <View className="min-h-14 pb-3 pt-3">{form.problem && <ErrorText {...form.problem} />}</View>
        <Button label="Sign in" onPress={form.submit} isLoading={form.isVerifying} disabled={form.isLocked} />
        <View className="mt-2 items-center">
          {form.resendWaitMs > 0 ? (
            <Text variant="caption" className="py-[13px] text-center">
              Send a new code in {formatCountdown(form.resendWaitMs)}
            </Text>
          ) : (
            <TextButton
              label={form.isResending ? 'Sending…' : 'Send a new code'}
              disabled={form.isResending}
              onPress={form.resendCode}
            />
          )}
          <TextButton label="Use another address" onPress={() => navigation.goBack()} />
        </View>
      </ScrollView>
    </Screen>
  );
}
