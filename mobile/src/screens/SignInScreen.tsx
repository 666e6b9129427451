import { Image, ScrollView, View } from 'react-native';
import { FramingIllustration } from '../components/signIn/FramingIllustration';
import { SignInHeading } from '../components/signIn/SignInHeading';
import { Button } from '../components/ui/Button';
import { ErrorText } from '../components/ui/ErrorText';
import { Screen } from '../components/ui/Screen';
import { Span, Text } from '../components/ui/Text';
import { TextButton } from '../components/ui/TextButton';
import { TextField } from '../components/ui/TextField';
import { useEmailForm } from '../hooks/useSignIn';
import type { ScreenProps } from '../navigation/routes';
import { getSiteUrl, openLink } from '../platform/openLink';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const form = useEmailForm((sentCode) => navigation.navigate('SignInCode', sentCode));
  return (
    <Screen>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow px-8 pb-2 pt-2">
        <View className="flex-row items-center gap-2.5">
          <Image
            aria-hidden
            alt=""
            source={require('../../assets/icon.png')}
            style={{ width: 44, height: 44, borderRadius: 12 }}
          />
          <Text variant="heading">
            Else<Span color="link">said</Span>
          </Text>
        </View>
        <View className="h-8" />
        <SignInHeading title={'Read what\nelse was '} accent="said">
          See how outlets report the same event, and what each one leaves out.
        </SignInHeading>
        <View className="mt-6 gap-3">
          <TextField
            label="E-mail address"
            placeholder="name@example.com"
            value={form.email}
            onChangeText={form.changeEmail}
            onSubmitEditing={form.submit}
            error={form.validationMessage}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="send"
            submitBehavior="submit"
          />
          {form.problem && <ErrorText {...form.problem} />}
          <Button label="Send code" onPress={form.submit} isLoading={form.isSending} disabled={form.isWaiting} />
          <Text variant="caption" className="text-center">
            We’ll e-mail you a six-digit code. No password needed, whether you’re new or coming back.
          </Text>
        </View>
        <View className="grow justify-center py-5">
          <FramingIllustration />
        </View>
        <View className="flex-row flex-wrap justify-center gap-x-6">
          <TextButton role="link" label="Terms" onPress={() => openLink(getSiteUrl('/terms'))} />
          <TextButton role="link" label="Privacy" onPress={() => openLink(getSiteUrl('/privacy'))} />
        </View>
      </ScrollView>
    </Screen>
  );
}
