import { Icon } from './Icon';
import { RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

export function ListRow({ onPress, ...content }: RowContentProps & { onPress: () => void }) {
  const label = content.value === undefined ? content.title : `${content.title}, ${content.value}`;
  return (
    <Touchable aria-label={label} accessibilityHint={content.description} onPress={onPress}>
      <RowContent {...content}>
        <Icon name="chevron-forward" size={18} color="foregroundMuted" />
      </RowContent>
    </Touchable>
  );
}
