import { Section } from '@/components/ui/Section';
import { Swatch, SwatchGroup } from '@/components/ui/Swatch';
import { STOOL_SWATCHES } from '@/constants/colors';
import { STOOL_COLOR_LABELS, STOOL_COLORS, type StoolColor } from '@/domain/entry';

interface ColorFieldProps {
  value: StoolColor | null;
  onChange: (color: StoolColor | null) => void;
}

/** The color is optional: pressing the selected swatch clears it. */
export function ColorField({ value, onChange }: ColorFieldProps) {
  return (
    <Section label="Color">
      <SwatchGroup label="Color">
        {STOOL_COLORS.map((color) => (
          <Swatch
            key={color}
            {...STOOL_SWATCHES[color]}
            label={STOOL_COLOR_LABELS[color]}
            isSelected={color === value}
            onPress={() => onChange(color === value ? null : color)}
          />
        ))}
      </SwatchGroup>
    </Section>
  );
}
