import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useLogActions } from '@/state/LogProvider';
import { space } from '@/theme';
import { AthleteForm } from './AthleteForm';
import { CurveIllustration } from './CurveIllustration';

function Introduction() {
  return (
    <View style={styles.introduction}>
      <Text variant="section">Turn a lactate step test into thresholds and training zones.</Text>
      <View style={styles.privacy}>
        <Icon name="lock-closed" size={14} color="muted" />
        <Text variant="small" color="muted" style={styles.privacyText}>
          Everything stays on this device.
        </Text>
      </View>
    </View>
  );
}

export function Onboarding() {
  const { addAthlete } = useLogActions();
  const [athleteId] = useState(randomUUID);
  return (
    <AthleteForm
      title="Millimole"
      introduction={
        <>
          <Introduction />
          <CurveIllustration />
        </>
      }
      onSave={(profile) => addAthlete(athleteId, profile)}
    />
  );
}

const styles = StyleSheet.create({
  introduction: { gap: space.sm },
  privacy: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  privacyText: { flex: 1 },
});
