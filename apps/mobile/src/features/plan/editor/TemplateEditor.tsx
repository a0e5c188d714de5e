import { zodResolver } from '@hookform/resolvers/zod';
import type { ChangeDraft } from '@workout-meal-log/domain/changes';
import type { WorkoutTemplate } from '@workout-meal-log/domain/plans';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useCommit } from '../../../account/useCommit';
import { FormActions } from '../../../components/form/FormActions';
import { FormTextField } from '../../../components/form/FormFields';
import { useDiscardGuard } from '../../../components/form/useDiscardGuard';
import { NavigationBar } from '../../../components/screen/NavigationBar';
import { Screen } from '../../../components/screen/Screen';
import { Row } from '../../../components/Stack';
import { StepsField } from './StepsField';
import { createTemplateInput, templateFormSchema } from './templateForm';
import { TypeField } from './TypeField';

interface TemplateEditorProps {
  title: string;
  saveLabel: string;
  confirmation: string;
  initialTemplate: WorkoutTemplate | null;
  draftTemplate: (template: WorkoutTemplate) => ChangeDraft;
  /** A control beside the workout type, whose value the caller holds. */
  extraField?: ReactNode;
  isExtraFieldDirty?: boolean;
}

/** The screen that edits a routine or a planned workout. */
export function TemplateEditor({
  isExtraFieldDirty = false,
  ...props
}: TemplateEditorProps): ReactNode {
  const { commit, commitError } = useCommit();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(templateFormSchema),
    defaultValues: createTemplateInput(props.initialTemplate),
  });
  const { discardPrompt, closeForm } = useDiscardGuard(formState.isDirty || isExtraFieldDirty);

  function saveTemplate(template: WorkoutTemplate): void {
    if (commit([props.draftTemplate(template)], { confirmation: props.confirmation })) closeForm();
  }

  return (
    <Screen
      header={<NavigationBar title={props.title} dismissIcon="close" />}
      footer={
        <FormActions
          saveLabel={props.saveLabel}
          onSave={handleSubmit(saveTemplate)}
          errorMessage={formState.errors.steps ? 'Check the marked steps' : commitError}
        />
      }
    >
      <FormTextField
        control={control}
        name="title"
        label="Name"
        variant="headline"
        placeholder="Name your workout"
        returnKeyType="done"
      />
      <Row gap="sm" style={styles.fieldRow}>
        <TypeField control={control} />
        {props.extraField}
      </Row>
      <StepsField control={control} />
      <FormTextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="Optional"
        multiline
      />
      {discardPrompt}
    </Screen>
  );
}

const styles = StyleSheet.create({ fieldRow: { flexWrap: 'wrap' } });
