import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { openAthlete, openNewAthlete } from '@/components/shell/navigation';
import { ListCard } from '@/components/ui/Card';
import { FieldGroup } from '@/components/ui/Field';
import { FieldMessage } from '@/components/ui/FieldMessage';
import { IconButton } from '@/components/ui/IconButton';
import { ActionRow, RadioRow } from '@/components/ui/Row';
import type { Athlete } from '@/db/schemas';
import { formatQuantity, joinDetails } from '@/lib/format';
import { SPORT_LABELS } from '@/lib/labels';
import { BODY_MASS } from '@/lib/limits';
import { useLog, useLogActions } from '@/state/LogProvider';
import { space } from '@/theme';

/** A longer list is collapsed, so that the settings below it stay within reach. */
const COLLAPSED_ROW_COUNT = 6;

interface AthleteRowProps {
  athlete: Athlete;
  isActive: boolean;
  hasSwitchFailed: boolean;
  onSelect: () => void;
}

function AthleteRow({ athlete, isActive, hasSwitchFailed, onSelect }: AthleteRowProps) {
  const mass = athlete.massKg !== null && formatQuantity(BODY_MASS, athlete.massKg);
  return (
    <View style={hasSwitchFailed && styles.failedRow}>
      <View style={styles.controls}>
        <RadioRow
          title={athlete.name}
          detail={joinDetails([SPORT_LABELS[athlete.sport], mass])}
          checked={isActive}
          onPress={onSelect}
          style={styles.radio}
        />
        <IconButton
          icon="create-outline"
          color="muted"
          label={`Edit ${athlete.name}`}
          onPress={() => openAthlete(athlete.id)}
        />
      </View>
      {hasSwitchFailed && (
        <FieldMessage tone="error" text="Could not read this athlete’s tests, try again" />
      )}
    </View>
  );
}

export function AthleteSwitcher() {
  const athletes = useLog((state) => state.athletes);
  const activeAthleteId = useLog((state) => state.settings.activeAthleteId);
  const { switchAthlete } = useLogActions();
  const [isExpanded, setIsExpanded] = useState(false);
  const [failedAthleteId, setFailedAthleteId] = useState<string | null>(null);
  const visibleAthletes = athletes.filter(
    ({ id }, index) => isExpanded || index < COLLAPSED_ROW_COUNT || id === activeAthleteId,
  );

  function selectAthlete(athleteId: string) {
    setFailedAthleteId(null);
    switchAthlete(athleteId).catch((error: unknown) => {
      console.warn(`Failed to switch to athlete ${athleteId}`, error);
      setFailedAthleteId(athleteId);
    });
  }

  return (
    <FieldGroup label="Athletes">
      <ListCard role="group" aria-label="Athletes">
        {visibleAthletes.map((athlete) => (
          <AthleteRow
            key={athlete.id}
            athlete={athlete}
            isActive={athlete.id === activeAthleteId}
            hasSwitchFailed={athlete.id === failedAthleteId}
            onSelect={() => selectAthlete(athlete.id)}
          />
        ))}
        {visibleAthletes.length < athletes.length && (
          <ActionRow
            icon="people-outline"
            title={`Show all ${athletes.length} athletes`}
            onPress={() => setIsExpanded(true)}
          />
        )}
        <ActionRow icon="add" title="Add athlete" onPress={openNewAthlete} />
      </ListCard>
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  failedRow: { paddingBottom: space.sm },
  controls: { flexDirection: 'row', alignItems: 'center', marginRight: -space.sm },
  radio: { flex: 1 },
});
