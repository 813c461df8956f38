import { Fragment, type ReactElement, useRef, useState } from 'react';
import { ActionButton } from '@/components/shared/ActionButton';
import { AppText } from '@/components/shared/AppText';
import { Dialog } from '@/components/shared/Dialog';
import { InlineMessage } from '@/components/shared/InlineMessage';
import { InputBox, type InputBoxHandle } from '@/components/shared/InputBox';
import { NumberFeedback } from '@/components/shared/NumberFeedback';
import { NumberInput } from '@/components/shared/NumberInput';
import { useFormatter } from '@/hooks/useFormatter';
import { getFieldValue, isFieldBlank } from '@/services/drafts/fieldDrafts';
import { findFieldError } from '@/services/drafts/validateField';
import { layout } from '@/theme/layout';
import type { FieldDraft, FieldDrafts } from '@/types/draft';
import type { Field } from '@/types/form';
import { SETTING_FAILED_MESSAGE } from '../hooks/useUpdateSettings';

/** SI values by field key. */
export type EditedValues = Record<string, number | undefined>;

/** `onSave` and `onDelete` return false when the write fails, and the dialog then stays open. */
interface Props {
  title: string;
  fields: Field[];
  initialValues: EditedValues;
  initialName?: string;
  /** Makes the name editable. */
  findNameError?: (name: string) => string | undefined;
  onSave: (values: EditedValues, name: string) => boolean;
  onDelete?: () => boolean;
  onClose: () => void;
}

export function ValueEditorDialog(props: Props): ReactElement {
  const { title, fields, initialValues, findNameError, onSave, onDelete, onClose } = props;
  const formatter = useFormatter();
  const [name, setName] = useState(props.initialName ?? '');
  const [typedFields, setTypedFields] = useState<FieldDrafts>({});
  const [isSubmitted, setSubmitted] = useState(false);
  const [hasWriteFailed, setWriteFailed] = useState(false);
  const openingInputRef = useRef<InputBoxHandle>(null);
  const isNewName = findNameError !== undefined && props.initialName === undefined;
  const nameError = findNameError?.(name.trim());

  function getFieldDraft({ key }: Field): FieldDraft | undefined {
    const value = initialValues[key];
    return typedFields[key] ?? (value === undefined ? undefined : { source: 'filled', value });
  }

  /** A blank or unfinished value is an error only once Save has been pressed. */
  function findError(field: Field, isFinal: boolean): string | undefined {
    const fieldDraft = getFieldDraft(field);
    if (isFinal && isFieldBlank(fieldDraft)) return `Enter the ${field.label.toLowerCase()}`;
    const error = findFieldError(field, fieldDraft);
    return isFinal || !error?.isIncomplete ? error?.message : undefined;
  }

  function finishWrite(isWritten: boolean): void {
    if (isWritten) onClose();
    else setWriteFailed(true);
  }

  function saveValues(): void {
    setSubmitted(true);
    if (nameError || fields.some((field) => findError(field, true))) return;
    const values = fields.map((field) => [field.key, getFieldValue(getFieldDraft(field))]);
    finishWrite(onSave(Object.fromEntries(values), name.trim()));
  }

  const actions = (
    <>
      {onDelete && (
        <ActionButton
          label="Delete"
          icon="trash-can-outline"
          tone="destructiveTinted"
          isIconOnly
          onPress={() => finishWrite(onDelete())}
        />
      )}
      <ActionButton label="Cancel" tone="neutral" onPress={onClose} style={layout.fill} />
      <ActionButton label="Save" onPress={saveValues} style={layout.fill} />
    </>
  );
  const visibleNameError = isSubmitted ? nameError : undefined;
  return (
    <Dialog
      title={title}
      actions={actions}
      onClose={onClose}
      onShow={() => openingInputRef.current?.focus()}
    >
      {findNameError && (
        <InputBox
          label="Name"
          value={name}
          onChangeText={setName}
          mark={visibleNameError ? 'error' : undefined}
          ref={isNewName ? openingInputRef : undefined}
        />
      )}
      {visibleNameError && <InlineMessage kind="error" message={visibleNameError} />}
      {fields.map((field, index) => {
        const fieldState = {
          field,
          fieldDraft: getFieldDraft(field),
          error: findError(field, isSubmitted),
          onChange: (fieldDraft: FieldDraft): void =>
            setTypedFields((previous) => ({ ...previous, [field.key]: fieldDraft })),
        };
        return (
          <Fragment key={field.key}>
            <NumberInput
              {...fieldState}
              formatter={formatter}
              ref={index === 0 && !isNewName ? openingInputRef : undefined}
            />
            <NumberFeedback {...fieldState} />
            {field.help !== undefined && (
              <AppText variant="label" color="secondaryText">
                {field.help}
              </AppText>
            )}
          </Fragment>
        );
      })}
      {hasWriteFailed && <InlineMessage kind="error" message={SETTING_FAILED_MESSAGE} />}
    </Dialog>
  );
}
