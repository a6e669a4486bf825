import { SETUP_STEPS, type InstructorProfile, type SetupStep } from '@kerbside/core';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';

import { DiscardGuard } from '@/navigation/DiscardGuard';
import { useGoBack } from '@/navigation/use-go-back';
import {
  leaveSetup,
  openNextPage,
  STEP_TITLES,
  useSetupOrigin,
} from '@/screens/setup/setup-navigation';
import { SubmitChangesSheet } from '@/screens/setup/SubmitChangesSheet';
import type { DraftForm } from '@/screens/setup/use-profile-form';
import { Button } from '@/ui/Button';
import { IconLine } from '@/ui/IconLine';
import { LevelMeter } from '@/ui/LevelMeter';
import { Notice } from '@/ui/Notice';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { useToast } from '@/ui/ToastProvider';

import { useStepSubmission } from './use-step-submission';

interface StepScreenProps<Values extends FieldValues> extends PropsWithChildren {
  step: SetupStep;
  form: DraftForm<Values>;
  profile: InstructorProfile;
  isUploading?: boolean;
}

/** The frame of a setup form: a step of the guided sequence, or a single page that saves and returns. */
export function StepScreen<Values extends FieldValues>({
  step,
  form,
  profile,
  isUploading = false,
  children,
}: StepScreenProps<Values>): ReactNode {
  const toast = useToast();
  const origin = useSetupOrigin();
  const goBack = useGoBack(origin === 'settings' ? '/instructor/settings' : '/');
  const { isDirty, errors } = useFormState({ control: form.control });
  const [isOfferingReview, setIsOfferingReview] = useState(false);
  const stepNumber = SETUP_STEPS.indexOf(step) + 1;

  function finishEditing({ hasUnsubmittedChanges, verifyStatus }: InstructorProfile): void {
    const hasReviewedFields = step === 'profile' || step === 'documents';
    const needsReview = hasReviewedFields && hasUnsubmittedChanges && verifyStatus !== 'incomplete';
    // The preview has its own submit button.
    if (needsReview && origin !== 'preview') {
      setIsOfferingReview(true);
    } else {
      toast.showSuccess('Changes saved');
      goBack();
    }
  }

  const completion = useStepSubmission({
    form,
    profile,
    requiredStep: step,
    onSaved: origin ? finishEditing : () => openNextPage(step),
  });
  const draftSave = useStepSubmission({
    form,
    profile,
    onSaved: () => {
      toast.showSuccess('Saved. Carry on whenever you like.');
      leaveSetup();
    },
  });
  const isSaving = completion.isSubmitting || draftSave.isSubmitting;
  const errorMessage = completion.errorMessage ?? (isDirty ? draftSave.errorMessage : null);
  const hasFieldErrors = Object.keys(errors).some((name) => name in form.getValues());

  const progress = (
    <LevelMeter
      label="Setup step"
      level={stepNumber}
      max={SETUP_STEPS.length}
      highlighted
      fullWidth
    />
  );
  const footer = (
    <>
      {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
      {hasFieldErrors && (
        <IconLine icon="alert-circle-outline" variant="metaStrong" tone="danger">
          Check the marked fields above.
        </IconLine>
      )}
      <Row wrap>
        {!origin && (
          <Button
            variant="secondary"
            label="Save and leave"
            loading={draftSave.isSubmitting}
            disabled={isUploading || completion.isSubmitting}
            onPress={draftSave.submitForm}
          />
        )}
        <Button
          flex
          label={origin ? 'Save changes' : 'Continue'}
          loading={completion.isSubmitting}
          disabled={isUploading || draftSave.isSubmitting}
          onPress={completion.submitForm}
        />
      </Row>
    </>
  );

  return (
    <Screen
      narrow
      gap="lg"
      title={STEP_TITLES[step]}
      subtitle={origin ? undefined : `Step ${stepNumber} of ${SETUP_STEPS.length}`}
      onBack={goBack}
      toolbar={!origin && progress}
      footer={footer}
    >
      {children}
      <DiscardGuard isDirty={(isDirty || isUploading) && !isSaving} />
      {isOfferingReview && (
        <SubmitChangesSheet
          isVerified={profile.verifyStatus === 'verified'}
          onClose={() => {
            setIsOfferingReview(false);
            goBack();
          }}
        />
      )}
    </Screen>
  );
}
