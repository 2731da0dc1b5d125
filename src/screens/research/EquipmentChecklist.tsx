import { useState, type ReactNode } from 'react';

import { QueryState } from '@/components/QueryState';
import type { EquipmentCategory } from '@/core/api/generated';
import { toggleElement } from '@/core/collections';
import { formatCount } from '@/core/format';
import type { Equipment } from '@/core/research/equipment';
import { useEquipmentCategoriesQuery } from '@/core/research/queries';
import { Button } from '@/ui/Button';
import { CardList } from '@/ui/Card';
import { ChoiceRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';
import { ListSkeleton } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';

type EquipmentChecklistProps = {
  equipment: Equipment;
  onChange: (changes: Partial<Equipment>) => void;
  onClose: () => void;
};

export function EquipmentChecklist({
  equipment,
  onChange,
  onClose,
}: EquipmentChecklistProps): ReactNode {
  const query = useEquipmentCategoriesQuery();
  // `equipment` changes only after the write, which a second tap can precede.
  const [checkedIds, setCheckedIds] = useState(equipment.categoryIds);

  function toggleCategory(categoryId: string): void {
    const categoryIds = toggleElement(checkedIds, categoryId);
    setCheckedIds(categoryIds);
    onChange({ categoryIds });
  }

  function renderCategory({ id, name, directiveCount }: EquipmentCategory): ReactNode {
    return (
      <ChoiceRow
        key={id}
        role="checkbox"
        title={name}
        titleVariant="body"
        isChecked={checkedIds.includes(id)}
        onPress={() => toggleCategory(id)}
        trailing={
          <Text
            aria-label={formatCount(directiveCount, 'directive')}
            variant="caption"
            color="textSecondary"
          >
            {directiveCount}
          </Text>
        }
      />
    );
  }

  return (
    <Sheet title="Installed equipment" onClose={onClose}>
      <Text color="textSecondary">
        Check everything that is installed, or might be. The number is how many directives the
        category has, for all makes.
      </Text>
      <QueryState query={query} skeleton={<ListSkeleton rowCount={8} />}>
        {(categories) =>
          [...new Set(categories.map(({ group }) => group))].map((group) => (
            <Section key={group} title={group}>
              <CardList>
                {categories.filter((category) => category.group === group).map(renderCategory)}
              </CardList>
            </Section>
          ))
        }
      </QueryState>
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}
