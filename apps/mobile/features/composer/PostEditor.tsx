import { maxLength } from '@textbook/contract';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  FormField,
  FormTextField,
  Notice,
  Screen,
  useIsWide,
  useSchemaForm,
  type HeaderAction,
} from '@/components/ui';
import { selectRecord, useAccount } from '@/data';
import { attempt, useSubmit, type RequestOptions } from '@/features/errors';
import { UploadPdfButton } from '@/features/materials';
import { AttachmentsField } from './AttachmentsField';
import { DueFields } from './DueFields';
import { postForm, type DueDates, type PostContent, type PostValues } from './postForm';
import { ScheduleField } from './ScheduleField';

type PostFormState = UseFormReturn<PostValues, unknown, PostContent>;

/** `saveDraft` is given every change, to save it on the device. */
export function usePostForm(
  initial: PostValues,
  saveDraft: (values: PostValues) => Promise<void>,
  dueDates?: DueDates,
): PostFormState {
  const form = useSchemaForm(postForm(useAccount().clock.now, dueDates), initial);
  const onChange = useEffectEvent((values: PostValues) => void attempt(saveDraft(values)));
  useEffect(
    () =>
      form.subscribe({ formState: { values: true }, callback: ({ values }) => onChange(values) }),
    [form],
  );
  return form;
}

interface Props {
  form: PostFormState;
  title: string;
  actions?: HeaderAction[];
  submitLabel: string;
  request: RequestOptions & { send(content: PostContent): Promise<void>; onDone(): void };
  /** The subject of a PDF that is uploaded from here. */
  subject: string;
  canSchedule: boolean;
  inGradebook?: boolean;
  quote?: ReactNode;
  /** Chooses the groups that it applies to. */
  children: ReactNode;
}

/** The screen that a new post and an edit share. */
export function PostEditor(props: Props): ReactNode {
  const { form, title, actions, submitLabel, request, subject, canSchedule, quote, children } =
    props;
  const { control, formState } = form;
  const { t } = useTranslation('wall');
  const { store } = useAccount();
  const wide = useIsWide();
  const [uploading, setUploading] = useState(false);

  const { submit } = useSubmit(form, {
    ...request,
    send(content) {
      // A material can be deleted while a draft waits.
      const materialIds = content.materialIds.filter((id) =>
        selectRecord(store.getState(), 'materials', id),
      );
      return request.send({ ...content, materialIds });
    },
  });

  const failure = formState.errors.root?.message;
  const footer = (
    <>
      <Notice tone="danger" title={failure} message={failure && t('compose.kept')} />
      <Button
        label={submitLabel}
        busy={formState.isSubmitting}
        disabled={uploading}
        onPress={submit}
      />
    </>
  );

  return (
    <Screen {...{ title, actions, footer }}>
      {quote}
      <FormTextField
        control={control}
        name="title"
        hideLabel
        label={t('compose.postTitle')}
        placeholder={t('compose.postTitle')}
        limit={maxLength.postTitle}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('body')}
      />
      <FormTextField
        control={control}
        name="body"
        hideLabel
        autoFocus
        rows={wide ? 8 : 5}
        label={t('compose.body')}
        placeholder={t('compose.placeholder')}
        limit={maxLength.post}
      />
      {children}
      <DueFields control={control} inGradebook={props.inGradebook} />
      <FormField control={control} name="materialIds">
        {(field) => (
          <AttachmentsField {...field}>
            <UploadPdfButton
              subject={subject}
              onBusyChange={setUploading}
              onUploaded={({ id }) =>
                field.onChange([...new Set([...form.getValues('materialIds'), id])])
              }
            />
          </AttachmentsField>
        )}
      </FormField>
      {canSchedule && (
        <FormField control={control} name="schedule">
          {(field) => <ScheduleField {...field} />}
        </FormField>
      )}
    </Screen>
  );
}
