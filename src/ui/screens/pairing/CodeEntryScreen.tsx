import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { codeField } from '../../../app/auth/fields';
import { Card } from '../../components/Card';
import { useFeedback } from '../../components/feedback';
import { OfflineBanner } from '../../components/OfflineBanner';
import { RaisedButton } from '../../components/RaisedButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { CodeField } from '../../forms/CodeField';
import { FormError } from '../../forms/FormError';
import { useSubmit } from '../../forms/useSubmit';
import { colors, radius, space } from '../../theme';

const schema = z.object({ code: codeField });

interface Props {
  title: string;
  fieldLabel: string;
  submitLabel: string;
  steps: readonly { title: string; detail: string }[];
  /** Resolves to the success message. */
  redeemCode: (code: string) => Promise<string>;
}

/** Takes a code that adds a machine, then shows Machines. */
export function CodeEntryScreen({ title, fieldLabel, submitLabel, steps, redeemCode }: Props) {
  const navigation = useNavigation();
  const { showToast } = useFeedback();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { code: '' } });
  const { submit, isSubmitting, errorMessage } = useSubmit(form, async ({ code }) => {
    showToast(await redeemCode(code));
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.popTo('Home', { screen: 'Machines' }));
    }
  });

  return (
    <Screen
      header={<ScreenHeader title={title} />}
      banner={<OfflineBanner />}
      footer={<RaisedButton label={submitLabel} busy={isSubmitting} onPress={submit} />}
    >
      <View style={styles.code}>
        <CodeField control={form.control} name="code" label={fieldLabel} onSubmit={submit} />
      </View>
      <FormError message={errorMessage} />
      <SectionTitle title="Where to get a code" />
      <Card style={styles.steps}>
        {steps.map((step, index) => (
          <View key={step.title} style={styles.step}>
            <View style={styles.stepNumber}>
              <Text variant="caption" weight="bold" color="accent" maxFontSizeMultiplier={1.3}>
                {index + 1}
              </Text>
            </View>
            <View style={styles.stepTexts}>
              <Text weight="semibold">{step.title}</Text>
              <Text variant="caption" color="textMuted" selectable>
                {step.detail}
              </Text>
            </View>
          </View>
        ))}
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { paddingVertical: space.sm },
  steps: { gap: space.lg },
  step: { flexDirection: 'row', gap: space.md },
  stepNumber: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceRaised,
  },
  stepTexts: { flex: 1, gap: 2 },
});
