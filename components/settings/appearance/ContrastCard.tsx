import { ListCard } from '@/components/ui/ListCard';
import { SwitchRow } from '@/components/ui/ListRow';
import { RowContent } from '@/components/ui/RowContent';
import { useAppSelector } from '@/hooks/useAppStore';
import { useSettings } from '@/hooks/useSettings';

const ROW_CONTENT = { icon: 'contrast-outline', title: 'Increase contrast' } as const;

export function ContrastCard() {
  const [settings, updateSettings] = useSettings();
  const isEnabledBySystem = useAppSelector((state) => state.device.isHighContrast);
  return (
    <ListCard>
      {isEnabledBySystem ? (
        <RowContent
          {...ROW_CONTENT}
          value="On"
          description="Follows your phone’s contrast setting"
        />
      ) : (
        <SwitchRow
          {...ROW_CONTENT}
          description="Stronger text and outlines"
          isOn={settings.highContrastOn}
          onChange={(highContrastOn) => updateSettings({ highContrastOn })}
        />
      )}
    </ListCard>
  );
}
