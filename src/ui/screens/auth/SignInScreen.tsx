import { zodResolver } from '@hookform/resolvers/zod';
import Server from 'lucide-react-native/icons/server';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { z } from 'zod';

import { signIn } from '../../../app/auth/authActions';
import { emailField } from '../../../app/auth/fields';
import {
  formatServerAddress,
  httpsServerAddressField,
  serverAddressField,
} from '../../../app/auth/serverAddress';
import { useRuntime } from '../../../app/hooks/useRuntime';
import { Banner } from '../../components/Banner';
import { RaisedButton } from '../../components/RaisedButton';
import { RowGroup } from '../../components/RowGroup';
import { LinkRow } from '../../components/rows/LinkRow';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { TextField } from '../../components/TextField';
import { TileIllustration } from '../../components/TileIllustration';
import { FormError } from '../../forms/FormError';
import { useSubmit } from '../../forms/useSubmit';
import type { StackScreenProps } from '../../navigation/routes';
import { space } from '../../theme';
import { EMAIL_INPUT_PROPS, NEXT_INPUT_PROPS } from './inputProps';

const loginSchema = z.object({
  email: emailField,
  password: z.string().min(1, 'Enter your password'),
});

export function SignInScreen({ navigation, route }: StackScreenProps<'SignIn'>) {
  const { serverAddress: initialAddress, hasSessionExpired } = route.params;
  const runtime = useRuntime();
  const addressField = runtime.platform.allowsCleartext
    ? serverAddressField
    : httpsServerAddressField;
  const insets = useSafeAreaInsets();
  const [isEditingServer, setIsEditingServer] = useState(
    !addressField.safeParse(initialAddress).success,
  );
  const form = useForm({
    resolver: zodResolver(loginSchema.extend({ serverAddress: addressField })),
    defaultValues: { serverAddress: initialAddress, email: '', password: '' },
  });
  const { submit, isSubmitting, errorMessage } = useSubmit(form, ({ serverAddress, ...body }) =>
    signIn(runtime, serverAddress, body),
  );

  async function openAccountScreen(name: 'CreateAccount' | 'ResetPassword') {
    if (!(await form.trigger('serverAddress', { shouldFocus: true }))) return;
    const { serverAddress, email } = form.getValues();
    navigation.navigate(name, { serverAddress: addressField.parse(serverAddress), email });
  }

  return (
    <Screen header={<View style={{ height: insets.top }} />}>
      <View style={styles.hero}>
        <TileIllustration tileSize={48} />
        <View style={styles.titles}>
          <Text role="heading" variant="title" align="center">
            Hostdeck
          </Text>
          <Text color="textMuted" align="center">
            Check your Macs and run their scripts from anywhere.
          </Text>
        </View>
      </View>
      {hasSessionExpired && <Banner rounded message="Your session has ended. Sign in again." />}
      {isEditingServer ? (
        <TextField
          control={form.control}
          name="serverAddress"
          label="Server address"
          placeholder="hostdeck.example.com"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus={initialAddress !== ''}
          {...NEXT_INPUT_PROPS}
          onSubmitEditing={() => form.setFocus('email')}
        />
      ) : (
        <RowGroup>
          <LinkRow
            icon={Server}
            label="Server"
            value={formatServerAddress(initialAddress)}
            onPress={() => setIsEditingServer(true)}
          />
        </RowGroup>
      )}
      <TextField
        control={form.control}
        name="email"
        label="E-mail"
        {...EMAIL_INPUT_PROPS}
        {...NEXT_INPUT_PROPS}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <TextField
        control={form.control}
        name="password"
        label="Password"
        password
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <FormError message={errorMessage} />
      <RaisedButton label="Sign in" busy={isSubmitting} onPress={submit} style={styles.submit} />
      <View style={styles.links}>
        <TextButton label="Forgot password?" onPress={() => openAccountScreen('ResetPassword')} />
        <TextButton label="Create account" onPress={() => openAccountScreen('CreateAccount')} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    maxHeight: 300,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xl,
    paddingVertical: space.md,
  },
  titles: { gap: space.xs, maxWidth: 260 },
  submit: { marginTop: space.xs },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.lg,
  },
});
