import { StyleSheet } from 'react-native';
import { InputField, spacing, Typography } from '../../../design-system';
import { parseAmount } from '../../../domain/amount';
import { formatGrouped } from '../../../i18n/amountFormats';
import { useCurrencySymbol } from '../hooks';

/** An InputField for an amount. Typed text is never rewritten; how it was read is shown beside it. */
export function AmountInput(props) {
  const symbol = useCurrencySymbol();
  const amount = parseAmount(props.value).value ?? null;
  const groupedText = amount === null ? props.value : formatGrouped(amount);
  return (
    <InputField
      inputMode="numeric"
      autoComplete="off"
      leading={
        <Typography aria-hidden variant="reading" color="faint">
          {symbol}
        </Typography>
      }
      trailing={
        groupedText !== props.value && (
          <Typography color="faint" maxFontSizeMultiplier={1.2} style={styles.reading}>
            {`= ${groupedText}`}
          </Typography>
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({ reading: { paddingRight: spacing.md } });
