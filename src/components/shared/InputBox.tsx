import { type ReactElement, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { Platform, Pressable, TextInput, type TextInputProps, View } from 'react-native';
import { useScreenSize } from '@/hooks/useScreenSize';
import { useTextSelection } from '@/hooks/useTextSelection';
import { RADIUS, SPACING, TYPOGRAPHY } from '@/theme/metrics';
import { createThemedStyles, usePalette } from '@/theme/usePalette';
import { AppText } from './AppText';
import { InputLabel } from './InputLabel';

/** Fits a value and the smaller placeholder alike, so that the box never resizes. */
const TEXT_ROW_HEIGHT = 31;

export type TextEdit = (text: string, isAllSelected: boolean) => string;

export interface InputBoxHandle {
  focus(): void;
  /** Changes the text as a keystroke does, and puts the caret at its end. */
  editText(edit: TextEdit): void;
}

export interface InputBoxProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Stands opposite the label, such as a character count. */
  labelNote?: string;
  prefix?: string;
  suffix?: string;
  /** A line under the text, such as the station that it reads as. */
  caption?: string;
  /** 'needed' is the neutral mark of a blank required field. */
  mark?: 'needed' | 'error';
  onFocusChange?: (isFocused: boolean) => void;
  ref?: Ref<InputBoxHandle>;
}

/** A labelled text input. The whole box is its touch target. */
export function InputBox(props: InputBoxProps): ReactElement {
  const {
    label,
    labelNote,
    prefix,
    suffix,
    caption,
    mark,
    onFocusChange,
    ref,
    style,
    ...inputProps
  } = props;
  const styles = useStyles();
  const { colors, scheme } = usePalette();
  const { fontScale } = useScreenSize();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setFocused] = useState(false);
  const focusInput = (): void => inputRef.current?.focus();
  const selection = useTextSelection(inputRef, inputProps.value);

  useImperativeHandle(ref, () => ({
    focus: focusInput,
    editText: (edit) => {
      inputProps.onChangeText(edit(inputProps.value, selection.isAllSelected()));
      selection.moveCaretToEnd();
    },
  }));

  function changeFocus(isNowFocused: boolean): void {
    // iOS does not apply selectTextOnFocus to autoFocus.
    if (isNowFocused && inputProps.selectTextOnFocus) selection.selectAll();
    setFocused(isNowFocused);
    onFocusChange?.(isNowFocused);
  }

  // While selectTextOnFocus is set, Android also selects all at a focused input's next layout
  // (ReactEditText.onLayout), so the second digit typed would replace the first.
  const isReselectionPossible = Platform.OS === 'android' && isFocused;
  // TalkBack omits the label of an input that has text or a placeholder, but reads its hint.
  const accessibleName = inputProps['aria-label'] ?? label;
  const hintParts = [Platform.OS === 'android' && accessibleName, inputProps.accessibilityHint];
  const isError = mark === 'error';
  const focusColor = isFocused ? 'accent' : 'secondaryText';
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={focusInput}
      style={[
        styles.box,
        mark === 'needed' && !isFocused && styles.needed,
        isFocused && styles.focused,
        isError && styles.error,
      ]}
    >
      <InputLabel label={label} note={labelNote} color={isError ? 'error' : focusColor} />
      <View style={[styles.row, { minHeight: TEXT_ROW_HEIGHT * fontScale }]}>
        {prefix !== undefined && (
          <AppText aria-hidden variant="input" color="secondaryText">
            {prefix}
          </AppText>
        )}
        <TextInput
          placeholderTextColor={colors.secondaryText}
          cursorColor={colors.accent}
          keyboardAppearance={scheme}
          {...inputProps}
          ref={inputRef}
          aria-label={accessibleName}
          accessibilityHint={hintParts.filter(Boolean).join('. ')}
          onSelectionChange={selection.trackSelection}
          selectTextOnFocus={inputProps.selectTextOnFocus && !isReselectionPossible}
          onFocus={() => changeFocus(true)}
          onBlur={() => changeFocus(false)}
          style={[styles.input, inputProps.value === '' ? styles.placeholder : style]}
        />
        {!!suffix && (
          <AppText aria-hidden variant="label" color="secondaryText" style={styles.suffix}>
            {suffix}
          </AppText>
        )}
      </View>
      {caption !== undefined && (
        <AppText variant="chip" color="accent">
          {caption}
        </AppText>
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    flexGrow: 1,
    justifyContent: 'space-between',
    paddingHorizontal: 10,
    paddingTop: 7,
    paddingBottom: 5,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.inputFill,
  },
  needed: { borderStyle: 'dashed' },
  focused: {
    borderColor: colors.accent,
    backgroundColor: colors.card,
    boxShadow: `inset 0 0 0 1px ${colors.accent}`,
  },
  error: {
    borderColor: colors.error,
    backgroundColor: colors.errorTint,
    boxShadow: `inset 0 0 0 1px ${colors.error}`,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  input: {
    ...TYPOGRAPHY.button,
    flex: 1,
    minWidth: 0,
    padding: 0,
    color: colors.text,
  },
  placeholder: TYPOGRAPHY.body,
  suffix: { fontSize: 14, paddingTop: 2 },
}));
