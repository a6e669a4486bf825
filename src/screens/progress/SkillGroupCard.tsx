import { countUnaidedSkills, type Skill, type SkillLevels } from '@kerbside/core';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, radius, space } from '@/theme/tokens';
import { Card } from '@/ui/Card';
import { Divider } from '@/ui/Divider';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

import type { SkillGroup } from './progress-rows';
import { getLevelLabel } from './progress-text';
import { SkillLevelRow } from './SkillLevelRow';

interface SkillGroupCardProps {
  group: SkillGroup;
  levels: SkillLevels;
  isExpanded: boolean;
  onToggle: () => void;
  onSkillPress: (skill: Skill) => void;
}

export function SkillGroupCard({
  group,
  levels,
  isExpanded,
  onToggle,
  onSkillPress,
}: SkillGroupCardProps): ReactNode {
  const unaidedCount = `${countUnaidedSkills(levels, group.skills)} of ${group.skills.length}`;
  return (
    <Card padded={false} gap="none">
      <Touchable
        aria-label={`${group.name}, ${unaidedCount} unaided`}
        aria-expanded={isExpanded}
        onPress={onToggle}
        style={styles.header}
      >
        <Text variant="section" flex>
          {group.name}
        </Text>
        <Text variant="meta" tone="muted">
          {unaidedCount}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} tone="muted" />
      </Touchable>
      {isExpanded && (
        <View style={styles.skills}>
          {group.skills.map((skill, index) => (
            <Fragment key={skill.id}>
              {index > 0 && <Divider />}
              <Touchable
                aria-label={`${skill.name}, ${getLevelLabel(levels.get(skill.id))}`}
                onPress={() => onSkillPress(skill)}
                style={[styles.skill, index === 0 && styles.firstSkill]}
              >
                <SkillLevelRow name={skill.name} level={levels.get(skill.id)} />
              </Touchable>
            </Fragment>
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: layout.cardPadding,
    borderRadius: radius.card,
  },
  skills: { paddingHorizontal: layout.cardPadding, paddingBottom: space.xs },
  skill: { paddingVertical: space.md },
  firstSkill: { paddingTop: space.none },
});
