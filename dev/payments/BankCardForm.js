import { isMethodExpired } from '@waslet/core/cards/wallet.js';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod/mini';
import { Button } from '../../src/components/ui/Button';
import { Chip } from '../../src/components/ui/Chip';
import { Field } from '../../src/components/ui/Field';
import { Text } from '../../src/components/ui/Text';
import { spacing } from '../../src/config/theme';
import { useIsLargeText } from '../../src/hooks/useIsLargeText';
import { useClock } from '../../src/hooks/useNowMs';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';
import { createUuid } from '../../src/services/createUuid';
import { createLocalToken } from './localToken';
import { TEST_BANK_CARDS } from './testBankCards';

const TEST_CARD_VALID_YEARS = 3;

const extractDigits = (text) => text.replace(/\D/g, '');
const formatCardNumber = (text) => extractDigits(text).replace(/(\d{4})(?=\d)/g, '$1 ');
const formatExpiry = (text) => extractDigits(text).replace(/^(\d{2})(?=\d)/, '$1/');

function parseExpiry(text) {
  const [expMonth, shortYear] = text.split('/').map(Number);
  return { expMonth, expYear: 2000 + shortYear };
}

function createSchema(clock) {
  return z.object({
    cardNumber: z.string().check(z.overwrite(extractDigits), z.regex(/^\d{13,19}$/)),
    expiry: z.string().check(
      z.regex(/^(0[1-9]|1[0-2])\/\d{2}$/),
      z.refine((text) => !isMethodExpired(parseExpiry(text), clock.getTimeMs())),
    ),
    securityCode: z.string().check(z.regex(/^\d{3,4}$/)),
  });
}

function NumericField({ control, name, messages, formatText, ...props }) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  return (
    <Field
      ref={ref}
      label={messages[name]}
      value={value}
      error={fieldState.error && messages[`${name}Invalid`]}
      inputMode="numeric"
      autoComplete="off"
      onChangeText={(text) => onChange(formatText(text))}
      {...props}
    />
  );
}

/** Calls `onToken` with a local token. The number and the security code go nowhere. */
export function BankCardForm({ messages, onToken }) {
  const clock = useClock();
  const isLargeText = useIsLargeText();
  const form = useSchemaForm({
    schema: createSchema(clock),
    defaultValues: { cardNumber: '', expiry: '', securityCode: '' },
    onSubmit: ({ cardNumber, expiry }) =>
      onToken(createLocalToken({ cardNumber, ...parseExpiry(expiry), nonce: createUuid() })),
  });
  const fieldProps = { control: form.control, messages };

  function fillTestCard(cardNumber) {
    const expYear = new Date(clock.getTimeMs()).getUTCFullYear() + TEST_CARD_VALID_YEARS;
    form.reset({ cardNumber: formatCardNumber(cardNumber), expiry: `12/${expYear % 100}`, securityCode: '123' });
  }

  return (
    <>
      <NumericField {...fieldProps} name="cardNumber" icon="card" maxLength={23} formatText={formatCardNumber} />
      <View style={[styles.pair, !isLargeText && styles.row]}>
        <NumericField
          {...fieldProps}
          name="expiry"
          placeholder={messages.expiryPlaceholder}
          maxLength={5}
          formatText={formatExpiry}
          style={!isLargeText && styles.half}
        />
        <NumericField
          {...fieldProps}
          name="securityCode"
          maxLength={4}
          formatText={extractDigits}
          style={!isLargeText && styles.half}
        />
      </View>
      <View>
        <Text variant="detailStrong">{messages.testCards}</Text>
        <View style={styles.chips}>
          {TEST_BANK_CARDS.map(({ cardNumber, outcome }) => (
            <Chip
              key={cardNumber}
              label={`${cardNumber.slice(-4)} ${messages[outcome]}`}
              onPress={() => fillTestCard(cardNumber)}
            />
          ))}
        </View>
      </View>
      <Button label={messages.save} icon="lock" onPress={form.submit} />
    </>
  );
}

const styles = StyleSheet.create({
  pair: { gap: spacing.md },
  row: { flexDirection: 'row' },
  half: { flex: 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
