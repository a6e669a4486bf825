import { SKILL_GROUPS, type SkillId } from '@kerbside/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/theme/tokens';
import { Chip } from '@/ui/Chip';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

interface SkillChoiceSheetProps {
  selectedIds: readonly SkillId[];
  onToggle: (skillId: SkillId) => void;
  onClose: () => void;
}

export function SkillChoiceSheet({
  selectedIds,
  onToggle,
  onClose,
}: SkillChoiceSheetProps): ReactNode {
  return (
    <Sheet
      title="Skills covered"
      subtitle="Choose the ones to rate."
      action={{ label: 'Done', onPress: onClose }}
      onClose={onClose}
    >
      {SKILL_GROUPS.map((group) => (
        <Stack key={group.name} gap="xs">
          <Text variant="overline" tone="muted" headingLevel={3}>
            {group.name}
          </Text>
          <Row wrap gap="none" style={styles.chips}>
            {group.skills.map(({ id, name }) => (
              <Chip
                key={id}
                label={name}
                selected={selectedIds.includes(id)}
                onPress={() => onToggle(id)}
              />
            ))}
          </Row>
        </Stack>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ chips: { columnGap: space.sm } });
