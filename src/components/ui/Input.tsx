import { useState, type ReactNode, type Ref } from 'react';
import { View, type TextInput, type TextInputProps } from 'react-native';
import { TextInput as PaperInput } from 'react-native-paper';

import { size, space } from '@/constants/spacing';
import { createStyles } from '@/hooks/useTheme';

import { usePaperTheme } from './usePaperTheme';

const ONE_BUTTON = size.touch + space.xxs;

type ThemedProps = 'style' | 'selectionColor' | 'cursorColor';

export interface InputProps extends Omit<TextInputProps, ThemedProps> {
  ref?: Ref<TextInput>;
  /** What a screen reader calls it. */
  label: string;
  invalid?: boolean;
  /** The pill of a search field. */
  round?: boolean;
  /** An icon inside the box. */
  left?: ReactNode;
  /** Plain icon buttons or a unit, inside the box. */
  right?: ReactNode;
}

/** The box that `TextField` and `SearchField` share. */
export function Input({ label, invalid, round, left, right, ...rest }: InputProps) {
  const styles = useStyles();
  const paperTheme = usePaperTheme();
  const [rightWidth, setRightWidth] = useState(ONE_BUTTON);
  // Inline, because in a browser Paper's own inline padding would win over a style sheet's.
  const padding = {
    paddingLeft: left ? size.touch : space.lg,
    paddingRight: right ? rightWidth : space.lg,
    ...(rest.multiline && { paddingTop: space.md, paddingBottom: space.md }),
  };
  return (
    <View>
      <PaperInput
        mode="outlined"
        theme={paperTheme}
        aria-label={label}
        aria-invalid={invalid}
        error={invalid}
        // iOS lifts a field of several lines above the keyboard only if the field does not scroll itself.
        scrollEnabled={!rest.multiline}
        style={!rest.multiline && (round ? styles.low : styles.line)}
        outlineStyle={round && styles.round}
        contentStyle={[styles.text, rest.multiline && styles.lines, padding]}
        {...rest}
      />
      {!!left && <View style={[styles.accessory, styles.left]}>{left}</View>}
      {!!right && (
        <View
          style={[styles.accessory, styles.right]}
          onLayout={(event) => setRightWidth(event.nativeEvent.layout.width)}
        >
          {right}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ radius }) => ({
  line: { height: size.field },
  low: { height: size.touch },
  round: { borderRadius: radius.pill },
  text: { minWidth: 0 },
  lines: { minHeight: 2 * size.field },
  accessory: { position: 'absolute', top: 0, bottom: 0, flexDirection: 'row', alignItems: 'center' },
  left: { left: space.lg, pointerEvents: 'none' },
  right: { right: 0, paddingRight: space.xxs },
}));
