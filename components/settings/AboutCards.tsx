import { StyleSheet, View } from 'react-native';

import { BristolTile } from '@/components/entry/BristolTile';
import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/ListCard';
import { RowContent } from '@/components/ui/RowContent';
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

export function AbnormalityCard() {
  return (
    <ListCard label="What counts as abnormal">
      <RowContent
        icon="alert-circle-outline"
        title="A movement"
        description="Type 1, 2, 6 or 7; blood or mucus; moderate or severe pain; or a black, red or pale color."
      />
      <RowContent
        icon="calendar-outline"
        title="A day"
        description="Any abnormal movement, or a no-poop mark. A day you didn’t log is never counted."
      />
    </ListCard>
  );
}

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

export function StorageCard() {
  return (
    <ListCard label="What is stored where">
      <RowContent
        icon="phone-portrait-outline"
        title="Your diary"
        description="Only on this phone. Fennel never goes online, and it keeps the diary out of your phone’s cloud backup."
      />
      <RowContent
        icon="keypad-outline"
        title="Your pattern"
        description="Never stored as drawn, only as a scrambled code. It keeps people out of the app; it doesn’t encrypt the diary."
      />
      <RowContent
        icon="share-outline"
        title="Files you share"
        description="Backups, exports and reports go only where you send them. Anyone who has one can read it, unless it is a backup with a password."
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  textColumn: { flex: 1 },
});
