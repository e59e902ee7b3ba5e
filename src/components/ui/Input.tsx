import { useState, type ReactNode, type Ref } from 'react';
import { View, type TextInput, type TextInputProps } from 'react-native';
import { TextInput as PaperInput } from 'react-native-paper';

import { createStyles } from '@/hooks/useTheme';

import { usePaperTheme } from './usePaperTheme';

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
  const [rightWidth, setRightWidth] = useState(0);
  return (
    <View>
      <PaperInput
        mode="outlined"
        theme={paperTheme}
        aria-label={label}
        aria-invalid={invalid}
        error={invalid}
        style={!rest.multiline && (round ? styles.low : styles.line)}
        outlineStyle={round && styles.round}
        contentStyle={[
          styles.text,
          rest.multiline && styles.lines,
          !!left && styles.afterLeft,
          !!right && { paddingRight: rightWidth },
        ]}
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

const useStyles = createStyles(({ space, radius, size }) => ({
  line: { height: size.field },
  low: { height: size.touch },
  round: { borderRadius: radius.pill },
  text: { minWidth: 0 },
  lines: { minHeight: 2 * size.field, paddingTop: space.md, paddingBottom: space.md },
  afterLeft: { paddingLeft: size.touch },
  accessory: { position: 'absolute', top: 0, bottom: 0, flexDirection: 'row', alignItems: 'center' },
  left: { left: space.lg, pointerEvents: 'none' },
  right: { right: 0, paddingRight: space.xxs },
}));
