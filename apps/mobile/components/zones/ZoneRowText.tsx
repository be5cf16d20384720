import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import type { ZoneRow } from '@/lib/zones/zoneTable';
import { space } from '@/theme';

/** A zone's figures stand beside its name, or under it when `isStacked`. */
export function ZoneRowText({ row, isStacked }: { row: ZoneRow; isStacked: boolean }) {
  const name = <Text variant="strong">{row.name}</Text>;
  const purpose = (
    <Text variant="small" color="muted" style={styles.part}>
      {row.purpose}
    </Text>
  );
  const figures = (
    <>
      <Text
        variant="figure"
        color={row.intensityRange === null ? 'muted' : 'text'}
        style={styles.part}
      >
        {row.intensityRange ?? 'Empty'}
      </Text>
      {row.speedRange !== null && (
        <Text variant="small" style={styles.part}>
          {row.speedRange}
        </Text>
      )}
      {row.heartRateRange.length > 0 && (
        <Text variant="small" style={styles.part}>
          {row.heartRateRange.map(({ text, isAbovePeak }) => (
            <Text key={text} variant="small" color={isAbovePeak ? 'muted' : 'heartRate'}>
              {text}
            </Text>
          ))}
        </Text>
      )}
    </>
  );
  return (
    <View style={isStacked ? styles.lines : styles.columns}>
      <View style={isStacked ? styles.line : styles.nameColumn}>
        {name}
        {purpose}
      </View>
      <View style={isStacked ? styles.line : styles.figureColumn}>{figures}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', gap: space.sm },
  nameColumn: { flex: 1 },
  figureColumn: { alignItems: 'flex-end' },
  lines: { flex: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
  part: { maxWidth: '100%' },
});
