import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { Field, FieldGroup } from '@/components/ui/Field';
import { Screen } from '@/components/ui/Screen';
import type { ScreenHeaderProps } from '@/components/ui/ScreenHeader';
import { Segments } from '@/components/ui/Segments';
import { useForm } from '@/components/ui/useForm';
import type { AthleteProfile } from '@/db/schemas';
import { EMPTY_PROFILE, formatAthleteTexts, parseAthleteForm } from '@/lib/athleteForm';
import { SPORT_LABELS } from '@/lib/labels';
import { BODY_MASS } from '@/lib/limits';
import { SPORTS } from '@/lib/units';
import { space } from '@/theme';

interface AthleteFormProps extends ScreenHeaderProps {
  initialProfile?: AthleteProfile;
  /** Lets the screen close without asking about unsaved changes. */
  isAthleteDeleted?: boolean;
  onSave: (profile: AthleteProfile) => void;
  /** Shown above the fields. */
  introduction?: ReactNode;
  /** Shown below the fields. */
  children?: ReactNode;
}

/** The whole screen of Onboarding, Add athlete and Edit athlete. */
export function AthleteForm({
  initialProfile = EMPTY_PROFILE,
  isAthleteDeleted = false,
  onSave,
  introduction,
  children,
  ...header
}: AthleteFormProps) {
  const form = useForm(() => formatAthleteTexts(initialProfile), parseAthleteForm);
  return (
    <Screen {...header} footer={<Button label="Save" onPress={() => form.submitForm(onSave)} />}>
      {introduction}
      <View style={styles.fields}>
        <Field
          label="Name"
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="done"
          {...form.bindField('name')}
        />
        <FieldGroup label="Sport" hint="You can test in the other sports too.">
          <Segments
            label="Sport"
            options={SPORTS}
            optionLabels={SPORT_LABELS}
            value={form.texts.sport}
            onChange={(sport) => form.updateTexts({ sport })}
          />
        </FieldGroup>
        <Field
          label={BODY_MASS.name}
          hint="Optional. Gives W/kg in new cycling tests."
          unitLabel={BODY_MASS.unitLabel}
          inputMode="decimal"
          {...form.bindField('massKg')}
        />
      </View>
      {children}
      <DiscardGuard hasUnsavedChanges={form.hasUnsavedChanges && !isAthleteDeleted} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.md, paddingVertical: space.sm },
});
