import { SKILL_LEVEL_LABELS, SKILL_LEVELS, type Skill, type SkillLevel } from '@kerbside/core';
import type { ReactNode } from 'react';

import { UNRATED_LABEL } from '@/screens/progress/progress-text';
import { createStyles } from '@/theme/create-styles';
import { useHaptics } from '@/ui/haptics';
import { Row } from '@/ui/Row';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { Tile } from '@/ui/Tile';
import { useWindowClass } from '@/ui/use-window-class';

interface LevelPickerProps {
  skill: Skill;
  previousLevel: SkillLevel | undefined;
  value: SkillLevel | undefined;
  /** A second tap on the chosen level passes undefined. */
  onChange: (level: SkillLevel | undefined) => void;
}

export function LevelPicker({
  skill,
  previousLevel,
  value,
  onChange,
}: LevelPickerProps): ReactNode {
  const playHaptic = useHaptics();
  const styles = useStyles();
  const { isCompact } = useWindowClass();
  const Heading = isCompact ? Stack : Row;
  const previousLabel = previousLevel
    ? `Last: ${SKILL_LEVEL_LABELS[previousLevel]}`
    : UNRATED_LABEL;

  function toggleLevel(level: SkillLevel): void {
    playHaptic('selection');
    onChange(level === value ? undefined : level);
  }

  return (
    <Stack gap="sm">
      <Heading>
        <Text variant="bodyStrong" flex>
          {skill.name}
        </Text>
        <Text
          variant={value ? 'metaStrong' : 'meta'}
          tone={value ? 'success' : 'muted'}
          style={!isCompact && styles.status}
        >
          {value ? SKILL_LEVEL_LABELS[value] : previousLabel}
        </Text>
      </Heading>
      <Row role="radiogroup" aria-label={skill.name}>
        {SKILL_LEVELS.map((level) => (
          <Tile
            key={level}
            label={String(level)}
            aria-label={`${level}, ${SKILL_LEVEL_LABELS[level]}`}
            selected={level === value}
            onPress={() => toggleLevel(level)}
            style={[
              styles.level,
              level === previousLevel && level !== value && styles.previousLevel,
            ]}
          />
        ))}
      </Row>
    </Stack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // A fixed width keeps the name from rewrapping, and the buttons from moving, after a tap.
  status: { width: '40%', textAlign: 'right' },
  level: { flexBasis: 0 },
  previousLevel: { borderColor: colors.muted, borderStyle: 'dashed' },
}));
