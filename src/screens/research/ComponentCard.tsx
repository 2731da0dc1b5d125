import { useState, type ReactNode } from 'react';

import type { AircraftDirectives } from '@/core/api/generated';
import { describeComponent } from '@/core/research/messages';
import type { Component } from '@/core/research/products';
import type { AircraftResearch } from '@/db/equipment';
import { CardList } from '@/ui/Card';
import type { IconName } from '@/ui/Icon';
import { IconTile } from '@/ui/IconTile';
import { ListRow } from '@/ui/ListRow';

import { EquipmentChecklist } from './EquipmentChecklist';
import { ProductPicker } from './ProductPicker';

const componentIcons: Record<Component, IconName> = {
  engine: 'engine-outline',
  propeller: 'fan',
  appliance: 'format-list-checks',
};

type ComponentCardProps = {
  directives: AircraftDirectives;
  component: Component;
  research: AircraftResearch;
};

/** Says which engine, propeller or equipment the list is for, and lets the user change it. */
export function ComponentCard({ directives, component, research }: ComponentCardProps): ReactNode {
  const [isChoosing, setIsChoosing] = useState(false);
  const { title, message, actionLabel } = describeComponent(directives, component);
  const tone = directives[component].state === 'not_identified' ? 'warning' : 'accent';
  const sheetProps = {
    equipment: research.equipment,
    onChange: research.updateEquipment,
    onClose: () => setIsChoosing(false),
  };
  return (
    <>
      <CardList>
        <ListRow
          leading={<IconTile icon={componentIcons[component]} tone={tone} />}
          title={title}
          subtitle={message}
        />
        <ListRow title={actionLabel} titleColor="accent" onPress={() => setIsChoosing(true)} />
      </CardList>
      {isChoosing &&
        (component === 'appliance' ? (
          <EquipmentChecklist {...sheetProps} />
        ) : (
          <ProductPicker aircraftId={directives.aircraft.id} product={component} {...sheetProps} />
        ))}
    </>
  );
}
