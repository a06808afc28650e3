import { StyleSheet, View } from 'react-native';

import { BristolTile } from '@/components/entry/BristolTile';
import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/ListCard';
import { SPACING } from '@/constants/layout';
import { BRISTOL_TYPES, type BristolType } from '@/domain/entry';
import { formatBristolType } from '@/domain/entryLabels';

const DESCRIPTIONS: Record<BristolType, string> = {
  1: 'Small, dry pieces that take effort',
  2: 'One firm piece made of lumps',
  3: 'One piece with a cracked surface',
  4: 'One soft, even piece',
  5: 'Several soft pieces that hold their shape',
  6: 'Loose, with little shape',
  7: 'Watery, with nothing solid',
};

export function BristolGuideCard() {
  return (
    <ListCard label="Bristol stool types">
      {BRISTOL_TYPES.map((bristol) => (
        <View key={bristol} accessible style={styles.row}>
          <BristolTile bristol={bristol} />
          <View style={styles.textColumn}>
            <AppText variant="bodyStrong">{formatBristolType(bristol)}</AppText>
            <AppText variant="caption" color="foregroundMuted">
              {DESCRIPTIONS[bristol]}
            </AppText>
          </View>
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  textColumn: { flex: 1 },
});
