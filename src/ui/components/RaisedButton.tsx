import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, maxControlFontScale, space } from '../theme';
import { Icon } from './Icon';
import { RaisedSurface } from './RaisedSurface';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { useBusyAction } from './useBusyAction';
import { useControlScale } from './useControlScale';

const VARIANTS = {
  primary: { face: 'accent', edge: 'accentEdge', content: 'textOnAccent' },
  secondary: { face: 'surfaceRaised', edge: 'edge', content: 'text' },
  utility: { face: 'utility', edge: 'utilityEdge', content: 'text' },
  danger: { face: 'danger', edge: 'dangerEdge', content: 'textOnAccent' },
} as const;

const SIZES = {
  regular: { height: 50, width: undefined, iconSize: 18, textVariant: 'subheading' },
  compact: { height: 40, width: 78, iconSize: 15, textVariant: 'body' },
  tile: { height: 62, width: undefined, iconSize: 22, textVariant: 'micro' },
} as const;

interface Props {
  label: string;
  /** A returned promise keeps the button busy until it settles. */
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  /** Width at a font scale of 1. */
  width?: number;
  icon?: LucideIcon;
  busy?: boolean;
  disabled?: boolean;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function RaisedButton({
  label,
  icon,
  variant = 'primary',
  size = 'regular',
  ...props
}: Props) {
  const { isBusy, invokeAction } = useBusyAction(props.onPress, props.busy);
  const scale = useControlScale();
  const { face, edge, content } = VARIANTS[variant];
  const { height, iconSize, textVariant } = SIZES[size];
  const width = props.width ?? SIZES[size].width;
  const isTile = size === 'tile';

  return (
    <RaisedSurface
      accessibilityLabel={props.accessibilityLabel ?? label}
      faceColor={colors[face]}
      edgeColor={colors[edge]}
      height={isTile ? height * scale : height}
      width={width && width * scale}
      busy={isBusy}
      disabled={props.disabled}
      onPress={invokeAction}
      style={props.style}
    >
      <View style={[styles.content, isTile ? styles.tile : styles.inline]}>
        {isBusy && <Spinner color={content} size={iconSize} />}
        {!isBusy && icon && <Icon icon={icon} color={content} size={iconSize} />}
        <Text
          variant={textVariant}
          weight="bold"
          color={content}
          align="center"
          numberOfLines={isTile ? 2 : 1}
          maxFontSizeMultiplier={maxControlFontScale}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </RaisedSurface>
  );
}

const styles = StyleSheet.create({
  content: { flexShrink: 1, alignItems: 'center', justifyContent: 'center' },
  inline: { flexDirection: 'row', gap: space.xs + 2, paddingHorizontal: space.xs },
  tile: { gap: space.xs },
  label: { flexShrink: 1 },
});
