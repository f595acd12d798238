import { MISSING_VALUE, type Quantity } from '../../format';
import { Text } from '../../components/Text';

interface Props {
  /** Null when the reading could not be taken. */
  quantity: Quantity | null;
  variant?: 'reading' | 'title' | 'display';
}

/** A large figure followed by its unit in small type. */
export function ReadingValue({ quantity, variant = 'reading' }: Props) {
  return (
    <Text variant={variant} color={quantity ? 'text' : 'textMuted'} tabular>
      {quantity?.value ?? MISSING_VALUE}
      {quantity?.unit ? (
        <Text variant="caption" weight="medium" color="textMuted" style={UNIT_STYLE}>
          {` ${quantity.unit}`}
        </Text>
      ) : null}
    </Text>
  );
}

/** Nested text with a line height of its own would shrink the line of the figure on Android. */
const UNIT_STYLE = { lineHeight: undefined, letterSpacing: 0 };
